import { savedDevicesSchema } from '@/model/device';
import { settingsSchema } from '@/model/settings';
import { layoutsSchema } from '@/layout/tile-layout';
import { SavedValue, type KeyValueStore } from './saved-value';

/** Everything that is kept outside the database. */
export function savedValuesIn(store: KeyValueStore) {
    return {
        settings: new SavedValue(store, 'settings', settingsSchema),
        layouts: new SavedValue(store, 'layouts', layoutsSchema),
        devices: new SavedValue(store, 'devices', savedDevicesSchema),
    };
}
export type SavedValues = ReturnType<typeof savedValuesIn>;
