import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';

export interface LegendEntry {
    text: string;
    ink: string;
    /** A wide, pale swatch, for a band. */
    bandOpacity?: number;
}

export function Legend({ entries }: { entries: LegendEntry[] }) {
    return (
        <View style={styles.legend}>
            {entries.map(({ text, ink, bandOpacity }) => (
                <View key={text} style={styles.entry}>
                    <View
                        style={[
                            styles.swatch,
                            !!bandOpacity && styles.band,
                            { backgroundColor: ink, opacity: bandOpacity },
                        ]}
                    />
                    <AppText variant="note">{text}</AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: theme.gap(4) },
    entry: { flexDirection: 'row', alignItems: 'center', gap: theme.gap(1.5) },
    swatch: { width: theme.gap(2.5), height: theme.gap(2.5), borderRadius: theme.corner.pill },
    band: { width: theme.gap(5), borderRadius: theme.gap(0.5) },
}));
