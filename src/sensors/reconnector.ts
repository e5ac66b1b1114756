import type { Cancel, Clock } from '@/model/clock';
import type { Link, Radio } from './radio/radio';

/** Waits between failed attempts. The last one repeats for as long as the device is paired. */
const RETRY_DELAYS_MS = [500, 1000, 2000, 5000] as const;
/** A link that lasted this long was sound, so its drop is retried at once. */
const SOUND_LINK_MS = 2000;

export interface LinkHandlers {
    onLink(link: Link): void;
    onLinkLost(): void;
}

/** Keeps one device connected, by its id, through drops and Bluetooth going off and on. */
export class Reconnector {
    private link: Link | null = null;
    private attempt: AbortController | null = null;
    private cancelRetry: Cancel | null = null;
    private cancelDrop: Cancel | null = null;
    private failures = 0;
    private isRadioOn = false;
    private readonly cancelWatch: Cancel;

    /** `firstLink` hands over the connection that pairing made. */
    constructor(
        private readonly radio: Radio,
        private readonly clock: Clock,
        private readonly id: string,
        private readonly handlers: LinkHandlers,
        firstLink?: Link,
    ) {
        if (firstLink) this.adopt(firstLink);
        this.cancelWatch = radio.watchState((state) => {
            this.isRadioOn = state === 'on';
            this.failures = 0;
            if (this.isRadioOn) this.connect();
            else this.stopTrying();
        });
    }

    close(): void {
        this.cancelWatch();
        this.stopTrying();
        this.release();
    }

    private connect(): void {
        if (this.link || this.attempt || !this.isRadioOn) return;
        this.cancelRetry?.();
        const attempt = new AbortController();
        this.attempt = attempt;
        this.radio.connect(this.id, attempt.signal).then(
            (link) => {
                if (attempt.signal.aborted) return link.close();
                this.attempt = null;
                this.adopt(link);
            },
            () => {
                if (attempt.signal.aborted) return;
                this.attempt = null;
                this.retryLater();
            },
        );
    }

    private adopt(link: Link): void {
        const sinceMs = this.clock.now();
        this.link = link;
        this.cancelDrop = link.onDrop(() => {
            this.release();
            if (this.clock.now() - sinceMs < SOUND_LINK_MS) return this.retryLater();
            // No timer here: they may be stalled while the screen is locked.
            this.failures = 0;
            this.connect();
        });
        this.handlers.onLink(link);
    }

    private retryLater(): void {
        const delayMs = RETRY_DELAYS_MS[Math.min(this.failures, RETRY_DELAYS_MS.length - 1)] ?? 0;
        this.failures += 1;
        this.cancelRetry = this.clock.after(delayMs, () => this.connect());
    }

    private stopTrying(): void {
        this.cancelRetry?.();
        this.attempt?.abort();
        this.attempt = null;
    }

    private release(): void {
        const { link } = this;
        if (!link) return;
        this.link = null;
        this.cancelDrop?.();
        this.handlers.onLinkLost();
        link.close();
    }
}
