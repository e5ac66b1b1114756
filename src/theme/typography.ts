export type Weight = 'regular' | 'semibold' | 'heavy';

export const FONT_FAMILIES = {
    latin: { regular: 'Inter-400', semibold: 'Inter-600', heavy: 'Inter-800' },
    thai: { regular: 'NotoSansThai-400', semibold: 'NotoSansThai-600', heavy: 'NotoSansThai-800' },
} as const;

/** `most` caps the phone's font scale, for text that is large already. */
export const TEXT_STYLES = {
    hero: { size: 64, weight: 'heavy', most: 1 },
    title: { size: 34, weight: 'heavy', most: 1.2 },
    figure: { size: 24, weight: 'heavy', most: 1.5 },
    heading: { size: 20, weight: 'heavy', most: 1.6 },
    strong: { size: 16, weight: 'semibold', most: 2 },
    body: { size: 16, weight: 'regular', most: 2 },
    label: { size: 14, weight: 'semibold', most: 2 },
    note: { size: 14, weight: 'regular', most: 2 },
    small: { size: 12, weight: 'semibold', most: 1.4 },
} satisfies Record<string, { size: number; weight: Weight; most: number }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** A style's size at the phone's text scale. Large styles stop growing sooner than small ones. */
export function fontSizeOf(variant: TextVariant, fontScale: number): number {
    const { size, most } = TEXT_STYLES[variant];
    return size * Math.min(fontScale, most);
}
