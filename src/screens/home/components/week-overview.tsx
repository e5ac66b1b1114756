import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Figure } from '@/components/figure';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { useDisplay } from '@/hooks/use-display';
import { useToday } from '@/hooks/use-today';
import { dateText } from '@/format/dates';
import { METRICS, textOf, unitOf } from '@/format/metric-table';
import { weekdayOf, type Week } from '@/model/calendar';

export function WeekOverview({ week, lastWeek }: { week: Week; lastWeek: Week }) {
    const display = useDisplay();
    const { t } = display;
    const today = weekdayOf(useToday());
    const days = week.runsEachDay.map((runCount, day) => ({
        date: week.monday.add(day, 'day'),
        isToday: day === today,
        runCount,
    }));
    return (
        <>
            <View style={styles.days}>
                {days.map(({ date, isToday, runCount }) => (
                    <View
                        key={date.valueOf()}
                        accessible
                        role="img"
                        aria-label={t('home:day', {
                            date: dateText(date, 'long', t),
                            count: runCount,
                        })}
                        style={styles.day}
                    >
                        <AppText variant="small" color={isToday ? 'text' : 'muted'}>
                            {dateText(date, 'weekday', t)}
                        </AppText>
                        <View
                            style={[
                                styles.circle,
                                runCount > 0 && styles.ran,
                                isToday && styles.today,
                            ]}
                        >
                            <AppText
                                variant="small"
                                color={runCount > 0 ? 'onFill' : isToday ? 'text' : 'muted'}
                            >
                                {date.date()}
                            </AppText>
                        </View>
                    </View>
                ))}
            </View>
            <Panel testID="week-totals">
                <View style={styles.totals}>
                    <Figure
                        style={styles.total}
                        value={textOf(METRICS.distance, week.distanceM, display)}
                        unit={unitOf(METRICS.distance, display)}
                        caption={t('home:thisWeek', { count: week.runCount })}
                    />
                    <Figure
                        testID="last-week"
                        style={styles.total}
                        value={textOf(METRICS.distance, lastWeek.distanceM, display)}
                        unit={unitOf(METRICS.distance, display)}
                        caption={t('home:lastWeek')}
                    />
                </View>
                {week.demoRunsLeftOut > 0 && (
                    <AppText variant="note" color="muted">
                        {t('home:demoLeftOut', { count: week.demoRunsLeftOut })}
                    </AppText>
                )}
            </Panel>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    days: { flexDirection: 'row', justifyContent: 'space-between', gap: theme.gap(1) },
    day: { flex: 1, maxWidth: theme.gap(11), alignItems: 'center', gap: theme.gap(1) },
    circle: {
        width: '100%',
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.corner.pill,
        borderWidth: 1,
        borderColor: theme.colors.line,
    },
    ran: { backgroundColor: theme.colors.accent, borderColor: theme.colors.accent },
    today: { borderWidth: 2, borderColor: theme.colors.text },
    totals: { flexDirection: 'row', gap: theme.gap(3) },
    total: { flex: 1 },
}));
