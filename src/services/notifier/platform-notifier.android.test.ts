import { installNotifyKit } from '@test/native/notify-kit';
import { BLUETOOTH_PERMISSIONS, pass } from '@test/native/phone';
import { describeNotifierContract, launcher, stateAt } from '@test/notifier-contract';

const CONNECTED_DEVICE = 16;
const PUBLIC = 1;

let latestTray;
const launch = launcher((phone, before) => (latestTray = installNotifyKit(phone, before)));

afterEach(() => expect(latestTray.crashes).toEqual([]));

describeNotifierContract(launch);

it('runs a silent connected-device service, updated each second while locked', async () => {
    const { phone, tray, start, run } = launch();
    await start();
    const postsBefore = tray.posts;
    phone.setAppState('background');
    await run(1, 60);
    expect(tray.visible.title).toBe('60 s');
    expect(tray.posts - postsBefore).toBe(60);
    expect(tray.serviceTasks).toBe(1);
    expect(tray.notification.android).toMatchObject({
        foregroundServiceTypes: [CONNECTED_DEVICE],
        visibility: PUBLIC,
        ongoing: true,
        onlyAlertOnce: true,
        autoCancel: false,
    });
    const [channel] = tray.channels.values();
    expect(channel).toMatchObject({ name: 'Workout', vibration: false });
    expect(channel.sound).toBeUndefined();
});

it('uses the icon that the build generates', async () => {
    const { tray, start } = launch();
    await start();
    const { plugins } = jest.requireActual('../../../app.config');
    const [, { android }] = plugins.find(([name]) => name === 'react-native-notify-kit');
    expect(tray.notification.android.smallIcon).toBe(android.icons[0].name);
});

it('starts the service before the prompt is answered, and keeps it when denied', async () => {
    const { phone, tray, start, run } = launch({ allows: false });
    phone.answerMs = 3000;
    await start();
    expect(tray.isServiceRunning).toBe(true);
    await run(1, 10);
    expect(tray.isServiceRunning).toBe(true);
});

it('stays within five posts a second when ticks arrive in a burst', async () => {
    const { tray, notifier, start } = launch();
    await start();
    const postsBefore = tray.posts;
    for (let second = 1; second <= 50; second += 1) {
        notifier.update(stateAt(second));
        await pass(20);
    }
    expect(tray.posts - postsBefore).toBeLessThanOrEqual(5);
});

it('ends the service and its task at a stop, and starts both for the next run', async () => {
    const { tray, notifier, start, run } = launch();
    await start();
    notifier.dismiss();
    await start();
    expect([tray.isServiceRunning, tray.serviceTasks]).toEqual([true, 1]);
    tray.postMs = 500;
    await run(1, 1);
    notifier.dismiss();
    await pass(2000);
    expect([tray.isServiceRunning, tray.serviceTasks]).toEqual([false, 0]);
});

it('starts a service that was refused once the app is in front', async () => {
    const { phone, tray, logged, start, run } = launch();
    phone.setAppState('background');
    await start();
    expect(tray.isServiceRunning).toBe(false);
    expect(logged[0]).toContain('ForegroundServiceStartNotAllowedException');
    phone.setAppState('active');
    await run(1, 1);
    expect(tray.isServiceRunning).toBe(true);
});

it('does not crash a launch in the background by stopping a service that is not there', async () => {
    const { phone, tray, notifier } = launch();
    phone.setAppState('background');
    notifier.dismiss();
    await pass();
    expect(tray.crashes).toEqual([]);
});

it('stops a service that outlived a reload of the JavaScript', async () => {
    const first = launch();
    await first.start();
    const { tray, notifier } = launch({ before: first.tray });
    notifier.dismiss();
    await pass();
    expect([tray.isServiceRunning, tray.visible]).toEqual([false, null]);
});

describe('with no Bluetooth permission', () => {
    it('still runs the service before Android 14', async () => {
        const { tray, start } = launch({ held: [], apiLevel: 33 });
        await start();
        expect(tray.isServiceRunning).toBe(true);
    });

    it('shows a plain notification that expires, until a service may start', async () => {
        const { phone, tray, start, run } = launch({ held: [], apiLevel: 34 });
        await start();
        expect(tray.notification.android).toMatchObject({ ongoing: false, timeoutAfter: 600_000 });
        phone.setAppState('background');
        BLUETOOTH_PERMISSIONS.forEach((permission) => phone.held.add(permission));
        await run(1, 2);
        expect([tray.isServiceRunning, tray.visible.title]).toEqual([false, '2 s']);
        phone.setAppState('active');
        await run(3, 3);
        expect(tray.isServiceRunning).toBe(true);
    });
});
