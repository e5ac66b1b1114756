import { Platform } from 'react-native';
import { installBlePlx, IOS_BLUETOOTH } from '@test/native/ble-plx';
import { BLUETOOTH_PERMISSIONS, finish, follow, pass, startPhone } from '@test/native/phone';
import { describeRadioContract, makeDevices } from '@test/radio-contract';
import { GATT } from '../protocol/identifiers';

const NEEDED = Platform.OS === 'android' ? BLUETOOTH_PERMISSIONS : [IOS_BLUETOOTH];
const never = () => new AbortController().signal;

function launch(options = {}, devices = [makeDevices().pod]) {
    const phone = startPhone(options);
    const bluetooth = installBlePlx(phone, devices);
    const radio = jest.requireActual('./device-radio').createDeviceRadio();
    const states = [];
    radio.watchState((state) => states.push(state));
    return { phone, bluetooth, radio, states, pod: devices[0] };
}

async function launchReady(devices) {
    const app = launch({ held: NEEDED }, devices);
    await finish(app.radio.requestAccess());
    return app;
}

describe('the contract', () =>
    describeRadioContract(async (devices) => {
        const { radio, bluetooth } = await launchReady(devices);
        return { radio, setPower: (isOn) => bluetooth.setPower(isOn ? 'PoweredOn' : 'PoweredOff') };
    }));

describe('access', () => {
    it('shows no prompt on a first launch, whatever else is called', async () => {
        const { phone, bluetooth, radio, states } = launch();
        const failed = jest.fn();
        radio.scan(jest.fn(), failed);
        phone.setAppState('active');
        await expect(finish(radio.connect('pod', never()))).rejects.toThrow('unknown');
        expect(failed).toHaveBeenCalledTimes(1);
        expect(states).toEqual(['unknown']);
        expect(phone.prompts).toEqual([]);
        expect(bluetooth.clients).toBe(0);
    });

    it.each([
        [true, 'on'],
        [false, 'denied'],
    ])('prompts once for overlapping requests (allowed: %s)', async (allows, state) => {
        const { phone, bluetooth, radio, states } = launch({ allows });
        await finish(Promise.all([radio.requestAccess(), radio.requestAccess()]));
        expect(phone.prompts).toEqual([NEEDED]);
        expect(states).toEqual(['unknown', state]);
        expect(bluetooth.clients).toBe(1);
    });

    it.each([
        [true, 'resolved'],
        [false, 'rejected'],
    ])('holds a connect until the prompt is answered (allowed: %s)', async (allows, status) => {
        const { phone, radio } = launch({ allows });
        phone.answerMs = 5000;
        radio.requestAccess();
        const abort = new AbortController();
        const attempt = follow(radio.connect('pod', never()));
        const abandoned = follow(radio.connect('strap', abort.signal));
        abort.abort();
        await pass(4000);
        expect([attempt.status, abandoned.status]).toEqual(['pending', 'rejected']);
        await pass(2000);
        expect(attempt.status).toBe(status);
    });

    it('notices permission given in Settings on return to the app', async () => {
        const { phone, radio, states } = launch({ allows: false });
        await finish(radio.requestAccess());
        NEEDED.forEach((permission) => phone.held.add(permission));
        phone.setAppState('active');
        await pass();
        expect(states).toEqual(['unknown', 'denied', 'on']);
        expect(phone.prompts).toHaveLength(1);
    });

    it('says that there is no Bluetooth rather than that it was denied', async () => {
        const { bluetooth, radio, states } = launch({ allows: false });
        bluetooth.power = 'Unsupported';
        await finish(radio.requestAccess());
        expect(states).toEqual(['unknown', 'unsupported']);
    });

    it('believes an event over an older reply that arrives after it', async () => {
        const { phone, bluetooth, states } = await launchReady();
        bluetooth.stateReplyMs = 50;
        phone.setAppState('active');
        await pass(20);
        bluetooth.setPower('PoweredOff');
        await pass();
        expect(states).toEqual(['unknown', 'on', 'off']);
    });
});

describe('the native side', () => {
    it('runs one scan for two watchers, and none once it has failed', async () => {
        const { bluetooth, radio } = await launchReady();
        const failed = jest.fn();
        radio.scan(jest.fn(), failed);
        radio.scan(jest.fn(), failed);
        await pass();
        expect(bluetooth.scans).toBe(1);
        bluetooth.failScan();
        await pass();
        expect(failed).toHaveBeenCalledTimes(2);
        expect(bluetooth.scans).toBe(0);
    });

    it('lists a sensor that another app holds, and connects to it', async () => {
        const { bluetooth, radio, pod } = await launchReady();
        const heard = jest.fn();
        bluetooth.heldElsewhere.add(pod);
        const cancel = radio.scan(heard, jest.fn());
        await pass(6000);
        cancel();
        await pass(6000);
        const services = Platform.OS === 'android' ? [] : pod.advert.services;
        const held = { id: 'pod', name: 'Pod', rssi: null, services, isHeld: true };
        expect(heard.mock.calls).toEqual([[held], [held]]);
        expect((await finish(radio.connect('pod', never()))).has(GATT.runningSpeed)).toBe(true);
    });

    it('holds a sixth scan in 30 s until the system allows it', async () => {
        const { radio } = await launchReady();
        const [heard, failed] = [jest.fn(), jest.fn()];
        for (let visit = 0; visit < 8; visit += 1) {
            const cancel = radio.scan(jest.fn(), failed);
            await pass(1000);
            cancel();
        }
        radio.scan(heard, failed);
        await pass(Platform.OS === 'android' ? 24_000 : 100);
        expect(heard).toHaveBeenCalled();
        expect(failed).not.toHaveBeenCalled();
    });

    it.each([...Array(14).keys()])('lets the next connect by, %i ms after one', async (delayMs) => {
        const { bluetooth, radio } = await launchReady();
        const abort = new AbortController();
        follow(radio.connect('pod', abort.signal));
        await pass(delayMs);
        abort.abort();
        const link = await finish(radio.connect('pod', never()));
        expect(await finish(link.read(GATT.battery))).toEqual(Uint8Array.of(82));
        link.close();
        await pass();
        expect(bluetooth.connections.size).toBe(0);
    });

    it.each([...Array(16).keys()])('misses no drop %i ms into connecting', async (delayMs) => {
        const { radio, pod } = await launchReady();
        let believesConnected = false;
        const attempt = radio.connect('pod', never()).then((link) => {
            believesConnected = true;
            link.onDrop(() => (believesConnected = false));
        });
        const outcome = follow(attempt);
        await pass(delayMs);
        pod.dropLink();
        await pass();
        expect(outcome.status).not.toBe('pending');
        expect(believesConnected).toBe(pod.isConnected);
    });

    it('leaves no listener or monitor behind after many drops', async () => {
        const { bluetooth, radio, pod } = await launchReady();
        for (let drop = 0; drop < 5; drop += 1) {
            const link = await finish(radio.connect('pod', never()));
            link.subscribe(GATT.runningSpeed, jest.fn());
            await pass();
            pod.dropLink();
            await pass();
        }
        const { DeviceEventEmitter } = jest.requireActual('react-native');
        expect(DeviceEventEmitter.listenerCount('ReadEvent')).toBe(0);
        expect(DeviceEventEmitter.listenerCount('DisconnectionEvent')).toBe(0);
        expect(bluetooth.monitors.size).toBe(0);
    });

    it('cures a monitor that died by subscribing again', async () => {
        const { bluetooth, radio, pod } = await launchReady();
        const link = await finish(radio.connect('pod', never()));
        const heard = jest.fn();
        link.subscribe(GATT.runningSpeed, jest.fn());
        await pass();
        bluetooth.monitors.forEach((monitor) => monitor.end('cancelled'));
        link.subscribe(GATT.runningSpeed, heard);
        await pass();
        pod.notify(GATT.runningSpeed, Uint8Array.of(1));
        await pass();
        expect(heard).toHaveBeenCalledTimes(1);
    });

    it('keeps the MTU that it had when the device refuses a larger one', async () => {
        const { bluetooth, radio } = await launchReady();
        bluetooth.refusesMtu = true;
        const link = await finish(radio.connect('pod', never()));
        expect(await finish(link.requestMtu(247))).toBe(23);
    });
});

if (Platform.OS === 'android') {
    describe('Android', () => {
        it('needs no request when permission is already held', async () => {
            const { states } = launch({ held: NEEDED });
            await pass();
            expect(states).toEqual(['unknown', 'on']);
        });

        it('asks for location before Android 12', async () => {
            const { phone, radio, states } = launch({ apiLevel: 30 });
            await finish(radio.requestAccess());
            expect(phone.prompts).toEqual([['android.permission.ACCESS_FINE_LOCATION']]);
            expect(states).toEqual(['unknown', 'on']);
        });

        it('connects a saved device when started with no screen', async () => {
            const { phone, radio, pod } = launch({ held: NEEDED });
            phone.setAppState('background');
            await finish(Promise.all([radio.requestAccess(), radio.connect('pod', never())]));
            expect(pod.isConnected).toBe(true);
        });

        it('connects directly, and falls back to a pending connect', async () => {
            const { bluetooth, radio, pod } = await launchReady();
            pod.setPresence('away');
            follow(radio.connect('pod', never()));
            await pass(7000);
            expect(bluetooth.dials).toEqual([{ timeout: 6000 }, { autoConnect: true }]);
        });
    });
}
