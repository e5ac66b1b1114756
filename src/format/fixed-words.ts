import type { ParseKeys, TFunction } from 'i18next';

const known = new WeakMap<TFunction, Map<ParseKeys, string>>();

/**
 * A text with nothing to fill in, translated once, since a live run asks for the same few with
 * every packet. `t` must be fixed to one language, as React's and `getFixedT`'s are.
 */
export function fixedWord(t: TFunction, key: ParseKeys): string {
    const words = known.get(t) ?? new Map<ParseKeys, string>();
    const word = words.get(key) ?? t(key);
    known.set(t, words.set(key, word));
    return word;
}
