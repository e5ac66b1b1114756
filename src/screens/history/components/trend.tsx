import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FormFigureChoice } from '@/components/form-figure-choice';
import { AppText } from '@/components/primitives/app-text';
import { FIGURE_METRICS, leadingFigure, trendSentence } from '@/format/form-text';
import { unitOf } from '@/format/metric-table';
import { useDisplay } from '@/hooks/use-display';
import { FORM_FIGURES, perFigure, type FormFigure } from '@/running/form/form-figures';
import { trendOf, type CommonSpeed } from '@/running/form/trend';
import type { DatedTrendRun } from '@/services/form/form-history';
import { SpeedChoice } from './speed-choice';
import { TrendChart } from './trend-chart';

/** Answers "am I changing?" for one figure at one speed. It opens on a figure that has changed. */
export function Trend({ runs, speeds }: { runs: DatedTrendRun[]; speeds: CommonSpeed[] }) {
    const display = useDisplay();
    const { t } = display;
    const [pickedMps, setPickedMps] = useState<number>();
    const [pickedFigure, setPickedFigure] = useState<FormFigure>();
    const speedMps = nearestTo(pickedMps, speeds);
    const trends = perFigure((figure) => trendOf(runs, figure, speedMps));
    const figures = FORM_FIGURES.filter((figure) => trends[figure].dots.length > 0);
    const figure =
        figures.find((each) => each === pickedFigure) ??
        leadingFigure(perFigure((each) => trends[each].comparison)) ??
        figures[0];
    if (!figure) return null;
    const { dots, comparison, runsNeeded } = trends[figure];
    const hasOtherPod = dots.some(({ run }) => run.isOtherPod);
    return (
        <>
            <SpeedChoice speeds={speeds} chosenMps={speedMps} onChoose={setPickedMps} />
            <FormFigureChoice figures={figures} chosen={figure} onChoose={setPickedFigure} />
            <AppText
                testID="trend-sentence"
                variant={comparison ? 'strong' : 'note'}
                color={comparison ? 'text' : 'muted'}
            >
                {comparison
                    ? trendSentence(figure, comparison, display)
                    : t('form:trend.runsNeeded', { count: runsNeeded })}
            </AppText>
            <View style={styles.caption}>
                <AppText variant="small" color="muted">
                    {unitOf(FIGURE_METRICS[figure], display)}
                </AppText>
                <AppText variant="small" color="muted">
                    {t(hasOtherPod ? 'form:trend.otherPod' : 'form:trend.hint')}
                </AppText>
            </View>
            <View style={styles.chart}>
                <TrendChart {...{ figure, speedMps, dots }} />
            </View>
        </>
    );
}

/** The choices move a little with each new run, so the runner's pick follows the nearest. */
function nearestTo(pickedMps: number | undefined, speeds: CommonSpeed[]): number {
    const all = speeds.map(({ speedMps }) => speedMps);
    if (pickedMps !== undefined)
        all.sort((a, b) => Math.abs(a - pickedMps) - Math.abs(b - pickedMps));
    return all[0] ?? 0;
}

const styles = StyleSheet.create((theme) => ({
    caption: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.gap(2),
    },
    chart: { flex: 1, minHeight: theme.gap(24) },
}));
