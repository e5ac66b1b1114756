import { writeProgress } from '@/db/progress-writes';
import type { RunDatabase } from '@/db/run-database';
import {
    readFormAtPace,
    readNextPace,
    readRunPage,
    readRunsStarted,
    readSamples,
    readSavedRun,
    readUnfinishedRun,
    type ListedRun,
    type UsualQuery,
} from '@/db/run-reads';
import { eraseRun, writeName, writeSummary } from '@/db/run-writes';
import { weekOf, weekSpan } from '@/model/calendar';
import { usualForm, type UsualForm } from '@/running/summary/pace-bands';
import { summarise, type RecordedRun } from '@/running/summary/summarise';
import type { PodSample } from '@/running/types';

/** The stored runs. `onChange` is called after each write that a list or summary would show. */
export class RunLibrary {
    constructor(
        private readonly database: RunDatabase,
        private readonly onChange: () => void,
    ) {}

    unfinished() {
        return this.database.read(readUnfinishedRun);
    }

    open(id: string) {
        return this.database.read((db) => readSavedRun(db, id));
    }

    page(count: number, after: ListedRun | null) {
        return this.database.read((db) => readRunPage(db, count, after));
    }

    async week(today: string, withDemo: boolean) {
        const runs = await this.database.read((db) => readRunsStarted(db, weekSpan(today)));
        return weekOf(today, runs, withDemo);
    }

    async usual(query: UsualQuery) {
        return usualForm(await this.database.read((db) => readFormAtPace(db, query)));
    }

    /** The same for every pace that has been run, so that a live run never waits for one. */
    async usualByPace(query: Omit<UsualQuery, 'fromPace'>) {
        const byPace = new Map<number | null, UsualForm>();
        const after = (pace: number) =>
            this.database.read((db) => readNextPace(db, query.units, pace));
        for (let fromPace = await after(0); fromPace !== null; fromPace = await after(fromPace)) {
            byPace.set(fromPace, await this.usual({ ...query, fromPace }));
        }
        return byPace;
    }

    record(run: RecordedRun, samples: readonly PodSample[]): Promise<void> {
        return this.database.write((db) => writeProgress(db, run, samples));
    }

    /** Works out a recorded run's figures and lists it. Doing it twice makes one workout. */
    finish(run: RecordedRun): Promise<void> {
        return this.change(async (db) =>
            writeSummary(db, summarise(run, await readSamples(db, run.id))),
        );
    }

    /** Null goes back to the pod's distance. */
    matchTreadmill(id: string, treadmillDistanceM: number | null): Promise<void> {
        return this.change(async (db) => {
            const saved = await readSavedRun(db, id);
            if (!saved) return;
            const run = { ...saved.workout, treadmillDistanceM };
            await writeSummary(db, summarise(run, await readSamples(db, id)));
        });
    }

    rename(id: string, name: string): Promise<void> {
        return this.change((db) => writeName(db, id, name));
    }

    remove(id: string): Promise<void> {
        return this.change((db) => eraseRun(db, id));
    }

    private async change(work: Parameters<RunDatabase['write']>[0]): Promise<void> {
        await this.database.write(work);
        this.onChange();
    }
}
