export { LanguagePage as default } from '@/screens/settings/choice-pages';
