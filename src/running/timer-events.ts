import { sum } from './statistics';
import type { Pause, RunTotals, TimerEvent } from './types';

/** Notes that the app was dead from a run's last commit until `wallTime`. */
export function withRestart<Run extends RunTotals>(run: Run, wallTime: number): Run {
    const { recordedMs: activeMs, stoppedAt } = run;
    // Even if the phone's clock was set back meanwhile, events stay in order.
    const restartedAt = Math.max(wallTime, stoppedAt);
    const events: TimerEvent[] = [
        ...run.events,
        { kind: 'kill', activeMs, wallTime: stoppedAt },
        { kind: 'restart', activeMs, wallTime: restartedAt },
    ];
    return { ...run, events, stoppedAt: restartedAt };
}

export function endsPaused(events: readonly TimerEvent[]): boolean {
    return (
        events.filter(({ kind }) => kind === 'pause' || kind === 'resume').at(-1)?.kind === 'pause'
    );
}

/** Each break that the run went on after. Events with no active time between them make one. */
export function pausesOf(events: readonly TimerEvent[], endMs: number): Pause[] {
    const pauses: Pause[] = [];
    let first: TimerEvent | undefined;
    events.forEach((event, index) => {
        first ??= event;
        if (events[index + 1]?.activeMs === event.activeMs) return;
        if (event.activeMs < endMs)
            pauses.push({ atMs: event.activeMs, durationMs: event.wallTime - first.wallTime });
        first = undefined;
    });
    return pauses;
}

/** How long the app was dead. */
export function deadMsOf(events: readonly TimerEvent[]): number {
    const timeOf = (wanted: TimerEvent['kind']) =>
        sum(events.filter(({ kind }) => kind === wanted).map(({ wallTime }) => wallTime));
    return timeOf('restart') - timeOf('kill');
}
