import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ListedRun } from '@/db/run-reads';
import { useDisplay } from '@/hooks/use-display';
import { dateText } from '@/format/dates';
import { METRICS, textWithUnit } from '@/format/metric-table';
import { localStart } from '@/model/calendar';
import { DemoBadge } from './demo-badge';
import { Explanation } from './explanation';
import { AppText } from './primitives/app-text';
import { Tappable, type TappableProps } from './primitives/tappable';

export const openSummary = (id: string) => router.navigate(`/runs/${id}`);

export function RunCard({ run, ...rest }: { run: ListedRun } & Omit<TappableProps, 'children'>) {
    const display = useDisplay();
    const figures = [
        textWithUnit(METRICS.distance, run.distanceM, display),
        textWithUnit(METRICS.time, run.activeMs, display),
        textWithUnit(METRICS.pace, run.avgSpeedMps, display),
    ];
    return (
        <Tappable
            testID="run-card"
            onPress={() => openSummary(run.id)}
            {...rest}
            style={styles.card}
        >
            <View style={styles.top}>
                <AppText variant="note" color="muted" style={{ flex: 1 }}>
                    {dateText(localStart(run), 'long', display.t)}
                </AppText>
                {run.isDemo && <DemoBadge />}
            </View>
            <AppText variant="strong" numberOfLines={2}>
                {run.name}
            </AppText>
            <AppText variant="note">{figures.join(' · ')}</AppText>
        </Tappable>
    );
}

export function NoRunsYet() {
    const { t } = useTranslation();
    return <Explanation icon={Footprints} body={t('common:noRuns')} />;
}

const styles = StyleSheet.create((theme) => ({
    card: {
        paddingHorizontal: theme.gap(5),
        paddingVertical: theme.gap(4),
        gap: theme.gap(0.5),
        borderRadius: theme.corner.card,
        backgroundColor: theme.colors.card,
    },
    top: { flexDirection: 'row', alignItems: 'center', gap: theme.gap(2) },
}));
