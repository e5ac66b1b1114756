import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { DEMO_FIRMWARE } from '@/model/demo';
import { GATT } from '@/sensors/protocol/identifiers';
import { TRIES_PER_REQUEST } from '@/sensors/update/smp-client';
import { MOST_SETBACKS } from '@/sensors/update/upload-image';
import { savedTrialsIn } from '@/storage/saved-trials';
import { UpdatablePhone, stepOf } from '@test/updatable-phone';
import { BUNDLED_IMAGES } from './bundled-images';
import { FirmwareUpdater } from './firmware-updater';

const demoImage = BUNDLED_IMAGES.find(({ model }) => model === 'Demo pod');
const file = Buffer.from(demoImage.base64, 'base64');
const UPDATED = { updatedTo: '1.4.0' };
const failed = (failure) => ({ failure, isOldKept: true });

describe('the offer', () => {
    test.each([
        [{}, null],
        [{ battery: 30 }, null],
        [{ firmware: 'v1.2.10' }, null],
        [{ battery: 29 }, 'batteryLow'],
        [{ battery: 255 }, 'batteryUnknown'],
        [{ firmware: '1.4.0' }, 'noUpdate'],
        [{ firmware: '1.10.0' }, 'noUpdate'],
        [{ firmware: 'development' }, 'noUpdate'],
        [{ maker: 'Another maker' }, 'noUpdate'],
        [{ model: 'Demo pod 2' }, 'noUpdate'],
        [{ maker: '', model: '' }, 'noUpdate'],
    ])('for a pod with %j has the obstacle %s', async (pod, obstacle) => {
        const phone = await UpdatablePhone.ready(pod);
        expect(phone.update.obstacle).toBe(obstacle);
        await phone.runUpdate();
        expect(phone.requests.length > 0).toBe(obstacle === null);
    });

    test.each([
        ['noPod', (phone) => phone.app.sensors.forget('pod')],
        ['notConnected', (phone) => phone.pod.setPresence('away')],
        ['background', (phone) => phone.foreground.emit(false)],
        ['running', (phone) => phone.start()],
    ])('is withdrawn with %s', async (obstacle, cause) => {
        const phone = await UpdatablePhone.ready();
        cause(phone);
        await phone.runUpdate();
        expect(phone.update).toMatchObject({ obstacle, result: null });
        expect(phone.requests).toEqual([]);
    });
});

describe('an update', () => {
    test('sends the file once, reports each chunk, and outlasts a restart', async () => {
        const phone = await UpdatablePhone.ready();
        const shares = new Set();
        phone.app.stores.firmware.subscribe(({ progress }) => {
            if (progress?.step === 'uploading') shares.add(progress.sent);
        });
        void phone.app.firmware.update(); // A second press must start nothing.
        await phone.runUpdate();

        expect(phone.update).toMatchObject({ result: UPDATED, obstacle: 'noUpdate' });
        const steps = phone.requests.map(stepOf).filter((step, at, all) => step !== all[at - 1]);
        expect(steps.join(' ')).toBe('readState upload readState test reset readState confirm');
        const [first, ...later] = phone.chunks;
        expect(Buffer.concat(phone.chunks.map(({ data }) => data))).toEqual(file);
        expect(first.len).toBe(file.length);
        expect(Buffer.from(first.sha)).toEqual(createHash('sha256').update(file).digest());
        expect(later.filter((chunk) => 'sha' in chunk || 'len' in chunk)).toEqual([]);
        expect(shares.size).toBe(phone.chunks.length);
        expect(phone.pod.subscriberCount(GATT.update)).toBe(0);
        expect(await phone.versionAfterRestarts()).toBe('1.4.0');
    });

    test('goes on from where a broken upload stopped', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = ({ body }) => body.off > 10_000 && (phone.pod.dropLink(), true);
        await phone.runUpdate();
        const stoppedAt = phone.chunks.at(-1).off;
        Object.assign(phone, { requests: [], intercept: () => false });
        await phone.wait(5000);
        await phone.runUpdate();
        expect(phone.chunks.slice(0, 2).map(({ off }) => off)).toEqual([0, stoppedAt]);
        expect(phone.update.result).toEqual(UPDATED);
    });

    test('gets past lost requests and half replies', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = () => {
            if (phone.requests.length % 20 !== 1) return false;
            phone.pod.notify(GATT.update, Uint8Array.of(3, 0, 0, 200, 0, 1, 0, 1, 0xbf));
            return true;
        };
        await phone.runUpdate();
        expect(phone.update.result).toEqual(UPDATED);
    });

    test('does not take the reply to another request for its own', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = (frame) => !phone.answer({ ...frame, sequence: 255 }, { rc: 1 });
        await phone.runUpdate();
        expect(phone.update.result).toEqual(UPDATED);
    });

    test('waits for a pod that restarts without answering', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = (frame) =>
            stepOf(frame) === 'reset' && (phone.podFirmware.restart(), true);
        await phone.runUpdate();
        expect(phone.update.result).toEqual(UPDATED);
    });

    test('in Demo mode keeps the demo firmware true, and can be tried again', async () => {
        const phone = await UpdatablePhone.ready();
        phone.app.preferences.change({ demoMode: true });
        await phone.wait(1000);
        for (let round = 0; round < 2; round += 1) {
            phone.app.demo.setFirmware(DEMO_FIRMWARE.old);
            await phone.wait(3000);
            expect(phone.devices.paired.pod).toMatchObject({ firmware: '1.2.4', hasForm: false });
            expect(phone.update).toMatchObject({ version: '1.4.0', obstacle: null, result: null });
            await phone.runUpdate();
            expect(phone.devices.paired.pod).toMatchObject({ firmware: '1.4.0', hasForm: true });
            expect(phone.devices.demoFirmware).toBe('1.4.0');
        }
        expect(phone.requests).toEqual([]);
    });
});

describe('nothing is written', () => {
    test.each([
        [{ maker: 'Another maker' }, 'wrongPod'],
        [{ model: 'Another model' }, 'wrongPod'],
        [{ model: '' }, 'wrongPod'],
        [{ battery: 12 }, 'battery'],
    ])('when the link itself says %j, whatever is saved', async (truth, failure) => {
        const phone = await UpdatablePhone.ready();
        Object.assign(phone, truth);
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed(failure));
        expect(phone.requests).toEqual([]);
    });

    test.each([
        ['model', 'wrongPod'],
        ['update', 'unsupported'],
    ])('to a pod that comes back with no %s characteristic', async (name, failure) => {
        const phone = await UpdatablePhone.ready();
        phone.pod.withdraw(GATT[name]);
        phone.pod.dropLink();
        await phone.wait(3000);
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed(failure));
        expect(phone.requests).toEqual([]);
    });

    test('to another model that answers after the restart', async () => {
        const phone = await UpdatablePhone.ready();
        phone.podFirmware.changed.add(() => (phone.model = 'Another model'));
        await phone.runUpdate();
        expect(stepOf(phone.requests.at(-1))).toBe('reset');
    });

    test.each([
        ['is cut short', file.subarray(0, -1)],
        ['has one wrong byte', Buffer.from(file).fill(0, 1000, 1001)],
    ])('from a file that %s', async (_, damaged) => {
        const phone = await UpdatablePhone.ready();
        const { clock, stores, sensors } = phone.app;
        const images = [{ ...demoImage, base64: damaged.toString('base64') }];
        const trials = savedTrialsIn(phone.parts().keyValues);
        await new FirmwareUpdater(clock, stores, sensors.sources.pod, images, trials).update();
        expect(phone.update.result).toEqual(failed('badImage'));
        expect(phone.requests).toEqual([]);
        expect(phone.app.errorLog.text()).toMatch(/updating firmware\n.*badImage/);
    });
});

describe('a failure is no longer shown', () => {
    const refused = async (phone) => {
        phone.intercept = (frame) => phone.answer(frame, { rc: 1 });
        await phone.runUpdate();
    };
    test.each([
        ['once it has been seen', refused, (phone) => phone.app.firmware.dismissResult()],
        [
            'after the pod is forgotten and paired again',
            refused,
            (phone) => (phone.app.sensors.forget('pod'), phone.pairBoth()),
        ],
        [
            'after the run that caused it',
            (phone) => Promise.all([phone.runUpdate(), phone.start()]),
            (phone) => phone.finish(),
        ],
        [
            'after a flat battery is charged',
            (phone) => Object.assign(phone, { battery: 12 }).runUpdate(),
            (phone) => phone.pod.notify(GATT.battery, Uint8Array.of(90)),
        ],
    ])('%s', async (_, fail, moveOn) => {
        const phone = await UpdatablePhone.ready();
        await fail(phone);
        expect(phone.update.result).toHaveProperty('failure');
        await moveOn(phone);
        expect(phone.update).toMatchObject({ result: null, obstacle: null });
    });
});

describe('an update gives up', () => {
    test.each([
        [{ rc: 0, off: 0 }, MOST_SETBACKS],
        [{ off: file.length + 1 }, 1],
        [{ off: -1 }, 1],
        [{ rc: 2, off: 100 }, 1],
        [{ err: { group: 1, rc: 9 }, off: 100 }, 1],
        [{}, 1],
    ])('on a pod that answers every chunk with %j', async (reply, chunks) => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = (frame) => stepOf(frame) === 'upload' && phone.answer(frame, reply);
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed('refused'));
        expect(phone.chunks).toHaveLength(chunks);
    });

    test('on a pod that keeps going back to the start', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = (frame) =>
            stepOf(frame) === 'upload' &&
            phone.answer(frame, { off: frame.body.off > 500 ? 0 : frame.body.off + 100 });
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed('refused'));
    });

    test('on a chunk that is never answered', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = ({ body }) => body.off > 0;
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed('silent'));
        expect(phone.chunks).toHaveLength(1 + TRIES_PER_REQUEST);
    });

    test('on a write that never settles', async () => {
        const phone = await UpdatablePhone.ready();
        phone.app.sensors.sources.pod.link.write = () => new Promise(() => {});
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed('silent'));
    });

    test('on a link too narrow for the first chunk', async () => {
        const phone = await UpdatablePhone.ready();
        phone.app.sensors.sources.pod.link.requestMtu = async () => 23;
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed('unsupported'));
        expect(phone.chunks).toEqual([]);
    });

    test('on a pod that never comes back from its restart', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = (frame) =>
            stepOf(frame) === 'reset' && (phone.pod.setPresence('away'), true);
        await phone.runUpdate();
        expect(phone.update).toMatchObject({
            result: { failure: 'silent', isOldKept: false },
            obstacle: 'notConnected',
        });
    });

    test('without confirming, when the bootloader keeps the old firmware', async () => {
        const phone = await UpdatablePhone.ready();
        phone.intercept = (frame) =>
            stepOf(frame) === 'reset' && (phone.podFirmware.flash('1.3.0'), true);
        await phone.runUpdate();
        expect(phone.update.result).toEqual(failed('notStarted'));
        expect(phone.requests.map(stepOf)).not.toContain('confirm');
    });
});
