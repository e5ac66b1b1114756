import type { ChannelValues, PodChannel } from './channels';

export const STRIKES = ['heel', 'mid', 'fore'] as const;
export type Strike = (typeof STRIKES)[number];
export type StrikeShares = Record<Strike, number>;

export const ZONES = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONES)[number];
export type ZoneTimes = [number, number, number, number, number];
/** Where zones 2 to 5 begin, in percent of max heart rate. */
export type ZoneBounds = [number, number, number, number];

export interface ZoneSetup {
    maxHr: number;
    zoneBounds: ZoneBounds;
}

/** In every reading and sample, a missing or implausible value is null. */
export interface MotionReading {
    kind: 'motion';
    tMs: number;
    podSpeedMps: number | null;
    /** Steps a minute, both feet. */
    cadenceSpm: number | null;
    /** The pod's own distance counter, which starts anywhere. */
    podTotalM: number | null;
    /** One step. */
    podStrideCm: number | null;
}

export interface FormReading {
    kind: 'form';
    tMs: number;
    gctMs: number;
    strike: Strike | null;
    legSwingMs: number | null;
}

/** Motion and form arrive in packets of their own, and go stale separately. */
export type PodReading = MotionReading | FormReading;

export interface HrReading {
    kind: 'hr';
    tMs: number;
    hr: number;
}

export interface RunCommand {
    /** A tick only moves time on. A new pod's total has nothing to do with the old one's. */
    kind: 'pause' | 'resume' | 'tick' | 'newPod';
    tMs: number;
}

export type RunEvent = PodReading | HrReading | RunCommand;

/** The latest fresh value of everything that the sensors measure, as they sent it. */
export interface PodReadings extends Record<PodChannel, number | null> {
    strike: Strike | null;
}

/** The same, corrected to the treadmill. */
export interface Readings extends ChannelValues {
    strike: Strike | null;
}

/** How far a run has come at one moment of active time. */
export interface Progress {
    tMs: number;
    distanceM: number;
    /** Unmeasured time so far. */
    unmeasuredMs: number;
}

/** The same by the pod's own count. */
export interface PodProgress extends Omit<Progress, 'distanceM'> {
    podDistanceM: number;
}

/** One active second as it is stored, with the pod's own values. */
export interface PodSample extends PodReadings, PodProgress {}

/** One active second as it is shown, corrected to the treadmill. */
export interface Sample extends Readings, Progress {}

/** A pause, or the time for which the app was dead. */
export interface Pause {
    /** In active time. */
    atMs: number;
    /** In wall time. */
    durationMs: number;
}

/** What a run's analysis starts from. */
export interface CorrectedRun {
    samples: readonly Sample[];
    end: Progress;
    pauses: readonly Pause[];
    /** What the pod's speed and stride were multiplied by. */
    factor: number;
}

/** What a run adds up as it goes: with its samples, all that is needed to save or resume it. */
export interface RunTotals {
    activeMs: number;
    podDistanceM: number;
    podUnmeasuredMs: number;
    zoneMs: ZoneTimes;
    /** The treadmill's console then counted distance that the run did not. */
    movedWhilePaused: boolean;
}

/** What is fixed about a run at Start. */
export interface RunHeader {
    id: string;
    name: string;
    startedAt: number;
    /** The phone's offset at Start, so that the run keeps its local day wherever it is read. */
    utcOffsetMin: number;
    isDemo: boolean;
    zoneSetup: ZoneSetup;
    podId: string;
    /** The pod's treadmill factor when the run began. */
    podFactor: number;
}

/** What is worked out from a run's totals and samples, with any correction applied. */
export interface RunFigures {
    distanceM: number;
    unmeasuredMs: number;
    avgSpeedMps: number;
    avgCadenceSpm: number | null;
    avgHr: number | null;
    peakHr: number | null;
    avgStrideCm: number | null;
    avgGctMs: number | null;
    footStrike: StrikeShares | null;
    avgLegSwingMs: number | null;
}

export interface Workout extends RunHeader, RunTotals, RunFigures {
    endedAt: number;
    /** The console's distance, if the runner matched the run to it. */
    treadmillDistanceM: number | null;
}
