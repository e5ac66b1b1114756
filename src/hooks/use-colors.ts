import { createContext, use } from 'react';
import { THEMES } from '@/theme/tokens';

export const ColorsContext = createContext(THEMES.dark.colors);

/**
 * For text and icons, whose colour depends on their state. Unistyles recolours native views behind
 * React's back, so a style that is chosen by state can keep the colour of the theme before.
 */
export function useColors() {
    return use(ColorsContext);
}
