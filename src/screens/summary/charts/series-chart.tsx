import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { FittedLine } from '@/components/primitives/fitted-line';
import { Panel } from '@/components/primitives/panel';
import { useDisplay } from '@/hooks/use-display';
import { formatDuration } from '@/format/durations';
import { labelOf, textOf, textWithUnit, type Metric } from '@/format/metric-table';
import { clampTo } from '@/running/limits';
import { momentOf, type Series, type SeriesKey } from '@/running/summary/series';
import { usePanelWidth } from '../use-panel-width';
import { PLOT, SeriesPlot } from './series-plot';

const AXIS = { width: 40, fontSize: 12 };
/** A finger that goes this far sideways first is reading; one that goes up or down is scrolling. */
const READ_AFTER = 6;
const SCROLL_AFTER = 10;

interface SeriesChartProps {
    seriesKey: SeriesKey;
    series: Series;
    metric: Metric;
    average: number | null;
    activeMs: number;
    stepMs: number;
    /** The point being read, on every chart at once. */
    cursor: number | null;
    onCursor: (index: number) => void;
}

export function SeriesChart(props: SeriesChartProps) {
    const { seriesKey, series, metric, average, activeMs, stepMs, cursor, onCursor } = props;
    const { points, scale, extent } = series;
    const display = useDisplay();
    const { t } = display;
    const width = usePanelWidth() - AXIS.width;
    const withUnit = (value: number | null) => textWithUnit(metric, value, display);

    const read = ({ x }: { x: number }) => {
        const index = Math.floor(((x / width) * activeMs) / stepMs);
        onCursor(clampTo(index, { min: 0, max: points.length - 1 }));
    };
    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-READ_AFTER, READ_AFTER])
        .failOffsetY([-SCROLL_AFTER, SCROLL_AFTER])
        .onStart(read)
        .onUpdate(read);
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SCROLL_AFTER)
        .maxDuration(5000)
        .onStart(read);

    const cursorMs = cursor === null ? 0 : Math.min(activeMs, momentOf(cursor, stepMs));
    const reading =
        cursor === null
            ? t('workout:average', { value: withUnit(average) })
            : t('summary:charts.at', {
                  value: withUnit(points[cursor] ?? null),
                  time: formatDuration(cursorMs),
              });
    const description = t('summary:charts.describe', {
        metric: labelOf(metric, t),
        time: formatDuration(activeMs),
        min: withUnit(extent.min),
        max: withUnit(extent.max),
        average: withUnit(average),
    });

    return (
        <Panel testID={`chart-${metric.id}`}>
            <View style={styles.heading}>
                <AppText variant="strong" role="heading">
                    {labelOf(metric, t)}
                </AppText>
                <AppText
                    testID="reading"
                    variant="label"
                    color={cursor === null ? 'muted' : 'text'}
                >
                    {reading}
                </AppText>
            </View>
            <View accessible role="img" aria-label={description} style={styles.chart}>
                <View style={styles.valueAxis}>
                    {[scale.max, (scale.max + scale.min) / 2, scale.min].map((value) => (
                        <Tick key={value} text={textOf(metric, value, display)} />
                    ))}
                </View>
                <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
                    <View testID="plot" collapsable={false}>
                        <SeriesPlot {...{ seriesKey, series, width, activeMs, stepMs }} />
                        {cursor !== null && (
                            <View
                                style={[styles.cursor, { left: (width * cursorMs) / activeMs }]}
                            />
                        )}
                        <View style={styles.timeAxis}>
                            {[0, activeMs / 2, activeMs].map((atMs) => (
                                <Tick key={atMs} text={formatDuration(atMs)} />
                            ))}
                        </View>
                    </View>
                </GestureDetector>
            </View>
        </Panel>
    );
}

function Tick({ text }: { text: string }) {
    return <FittedLine text={text} fontSize={AXIS.fontSize} weight="regular" color="muted" />;
}

const styles = StyleSheet.create((theme) => ({
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: theme.gap(2),
    },
    chart: { flexDirection: 'row' },
    valueAxis: {
        width: AXIS.width,
        height: PLOT.height,
        alignItems: 'flex-start',
        justifyContent: 'space-between',
    },
    timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
    cursor: {
        position: 'absolute',
        width: 1,
        height: PLOT.height,
        backgroundColor: theme.colors.text,
        pointerEvents: 'none',
    },
}));
