import { useWindowDimensions } from 'react-native';

/** The text size that the runner chose for the whole phone. */
export function useFontScale(): number {
    return useWindowDimensions().fontScale;
}
