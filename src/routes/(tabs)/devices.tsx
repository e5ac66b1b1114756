export { DevicesPage as default } from '@/screens/devices/devices-page';
