export { MaxHeartRatePage as default } from '@/screens/settings/max-heart-rate-page';
