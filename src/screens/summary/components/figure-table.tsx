import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { useFontScale } from '@/hooks/use-font-scale';
import { labelOf, textOf, unitOf, type Display, type Metric } from '@/format/metric-table';
import { sum } from '@/running/statistics';
import { widthInEms } from '@/layout/text-fit';
import { usePanelWidth } from '../use-panel-width';

export interface Column {
    title: string;
    unit: string;
    cells: string[];
}

/** A metric's column, or none if no row has a value for it. */
export function metricColumn(
    metric: Metric,
    values: (number | null)[],
    display: Display,
): Column[] {
    if (values.every((value) => value === null)) return [];
    const cells = values.map((value) => textOf(metric, value, display));
    return [{ title: labelOf(metric, display.t, 'short'), unit: unitOf(metric, display), cells }];
}

const CELL_SIZE = 15;
const HEADING_SHARE = 0.8;
const GAP_EMS = 0.3;
const BAR_EMS = 3;

interface FigureTableProps {
    columns: Column[];
    /** Draws a bar after the second column: a share of the longest for each row. */
    bars?: number[];
}

/** A table of numbers that takes the largest text at which all its columns fit. */
export function FigureTable({ columns, bars }: FigureTableProps) {
    const widths = columns.map(({ title, unit, cells }) => {
        const heading = Math.max(widthInEms(title), widthInEms(unit)) * HEADING_SHARE;
        return Math.max(heading, ...cells.map(widthInEms)) + GAP_EMS;
    });
    const panelWidth = usePanelWidth();
    const fitting = panelWidth / (sum(widths) + (bars ? BAR_EMS : 0));
    const fontSize = Math.min(CELL_SIZE * useFontScale(), fitting);
    const cellStyle = (column: number) => ({
        width: (widths[column] ?? 0) * fontSize,
        alignItems: column === 0 ? ('flex-start' as const) : ('flex-end' as const),
    });

    return (
        <View role="table" style={styles.table}>
            <View role="row" style={styles.row}>
                {columns.flatMap(({ title, unit }, column) => [
                    <View key={title} role="columnheader" style={cellStyle(column)}>
                        {[title, unit].map((text) => (
                            <FittedLine
                                key={text}
                                text={text || ' '}
                                fontSize={fontSize * HEADING_SHARE}
                                weight="regular"
                                color="muted"
                            />
                        ))}
                    </View>,
                    bars && column === 1 && <View key="bar" aria-hidden style={styles.track} />,
                ])}
            </View>
            {columns[0]?.cells.map((_, row) => (
                <View
                    key={row}
                    accessible
                    role="row"
                    aria-label={columns
                        .map((c) => `${c.title} ${c.cells[row]} ${c.unit}`)
                        .join(', ')}
                    style={styles.row}
                >
                    {columns.flatMap(({ title, cells }, column) => [
                        <View key={title} role="cell" style={cellStyle(column)}>
                            <FittedLine
                                text={cells[row] ?? ''}
                                fontSize={fontSize}
                                weight={column === (bars ? 1 : 0) ? 'semibold' : 'regular'}
                            />
                        </View>,
                        bars && column === 1 && <Bar key="bar" share={bars[row] ?? 0} />,
                    ])}
                </View>
            ))}
        </View>
    );
}

function Bar({ share }: { share: number }) {
    return (
        <View aria-hidden style={styles.track}>
            <View style={[styles.bar, { width: `${share * 100}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    table: { gap: theme.gap(2) },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    track: { flex: 1, paddingLeft: theme.gap(2) },
    bar: {
        height: theme.gap(2.5),
        borderRadius: theme.corner.pill,
        backgroundColor: theme.series.speedMps,
    },
}));
