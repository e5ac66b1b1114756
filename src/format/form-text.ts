import { FORM_FIGURES, type Comparison, type FormFigure } from '@/running/form/form-figures';
import type { StartToFinish } from '@/running/form/start-to-finish';
import type { TrendComparison } from '@/running/form/trend';
import { wholePercentages } from '@/running/statistics';
import { STRIKES, type RunHeader, type StrikeShares } from '@/running/types';
import { localStart } from '@/model/calendar';
import { dateText } from './dates';
import { METRICS, labelOf, textWithUnit, type Display, type Metric } from './metric-table';

export const FIGURE_METRICS: Record<FormFigure, Metric> = {
    gctMs: METRICS.groundContact,
    legSwingMs: METRICS.legSwing,
    cadenceSpm: METRICS.cadence,
    strideCm: METRICS.stride,
};

/** Swing follows from contact and cadence, and stride from cadence, so those two are named first. */
const NAMING_ORDER = [...new Set<FormFigure>(['gctMs', 'cadenceSpm', ...FORM_FIGURES])];

/** The figure that a sentence should be about: one that changed, or else one that was compared. */
export function leadingFigure(all: Record<FormFigure, Comparison | null>): FormFigure | undefined {
    const compared = NAMING_ORDER.filter((figure) => all[figure]);
    return compared.find((figure) => all[figure]?.verdict !== 'usual') ?? compared[0];
}

/** A value stays on one line with its unit. */
function unbroken(metric: Metric, value: number | null, display: Display): string {
    return textWithUnit(metric, value, display).replace(' ', '\u00a0');
}

/** The parts of "Ground contact was 8 ms longer". None of them passes a judgement. */
export function changeWords(figure: FormFigure, change: number, display: Display) {
    const metric = FIGURE_METRICS[figure];
    return {
        figure: labelOf(metric, display.t),
        // A word joiner, or a Thai unit breaks after its slash.
        amount: unbroken(metric, Math.abs(change), display).replace('/', '/\u2060'),
        way: display.t(`form:way.${figure}.${change < 0 ? 'lower' : 'higher'}`),
    };
}

export function startToFinishSentence(
    { ends, speedMps, bridgedFromMps, figures }: StartToFinish,
    display: Display,
): string {
    const figure = leadingFigure(figures);
    const comparison = figure && figures[figure];
    if (!figure || !comparison) return '';
    const { first, change, verdict } = comparison;
    const metric = FIGURE_METRICS[figure];
    const sentence = display.t(`form:ends.${ends}.${verdict === 'usual' ? 'same' : 'changed'}`, {
        figure: labelOf(metric, display.t),
        pace: unbroken(METRICS.pace, speedMps, display),
        first: unbroken(metric, first, display),
        last: unbroken(metric, first + change, display),
    });
    if (bridgedFromMps === null) return sentence;
    const pace = unbroken(METRICS.pace, bridgedFromMps, display);
    return `${sentence} ${display.t('form:ends.bridged', { pace })}`;
}

export function trendSentence(
    figure: FormFigure,
    {
        change,
        verdict,
        isSmall,
        earlyRun,
        latestRun,
        isLastDotOdd,
    }: TrendComparison<Pick<RunHeader, 'startedAt' | 'utcOffsetMin'>>,
    display: Display,
): string {
    const { t } = display;
    const early = localStart(earlyRun);
    const isSameMonth = early.isSame(localStart(latestRun), 'month');
    const month = dateText(early, 'month', t);
    const when = t(isSameMonth ? 'form:trend.earlierInMonth' : 'form:trend.inMonth', { month });
    const unchanged = isSmall ? 'same' : 'unclear';
    const words = changeWords(figure, change, display);
    const sentence = t(`form:trend.${verdict === 'usual' ? unchanged : 'changed'}`, {
        ...words,
        when,
    });
    return isLastDotOdd ? `${sentence} ${t('form:trend.lastIsOdd')}` : sentence;
}

/** Each strike from heel to toe, with its whole percentage and words such as "Heel 12%". */
export function strikeParts(shares: StrikeShares, { t }: Display) {
    const percents = wholePercentages(STRIKES.map((strike) => shares[strike]));
    return STRIKES.map((strike, index) => {
        const percent = percents[index] ?? 0;
        return { strike, percent, text: `${t(`metrics:strikeLong.${strike}`)} ${percent}%` };
    });
}

export function strikeMixText(shares: StrikeShares, display: Display): string {
    return strikeParts(shares, display)
        .map(({ text }) => text)
        .join(', ');
}
