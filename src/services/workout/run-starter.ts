import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { faultOf } from '@/db/faults';
import { dateText } from '@/format/dates';
import { localStart } from '@/model/calendar';
import type { Clock } from '@/model/clock';
import type { Stores } from '@/stores';
import type { RunLibrary } from './run-library';
import type { WorkoutSession } from './workout-session';

export interface RunStarterParts {
    clock: Clock;
    stores: Stores;
    library: RunLibrary;
    session: WorkoutSession;
    t: TFunction;
    newId: () => string;
}

/** Decides which run begins: a new one, or one that the app was killed in. */
export class RunStarter {
    constructor(private readonly parts: RunStarterParts) {}

    /** Opens the database and looks for an interrupted run. */
    async launch(): Promise<void> {
        const { stores } = this.parts;
        try {
            await this.findInterrupted();
            stores.app.setState({ database: 'open' });
        } catch (error) {
            stores.app.setState({ database: faultOf(error) });
        }
    }

    /** Does nothing without a pod. A pod that is asleep will do, since running wakes it. */
    start(): void {
        const { clock, stores, session, t, newId } = this.parts;
        const { pod } = stores.devices.getState().paired;
        if (!pod || stores.run.getState().interrupted) return;
        const { maxHr, zoneBounds, demoMode } = stores.settings.getState();
        const startedAt = clock.wallTime();
        const start = { startedAt, utcOffsetMin: dayjs(startedAt).utcOffset() };
        session.begin({
            ...start,
            id: newId(),
            name: t('common:defaultRunName', { date: dateText(localStart(start), 'short', t) }),
            isDemo: demoMode,
            zoneSetup: { maxHr, zoneBounds },
            podId: pod.id,
            podFactor: pod.factor,
        });
    }

    /** The demo pod is gone after a launch, so a Demo run cannot go on. */
    resumeInterrupted(): void {
        const { stores, session } = this.parts;
        const { interrupted } = stores.run.getState();
        if (!interrupted || interrupted.isDemo) return;
        // The belt may have run on while the app was dead, as it can during a pause.
        session.begin(interrupted, { ...interrupted, movedWhilePaused: true });
        stores.run.setState({ interrupted: null });
    }

    async settleInterrupted(choice: 'save' | 'discard'): Promise<void> {
        const { stores, library } = this.parts;
        const { interrupted } = stores.run.getState();
        if (!interrupted) return;
        await (choice === 'save' ? library.finish(interrupted) : library.remove(interrupted.id));
        await this.findInterrupted();
    }

    private async findInterrupted(): Promise<void> {
        const { stores, library } = this.parts;
        stores.run.setState({ interrupted: await library.unfinished() });
    }
}
