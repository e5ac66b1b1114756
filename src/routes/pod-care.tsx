export { PodCarePage as default } from '@/screens/pod-care/pod-care-page';
