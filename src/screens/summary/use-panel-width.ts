import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

/** The width inside a panel. It is worked out, so charts and tables are right in the first frame. */
export function usePanelWidth(): number {
    const { theme, rt } = useUnistyles();
    const safeWidth = useWindowDimensions().width - rt.insets.left - rt.insets.right;
    return Math.min(safeWidth, theme.pageWidth) - 2 * (theme.gap(4) + theme.gap(5));
}
