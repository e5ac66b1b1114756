import type { Clock } from '@/model/clock';
import type { Link, Radio } from '@/sensors/radio/radio';
import { Reconnector } from '@/sensors/reconnector';

/** Keeps one link up to each device that is wanted, however many roles it holds. */
export class DeviceLinks {
    private readonly reconnectors = new Map<string, Reconnector>();

    constructor(
        readonly radio: Radio,
        private readonly clock: Clock,
        private readonly onLinkChange: () => void,
    ) {}

    linkTo(id: string): Link | null {
        return this.reconnectors.get(id)?.link ?? null;
    }

    /** Connects these devices, and lets any other go. */
    keepOnly(ids: readonly string[]): void {
        for (const [id, reconnector] of this.reconnectors) {
            if (ids.includes(id)) continue;
            this.reconnectors.delete(id);
            reconnector.close();
        }
        ids.forEach((id) => this.keep(id));
    }

    /** `link` hands over a connection that is already made. */
    keep(id: string, link?: Link): void {
        if (this.reconnectors.has(id)) return;
        this.reconnectors.set(
            id,
            new Reconnector(this.radio, this.clock, id, this.onLinkChange, link),
        );
    }

    retryIfDue(): void {
        this.reconnectors.forEach((reconnector) => reconnector.retryIfDue());
    }
}
