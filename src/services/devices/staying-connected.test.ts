import { GATT } from '@/sensors/protocol/identifiers';
import { seededRandom } from '@test/seeded-random';
import { TestPhone, settle, virtualDevice } from '@test/test-phone';
import { UpdatablePhone } from '@test/updatable-phone';

describe('reconnection', () => {
    test('retries start within a second, and go on for as long as the pod refuses', async () => {
        const phone = await TestPhone.paired();
        const connect = jest.spyOn(phone.radio, 'connect');
        phone.pod.setPresence('refusing');
        await phone.wait(999);
        expect(connect).toHaveBeenCalled();
        await phone.wait(3_600_000, 5000);
        phone.pod.setPresence('near');
        await phone.wait(5000);
        expect(phone.devices.connected.pod).toBe(true);
    });

    test('a pod that refuses is not dialled in a tight loop', async () => {
        const phone = await TestPhone.paired();
        const connect = jest.spyOn(phone.radio, 'connect');
        phone.pod.setPresence('refusing');
        await phone.wait(60_000);
        expect(connect).toHaveBeenCalledTimes(17);
    });

    test('with timers stalled, the strap’s packets bring a retry that is due', async () => {
        const phone = await TestPhone.paired();
        phone.start();
        phone.pod.setPresence('refusing');
        await phone.stride(30, { timers: 'stalled' });
        phone.pod.setPresence('near');
        await phone.stride(5, { timers: 'stalled' });
        expect(phone.devices.connected.pod).toBe(true);
    });

    test('Bluetooth going off and on brings both devices back', async () => {
        const phone = await TestPhone.paired();
        phone.radio.setState('off');
        await phone.wait(60_000, 1000);
        expect(phone.devices).toMatchObject({
            bluetooth: 'off',
            connected: { pod: false, hr: false },
        });
        phone.radio.setState('on');
        await settle();
        expect(phone.devices.connected).toEqual({ pod: true, hr: true });
    });

    test('a link that is up but silent is subscribed again, once over', async () => {
        const phone = await TestPhone.paired();
        const subscribe = jest.spyOn(phone.app.sensors.sources.pod.link, 'subscribe');
        await phone.stride(20);
        expect(subscribe).not.toHaveBeenCalled();
        await phone.wait(7000);
        expect(subscribe).toHaveBeenCalledWith(GATT.runningSpeed, expect.any(Function));
        expect(phone.pod.subscriberCount(GATT.runningSpeed)).toBe(1);
    });

    test('1,000 drops during a run leak no listener or timer, and lose no distance', async () => {
        const phone = await TestPhone.paired();
        const random = seededRandom(9);
        const held = () => [
            phone.clock.pendingTimers,
            phone.radio.stateChanged.size,
            phone.pod.presenceChanged.size,
            ...[GATT.runningSpeed, GATT.form, GATT.battery].map((c) =>
                phone.pod.subscriberCount(c),
            ),
        ];
        phone.start();
        await phone.stride(3);
        const before = held();
        for (let cycle = 0; cycle < 1000; cycle += 1) {
            const cause = random();
            if (cause < 0.3) phone.radio.setState('off');
            else phone.pod.setPresence(cause < 0.6 ? 'away' : 'refusing');
            await phone.stride(Math.floor(random() * 2));
            phone.radio.setState('on');
            phone.pod.setPresence('near');
            do await phone.stride(1);
            while (!phone.devices.connected.pod);
        }
        await phone.stride(3);
        expect(held()).toEqual(before);
        expect(phone.run.view.distanceM).toBeCloseTo(phone.run.view.activeMs * 0.003);
    });
});

describe('in the background', () => {
    const links = (phone) => [phone.pod.isConnected, phone.strap.isConnected];
    const announcements = (phone) => [phone.devices.podArrivals, phone.vibrations];
    const setForeground = (phone, isInForeground) => {
        phone.foreground.emit(isInForeground);
        return settle();
    };

    test('both devices are let go, and come back with no second card or vibration', async () => {
        const phone = await TestPhone.paired();
        await setForeground(phone, false);
        await phone.wait(3_600_000, 600_000);
        expect(links(phone)).toEqual([false, false]);
        // A glance too short for a link to be made.
        phone.foreground.emit(true);
        await setForeground(phone, false);
        await phone.wait(60_000, 60_000);
        await setForeground(phone, true);
        expect(phone.devices.connected).toEqual({ pod: true, hr: true });
        expect(announcements(phone)).toEqual([1, 1]);
    });

    test('a device that really was away is announced', async () => {
        const phone = await TestPhone.paired();
        phone.strap.setPresence('away');
        await setForeground(phone, false);
        phone.pod.setPresence('away');
        phone.strap.setPresence('near');
        await setForeground(phone, true);
        await phone.wait(60_000, 60_000);
        phone.pod.setPresence('near');
        await settle();
        expect(announcements(phone)).toEqual([2, 2]);
    });

    test('a run keeps them, paused too, until it ends', async () => {
        const phone = await TestPhone.paired();
        phone.start();
        await setForeground(phone, false);
        await phone.stride(3);
        phone.app.session.pause();
        expect(links(phone)).toEqual([true, true]);
        await phone.finish();
        expect(links(phone)).toEqual([false, false]);
    });

    test('a firmware update keeps them until it has ended', async () => {
        const phone = await UpdatablePhone.ready();
        void phone.app.firmware.update();
        await settle();
        phone.foreground.emit(false);
        expect([phone.update.progress?.step, links(phone)]).toEqual(['preparing', [true, true]]);
        await phone.wait(1000);
        expect([phone.update.progress, links(phone)]).toEqual([null, [false, false]]);
    });

    test('pairing goes on through a prompt', async () => {
        const phone = await TestPhone.paired();
        const other = virtualDevice('strap-2', 'Watch', GATT.heartRate);
        phone.air.push(other);
        other.setPresence('away');
        const pairing = phone.app.sensors.pair(other.advert, 'hr');
        await setForeground(phone, false);
        expect(links(phone)).toEqual([true, true]);
        other.setPresence('near');
        expect(await pairing).toBe('paired');
        await setForeground(phone, true);
        expect([other.isConnected, phone.vibrations]).toEqual([true, 2]);
    });
});
