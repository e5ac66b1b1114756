import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { weekText } from '@/format/dates';
import { METRICS, textWithUnit } from '@/format/metric-table';
import { useDisplay } from '@/hooks/use-display';
import { useToday } from '@/hooks/use-today';
import type { Week } from '@/model/calendar';

/** A week's dates, and its totals once all of its runs are known. */
export function WeekHeader({ week, isWhole }: { week: Week; isWhole: boolean }) {
    const display = useDisplay();
    const { t } = display;
    const today = useToday();
    const distance = textWithUnit(METRICS.distance, week.distanceM, display);
    return (
        <View testID="week-header" style={styles.header}>
            <View style={styles.line}>
                <AppText variant="label" role="heading">
                    {weekText(week.monday, today, t)}
                </AppText>
                {isWhole && (
                    <AppText variant="note" color="muted">
                        {t('history:weekTotals', { count: week.runCount, distance })}
                    </AppText>
                )}
            </View>
            {isWhole && week.demoRunsLeftOut > 0 && (
                <AppText variant="note" color="muted">
                    {t('home:demoLeftOut', { count: week.demoRunsLeftOut })}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { paddingVertical: theme.gap(2), paddingHorizontal: theme.gap(1) },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: theme.gap(2),
    },
}));
