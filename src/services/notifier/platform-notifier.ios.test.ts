import { installExpoNotifications, IOS_NOTIFICATIONS } from '@test/native/expo-notifications';
import { describeNotifierContract, launcher } from '@test/notifier-contract';

const launch = launcher(installExpoNotifications);

describeNotifierContract(launch);

it.each(['active', 'background'])('is replaced silently every 5 s, when %s', async (status) => {
    const { phone, tray, start, run } = launch({ held: [IOS_NOTIFICATIONS], hasTimers: true });
    await start();
    phone.setAppState(status);
    await run(1, 61);
    expect(tray.visible.title).toMatch(/^(59|60) s$/);
    expect(tray.posts).toBe(1 + 12);
    expect(tray.interruptions).toBe(0);
});

it('keeps up on updates alone when timers are stalled', async () => {
    const { phone, tray, start, run } = launch();
    await start();
    phone.setAppState('background');
    await run(1, 60);
    expect(parseInt(tray.visible.title)).toBeGreaterThanOrEqual(55);
});

it('has buttons that neither open the app nor need the phone unlocked', async () => {
    const { tray, start } = launch();
    await start();
    const options = { opensAppToForeground: false, isAuthenticationRequired: false };
    expect([...tray.categories.values()].flat()).toMatchObject([{ options }, { options }]);
});

it('asks for neither sounds nor badges', async () => {
    const { tray, start } = launch();
    await start();
    expect(tray.requested).toEqual({ allowAlert: true });
});
