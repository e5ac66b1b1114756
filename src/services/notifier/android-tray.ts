import { AppState, Platform } from 'react-native';
import notifee, {
    AndroidCategory,
    AndroidForegroundServiceType,
    AndroidImportance,
    AndroidVisibility,
    type NotificationAndroid,
} from 'react-native-notify-kit';
import { Listeners } from '@/sensors/listeners';
import { checkPermission } from '@/sensors/radio/ble/permission';
import { NOTIFICATION_ID, type Tray } from './notification-mirror';
import type { NotifierState } from './workout-notifier';

const ANDROID_14 = 34;
const CHANNEL_ID = 'workout';
/** The drawable that app.config.js generates. */
const SMALL_ICON = 'ic_workout';

const AS_SERVICE: NotificationAndroid = {
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE],
    ongoing: true,
};
/** A plain notification outlives a crash, so it can be swiped away and expires by itself. */
const AS_PLAIN: NotificationAndroid = { ongoing: false, timeoutAfter: 10 * 60_000 };

/** From Android 14, starting this kind of service with no Bluetooth permission is a crash. */
async function mayRunService(): Promise<boolean> {
    return Number(Platform.Version) < ANDROID_14 || (await checkPermission()) === 'held';
}

/** The notification of a foreground service, which is what keeps a locked phone recording. */
export class AndroidTray implements Tray {
    /** Android drops updates beyond five a second. */
    readonly minGapMs = 250;
    private readonly stopped = new Listeners();
    private mode: 'none' | 'plain' | 'service' = 'none';

    /** Android cannot tell "not asked" from "refused", but the first run leaves its channel. */
    hasAskedPermission(): Promise<boolean> {
        return notifee.isChannelCreated(CHANNEL_ID);
    }

    askPermission(): Promise<unknown> {
        return notifee.requestPermission();
    }

    setLabels({ channel }: NotifierState['labels']): Promise<unknown> {
        return notifee.createChannel({
            id: CHANNEL_ID,
            name: channel,
            // It has no sound. A lower importance would hide it from many lock screens.
            importance: AndroidImportance.DEFAULT,
            visibility: AndroidVisibility.PUBLIC,
            vibration: false,
            lights: false,
            badge: false,
        });
    }

    async post({ isPaused, isWaiting, title, body, labels }: NotifierState): Promise<void> {
        const mode = await this.chooseMode();
        const action = isPaused ? 'resume' : 'pause';
        const modeBefore = this.mode;
        // Set first, because the service's task can start before the call returns.
        this.mode = mode;
        try {
            await notifee.displayNotification({
                id: NOTIFICATION_ID,
                title,
                body,
                android: {
                    ...(mode === 'service' ? AS_SERVICE : AS_PLAIN),
                    channelId: CHANNEL_ID,
                    smallIcon: SMALL_ICON,
                    category: AndroidCategory.STATUS,
                    visibility: AndroidVisibility.PUBLIC,
                    onlyAlertOnce: true,
                    autoCancel: false,
                    localOnly: true,
                    pressAction: { id: 'default', launchActivity: 'default' },
                    actions: isWaiting
                        ? []
                        : [{ title: labels[action], pressAction: { id: action } }],
                },
            });
        } catch (error) {
            this.mode = modeBefore;
            throw error;
        }
    }

    /** A service starts without the permission, so only a plain notification is ever refused. */
    async isRefusal(error: unknown): Promise<boolean> {
        return String(error).includes('POST_NOTIFICATIONS');
    }

    async clear(): Promise<void> {
        // Stopping a service that is not running starts it first, which can crash the app.
        const mustStop = this.mode === 'service' || (await this.hasLeftoverService());
        this.mode = 'none';
        if (mustStop) await notifee.stopForegroundService();
        this.stopped.emit();
        await notifee.cancelDisplayedNotification(NOTIFICATION_ID);
    }

    /** The service's task. While it lasts, React Native keeps JavaScript's timers going. */
    async untilServiceStops(): Promise<void> {
        if (this.mode !== 'service') return;
        await new Promise<void>((resolve) => {
            const cancel = this.stopped.add(() => resolve(cancel()));
        });
    }

    /** Permission can arrive during a run, but a service may only start from the foreground. */
    private async chooseMode(): Promise<'plain' | 'service'> {
        if (this.mode === 'service') return 'service';
        if (this.mode === 'plain' && AppState.currentState !== 'active') return 'plain';
        return (await mayRunService()) ? 'service' : 'plain';
    }

    /** A crash takes the service with it, but a reload of the JavaScript does not. */
    private async hasLeftoverService(): Promise<boolean> {
        const shown = await notifee.getDisplayedNotifications();
        return shown.some(({ notification }) => notification.android?.asForegroundService);
    }
}
