import { FitWriter } from '@markw65/fit-file-writer';
import { peakHrOf, type Averages } from '@/running/summary/averages';
import type { CorrectedRun, Sample, Workout } from '@/running/types';
import { SECOND_MS } from '@/running/units';
import { bodyFields, metres, metresPerSecond, seconds, wholeNumber } from './fit-fields';
import { pausedBefore, secondsSinceStart, spansOf, type TimedSpan } from './fit-timeline';

/** A lap, or the whole run. */
interface Figures extends Averages {
    activeMs: number;
    distanceM: number;
    speedMps: number;
}

/** Laps follow each other with no gap, from Start to the end. */
export interface FitLap extends Figures {
    trigger: 'distance' | 'manual' | 'session_end';
    intensity: 'active' | 'recovery' | 'rest';
}

/** The library writes one byte for each character and no closing zero, so only ASCII will do. */
const PRODUCT_NAME = 'Treadmill Companion\0';
/** `development` is FIT's id for a maker that has none of its own. */
const CREATOR = { manufacturer: 'development', product: 0, serial_number: 1 } as const;
const SPORT = { sport: 'running', sub_sport: 'treadmill' } as const;
const MINUTE_S = 60;

/** A run as a FIT activity file. The same run always gives the same bytes. */
export function encodeFit(workout: Workout, run: CorrectedRun, laps: readonly FitLap[]) {
    return new FitActivity(workout, run).encode(laps);
}

class FitActivity {
    private readonly writer = new FitWriter();
    private readonly start: number;
    private readonly spans: TimedSpan[];

    constructor(
        private readonly workout: Workout,
        private readonly run: CorrectedRun,
    ) {
        this.start = this.writer.time(workout.startedAt);
        this.spans = spansOf(run);
    }

    encode(laps: readonly FitLap[]): Uint8Array {
        const { writer, start } = this;
        const whole = this.wholeRun();
        // FIT wants at least one lap, which a run with no distance does not have.
        const allLaps: readonly FitLap[] = laps.length
            ? laps
            : [{ ...whole, trigger: 'session_end', intensity: 'active' }];

        writer.writeMessage('file_id', { ...CREATOR, type: 'activity', time_created: start });
        writer.writeMessage('device_info', {
            ...CREATOR,
            timestamp: start,
            device_index: 0,
            product_name: PRODUCT_NAME,
        });
        writer.writeMessage('sport', SPORT);
        this.spans.forEach((span) => this.writeSpan(span));
        this.writeLaps(allLaps);
        this.writeTotals(whole, allLaps.length);

        const { buffer, byteOffset, byteLength } = writer.finish();
        return new Uint8Array(buffer, byteOffset, byteLength);
    }

    private writeSpan(span: TimedSpan): void {
        const { writer, run } = this;
        const at = (tMs: number) => this.start + secondsSinceStart(tMs, span.pausedMs);
        const timer = { event: 'timer', event_group: 0 } as const;

        writer.writeMessage('event', { ...timer, event_type: 'start', timestamp: at(span.fromMs) });
        // Services that measure from the first record would otherwise lose the first second.
        if (span === this.spans[0])
            writer.writeMessage('record', { timestamp: at(0), distance: 0 });
        for (const sample of this.samplesBetween(span.fromMs, span.toMs)) {
            const body = bodyFields(sample);
            // The last record takes in the part of a second that follows it.
            const { distanceM } = sample === run.samples.at(-1) ? run.end : sample;
            writer.writeMessage('record', {
                timestamp: at(sample.tMs),
                distance: metres(distanceM),
                speed: metresPerSecond(sample.speedMps),
                cadence: body.cadence,
                fractional_cadence: body.cadenceFraction,
                heart_rate: body.heartRate,
                step_length: body.stepLength,
                stance_time: body.stanceTime,
            });
        }
        writer.writeMessage('event', {
            ...timer,
            event_type: 'stop_all',
            timestamp: at(span.toMs),
        });
    }

    private writeLaps(laps: readonly FitLap[]): void {
        let fromMs = 0;
        laps.forEach((lap, index) => {
            this.writer.writeMessage('lap', {
                ...this.summaryFields(lap, fromMs),
                message_index: { value: index },
                event: 'lap',
                lap_trigger: index === laps.length - 1 ? 'session_end' : lap.trigger,
                intensity: lap.intensity,
            });
            fromMs += lap.activeMs;
        });
    }

    private writeTotals(whole: Figures, lapCount: number): void {
        const totals = this.summaryFields(whole, 0);
        this.writer.writeMessage('session', {
            ...totals,
            message_index: { value: 0 },
            event: 'session',
            trigger: 'activity_end',
            first_lap_index: 0,
            num_laps: lapCount,
        });
        this.writer.writeMessage('activity', {
            timestamp: totals.timestamp,
            local_timestamp: totals.timestamp + this.workout.utcOffsetMin * MINUTE_S,
            total_timer_time: totals.total_timer_time,
            num_sessions: 1,
            type: 'manual',
            event: 'activity',
            event_type: 'stop',
        });
    }

    /** What a lap and the session both say. */
    private summaryFields(figures: Figures, fromMs: number) {
        const toMs = fromMs + figures.activeMs;
        const pausedFromMs = pausedBefore(this.spans, fromMs);
        const pausedToMs = pausedBefore(this.spans, toMs);
        const body = bodyFields(figures);
        return {
            ...SPORT,
            event_type: 'stop',
            start_time: this.start + secondsSinceStart(fromMs, pausedFromMs),
            timestamp: this.start + secondsSinceStart(toMs, pausedToMs),
            total_timer_time: seconds(figures.activeMs),
            total_elapsed_time: seconds(figures.activeMs + pausedToMs - pausedFromMs),
            total_distance: metres(figures.distanceM),
            avg_speed: metresPerSecond(figures.speedMps),
            avg_cadence: body.cadence,
            avg_fractional_cadence: body.cadenceFraction,
            avg_heart_rate: body.heartRate,
            max_heart_rate: wholeNumber(peakHrOf(this.samplesBetween(fromMs, toMs))),
            avg_step_length: body.stepLength,
            avg_stance_time: body.stanceTime,
        } as const;
    }

    private wholeRun(): Figures {
        const { workout, run } = this;
        return {
            activeMs: run.end.tMs,
            distanceM: run.end.distanceM,
            speedMps: workout.avgSpeedMps,
            cadenceSpm: workout.avgCadenceSpm,
            hr: workout.avgHr,
            strideCm: workout.avgStrideCm,
            gctMs: workout.avgGctMs,
            legSwingMs: workout.avgLegSwingMs,
        };
    }

    /** There is one sample for each active second, and the first is at 1000 ms. */
    private samplesBetween(fromMs: number, toMs: number): readonly Sample[] {
        return this.run.samples.slice(Math.floor(fromMs / SECOND_MS), Math.floor(toMs / SECOND_MS));
    }
}
