// What every `Radio` has to do. It runs on Jest's fake time.
import { GATT } from '@/sensors/protocol/identifiers';
import { VirtualDevice } from '@/sensors/simulated/virtual-device';
import { finish, follow, pass } from './native/phone';

const SPEED = GATT.runningSpeed;
const PACKET = Uint8Array.of(0, 255, 128, 1);

export function makeDevices() {
    const written = [];
    const pod = new VirtualDevice({ id: 'pod', name: 'Pod', rssi: -50, services: [SPEED.service] })
        .offer(SPEED)
        .offer(GATT.form)
        .offer(GATT.battery, { read: () => Uint8Array.of(82) })
        .offer(GATT.update, { write: (bytes) => written.push(bytes) });
    const strap = new VirtualDevice({ id: 'strap', name: null, rssi: -70, services: [] });
    return { pod, strap: strap.offer(GATT.heartRate), written };
}

/** `start` takes the devices in the air, and gives a radio that is on and its power switch. */
export function describeRadioContract(start) {
    let radio, setPower, pod, strap, written;
    const dial = (id = 'pod', signal = new AbortController().signal) => radio.connect(id, signal);
    const connect = (id) => finish(dial(id));
    const send = (device = pod, characteristic = SPEED) => {
        device.notify(characteristic, PACKET);
        return pass();
    };
    const switchTo = (isOn) => {
        setPower(isOn);
        return pass();
    };
    const listen = async (link, characteristic = SPEED, heard = jest.fn()) => {
        const cancel = link.subscribe(characteristic, heard);
        await pass();
        return { heard, cancel };
    };

    beforeEach(async () => {
        ({ pod, strap, written } = makeDevices());
        ({ radio, setPower } = await start([pod, strap]));
    });

    it('reports its state at once and at each change, until cancelled', async () => {
        const states = [];
        const cancel = radio.watchState((state) => states.push(state));
        expect(states).toEqual(['on']);
        await switchTo(false);
        await switchTo(true);
        cancel();
        await switchTo(false);
        expect(states).toEqual(['on', 'off', 'on']);
    });

    describe('a scan', () => {
        it('reports every advert, with repeats, until cancelled', async () => {
            const adverts = [];
            const cancel = radio.scan((advert) => adverts.push(advert), jest.fn());
            await pass(1500);
            cancel();
            await pass(3000);
            expect(adverts).toEqual([pod.advert, strap.advert, pod.advert, strap.advert]);
        });

        it('goes on when another is cancelled, even twice', async () => {
            const heard = jest.fn();
            const cancelFirst = radio.scan(jest.fn(), jest.fn());
            await pass();
            radio.scan(heard, jest.fn());
            cancelFirst();
            cancelFirst();
            await pass(2000);
            expect(heard).toHaveBeenCalledWith(pod.advert);
        });

        it('fails once when Bluetooth goes off, or is off', async () => {
            const [before, after] = [jest.fn(), jest.fn()];
            radio.scan(jest.fn(), before);
            await pass();
            await switchTo(false);
            radio.scan(jest.fn(), after);
            expect(after).not.toHaveBeenCalled();
            await pass(3000);
            expect(before.mock.calls).toEqual([[expect.any(Error)]]);
            expect(after.mock.calls).toEqual([[expect.any(Error)]]);
        });
    });

    describe('connecting', () => {
        it('waits for as long as the device is out of reach', async () => {
            pod.setPresence('away');
            const attempt = follow(dial());
            await pass(10 * 60_000);
            expect(attempt.status).toBe('pending');
            pod.setPresence('near');
            await pass();
            expect(attempt.value.has(SPEED)).toBe(true);
        });

        it('rejects when the device refuses, and can then try again', async () => {
            pod.setPresence('refusing');
            await expect(connect()).rejects.toThrow();
            pod.setPresence('near');
            expect((await connect()).has(SPEED)).toBe(true);
        });

        it('rejects when Bluetooth goes off, or is off, and works once it is back', async () => {
            pod.setPresence('away');
            const attempt = follow(dial());
            await pass();
            await switchTo(false);
            expect(attempt.status).toBe('rejected');
            pod.setPresence('near');
            await expect(connect()).rejects.toThrow();
            await switchTo(true);
            expect((await connect()).has(SPEED)).toBe(true);
        });

        it.each([0, 1, 2, 3, 5, 6003, 6004, 6005, 6006, 60_000])(
            'leaves nothing waiting when aborted after %i ms',
            async (delayMs) => {
                pod.setPresence('away');
                const abort = new AbortController();
                const attempt = follow(dial('pod', abort.signal));
                await pass(delayMs);
                abort.abort();
                await pass();
                pod.setPresence('near');
                await pass();
                expect(attempt.status).toBe('rejected');
                expect(pod.isConnected).toBe(false);
            },
        );

        it('ignores an abort that comes after it has connected', async () => {
            const abort = new AbortController();
            await finish(dial('pod', abort.signal));
            abort.abort();
            await expect(finish(dial('pod', abort.signal))).rejects.toThrow();
            expect(pod.isConnected).toBe(true);
        });

        it('drops the old link when the device is already connected', async () => {
            const [old, dropped] = [await connect(), jest.fn()];
            old.onDrop(dropped);
            const { heard } = await listen(await connect());
            old.close();
            await pass();
            await send();
            expect(dropped).toHaveBeenCalledTimes(1);
            expect(heard).toHaveBeenCalledTimes(1);
        });

        it('can start straight after a close, which does not disturb it', async () => {
            const old = await connect();
            const stale = await listen(old);
            old.close();
            const { heard } = await listen(await connect());
            stale.cancel();
            await listen(old, SPEED, stale.heard);
            await send();
            expect(heard).toHaveBeenCalledTimes(1);
            expect(stale.heard).not.toHaveBeenCalled();
            await expect(finish(old.read(GATT.battery))).rejects.toThrow();
            await expect(finish(old.write(GATT.update, PACKET))).rejects.toThrow();
            await expect(finish(old.requestMtu(100))).rejects.toThrow();
        });
    });

    describe('a link', () => {
        it('knows and reads what the device offers', async () => {
            const link = await connect();
            expect([link.has(GATT.form), link.has(GATT.heartRate)]).toEqual([true, false]);
            expect(await finish(link.read(GATT.battery))).toEqual(Uint8Array.of(82));
            await expect(finish(link.read(GATT.firmware))).rejects.toThrow();
        });

        it('writes whole packets within the MTU in force', async () => {
            const link = await connect();
            const chunk = Uint8Array.from({ length: 244 }, (_, index) => 255 - index);
            await expect(finish(link.write(GATT.update, chunk))).rejects.toThrow();
            expect(await finish(link.requestMtu(512))).toBe(247);
            await finish(link.write(GATT.update, chunk));
            expect(written).toEqual([chunk]);
        });

        it('gives each packet to its own subscribers, identical ones too', async () => {
            const link = await connect();
            const [speed, form] = [await listen(link), await listen(link, GATT.form)];
            const heart = await listen(await connect('strap'), GATT.heartRate);
            await send();
            await send();
            await send(strap, GATT.heartRate);
            expect(speed.heard.mock.calls).toEqual([[PACKET], [PACKET]]);
            expect(form.heard).not.toHaveBeenCalled();
            expect(heart.heard).toHaveBeenCalledTimes(1);
        });

        it('stays silent on a subscription that fails', async () => {
            const { heard } = await listen(await connect(), GATT.heartRate);
            await send(pod, GATT.heartRate);
            expect(heard).not.toHaveBeenCalled();
        });

        it.each(['before', 'after'])('subscribes again, cancelling %s', async (order) => {
            const link = await connect();
            const { heard, cancel } = await listen(link);
            if (order === 'before') cancel();
            const again = await listen(link, SPEED, heard);
            cancel();
            await pass();
            await send();
            expect(heard).toHaveBeenCalledTimes(1);
            expect(pod.subscriberCount(SPEED)).toBe(1);
            again.cancel();
            await send();
            expect(heard).toHaveBeenCalledTimes(1);
            expect(pod.subscriberCount(SPEED)).toBe(0);
        });

        it.each([
            ['the device leaves', () => pod.setPresence('away')],
            ['Bluetooth goes off', () => setPower(false)],
        ])('reports one drop when %s', async (_, cause) => {
            const [link, dropped, cancelled] = [await connect(), jest.fn(), jest.fn()];
            link.onDrop(dropped);
            link.onDrop(cancelled)();
            cause();
            await pass();
            link.close();
            await pass();
            expect(dropped).toHaveBeenCalledTimes(1);
            expect(cancelled).not.toHaveBeenCalled();
        });

        it('can be connected again from its drop listener', async () => {
            let next;
            (await connect()).onDrop(() => (next = follow(dial())));
            pod.dropLink();
            await pass();
            const { heard } = await listen(next.value);
            await send();
            expect(heard).toHaveBeenCalledTimes(1);
        });

        it('closes without a drop, and leaves other devices alone', async () => {
            const [link, dropped] = [await connect(), jest.fn()];
            link.onDrop(dropped);
            (await connect('strap')).onDrop(dropped);
            link.close();
            link.close();
            await pass();
            expect(dropped).not.toHaveBeenCalled();
            expect([pod.isConnected, strap.isConnected]).toEqual([false, true]);
        });
    });
}
