import type { Cancel, Clock } from '@/model/clock';
import type { Link, Radio } from './radio/radio';

/**
 * The wait after each quick failure in a row; the last repeats for as long as the device is paired.
 * Timers can stall behind a locked screen, so the first tries use none.
 */
const RETRY_DELAYS_MS = [0, 0, 0, 500, 1000, 2000, 5000] as const;
/** A try or a link that lasted this long is no tight loop, so its end starts the count again. */
const QUICK_FAILURE_MS = 2000;

/** Keeps one device connected, by its id, through drops and Bluetooth going off and on. */
export class Reconnector {
    private currentLink: Link | null = null;
    private attempt: AbortController | null = null;
    private retry: { dueAtMs: number; cancel: Cancel } | null = null;
    private stopListening: Cancel | undefined;
    private cancelDrop: Cancel | null = null;
    private quickFailures = 0;
    private isRadioOn = false;
    private readonly cancelWatch: Cancel;

    /** `firstLink` hands over the connection that pairing made. */
    constructor(
        private readonly radio: Radio,
        private readonly clock: Clock,
        private readonly id: string,
        private readonly onLinkChange: () => void,
        firstLink?: Link,
    ) {
        if (firstLink) this.adopt(firstLink);
        this.cancelWatch = radio.watchState((state) => {
            this.isRadioOn = state === 'on';
            this.quickFailures = 0;
            if (this.isRadioOn) this.connect();
            else this.stopTrying();
        });
    }

    get link(): Link | null {
        return this.currentLink;
    }

    /** Call it on any sign of life, to make a retry whose timer has stalled. */
    retryIfDue(): void {
        if (this.retry && this.clock.now() >= this.retry.dueAtMs) this.connect();
    }

    close(): void {
        this.cancelWatch();
        this.stopTrying();
        this.release();
    }

    private connect(): void {
        if (this.currentLink || this.attempt || !this.isRadioOn) return;
        this.cancelRetry();
        const sinceMs = this.clock.now();
        const attempt = new AbortController();
        this.attempt = attempt;
        this.radio.connect(this.id, attempt.signal).then(
            (link) => {
                if (attempt.signal.aborted) return link.close();
                this.attempt = null;
                this.stopTrying();
                this.adopt(link);
                this.onLinkChange();
            },
            // Devices refuse and fade all the time, so this is no error to log.
            () => {
                if (attempt.signal.aborted) return;
                this.attempt = null;
                this.tryAgain(sinceMs);
            },
        );
    }

    private adopt(link: Link): void {
        const sinceMs = this.clock.now();
        this.currentLink = link;
        this.cancelDrop = link.onDrop(() => {
            this.release();
            this.tryAgain(sinceMs);
            this.onLinkChange();
        });
    }

    private tryAgain(lastBeganMs: number): void {
        const nowMs = this.clock.now();
        if (nowMs - lastBeganMs >= QUICK_FAILURE_MS) this.quickFailures = 0;
        const delayMs = RETRY_DELAYS_MS[Math.min(this.quickFailures, RETRY_DELAYS_MS.length - 1)];
        this.quickFailures += 1;
        if (!delayMs) return this.connect();
        if (!this.isRadioOn) return;
        const cancel = this.clock.after(delayMs, () => this.connect());
        this.retry = { dueAtMs: nowMs + delayMs, cancel };
        // It stays on from one retry to the next, since Android limits how often scans may start.
        this.stopListening ??= this.radio.listenFor?.(this.id, () => this.retryIfDue());
    }

    private cancelRetry(): void {
        this.retry?.cancel();
        this.retry = null;
    }

    private stopTrying(): void {
        this.cancelRetry();
        this.stopListening?.();
        this.stopListening = undefined;
        this.attempt?.abort();
        this.attempt = null;
    }

    private release(): void {
        this.cancelDrop?.();
        this.currentLink?.close();
        this.currentLink = null;
    }
}
