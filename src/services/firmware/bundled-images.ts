import type { Device } from '@/model/device';
import manifest from '../../../assets/firmware/manifest.json';

export interface BundledImage {
    maker: string;
    model: string;
    version: string;
    /** The file itself. Inside the bundle, it needs no network and no file access to load. */
    base64: string;
}

export const BUNDLED_IMAGES: BundledImage[] = manifest;

export const isMadeFor = (image: BundledImage, pod: Pick<Device, 'maker' | 'model'>) =>
    image.maker === pod.maker && image.model === pod.model;
