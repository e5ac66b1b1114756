import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import {
    FIGURE_METRICS,
    changeWords,
    leadingFigure,
    startToFinishSentence,
} from '@/format/form-text';
import { labelOf, textOf, textWithUnit } from '@/format/metric-table';
import { useDisplay } from '@/hooks/use-display';
import type { FormAnalysis } from '@/running/form/form-analysis';
import { FORM_FIGURES, type FormFigure } from '@/running/form/form-figures';
import type { EndsComparison, StartToFinish } from '@/running/form/start-to-finish';
import { ChangeNote } from './change-note';

/** A sentence about the figure that matters most, and a line for each of the others. */
export function StartToFinishPanel(startToFinish: StartToFinish) {
    const display = useDisplay();
    const { figures } = startToFinish;
    const leading = leadingFigure(figures);
    return (
        <Panel testID="start-to-finish" title={display.t('form:ends.title')}>
            <AppText>{startToFinishSentence(startToFinish, display)}</AppText>
            {FORM_FIGURES.map((figure) => {
                const ends = figure === leading ? null : figures[figure];
                return ends && <EndsRow key={figure} figure={figure} {...ends} />;
            })}
        </Panel>
    );
}

/** For under the table of reps. Nothing unless the first and the last could be compared. */
export function RepFormChange({ analysis: { startToFinish } }: { analysis: FormAnalysis }) {
    const display = useDisplay();
    if (startToFinish?.ends !== 'reps') return null;
    return (
        <AppText testID="rep-form-change" variant="note">
            {startToFinishSentence(startToFinish, display)}
        </AppText>
    );
}

function EndsRow({ figure, first, change, verdict }: EndsComparison & { figure: FormFigure }) {
    const display = useDisplay();
    const { t } = display;
    const metric = FIGURE_METRICS[figure];
    const values = {
        first: textOf(metric, first, display),
        last: textWithUnit(metric, first + change, display),
    };
    const words = changeWords(figure, change, display);
    const note = t(verdict === 'usual' ? 'form:ends.rowSame' : 'form:ends.rowChanged', words);
    return (
        <View
            accessible
            role="img"
            aria-label={t('form:ends.row', { ...words, ...values, verdict: note })}
            style={styles.row}
        >
            <View style={styles.name}>
                <AppText variant="note" color="muted">
                    {labelOf(metric, t, 'short')}
                </AppText>
            </View>
            <AppText variant="note">{`${values.first} → ${values.last}`}</AppText>
            <View style={styles.note}>
                <ChangeNote verdict={verdict} text={note} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.gap(2),
        paddingTop: theme.gap(3),
        borderTopWidth: 1,
        borderTopColor: theme.colors.raised,
    },
    name: { minWidth: theme.gap(16) },
    note: { marginLeft: 'auto' },
}));
