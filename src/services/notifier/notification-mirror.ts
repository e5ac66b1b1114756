import type { Cancel, Clock } from '@/model/clock';
import { logError } from '@/model/log-error';
import { Listeners } from '@/sensors/listeners';
import type { NotifierAction, NotifierState, WorkoutNotifier } from './workout-notifier';

export const NOTIFICATION_ID = 'workout';

/** One platform's notification calls. The mirror makes them one at a time, and any may reject. */
export interface Tray {
    /** The least time between posts, unless the run was paused or resumed. */
    minGapMs: number;
    hasAskedPermission(): Promise<boolean>;
    /** The one call that overlaps others, since the prompt can stay open for the whole run. */
    askPermission(): Promise<unknown>;
    /** Registers the channel or the buttons, before the first post and when the language changes. */
    setLabels(labels: NotifierState['labels']): Promise<unknown>;
    post(state: NotifierState): Promise<unknown>;
    /** Whether a post failed only because the runner has not allowed notifications. */
    isRefusal(error: unknown): Promise<boolean>;
    clear(): Promise<unknown>;
}

interface Attempt {
    state: NotifierState;
    atMs: number;
    isShown: boolean;
}

const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

/** The run goes on regardless, and the next update tries again. */
const logFailure = (error: unknown) => logError('updating the notification', error);

/** Keeps a tray in step with the run. */
export class NotificationMirror implements WorkoutNotifier {
    private readonly actions = new Listeners<NotifierAction>();
    private readonly opened = new Listeners();
    private wanted: NotifierState | null = null;
    private last: Attempt | null = null;
    private labels: NotifierState['labels'] | null = null;
    private hasUnheardOpen = false;
    private cancelCatchUp: Cancel | null = null;
    private queue: Promise<unknown> = Promise.resolve();

    constructor(
        private readonly clock: Clock,
        private readonly tray: Tray,
    ) {}

    show(state: NotifierState): void {
        this.wanted = state;
        this.enqueue(async () => {
            const hasAsked = await this.tray.hasAskedPermission().catch(logFailure);
            // Before the prompt, while the app is sure to be in front and may start a service.
            await this.postIfDue().catch(logFailure);
            if (hasAsked !== false || !this.wanted) return;
            this.tray.askPermission().then(() => this.repost(), logFailure);
        });
    }

    update(state: NotifierState): void {
        if (!this.wanted) return;
        this.wanted = state;
        this.enqueue(() => this.postIfDue());
    }

    dismiss(): void {
        this.wanted = null;
        this.cancelCatchUp?.();
        this.enqueue(() => {
            this.last = null;
            return this.tray.clear();
        });
    }

    onAction(listener: (action: NotifierAction) => void): Cancel {
        return this.actions.add(listener);
    }

    onOpen(listener: () => void): Cancel {
        void Promise.resolve().then(() => this.deliverOpen());
        return this.opened.add(listener);
    }

    /** A button was pressed. With no run on show, it belongs to one that crashed. */
    pressed(buttonId: string | undefined): void {
        if (buttonId !== 'pause' && buttonId !== 'resume') return;
        if (!this.wanted) return this.dismiss();
        this.actions.emit(buttonId);
        this.repost();
    }

    /** The notification was tapped. A tap that launched the app waits for the first listener. */
    tapped(): void {
        this.hasUnheardOpen = true;
        this.deliverOpen();
        this.repost();
    }

    /** Resolves when the calls asked for so far are done. */
    async idle(): Promise<void> {
        await this.queue;
    }

    private deliverOpen(): void {
        if (!this.hasUnheardOpen || this.opened.size === 0) return;
        this.hasUnheardOpen = false;
        this.opened.emit();
    }

    /** For when it may not be showing: iOS removes it at any press, and both hide it unpermitted. */
    private repost(): void {
        const stale = this.last;
        this.enqueue(() => {
            if (this.last === stale) this.last = null;
            return this.postIfDue();
        });
    }

    private async postIfDue(): Promise<void> {
        this.cancelCatchUp?.();
        const state = this.wanted;
        if (!state || (this.last?.isShown && isSame(this.last.state, state))) return;
        const waitMs = this.waitBefore(state);
        if (waitMs > 0) {
            // For a change that no other follows. If timers are stalled, the next update posts.
            this.cancelCatchUp = this.clock.after(waitMs, () =>
                this.enqueue(() => this.postIfDue()),
            );
            return;
        }
        const attempt = { state, atMs: this.clock.now(), isShown: false };
        this.last = attempt;
        if (!isSame(state.labels, this.labels)) {
            await this.tray.setLabels(state.labels);
            this.labels = state.labels;
        }
        try {
            await this.tray.post(state);
            attempt.isShown = true;
        } catch (error) {
            if (!(await this.tray.isRefusal(error))) throw error;
        }
    }

    private waitBefore(state: NotifierState): number {
        const { last } = this;
        if (!last || last.state.isPaused !== state.isPaused) return 0;
        return last.atMs + this.tray.minGapMs - this.clock.now();
    }

    private enqueue(task: () => Promise<unknown>): void {
        this.queue = this.queue.then(task).catch(logFailure);
    }
}
