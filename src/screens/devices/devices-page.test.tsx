import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { GATT } from '@/sensors/protocol/identifiers';
import { onPhone, openApp, phone } from '@test/open-app';
import { virtualDevice } from '@test/test-phone';

const press = (text) => onPhone(() => fireEvent.press(screen.getByText(text)));
const scanFor = (durationMs) => onPhone(() => phone.wait(durationMs));

test('check 2: with Bluetooth off, Devices explains, offers Open Settings, and runs no scan', async () => {
    const scan = jest.spyOn(phone.radio, 'scan');
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phone.radio.setState('off');
    await openApp('/devices');
    await scanFor(3000);
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await onPhone(() => phone.radio.setState('denied'));
    expect(screen.getByText('Bluetooth is not allowed')).toBeOnTheScreen();
    expect(scan).not.toHaveBeenCalled();
    await onPhone(() => phone.radio.setState('on'));
    expect(scan).toHaveBeenCalledTimes(1);
});

test('opening Devices asks for Bluetooth, and a tap on a listed pod pairs it', async () => {
    phone.radio.setState('unknown');
    await openApp('/devices');
    await scanFor(1000);
    expect(screen.getByText('Foot pod · Strong signal')).toBeOnTheScreen();
    await press('Stride Pod');
    expect(screen.getByTestId('pod-card')).toHaveTextContent(/Battery 82% · Firmware 1.3.0/);
    expect(screen.getByTestId('paired-pod')).toHaveTextContent(/Connected/);

    await press('Forget');
    await onPhone(() => fireEvent.press(screen.getAllByText('Forget').at(-1)));
    expect(screen.queryByTestId('paired-pod')).toBeNull();
    expect(phone.pod.isConnected).toBe(false);
});

test('check 4: pairing a strap vibrates the phone, and Home shows its live value', async () => {
    await openApp('/devices');
    await scanFor(1000);
    await press('Chest Strap');
    expect(phone.vibrations).toBe(1);
    await press('Home');
    expect(phone.devices.nearby).toEqual([]);
    for (const hr of [64, 71]) {
        await onPhone(() => phone.send({ hr }));
        expect(screen.getByTestId('hr-chip')).toHaveTextContent(`${hr} bpm`);
    }
});

test('devices of unknown type wait behind one row, and a wrong one is refused by name', async () => {
    phone.air.push(
        virtualDevice('tv', 'Gym TV'),
        virtualDevice('quiet', 'Quiet Pod').offer(GATT.runningSpeed),
    );
    await openApp('/devices');
    await scanFor(1000);
    expect(screen.queryByText('Gym TV')).toBeNull();
    await press('Other devices (2)');
    await press('Gym TV');
    expect(screen.getByText(/Gym TV does not send/)).toBeOnTheScreen();
    await press('Quiet Pod');
    expect(screen.getByTestId('paired-pod')).toHaveTextContent(/Quiet Pod/);
});
