import { GATT } from '@/sensors/protocol/identifiers';
import { virtualDevice } from '@test/test-phone';
import { UpdatablePhone, stepOf } from '@test/updatable-phone';

const nth = (step, count) => (phone) =>
    phone.requests.filter((frame) => stepOf(frame) === step).length === count;

/** Each is true once the request to break at has been written. */
const BEFORE_RESTART = {
    'the first read': nth('readState', 1),
    'the first chunk': nth('upload', 1),
    'a middle chunk': nth('upload', 40),
    'the read after the upload': nth('readState', 2),
    'the test': nth('test', 1),
    'the reset': nth('reset', 1),
};
const ON_TRIAL = {
    'the read after the restart': nth('readState', 3),
    'the confirmation': nth('confirm', 1),
};

const pairAgain = (phone) => phone.app.sensors.pair(phone.pod.advert, 'pod');
const setDemo = (demoMode) => (phone) => phone.app.preferences.change({ demoMode });
const otherPodWrites = jest.fn();

/** How to break an update, and how the runner then puts things right. */
const BREAKS = {
    'the link drops': [(phone) => phone.pod.dropLink()],
    'Bluetooth goes off': [
        (phone) => phone.radio.setState('off'),
        (phone) => phone.radio.setState('on'),
    ],
    'the app goes to the background': [
        (phone) => phone.foreground.emit(false),
        (phone) => phone.foreground.emit(true),
    ],
    'a run starts': [(phone) => phone.start(), (phone) => phone.finish()],
    'the pod is forgotten': [(phone) => phone.app.sensors.forget('pod'), pairAgain],
    'the pod is replaced': [
        (phone) => {
            const other = virtualDevice('pod-2', 'Other Pod', GATT.runningSpeed);
            phone.air.push(other.offer(GATT.update, { write: otherPodWrites }));
            void phone.app.sensors.pair(other.advert, 'pod');
        },
        pairAgain,
    ],
    'Demo mode goes on': [setDemo(true), setDemo(false)],
};

/** Breaks an update at a request, and gives the phone once all is well again. */
async function interrupted(isDue, [cause, mend], isHeard) {
    const phone = await UpdatablePhone.ready();
    let writtenAtBreak = null;
    phone.intercept = () => {
        if (writtenAtBreak !== null || !isDue(phone)) return false;
        writtenAtBreak = phone.requests.length;
        cause(phone);
        return !isHeard;
    };
    await phone.runUpdate();
    await phone.wait(10_000);
    await mend?.(phone);
    await phone.wait(10_000);
    return { phone, writtenSince: phone.requests.slice(writtenAtBreak).map(stepOf) };
}

describe.each(Object.keys(BREAKS))('when %s', (name) => {
    describe.each(Object.entries(BEFORE_RESTART))('at %s', (step, isDue) => {
        test('the pod goes on with its old firmware, and a retry succeeds', async () => {
            const { phone, writtenSince } = await interrupted(isDue, BREAKS[name], false);
            // A lost link is what a reset looks like, so the app checks what the pod runs.
            expect(writtenSince).toEqual(
                step === 'the reset' && name === 'the link drops' ? ['readState'] : [],
            );
            expect(otherPodWrites).not.toHaveBeenCalled();
            expect(phone.podFirmware.version).toBe('1.3.0');
            expect(phone.update).toMatchObject({ obstacle: null, isOnTrial: false });

            await phone.runUpdate();
            expect(await phone.versionAfterRestarts()).toBe('1.4.0');
        });

        test('and the pod has acted on the request, a retry finishes the update', async () => {
            const { phone } = await interrupted(isDue, BREAKS[name], true);
            await phone.runUpdate();
            expect(phone.update.result).toEqual({ updatedTo: '1.4.0' });
            expect(await phone.versionAfterRestarts()).toBe('1.4.0');
        });
    });

    describe.each(Object.entries(ON_TRIAL))('at %s', (_, isDue) => {
        test.each([false, true])('the update finishes by itself (heard: %s)', async (isHeard) => {
            const { phone, writtenSince } = await interrupted(isDue, BREAKS[name], isHeard);
            expect(['readState', 'confirm']).toEqual(expect.arrayContaining(writtenSince));
            expect(otherPodWrites).not.toHaveBeenCalled();
            expect(phone.update).toMatchObject({
                isOnTrial: false,
                result: { updatedTo: '1.4.0' },
            });
            expect(await phone.versionAfterRestarts()).toBe('1.4.0');
        });
    });
});

describe('after a kill', () => {
    /** Kills the app as it writes a request, and launches it with the pod out of reach. */
    async function killedAt(isDue) {
        const phone = await UpdatablePhone.ready();
        phone.intercept = () => isDue(phone);
        void phone.app.firmware.update();
        while (!isDue(phone)) await phone.wait(50);
        Object.assign(phone, { intercept: () => false, requests: [] });
        phone.pod.setPresence('away');
        await phone.relaunch();
        return phone;
    }
    const bringBack = (phone) => (phone.pod.setPresence('near'), phone.wait(10_000));

    test('a trial is labelled, and confirmed at the next connect, whatever the battery', async () => {
        const phone = await killedAt(ON_TRIAL['the confirmation']);
        expect(phone.update).toMatchObject({ isOnTrial: true, obstacle: 'notConnected' });
        phone.battery = 10;
        await bringBack(phone);
        expect(phone.requests.map(stepOf)).toEqual(['readState', 'confirm']);
        expect(phone.update).toMatchObject({ isOnTrial: false, result: { updatedTo: '1.4.0' } });

        phone.requests = [];
        await phone.relaunch();
        expect(await phone.versionAfterRestarts()).toBe('1.4.0');
        expect(phone.requests).toEqual([]);
    });

    test('a trial is confirmed during a run too, which records on', async () => {
        const phone = await killedAt(ON_TRIAL['the confirmation']);
        phone.start();
        await bringBack(phone);
        await phone.stride(5);
        expect(phone.update.result).toEqual({ updatedTo: '1.4.0' });
        expect(phone.run.view.distanceM).toBeGreaterThanOrEqual(12);
    });

    test('a trial that begins later, at the pod’s own restart, is confirmed', async () => {
        const phone = await killedAt(BEFORE_RESTART['the reset']);
        await bringBack(phone);
        expect(phone.requests).toEqual([]);
        expect(await phone.versionAfterRestarts()).toBe('1.4.0');
    });

    test('a pod that went back to its old firmware is offered the update, and sent nothing', async () => {
        const phone = await killedAt(ON_TRIAL['the confirmation']);
        phone.podFirmware.restart();
        await phone.wait(10_000);
        expect(phone.update).toMatchObject({ version: '1.4.0', isOnTrial: false, obstacle: null });
        expect(phone.requests).toEqual([]);
    });

    test('a pod that refuses to confirm is asked once for each connection', async () => {
        const phone = await killedAt(ON_TRIAL['the confirmation']);
        phone.intercept = (frame) => stepOf(frame) === 'confirm' && phone.answer(frame, { rc: 1 });
        await bringBack(phone);
        await phone.wait(60_000);
        expect(phone.requests.map(stepOf)).toEqual(['readState', 'confirm']);
        expect(phone.update).toMatchObject({ isOnTrial: true, result: { failure: 'refused' } });

        phone.intercept = () => false;
        await phone.runUpdate();
        expect(phone.update.result).toEqual({ updatedTo: '1.4.0' });
    });
});
