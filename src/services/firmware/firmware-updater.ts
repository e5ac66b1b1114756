import type { Clock } from '@/model/clock';
import type { PodSource } from '@/sensors/pod-source';
import { UpdateGuard, failureOf } from '@/sensors/update/update-guard';
import type { Stores } from '@/stores';
import { isMadeFor, type BundledImage } from './bundled-images';
import { UpdateAttempt } from './update-attempt';
import {
    reasonToInterrupt,
    updateOfferFor,
    type EndedUpdate,
    type UpdateConditions,
} from './update-offer';

/** Keeps the firmware store true, runs an update, and stops it when it may not go on. */
export class FirmwareUpdater {
    private underWay: { podId: string; guard: UpdateGuard } | null = null;
    private lastUpdate: EndedUpdate | null = null;

    constructor(
        private readonly clock: Clock,
        private readonly stores: Stores,
        private readonly source: PodSource,
        private readonly images: BundledImage[],
    ) {
        const review = () => this.review();
        stores.devices.subscribe(review);
        stores.app.subscribe(review);
        stores.run.subscribe(({ phase }, before) => phase !== before.phase && review());
        review();
    }

    /** Starts or retries the update, unless something stands in its way. It never rejects. */
    async update(): Promise<void> {
        const { firmware } = this.stores;
        const { pod, image } = this.conditions();
        if (this.underWay || firmware.getState().obstacle || !pod || !image) return;

        const guard = new UpdateGuard(this.clock);
        this.underWay = { podId: pod.id, guard };
        const attempt = new UpdateAttempt(this.source, image, guard, (progress) =>
            firmware.setState({ progress }),
        );
        const failure = await attempt.run().then(() => null, failureOf);
        this.underWay = null;
        this.lastUpdate = { podId: pod.id, failure };
        firmware.setState({ ...updateOfferFor(this.conditions()), progress: null });
    }

    private review(): void {
        const conditions = this.conditions();
        if (this.underWay) {
            const isSamePod = conditions.pod?.id === this.underWay.podId;
            const failure = isSamePod ? reasonToInterrupt(conditions) : 'linkLost';
            if (failure) this.underWay.guard.stop(failure);
        }
        this.stores.firmware.setState(updateOfferFor(conditions));
    }

    private conditions(): UpdateConditions {
        const { devices, run, app } = this.stores;
        const { paired, connected } = devices.getState();
        const { pod } = paired;
        return {
            pod,
            image: this.images.find((image) => pod && isMadeFor(image, pod)) ?? null,
            isConnected: connected.pod,
            isRunning: run.getState().phase !== 'idle',
            isInForeground: app.getState().isInForeground,
            lastUpdate: this.lastUpdate,
        };
    }
}
