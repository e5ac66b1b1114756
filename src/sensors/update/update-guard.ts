import type { Clock } from '@/model/clock';
import type { UpdateFailure } from '@/model/firmware';
import { Listeners } from '../listeners';

export class UpdateError extends Error {
    constructor(readonly failure: UpdateFailure) {
        super(`The firmware update failed: ${failure}`);
    }
}

/** Any other error comes from the radio, which rejects when a link has ended. */
export const failureOf = (error: unknown): UpdateFailure =>
    error instanceof UpdateError ? error.failure : 'linkLost';

/** Every wait of one update goes through here, so none is endless and a stop ends them all. */
export class UpdateGuard {
    private failure: UpdateFailure | null = null;
    private readonly stopped = new Listeners<UpdateFailure>();

    constructor(private readonly clock: Clock) {}

    stop(failure: UpdateFailure): void {
        this.failure ??= failure;
        this.stopped.emit(this.failure);
    }

    /** After a stop, `work` is not even begun. */
    async within<Result>(timeoutMs: number, work: () => Promise<Result>): Promise<Result> {
        if (this.failure) throw new UpdateError(this.failure);
        const watches: (() => void)[] = [];
        try {
            return await new Promise<Result>((resolve, reject) => {
                const fail = (failure: UpdateFailure) => reject(new UpdateError(failure));
                watches.push(
                    this.stopped.add(fail),
                    this.clock.after(timeoutMs, () => fail('silent')),
                );
                work().then(resolve, reject);
            });
        } finally {
            watches.forEach((cancel) => cancel());
        }
    }
}
