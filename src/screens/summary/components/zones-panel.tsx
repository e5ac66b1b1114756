import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { useFontScale } from '@/hooks/use-font-scale';
import { formatDuration } from '@/format/durations';
import { ZONES, type ZoneTimes } from '@/running/types';
import { ZONE_COLORS } from '@/theme/tokens';

const COLUMN_WIDTH = { name: 26, time: 60 };

export function ZonesPanel({ zoneMs }: { zoneMs: ZoneTimes }) {
    const { t } = useTranslation();
    const fontScale = useFontScale();
    const longestMs = Math.max(...zoneMs);
    if (longestMs === 0) return null;
    return (
        <Panel testID="zones" title={t('summary:zones')}>
            {[...ZONES].reverse().map((zone) => {
                const durationMs = zoneMs[zone - 1] ?? 0;
                const time = formatDuration(durationMs);
                const bar = {
                    width: `${(100 * durationMs) / longestMs}%`,
                    backgroundColor: ZONE_COLORS[zone - 1],
                } as const;
                return (
                    <View
                        key={zone}
                        accessible
                        role="img"
                        aria-label={`${t('metrics:zoneLong', { zone })}: ${time}`}
                        style={styles.row}
                    >
                        <AppText variant="label" style={{ width: COLUMN_WIDTH.name * fontScale }}>
                            {t('metrics:zoneShort', { zone })}
                        </AppText>
                        <View style={styles.track}>
                            <View style={[styles.bar, bar]} />
                        </View>
                        <AppText
                            variant="note"
                            style={{ width: COLUMN_WIDTH.time * fontScale, textAlign: 'right' }}
                        >
                            {time}
                        </AppText>
                    </View>
                );
            })}
        </Panel>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.gap(1) },
    track: { flex: 1 },
    bar: { height: theme.gap(3.5), borderRadius: theme.corner.pill },
}));
