import { faultOf } from '@/db/faults';
import type { Clock } from '@/model/clock';
import type { RunRecorder } from '@/running/run-recorder';
import type { StorageFault } from '@/model/storage-fault';
import type { RecordedRun } from '@/running/summary/summarise';
import type { RunHeader, PodSample } from '@/running/types';
import type { RunLibrary } from './run-library';

export const WRITE_RETRY_MS = 3000;

/** Commits a run as it goes. Whatever a failed write held stays here until one succeeds. */
export class RunJournal {
    private readonly unwritten = new Map<number, PodSample>();
    private isWriting = false;
    private isDue = false;
    private isClosed = false;
    private retryAtMs = -Infinity;
    private writing: Promise<void> = Promise.resolve();

    constructor(
        private readonly header: RunHeader,
        private readonly recorder: RunRecorder,
        private readonly library: RunLibrary,
        private readonly clock: Clock,
        private readonly onFault: (fault: StorageFault | null) => void,
    ) {}

    /** Asks for the run so far to be committed. */
    commit(): void {
        this.isDue = true;
        this.proceed();
    }

    /** Starts a write that is due, unless one is under way or a failed one is resting. */
    proceed(): void {
        if (!this.isDue || this.isWriting || this.isClosed) return;
        if (this.clock.now() >= this.retryAtMs) this.writing = this.writeOrReport();
    }

    /** Ends the writes that happen by themselves. */
    close(): Promise<void> {
        this.isClosed = true;
        return this.writing;
    }

    /** Commits all that is left, and gives the run as it is stored. */
    async write(): Promise<RecordedRun> {
        for (const sample of this.recorder.drainSamples()) this.unwritten.set(sample.tMs, sample);
        const run = {
            ...this.header,
            ...this.recorder.totals(),
            treadmillDistanceM: null,
            // Never before its own start, even if the phone's clock was set back.
            endedAt: Math.max(this.clock.wallTime(), this.header.startedAt + this.activeMs),
        };
        await this.library.record(run, [...this.unwritten.values()]);
        this.unwritten.clear();
        return run;
    }

    private get activeMs(): number {
        return this.recorder.totals().activeMs;
    }

    private async writeOrReport(): Promise<void> {
        this.isDue = false;
        this.isWriting = true;
        try {
            await this.write();
            this.onFault(null);
        } catch (error) {
            this.isDue = true;
            this.retryAtMs = this.clock.now() + WRITE_RETRY_MS;
            this.onFault(faultOf(error));
        }
        this.isWriting = false;
        this.proceed();
    }
}
