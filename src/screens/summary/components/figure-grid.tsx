import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFontScale } from '@/hooks/use-font-scale';
import { clampTo } from '@/running/limits';
import { usePanelWidth } from '../use-panel-width';

const LEAST_COLUMN_WIDTH = 120;

/** As many equal columns as the panel and the text size allow. */
export function FigureGrid({ children }: { children: ReactNode }) {
    const fitting = usePanelWidth() / (LEAST_COLUMN_WIDTH * useFontScale());
    const columns = clampTo(Math.floor(fitting), { min: 1, max: 5 });
    return (
        <View style={styles.grid}>
            {Children.map(Children.toArray(children), (figure) => (
                <View style={[styles.cell, { width: `${100 / columns}%` }]}>{figure}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.gap(3) },
    cell: { paddingRight: theme.gap(1) },
}));
