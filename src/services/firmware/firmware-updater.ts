import type { Clock } from '@/model/clock';
import type { UpdateFailure } from '@/model/firmware';
import { logError } from '@/model/log-error';
import type { PodSource } from '@/sensors/pod-source';
import { UpdateGuard, failureOf } from '@/sensors/update/update-guard';
import type { SavedTrials } from '@/storage/saved-trials';
import type { Stores } from '@/stores';
import { isMadeFor, type BundledImage } from './bundled-images';
import { UpdateAttempt } from './update-attempt';
import {
    isStale,
    reasonToInterrupt,
    updateOfferFor,
    type EndedUpdate,
    type UpdateConditions,
} from './update-offer';

/** Keeps the firmware store true, runs an update, and stops it when it may not go on. */
export class FirmwareUpdater {
    private underWay: { podId: string; guard: UpdateGuard } | null = null;
    private lastUpdate: EndedUpdate | null = null;
    private unconfirmedPodIds: string[];
    /** A trial is confirmed once for each connection, so a pod that refuses is not pestered. */
    private hasNewLink = false;

    constructor(
        private readonly clock: Clock,
        private readonly stores: Stores,
        private readonly source: PodSource,
        private readonly images: BundledImage[],
        private readonly trials: SavedTrials,
    ) {
        this.unconfirmedPodIds = trials.load().value.podIds;
        stores.devices.subscribe(({ paired, connected }, before) => {
            if (paired.pod === before.paired.pod && connected.pod === before.connected.pod) return;
            if (connected.pod !== before.connected.pod) this.hasNewLink = connected.pod;
            this.review();
        });
        stores.app.subscribe(() => this.review());
        stores.run.subscribe(({ phase }, before) => phase !== before.phase && this.review());
        this.review();
    }

    /** Starts, retries or finishes the update, unless something is in its way. It never rejects. */
    async update(): Promise<void> {
        const { firmware } = this.stores;
        const { obstacle, isOnTrial } = firmware.getState();
        const { pod, image } = this.conditions();
        if (this.underWay || obstacle || !pod || !image) return;

        const guard = new UpdateGuard(this.clock);
        this.underWay = { podId: pod.id, guard };
        const attempt = new UpdateAttempt(this.source, image, guard, {
            onProgress: (progress) => firmware.setState({ progress }),
            onTrial: () => this.setUnconfirmed(pod.id, true),
        });
        const failure = await attempt
            .run(isOnTrial ? 'confirm' : 'install')
            .then(() => null, loggedFailure);
        if (!failure) this.setUnconfirmed(pod.id, false);
        this.underWay = null;
        this.lastUpdate = { podId: pod.id, failure };
        this.review();
    }

    /** The runner has seen how the last update ended. */
    dismissResult(): void {
        this.lastUpdate = null;
        this.review();
    }

    private review(): void {
        const conditions = this.conditions();
        if (this.lastUpdate && isStale(this.lastUpdate, conditions)) this.lastUpdate = null;
        const offer = updateOfferFor(conditions, this.lastUpdate);
        if (this.underWay) {
            const { podId, guard } = this.underWay;
            const interruption = offer.isOnTrial ? null : reasonToInterrupt(conditions);
            const failure = conditions.pod?.id === podId ? interruption : 'linkLost';
            if (failure) guard.stop(failure);
            return this.stores.firmware.setState(offer);
        }
        this.stores.firmware.setState({ ...offer, progress: null });
        if (offer.isOnTrial && this.hasNewLink) {
            this.hasNewLink = false;
            void this.update();
        }
    }

    private setUnconfirmed(podId: string, isUnconfirmed: boolean): void {
        const others = this.unconfirmedPodIds.filter((id) => id !== podId);
        this.unconfirmedPodIds = isUnconfirmed ? [...others, podId] : others;
        try {
            this.trials.save({ podIds: this.unconfirmedPodIds });
        } catch (error) {
            // The update can still finish, as long as the app stays open.
            logError('saving a firmware trial', error);
        }
    }

    private conditions(): UpdateConditions {
        const { devices, run, app } = this.stores;
        const { paired, connected } = devices.getState();
        const { pod } = paired;
        return {
            pod,
            image: this.images.find((image) => pod && isMadeFor(image, pod)) ?? null,
            isUnconfirmed: pod !== null && this.unconfirmedPodIds.includes(pod.id),
            isConnected: connected.pod,
            isRunning: run.getState().phase !== 'idle',
            isInForeground: app.getState().isInForeground,
        };
    }
}

/** Names a failure, and logs it unless the runner broke the update off. */
function loggedFailure(error: unknown): UpdateFailure {
    const failure = failureOf(error);
    if (failure !== 'running' && failure !== 'background') logError('updating firmware', error);
    return failure;
}
