import { fireEvent, screen } from 'expo-router/testing-library';
import { onPhone, openApp, phone } from '@test/open-app';

test('Start with no pod explains, and leads to Demo mode', async () => {
    await openApp();
    fireEvent.press(screen.getByText('Start Workout'));
    expect(screen.getByText('Pair a pod first')).toBeOnTheScreen();
    expect(phone.run.phase).toBe('idle');

    await onPhone(() => fireEvent.press(screen.getByText('Turn on Demo mode')));
    expect(screen.getByTestId('pod-chip')).toHaveTextContent('Pod connected · 82%');
});

test('a pod that a backup knew under another id gets back its factor and its runs', async () => {
    await openApp('/', { demoMode: false });
    await onPhone(() => phone.pairBoth());
    await onPhone(() => phone.record(31));
    phone.disk.query("UPDATE workout SET podId = 'on-old-phone'");
    const pods = ['spare', 'on-old-phone'].map((id) => ({ id, factor: 1.09, feetChosen: null }));
    await onPhone(() => phone.app.sensors.pods.merge(pods));

    await onPhone(() => fireEvent.press(screen.getByText('It’s another pod')));
    expect(phone.devices.paired.pod.factor).toBe(1);
    await onPhone(() => fireEvent.press(screen.getByText('It’s the same pod')));
    expect(phone.devices.paired.pod.factor).toBe(1.09);
    expect(phone.disk.query('SELECT podId FROM workout')).toEqual([['pod-1']]);
    expect(screen.queryByText('Is this the pod from your backup?')).toBeNull();
});
