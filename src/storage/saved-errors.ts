import { z } from 'zod';
import { SavedValue, type KeyValueStore } from './saved-value';

const loggedErrorSchema = z.object({
    during: z.string(),
    message: z.string(),
    /** The top of the stack trace. */
    frames: z.array(z.string()),
    count: z.number(),
    /** Wall times of the first and the latest occurrence. */
    firstAt: z.number(),
    lastAt: z.number(),
});
export type LoggedError = z.infer<typeof loggedErrorSchema>;

const errorLogSchema = z.object({ errors: z.array(loggedErrorSchema).catch([]) });

export const savedErrorsIn = (store: KeyValueStore) =>
    new SavedValue(store, 'errors', errorLogSchema);
export type SavedErrors = ReturnType<typeof savedErrorsIn>;
