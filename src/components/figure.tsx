import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './primitives/app-text';

interface FigureProps extends ViewProps {
    value: string;
    unit?: string;
    caption: string;
}

/** A number with its unit, above what it is. */
export function Figure({ value, unit, caption, ...rest }: FigureProps) {
    return (
        <View accessible {...rest}>
            <View style={styles.line}>
                <AppText variant="figure">{value}</AppText>
                {!!unit && <AppText variant="label">{` ${unit}`}</AppText>}
            </View>
            <AppText variant="note" color="muted">
                {caption}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
