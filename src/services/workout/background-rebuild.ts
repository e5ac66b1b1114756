import type { RunPlace } from '@/db/run-reads';
import type { Cancel, Clock } from '@/model/clock';
import { logError } from '@/model/log-error';
import type { RunLibrary } from './run-library';

/** Launch, and a stopped run's summary, have the thread to themselves for this long. */
const QUIET_MS = 3000;
/** Between two runs, so that a touch is never kept waiting for more than one. */
const REST_MS = 100;
/** Screens read afresh after this many runs, and after the last. */
const RUNS_PER_REFRESH = 20;

/** Brings old runs' caches up to date, newest first. Each is one transaction, so a kill is harmless. */
export class BackgroundRebuild {
    private pass: { cancel: Cancel } | null = null;
    private unshown = 0;

    constructor(
        private readonly clock: Clock,
        private readonly library: RunLibrary,
        private readonly refreshScreens: () => void,
    ) {}

    start(): void {
        this.stop();
        this.schedule(QUIET_MS, null);
    }

    stop(): void {
        this.pass?.cancel();
        this.pass = null;
    }

    private schedule(delayMs: number, after: RunPlace | null): void {
        const step = () =>
            this.step(after).catch((error: unknown) => logError('finding old runs', error));
        this.pass = { cancel: this.clock.after(delayMs, () => void step()) };
    }

    private async step(after: RunPlace | null): Promise<void> {
        const { pass } = this;
        const run = await this.library.nextStale(after);
        if (run && this.pass === pass && (await this.library.rebuildIfStale(run.id)))
            this.unshown += 1;
        if (this.unshown >= (run ? RUNS_PER_REFRESH : 1)) {
            this.unshown = 0;
            this.refreshScreens();
        }
        if (run && this.pass === pass) this.schedule(REST_MS, run);
    }
}
