export { UnitsPage as default } from '@/screens/settings/choice-pages';
