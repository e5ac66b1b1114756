export { ThemePage as default } from '@/screens/settings/choice-pages';
