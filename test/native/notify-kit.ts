// Stands in for react-native-notify-kit's Android module. It follows NotificationManager.java,
// ForegroundService.java and NotifeeEventSubscriber.kt.
import { BLUETOOTH_PERMISSIONS, cross, nativeMethod } from './phone';

const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';
const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];

/** `before` is the stand-in of an earlier launch, whose channels and notification remain. */
export function installNotifyKit(phone, before = null) {
    const { AppRegistry } = jest.requireActual('react-native');
    const tasks = new Map();
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) =>
        tasks.set(name, provider),
    );
    const mayPost = () => phone.apiLevel < 33 || phone.held.has(POST_NOTIFICATIONS);
    const mayRunService = () =>
        phone.apiLevel < 34 || BLUETOOTH_PERMISSIONS.some((each) => phone.held.has(each));
    let isListening = false;
    const unheardEvents = [];

    const tray = {
        channels: new Map(before?.channels),
        notification: before?.notification ?? null,
        isServiceRunning: before?.isServiceRunning ?? false,
        /** How long the thread pool takes over a post. */
        postMs: 2,
        postFailure: null,
        posts: 0,
        serviceTasks: 0,
        /** What would have brought down the process. */
        crashes: [],
        get visible() {
            if (!tray.notification) return null;
            const { title, body, android } = tray.notification;
            return { title, body, buttons: android.actions.map((action) => action.title) };
        },
        tap: () => send(PRESS, tray.notification, tray.notification.android.pressAction),
        press(title) {
            const { actions } = tray.notification.android;
            const { pressAction } = actions.find((action) => action.title === title);
            send(ACTION_PRESS, tray.notification, pressAction);
        },
        /** A dying process takes its service's notification with it, but not a plain one. */
        kill() {
            if (tray.isServiceRunning) tray.notification = null;
            tray.isServiceRunning = false;
        },
    };

    function send(type, notification, pressAction) {
        const event = { type, detail: { notification, pressAction }, headless: !phone.isInFront };
        if (event.headless) cross(() => tasks.get(EVENT)()(event));
        else if (isListening) phone.emit(EVENT, event);
        else unheardEvents.push(event);
    }

    function startService(notification) {
        if (!phone.isInFront) throw new Error('ForegroundServiceStartNotAllowedException');
        if (!mayRunService()) tray.crashes.push('SecurityException in startForeground');
        tray.isServiceRunning = true;
        tray.serviceTasks += 1;
        cross(async () => {
            await tasks.get(SERVICE_TASK)()({ notification });
            // The end of the task takes the service out of the foreground.
            tray.serviceTasks -= 1;
            tray.kill();
        });
    }

    const methods = {
        isChannelCreated: (id) => tray.channels.has(id),
        createChannel: (channel) => void tray.channels.set(channel.id, channel),
        async requestPermission() {
            if (phone.apiLevel >= 33) await phone.prompt([POST_NOTIFICATIONS]);
            return { authorizationStatus: mayPost() ? 1 : 0, android: {} };
        },
        async displayNotification(notification) {
            await new Promise((resolve) => setTimeout(resolve, tray.postMs));
            if (tray.postFailure) throw tray.postFailure;
            const { asForegroundService, channelId } = notification.android;
            if (!tray.channels.has(channelId)) tray.crashes.push('No such channel');
            if (asForegroundService && !tray.isServiceRunning) startService(notification);
            if (!asForegroundService && !mayPost())
                throw new Error('SecurityException: POST_NOTIFICATIONS permission is not granted.');
            if (mayPost()) tray.notification = notification;
            tray.posts += 1;
            send(DELIVERED, notification);
        },
        stopForegroundService() {
            // A stop starts the service if need be, and that is refused in the background.
            if (!tray.isServiceRunning && !phone.isInFront) tray.crashes.push('Defensive start');
            tray.kill();
        },
        cancelAllNotificationsWithIds(ids) {
            // Android does not let an app cancel the notification of a running service.
            if (!tray.isServiceRunning && ids.includes(tray.notification?.id)) {
                tray.notification = null;
            }
        },
        getDisplayedNotifications: () =>
            tray.notification
                ? [{ id: tray.notification.id, notification: tray.notification }]
                : [],
    };

    phone.nativeModules.NotifeeApiModule = {
        ...Object.fromEntries(
            Object.entries(methods).map(([name, body]) => [name, nativeMethod(body)]),
        ),
        getConstants: () => ({ ANDROID_API_LEVEL: phone.apiLevel }),
        addListener() {
            isListening = true;
            unheardEvents.splice(0).forEach((event) => phone.emit(EVENT, event));
        },
        removeListeners() {},
    };
    return tray;
}
