import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { UsualBand } from '@/components/usual-band';
import { useDisplay } from '@/hooks/use-display';
import { useUsualForm } from '@/hooks/use-stored-runs';
import { paceBandText, usualText } from '@/format/form-text';
import { METRICS, labelOf, textWithUnit, unitOf } from '@/format/metric-table';
import { USUAL_RUNS, type PaceBand } from '@/running/summary/pace-bands';

const FIGURES = [
    ['gctMs', METRICS.groundContact],
    ['legSwingMs', METRICS.legSwing],
] as const;
const BAND_HEIGHT = 14;

/** This run's form in its main pace band, against the earlier runs that spent time there too. */
export function UsualPanel({ band, startedAt }: { band: PaceBand; startedAt: number }) {
    const display = useDisplay();
    const { t } = display;
    const usual = useUsualForm(band.fromPace, startedAt).data;
    if (!usual) return null;
    const pace = `${paceBandText(band.fromPace)} ${unitOf(METRICS.pace, display)}`;
    return (
        <Panel testID="usual" title={t('summary:usual.title')}>
            <AppText variant="note" color="muted">
                {usual.gctMs
                    ? t('summary:usual.pace', { pace })
                    : t('summary:usual.notYet', { pace, runs: USUAL_RUNS.min })}
            </AppText>
            {FIGURES.map(([key, metric]) => {
                const range = usual[key];
                if (!range || band[key] === null) return null;
                return (
                    <View key={key} style={styles.figure}>
                        <View style={styles.words}>
                            <AppText variant="label">
                                {`${labelOf(metric, t)} ${textWithUnit(metric, band[key], display)}`}
                            </AppText>
                            <AppText variant="note" color="muted">
                                {usualText(range, t)}
                            </AppText>
                        </View>
                        <UsualBand usual={range} value={band[key]} height={BAND_HEIGHT} />
                    </View>
                );
            })}
        </Panel>
    );
}

const styles = StyleSheet.create((theme) => ({
    figure: { gap: theme.gap(2) },
    words: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.gap(2),
    },
}));
