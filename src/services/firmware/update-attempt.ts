import { toByteArray } from 'base64-js';
import type { Cancel } from '@/model/clock';
import { batteryObstacle, type UpdateProgress } from '@/model/firmware';
import type { PodSource } from '@/sensors/pod-source';
import { decodeText } from '@/sensors/protocol/decoders';
import { GATT } from '@/sensors/protocol/identifiers';
import type { Characteristic, Link } from '@/sensors/radio/radio';
import { identifyImage, isSameHash } from '@/sensors/update/mcuboot-image';
import { REPLY_TIMEOUT_MS, SmpClient } from '@/sensors/update/smp-client';
import { COMMANDS, stateSchema, successSchema, type Slot } from '@/sensors/update/smp-commands';
import { UpdateError, failureOf, type UpdateGuard } from '@/sensors/update/update-guard';
import { uploadImage } from '@/sensors/update/upload-image';
import { isMadeFor, type BundledImage } from './bundled-images';

/** The bootloader swaps both slots before the pod can be heard again. */
const RESTART_TIMEOUT_MS = 120_000;

export interface AttemptListeners {
    onProgress(progress: UpdateProgress): void;
    /** Called before the request after which the pod's next restart would begin a trial. */
    onTrial(): void;
}

/** One try at putting an image on a pod. It goes on from wherever an earlier try left the pod. */
export class UpdateAttempt {
    private readonly cleanUps: Cancel[] = [];

    constructor(
        private readonly pod: PodSource,
        private readonly image: BundledImage,
        private readonly guard: UpdateGuard,
        private readonly listeners: AttemptListeners,
    ) {}

    /** `confirm` only keeps an image that the pod runs already: it never uploads or restarts. */
    async run(job: 'install' | 'confirm'): Promise<void> {
        try {
            const bytes = toByteArray(this.image.base64);
            const hash = identifyImage(bytes)?.hash;
            if (!hash) throw new UpdateError('badImage');
            if (job === 'install') await this.install(bytes, hash);
            await this.confirm(hash);
        } finally {
            this.cleanUp();
        }
    }

    private async install(bytes: Uint8Array, hash: Uint8Array): Promise<void> {
        const { onProgress, onTrial } = this.listeners;
        onProgress({ step: 'preparing', sent: 0 });
        await this.checkBattery();
        const client = await this.openClient();
        const found = await readSlot(client, hash);
        if (found?.active) return onTrial();

        // A pod refuses to overwrite an image that is waiting for its restart.
        if (!found?.pending) {
            await uploadImage(client, bytes, (sent) => onProgress({ step: 'uploading', sent }));
            if (!(await readSlot(client, hash))) throw new UpdateError('refused');
        }
        onTrial();
        const slot = found?.pending
            ? found
            : await changeSlot(client, hash, { hash, confirm: false });
        if (!slot?.pending) throw new UpdateError('refused');
        onProgress({ step: 'restarting', sent: 1 });
        await this.restart(client);
    }

    private async confirm(hash: Uint8Array): Promise<void> {
        this.listeners.onProgress({ step: 'confirming', sent: 1 });
        this.cleanUp();
        const client = await this.openClient();
        if (!(await readSlot(client, hash))?.active) throw new UpdateError('notStarted');
        const slot = await changeSlot(client, hash, { confirm: true });
        if (!slot?.confirmed) throw new UpdateError('refused');
    }

    private cleanUp(): void {
        this.cleanUps.splice(0).forEach((cancel) => cancel());
    }

    /** The only way to write to a pod. What is saved may be stale, so the link itself is asked. */
    private async openClient(): Promise<SmpClient> {
        const link = this.link();
        const maker = decodeText(await this.read(link, GATT.maker));
        const model = decodeText(await this.read(link, GATT.model));
        if (!isMadeFor(this.image, { maker, model })) throw new UpdateError('wrongPod');
        const client = await SmpClient.open(link, this.guard);
        this.cleanUps.push(() => client.close());
        return client;
    }

    /** The saved level can be minutes old. */
    private async checkBattery(): Promise<void> {
        const battery = await this.guard.within(REPLY_TIMEOUT_MS, () => this.pod.readBattery());
        if (!this.pod.link) throw new UpdateError('linkLost');
        if (batteryObstacle(battery)) throw new UpdateError('battery');
    }

    private link(): Link {
        if (!this.pod.link) throw new UpdateError('linkLost');
        return this.pod.link;
    }

    private async read(link: Link, characteristic: Characteristic): Promise<Uint8Array> {
        if (!link.has(characteristic)) return new Uint8Array();
        return this.guard.within(REPLY_TIMEOUT_MS, () => link.read(characteristic));
    }

    private async restart(client: SmpClient): Promise<void> {
        const reconnected = new Promise<void>((resolve) => {
            this.cleanUps.push(this.pod.connected.add((isBack) => isBack && resolve()));
        });
        await client.request(COMMANDS.reset, {}, successSchema).catch((error: unknown) => {
            // A pod may go down before its reply gets out.
            if (failureOf(error) === 'refused') throw error;
        });
        await this.guard.within(RESTART_TIMEOUT_MS, () => reconnected);
    }
}

const slotHolding = (hash: Uint8Array, { images }: { images: Slot[] }) =>
    images.find((slot) => isSameHash(slot.hash, hash));

async function readSlot(client: SmpClient, hash: Uint8Array) {
    return slotHolding(hash, await client.request(COMMANDS.readState, {}, stateSchema));
}

async function changeSlot(client: SmpClient, hash: Uint8Array, change: object) {
    return slotHolding(hash, await client.request(COMMANDS.writeState, change, stateSchema));
}
