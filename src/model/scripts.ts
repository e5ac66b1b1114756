/** The writing systems that the app has fonts for. */
export type Script = 'latin' | 'thai';

/** Line height over font size. Thai stacks marks above and below its letters. */
export const LEADING: Record<Script, number> = { latin: 1.3, thai: 1.55 };

/** By content and not by language, so that a Thai name in the English app looks right too. */
export function scriptOf(text: string): Script {
    return /[\u0e00-\u0e7f]/.test(text) ? 'thai' : 'latin';
}
