import * as Notifications from 'expo-notifications';
import type { Clock } from '@/model/clock';
import { NOTIFICATION_ID, NotificationMirror, type Tray } from './notification-mirror';
import type { NotifierAction, WorkoutNotifier } from './workout-notifier';

const ACTIONS: NotifierAction[] = ['pause', 'resume'];

/** iOS has no ongoing notification, so a silent one is replaced. Each button is a category. */
const tray: Tray = {
    minGapMs: 5000,

    async hasAskedPermission() {
        const { status } = await Notifications.getPermissionsAsync();
        return status !== Notifications.PermissionStatus.UNDETERMINED;
    },

    askPermission: () => Notifications.requestPermissionsAsync({ ios: { allowAlert: true } }),

    async setLabels(labels) {
        for (const action of ACTIONS) {
            const button = {
                identifier: action,
                buttonTitle: labels[action],
                options: { opensAppToForeground: false, isAuthenticationRequired: false },
            };
            // Time and distance stay readable where the lock screen hides previews.
            await Notifications.setNotificationCategoryAsync(action, [button], { showTitle: true });
        }
    },

    post: ({ isPaused, isWaiting, title, body }) =>
        Notifications.scheduleNotificationAsync({
            identifier: NOTIFICATION_ID,
            trigger: null,
            content: {
                title,
                body,
                ...(!isWaiting && { categoryIdentifier: isPaused ? 'resume' : 'pause' }),
                interruptionLevel: 'passive',
                sound: false,
            },
        }),

    isRefusal: async () => !(await Notifications.getPermissionsAsync()).granted,

    async clear() {
        // The last post may have been accepted and not yet delivered.
        await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
        await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    },
};

/**
 * Call once, at launch. JavaScript starts only when iOS shows the app, so a button that is pressed
 * after the app was ended starts none: expo-notifications holds the press until the next launch.
 */
export function createPlatformNotifier(clock: Clock): WorkoutNotifier {
    const mirror = new NotificationMirror(clock, tray);

    // With the app in front it goes to the list alone, to be there once the screen is locked.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowList: true,
            shouldShowBanner: false,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });

    const onResponse = ({ actionIdentifier }: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) mirror.tapped();
        else mirror.pressed(actionIdentifier);
    };
    Notifications.addNotificationResponseReceivedListener(onResponse);
    // A held press is taken now, before a run can be resumed, so that it never pauses that run.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) onResponse(launchResponse);
    return mirror;
}
