import { faultOf } from '@/db/faults';
import type { Cancel, Clock } from '@/model/clock';
import { LiveRun } from '@/running/live-run';
import type { StorageFault } from '@/model/storage-fault';
import { scaleMotion } from '@/running/summary/correction';
import type { PodReading, RunCommand, RunEvent, RunHeader, RunTotals } from '@/running/types';
import { SECOND_MS } from '@/running/units';
import type { Stores } from '@/stores';
import type { RunPhase } from '@/stores/run-store';
import type { PairedSensors } from '../devices/paired-sensors';
import { RunJournal, WRITE_RETRY_MS } from './run-journal';
import type { RunLibrary } from './run-library';

interface ActiveRun {
    header: RunHeader;
    live: LiveRun;
    journal: RunJournal;
    committedSecond: number;
}

/** The workout's states: idle → running ⇄ paused → saving → idle. It needs no screen. */
export class WorkoutSession {
    private run: ActiveRun | null = null;
    private cancelTick: Cancel | null = null;

    constructor(
        private readonly clock: Clock,
        private readonly stores: Stores,
        private readonly library: RunLibrary,
        sources: PairedSensors['sources'],
    ) {
        sources.pod.readings.add((reading) => this.apply(this.onRunScale(reading)));
        sources.hr.readings.add((reading) => this.apply(reading));
        stores.devices.subscribe(({ paired }, before) => {
            if (paired.pod?.id !== before.paired.pod?.id) this.command('newPod');
        });
    }

    /** `earlier` carries on an interrupted run. */
    begin(header: RunHeader, earlier?: RunTotals): void {
        if (this.phase !== 'idle') return;
        const live = new LiveRun(this.clock.now(), header, earlier);
        const journal = new RunJournal(header, live.recorder, this.library, this.clock, (fault) =>
            this.showFault(fault),
        );
        this.run = { header, live, journal, committedSecond: -1 };
        this.stores.run.setState({ phase: 'running', header, view: live.view(), isSaved: false });
        this.tick();
    }

    pause(): void {
        if (this.phase !== 'running') return;
        this.command('pause');
        this.run?.journal.commit();
    }

    resume(): void {
        if (this.phase !== 'paused') return;
        this.command('resume');
        this.tick();
    }

    /** Resolves after the first try. If that fails, it goes on trying. */
    save(): Promise<void> {
        return this.end(true, async ({ journal }) => this.library.finish(await journal.write()));
    }

    discard(): Promise<void> {
        return this.end(false, ({ header }) => this.library.remove(header.id));
    }

    private get phase(): RunPhase {
        return this.stores.run.getState().phase;
    }

    /** A run has one treadmill factor, so a spare pod paired mid-run is brought to the first one's. */
    private onRunScale(reading: PodReading): PodReading {
        const { pod } = this.stores.devices.getState().paired;
        const header = this.run?.header;
        if (!pod || !header || pod.id === header.podId || reading.kind !== 'motion') return reading;
        return scaleMotion(reading, pod.factor / header.podFactor);
    }

    private command(kind: RunCommand['kind']): void {
        this.apply({ kind, tMs: this.clock.now() });
    }

    /** Every packet moves the run on too, since timers can stall while the screen is locked. */
    private apply(event: RunEvent): void {
        const { run } = this;
        if (!run) return;
        const shownM = this.stores.run.getState().view?.distanceM;
        run.live.apply(event);
        const view = run.live.view();
        this.stores.run.setState({
            view,
            phase: run.live.recorder.isPaused ? 'paused' : 'running',
        });

        const second = Math.floor(view.activeMs / SECOND_MS);
        // A pod that is woken in a pause brings back its dropout, and no next second is coming.
        const grewInPause = run.live.recorder.isPaused && view.distanceM !== shownM;
        if (second === run.committedSecond && !grewInPause) return run.journal.proceed();
        run.committedSecond = second;
        run.journal.commit();
    }

    /** Aims at each whole second of active time, so that the clock neither skips nor repeats one. */
    private tick(): void {
        this.cancelTick?.();
        this.command('tick');
        if (!this.run) return;
        this.cancelTick = this.clock.after(this.run.live.recorder.msUntilChange, () => this.tick());
    }

    private async end(isSaved: boolean, store: (run: ActiveRun) => Promise<void>): Promise<void> {
        const { run } = this;
        if (!run) return;
        this.command('pause');
        this.cancelTick?.();
        this.run = null;
        this.stores.run.setState({ phase: 'saving' });
        await run.journal.close();

        const attempt = async () => {
            try {
                await store(run);
                this.stores.run.setState({ phase: 'idle', isSaved, writeFault: null });
            } catch (error) {
                this.showFault(faultOf(error));
                this.clock.after(WRITE_RETRY_MS, () => void attempt());
            }
        };
        await attempt();
    }

    private showFault(writeFault: StorageFault | null): void {
        if (writeFault === this.stores.run.getState().writeFault) return;
        this.stores.run.setState({ writeFault });
    }
}
