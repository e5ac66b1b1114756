import type { BackupStep, BackupTask } from '@/model/backup';
import type { BackupStore } from '@/stores/backup-store';

export class Cancelled extends Error {}

/** One backup's or restore's dealings with the runner: progress, questions and Cancel. */
export class BackupJob {
    private isCancelled = false;
    private onAnswer: ((isYes: boolean) => void) | null = null;
    private onCancel: (() => void) | null = null;

    constructor(private readonly store: BackupStore) {}

    /** Shows progress. This is where a cancelled job stops, by throwing `Cancelled`. */
    progress(task: BackupTask, done: number, total: number): void {
        this.stopIfCancelled();
        const percent = total > 0 ? Math.floor((100 * done) / total) : 0;
        const { step } = this.store.getState();
        if (step?.kind === 'working' && step.task === task && step.percent === percent) return;
        this.store.setState({ step: { kind: 'working', task, percent } });
    }

    ask(question: BackupStep): Promise<boolean> {
        this.stopIfCancelled();
        const answered = new Promise<boolean>((resolve) => (this.onAnswer = resolve));
        this.store.setState({ step: question });
        return this.unlessCancelled(answered);
    }

    /** For a wait that may never end, as for a sheet that the system did not show. */
    unlessCancelled<Result>(waiting: Promise<Result>): Promise<Result> {
        return new Promise((resolve, reject) => {
            this.onCancel = () => reject(new Cancelled());
            if (this.isCancelled) this.onCancel();
            waiting.then(resolve, reject);
        });
    }

    answer(isYes: boolean): void {
        this.onAnswer?.(isYes);
    }

    cancel(): void {
        this.isCancelled = true;
        this.onCancel?.();
    }

    private stopIfCancelled(): void {
        if (this.isCancelled) throw new Cancelled();
    }
}
