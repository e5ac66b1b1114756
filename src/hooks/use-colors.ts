import { useUnistyles } from 'react-native-unistyles';

/**
 * For text whose colour depends on its state. Unistyles recolours native views behind React's back,
 * so a style that is chosen by state can keep the colour of the theme before.
 */
export function useColors() {
    return useUnistyles().theme.colors;
}
