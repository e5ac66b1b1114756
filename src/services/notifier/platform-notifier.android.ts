import notifee, { EventType, type Event } from 'react-native-notify-kit';
import type { Clock } from '@/model/clock';
import { AndroidTray } from './android-tray';
import { NOTIFICATION_ID, NotificationMirror } from './notification-mirror';
import type { WorkoutNotifier } from './workout-notifier';

/** Call once, from the entry file: Android can start the app for an event with no screen. */
export function createPlatformNotifier(clock: Clock): WorkoutNotifier {
    const tray = new AndroidTray();
    const mirror = new NotificationMirror(clock, tray);

    const onEvent = ({ type, detail }: Event) => {
        if (detail.notification?.id !== NOTIFICATION_ID) return;
        if (type === EventType.PRESS) mirror.tapped();
        if (type === EventType.ACTION_PRESS) mirror.pressed(detail.pressAction?.id);
    };
    notifee.registerForegroundService(() => tray.untilServiceStops());
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent((event) => {
        onEvent(event);
        // Without a service, only this task keeps the app awake to show the result.
        return mirror.idle();
    });
    return mirror;
}
