export { ZonesPage as default } from '@/screens/settings/zones-page';
