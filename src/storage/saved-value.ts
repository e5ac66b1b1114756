import type { z } from 'zod';
import { logError } from '@/model/log-error';

/** The part of MMKV that the app uses. */
export interface KeyValueStore {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
}

export interface Loaded<Value> {
    value: Value;
    /** Some of it fell back to defaults, and the runner has not been told before. */
    isNewlyDamaged: boolean;
}

/** A small JSON object under one key. Its schema must accept `{}` and fall back field by field. */
export class SavedValue<Value extends object> {
    constructor(
        private readonly store: KeyValueStore,
        private readonly key: string,
        private readonly schema: z.ZodType<Value>,
    ) {}

    load(): Loaded<Value> {
        const text = this.store.getString(this.key) ?? '{}';
        const stored = parseObject(text);
        const value = this.schema.parse(stored ?? {});
        const isDamaged = stored === null || !survives(stored, value);
        return { value, isNewlyDamaged: isDamaged && this.keepCopy(text) };
    }

    save(value: Value): void {
        this.store.set(this.key, JSON.stringify(value));
    }

    /** Sets the damaged text aside, where the next save cannot overwrite it. */
    private keepCopy(text: string): boolean {
        const copyKey = `${this.key}.damaged`;
        if (this.store.getString(copyKey) === text) return false;
        try {
            this.store.set(copyKey, text);
        } catch (error) {
            // With no room for the copy there is none to overwrite the original either.
            logError('keeping a copy of damaged settings', error);
        }
        return true;
    }
}

const isObject = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null;

function parseObject(text: string): object | null {
    try {
        const parsed: unknown = JSON.parse(text);
        return isObject(parsed) && !Array.isArray(parsed) ? parsed : null;
    } catch {
        return null;
    }
}

/** Whether parsing kept what was stored. Fields that only one side has are no damage. */
function survives(stored: unknown, parsed: unknown): boolean {
    if (!isObject(stored) || !isObject(parsed)) return stored === parsed;
    return Object.keys(stored).every(
        (key) => !(key in parsed) || survives(stored[key], parsed[key]),
    );
}
