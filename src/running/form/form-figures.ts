import type { Channel } from '../channels';

/**
 * What is known about a figure before a runner's own runs are seen. The curves are drawn through
 * the logarithms of speed and of the figure, so every size here is a share: 0.01 is 1%.
 */
interface FigureRule {
    /** By how many percent the figure grows when speed grows by one, in a typical runner. */
    slope: number;
    /** How far runners' slopes lie from that. This and the next three are standard deviations. */
    slopeSpread: number;
    /** How far a runner's curve bends away from a straight line. */
    bendSpread: number;
    /** How far whole runs lie from their runner's curve. */
    runScatter: number;
    /** How far a stretch of 20 s lies from its run. */
    stretchScatter: number;
    /** A smaller change is never reported, however steady the runner. */
    smallestChange: number;
}

const RULES = {
    gctMs: {
        slope: -0.5,
        slopeSpread: 0.12,
        bendSpread: 0.15,
        runScatter: 0.005,
        stretchScatter: 0.012,
        smallestChange: 0.015,
    },
    legSwingMs: {
        slope: 0.08,
        slopeSpread: 0.14,
        bendSpread: 0.25,
        runScatter: 0.011,
        stretchScatter: 0.012,
        smallestChange: 0.03,
    },
    cadenceSpm: {
        slope: 0.14,
        slopeSpread: 0.09,
        bendSpread: 0.15,
        runScatter: 0.006,
        stretchScatter: 0.008,
        smallestChange: 0.02,
    },
    // Speed is stride times cadence, so stride takes the part of a change that cadence leaves.
    strideCm: {
        slope: 0.86,
        slopeSpread: 0.09,
        bendSpread: 0.15,
        runScatter: 0.006,
        stretchScatter: 0.008,
        smallestChange: 0.02,
    },
} satisfies Partial<Record<Channel, FigureRule>>;

export type FormFigure = keyof typeof RULES;
export type FormValues = Record<FormFigure, number | null>;

export const FIGURE_RULES: Record<FormFigure, FigureRule> = RULES;
/** The channels that follow speed, and so have a curve. Every pod gives the last two. */
export const FORM_FIGURES = Object.keys(RULES) as FormFigure[];

export function perFigure<Value>(work: (figure: FormFigure) => Value): Record<FormFigure, Value> {
    const values = {} as Record<FormFigure, Value>;
    for (const figure of FORM_FIGURES) values[figure] = work(figure);
    return values;
}

export type Verdict = 'lower' | 'usual' | 'higher';

export interface Comparison {
    /** Signed, in the figure's stored unit. */
    change: number;
    verdict: Verdict;
}

/** Null where the figure is missing, or cannot be compared. */
export type VsUsual = Record<FormFigure, Comparison | null>;

export const NOT_COMPARED: VsUsual = perFigure(() => null);

/** A change must be this many standard errors. Chance alone gets there once in 36 times. */
const CLEAR_ERRORS = 2.2;

/** How large a share a change must be to stand clear of its standard error. */
export function marginOf(figure: FormFigure, error: number): number {
    return Math.max(FIGURE_RULES[figure].smallestChange, CLEAR_ERRORS * error);
}

export function verdictOf(share: number, margin: number): Verdict {
    if (Math.abs(share) < margin) return 'usual';
    return share > 0 ? 'higher' : 'lower';
}

/** Swing shows this much of a change of contact, the other way, unless cadence changed too. */
const MIRRORED_SHARE = 0.6;

/**
 * At one cadence, the time that contact gains is time that swing loses. Swing scatters more, so
 * by itself it would call that loss usual, right beside a contact that says otherwise.
 */
export function withMirroredSwing<Each extends Comparison>(
    all: Record<FormFigure, Each | null>,
): Record<FormFigure, Each | null> {
    const { gctMs: contact, legSwingMs: swing } = all;
    if (!contact || contact.verdict === 'usual' || swing?.verdict !== 'usual') return all;
    if (-swing.change / contact.change < MIRRORED_SHARE) return all;
    return { ...all, legSwingMs: { ...swing, verdict: verdictOf(swing.change, 0) } };
}
