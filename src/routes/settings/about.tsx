export { AboutPage as default } from '@/screens/settings/about-page';
