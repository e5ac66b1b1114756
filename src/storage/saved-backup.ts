import { z } from 'zod';
import { SavedValue, type KeyValueStore } from './saved-value';

const lastBackupSchema = z.object({ madeAt: z.number().nullable().catch(null) });

export const lastBackupIn = (store: KeyValueStore) =>
    new SavedValue(store, 'lastBackup', lastBackupSchema);
export type SavedLastBackup = ReturnType<typeof lastBackupIn>;
