const DEFAULT_FONT_PX = 16;

// React Native for the web always says 1, so this reads the browser's own text size setting.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;

export function useFontScale(): number {
    return scale;
}
