import { z } from 'zod';
import { SavedValue, type KeyValueStore } from './saved-value';

/** The pods that were told to try new firmware, and have not had it confirmed since. */
const trialsSchema = z.object({ podIds: z.array(z.string()).catch([]) });

export const savedTrialsIn = (store: KeyValueStore) =>
    new SavedValue(store, 'firmwareTrials', trialsSchema);
export type SavedTrials = ReturnType<typeof savedTrialsIn>;
