import type { Clock } from '@/model/clock';
import type { LoggedError, SavedErrors } from '@/storage/saved-errors';
import { framesOf, messageOf } from './error-text';

export const MOST_LOGGED_ERRORS = 30;

/** Errors that differ only in their numbers are repeats, or one fault would push out all others. */
const kindOf = ({ during, message }: Pick<LoggedError, 'during' | 'message'>) =>
    `${during}: ${message}`.replace(/\d+/g, '');

const timeText = (wallTime: number) => new Date(wallTime).toISOString();

function entryText({ during, message, frames, count, firstAt, lastAt }: LoggedError): string {
    const repeats = count > 1 ? ` (${count} times since ${timeText(firstAt)})` : '';
    return [`${timeText(lastAt)} while ${during}${repeats}`, message, ...frames].join('\n');
}

/** The latest errors, kept across launches. They leave the phone only if the runner shares them. */
export class ErrorLog {
    /** Newest first. */
    private errors: LoggedError[];

    constructor(
        private readonly clock: Clock,
        private readonly saved: SavedErrors,
    ) {
        this.errors = saved.load().value.errors;
    }

    get size(): number {
        return this.errors.length;
    }

    add(during: string, error: unknown): void {
        const now = this.clock.wallTime();
        const latest = { during, message: messageOf(error), frames: framesOf(error), lastAt: now };
        const kind = kindOf(latest);
        const earlier = this.errors.find((logged) => kindOf(logged) === kind);
        this.errors = [
            { ...latest, count: (earlier?.count ?? 0) + 1, firstAt: earlier?.firstAt ?? now },
            ...this.errors.filter((logged) => logged !== earlier),
        ].slice(0, MOST_LOGGED_ERRORS);
        try {
            // At once, since an uncaught error ends the app straight after this.
            this.saved.save({ errors: this.errors });
        } catch {
            // On a full disk the log stays in memory, and is saved whole with the next error.
        }
    }

    /** In English, since it is for whoever maintains the app. */
    text(): string {
        return this.errors.map(entryText).join('\n\n');
    }
}
