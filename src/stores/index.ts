import { createStore } from 'zustand/vanilla';
import { settingsSchema } from '@/model/settings';
import { layoutsSchema } from '@/layout/tile-layout';
import { createAppStore } from './app-store';
import { createBackupStore } from './backup-store';
import { createDeviceStore } from './device-store';
import { createFirmwareStore } from './firmware-store';
import { createRunStore } from './run-store';

/** Live state. Services write it, and screens read it. */
export const createStores = () => ({
    app: createAppStore(),
    run: createRunStore(),
    devices: createDeviceStore(),
    firmware: createFirmwareStore(),
    backup: createBackupStore(),
    settings: createStore(() => settingsSchema.parse({})),
    layouts: createStore(() => layoutsSchema.parse({})),
});
export type Stores = ReturnType<typeof createStores>;
