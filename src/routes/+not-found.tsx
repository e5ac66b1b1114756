export { NotFoundPage as default } from '@/screens/shell/not-found-page';
