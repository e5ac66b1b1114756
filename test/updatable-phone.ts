import { DEMO_POD } from '@/model/demo';
import { encodeText } from '@/sensors/protocol/encoders';
import { GATT } from '@/sensors/protocol/identifiers';
import { REPLY_DELAY_MS, VirtualFirmware } from '@/sensors/simulated/virtual-firmware';
import { COMMANDS } from '@/sensors/update/smp-commands';
import { FrameReader, encodeFrame, isSameCommand, replyTo } from '@/sensors/update/smp-frames';
import { TestPhone, settle } from './test-phone';

/** Names a request by the step of the update that it belongs to. */
export function stepOf(frame) {
    const name = Object.keys(COMMANDS).find((key) => isSameCommand(frame, COMMANDS[key]));
    if (name !== 'writeState') return name;
    return frame.body.confirm ? 'confirm' : 'test';
}

/** A phone paired with a pod that the bundled image was made for. */
export class UpdatablePhone extends TestPhone {
    maker = DEMO_POD.maker;
    model = DEMO_POD.model;
    // The pod outlives a kill, which replaces the phone's clock.
    podFirmware = new VirtualFirmware(
        { after: (delayMs, task) => this.clock.after(delayMs, task) },
        this.pod,
        this.firmware,
    );
    /** Every frame written to the pod. */
    requests = [];
    /** Sees each request first. Returning true keeps it from the pod. */
    intercept = (_frame) => false;

    static async ready(changes = {}) {
        const phone = Object.assign(new UpdatablePhone(), changes);
        const { pod, podFirmware } = phone;
        podFirmware.flash(phone.firmware);
        podFirmware.changed.add(() => pod.setPresence(podFirmware.isRestarting ? 'away' : 'near'));
        pod.offer(GATT.maker, { read: () => encodeText(phone.maker) })
            .offer(GATT.model, { read: () => encodeText(phone.model) })
            .offer(GATT.update, { write: (bytes) => phone.hear(bytes) });
        await phone.launch();
        await phone.pairBoth();
        return phone;
    }

    get update() {
        return this.app.stores.firmware.getState();
    }

    get chunks() {
        return this.requests.filter((frame) => stepOf(frame) === 'upload').map(({ body }) => body);
    }

    /** Answers in the pod's place. */
    answer(request, body) {
        this.pod.notify(GATT.update, encodeFrame(replyTo(request, body)));
        return true;
    }

    /** Presses the button, and lets time pass until the update has ended. */
    async runUpdate() {
        void this.app.firmware.update();
        const deadlineMs = this.clock.now() + 300_000;
        await settle();
        while (this.update.progress) {
            if (this.clock.now() > deadlineMs) throw new Error('The update never ended');
            await this.wait(REPLY_DELAY_MS);
        }
    }

    /** The version that the pod is left with for good: a trial does not survive this. */
    async versionAfterRestarts() {
        for (let restart = 0; restart < 2; restart += 1) {
            await this.wait(10_000);
            this.podFirmware.restart();
        }
        await this.wait(10_000);
        return this.devices.paired.pod.firmware;
    }

    private hear(bytes) {
        const [frame] = new FrameReader().take(bytes);
        this.requests.push(frame);
        if (!this.intercept(frame)) this.podFirmware.receive(bytes);
    }
}
