import { GATT } from '@/sensors/protocol/identifiers';
import { virtualDevice } from '@test/test-phone';
import { UpdatablePhone, stepOf } from '@test/updatable-phone';

const nth = (step, count) => (phone) =>
    phone.requests.filter((frame) => stepOf(frame) === step).length === count;

/** Each is true once the request to break at has been written. */
const STEPS = {
    'the first read': nth('readState', 1),
    'the first chunk': nth('upload', 1),
    'a middle chunk': nth('upload', 40),
    'the read after the upload': nth('readState', 2),
    'the test': nth('test', 1),
    'the reset': nth('reset', 1),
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
    describe.each(Object.keys(STEPS))('at %s', (step) => {
        test('the old firmware stays, and a retry succeeds', async () => {
            const { phone, writtenSince } = await interrupted(STEPS[step], BREAKS[name], false);
            // A lost link is what a reset looks like, so the app checks what the pod runs.
            expect(writtenSince).toEqual(
                step === 'the reset' && name === 'the link drops' ? ['readState'] : [],
            );
            expect(otherPodWrites).not.toHaveBeenCalled();
            expect(await phone.versionAfterRestarts()).toBe('1.3.0');
            expect(phone.update).toMatchObject({ obstacle: null, result: { isOnTrial: false } });

            await phone.runUpdate();
            expect(await phone.versionAfterRestarts()).toBe('1.4.0');
        });

        test('and the pod has acted on the request, a retry finishes the update', async () => {
            const { phone } = await interrupted(STEPS[step], BREAKS[name], true);
            await phone.runUpdate();
            expect(phone.update.result).toEqual({ updatedTo: '1.4.0' });
            expect(await phone.versionAfterRestarts()).toBe('1.4.0');
        });
    });
});

test('a pod left on trial says so, and its retry only confirms', async () => {
    const at = STEPS['the read after the restart'];
    const { phone } = await interrupted(at, BREAKS['the app goes to the background'], true);
    expect(phone.update.result).toEqual({ failure: 'background', isOnTrial: true });
    phone.requests = [];
    await phone.runUpdate();
    expect(phone.requests.map(stepOf)).toEqual(['readState', 'confirm']);
});
