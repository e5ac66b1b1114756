import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { FittedLine } from '@/components/primitives/fitted-line';
import { dateText } from '@/format/dates';
import { METRICS, textOf, textWithUnit, unitOf } from '@/format/metric-table';
import { useColors } from '@/hooks/use-colors';
import { useDisplay } from '@/hooks/use-display';
import type { Week } from '@/model/calendar';
import { METRES_PER } from '@/running/units';

const BAR_LABEL_SIZE = 10;

/** This week's distance, over a bar for each week with its whole kilometres or miles. */
export function WeekBars({ weeks }: { weeks: Week[] }) {
    const display = useDisplay();
    const { t, units } = display;
    const colors = useColors();
    const [first, lastWeek, thisWeek] = [weeks[0], weeks.at(-2), weeks.at(-1)];
    if (!first || !lastWeek || !thisWeek) return null;
    const withUnit = ({ distanceM }: Week) => textWithUnit(METRICS.distance, distanceM, display);
    const longestM = Math.max(1, ...weeks.map(({ distanceM }) => distanceM));
    const label = t('history:weekBars', {
        weeks: weeks.length,
        distances: weeks.map(withUnit).join(', '),
    });
    return (
        <>
            <View style={styles.line}>
                <View accessible style={styles.total}>
                    <AppText variant="figure">
                        {textOf(METRICS.distance, thisWeek.distanceM, display)}
                    </AppText>
                    <AppText variant="label">{` ${unitOf(METRICS.distance, display)} ${t('history:thisWeek')}`}</AppText>
                </View>
                <AppText variant="note" color="muted">
                    {t('history:lastWeek', {
                        distance: withUnit(lastWeek),
                    })}
                </AppText>
            </View>
            <View style={styles.chart}>
                <View accessible role="img" aria-label={label} style={styles.bars}>
                    {weeks.map((week) => {
                        const isNow = week === thisWeek;
                        const whole = Math.round(week.distanceM / METRES_PER[units]);
                        const pastInk = week.distanceM > 0 ? colors.mark : colors.line;
                        const ink = isNow ? colors.highlight : pastInk;
                        return (
                            <View key={week.monday.valueOf()} style={styles.week}>
                                <View style={{ flex: 1 - week.distanceM / longestM }} />
                                <FittedLine
                                    text={whole > 0 ? String(whole) : ' '}
                                    fontSize={BAR_LABEL_SIZE}
                                    weight="semibold"
                                    color={isNow ? 'text' : 'muted'}
                                />
                                <View
                                    style={[
                                        styles.bar,
                                        {
                                            flexGrow: week.distanceM / longestM,
                                            backgroundColor: ink,
                                        },
                                    ]}
                                />
                            </View>
                        );
                    })}
                </View>
                <View aria-hidden style={styles.line}>
                    <AppText variant="small" color="muted">
                        {dateText(first.monday, 'dayMonth', t)}
                    </AppText>
                    <AppText variant="small" color="muted">
                        {t('history:thisWeek')}
                    </AppText>
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: theme.gap(2),
    },
    total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', flexShrink: 1 },
    chart: { flex: 1, gap: theme.gap(1) },
    bars: { flex: 1, minHeight: theme.gap(12), flexDirection: 'row' },
    week: { flex: 1, alignItems: 'center' },
    bar: { width: '78%', flexBasis: theme.gap(0.5), borderRadius: theme.gap(1) },
}));
