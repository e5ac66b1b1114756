import type { Cancel, Clock } from '@/model/clock';

interface Timer {
    dueMs: number;
    task: () => void;
}

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
    private timeMs = 0;
    private leaptMs = 0;
    private readonly timers = new Set<Timer>();

    constructor(private readonly startWallTime = 0) {}

    get pendingTimers(): number {
        return this.timers.size;
    }

    now(): number {
        return this.timeMs + this.leaptMs;
    }

    uptime(): number {
        return this.timeMs;
    }

    wallTime(): number {
        return this.startWallTime + this.now();
    }

    after(delayMs: number, task: () => void): Cancel {
        const timer = { dueMs: this.timeMs + delayMs, task };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
    }

    /** Moves on, running each timer at its own moment. */
    advance(byMs: number): void {
        const untilMs = this.timeMs + byMs;
        for (let timer = this.takeDue(untilMs); timer; timer = this.takeDue(untilMs)) {
            this.timeMs = Math.max(this.timeMs, timer.dueMs);
            timer.task();
        }
        this.timeMs = untilMs;
    }

    /** Moves on with timers stalled, as behind a locked screen. */
    skip(byMs: number): void {
        this.timeMs += byMs;
    }

    /** Moves on with no uptime: a phone that sleeps, or whose clock is set forward. */
    leap(byMs: number): void {
        this.leaptMs += byMs;
    }

    private takeDue(untilMs: number): Timer | null {
        let first: Timer | null = null;
        for (const timer of this.timers) {
            if (timer.dueMs <= untilMs && (!first || timer.dueMs < first.dueMs)) first = timer;
        }
        if (first) this.timers.delete(first);
        return first;
    }
}
