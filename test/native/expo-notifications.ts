// Stands in for expo-notifications' iOS modules. It follows their Swift: SchedulerModule,
// PresentationModule, CategoriesModule, HandlerModule, EmitterModule and the permissions requester.
import { cross, nativeMethod } from './phone';

export const IOS_NOTIFICATIONS = 'ios.notifications';
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

/** `before` is the stand-in of an earlier launch, whose categories and notification remain. */
export function installExpoNotifications(phone, before = null) {
    const core = jest.requireMock('expo-modules-core');
    const pending = new Map();
    let lastResponse = null;

    const tray = {
        categories: new Map(before?.categories),
        notification: before?.notification ?? null,
        hasAsked: before?.hasAsked ?? phone.held.has(IOS_NOTIFICATIONS),
        requested: null,
        postMs: 2,
        postFailure: null,
        posts: 0,
        /** Each banner, sound or lit screen. */
        interruptions: 0,
        get visible() {
            if (!tray.notification) return null;
            const { title, body } = tray.notification.content;
            return { title, body, buttons: buttons().map((each) => each.buttonTitle) };
        },
        tap: () => respond(DEFAULT_ACTION),
        press: (title) => respond(buttons().find((each) => each.buttonTitle === title).identifier),
        /** A notification outlives its app. */
        kill() {},
    };
    const buttons = () => tray.categories.get(tray.notification.content.categoryIdentifier) ?? [];

    function respond(actionIdentifier) {
        const response = { actionIdentifier, notification: { request: tray.notification } };
        tray.notification = null;
        lastResponse = response;
        // Lost if nobody is listening yet.
        if (emitter.listenerCount('onDidReceiveNotificationResponse') === 0) return;
        cross(() => emitter.emit('onDidReceiveNotificationResponse', response));
    }

    function permissions() {
        const granted = phone.held.has(IOS_NOTIFICATIONS);
        return { granted, status: granted ? 'granted' : tray.hasAsked ? 'denied' : 'undetermined' };
    }

    function deliver(id, behaviour) {
        const request = pending.get(id);
        if (!pending.delete(id)) return;
        if (behaviour.shouldShowList) tray.notification = request;
        if (behaviour.shouldShowBanner || behaviour.shouldPlaySound) tray.interruptions += 1;
    }

    const nativeModule = (methods) => {
        const module = new core.NativeModule();
        for (const [name, body] of Object.entries(methods)) module[name] = nativeMethod(body);
        return module;
    };
    const handler = nativeModule({ handleNotificationAsync: deliver });
    const emitter = Object.assign(nativeModule({}), {
        getLastNotificationResponse: () => lastResponse,
        clearLastNotificationResponse: () => void (lastResponse = null),
    });

    const modules = {
        ExpoNotificationsEmitter: emitter,
        ExpoNotificationsHandlerModule: handler,
        NotificationsServerRegistrationModule: nativeModule({ getRegistrationInfoAsync() {} }),
        ExpoNotificationPermissionsModule: nativeModule({
            getPermissionsAsync: permissions,
            async requestPermissionsAsync(requested) {
                tray.requested = requested;
                if (!tray.hasAsked) await phone.prompt([IOS_NOTIFICATIONS]);
                tray.hasAsked = true;
                return permissions();
            },
        }),
        ExpoNotificationCategoriesModule: nativeModule({
            setNotificationCategoryAsync: (id, actions) => void tray.categories.set(id, actions),
        }),
        ExpoNotificationPresenter: nativeModule({
            dismissNotificationAsync(identifier) {
                if (tray.notification?.identifier === identifier) tray.notification = null;
            },
        }),
        ExpoNotificationScheduler: nativeModule({
            cancelScheduledNotificationAsync: (identifier) => void pending.delete(identifier),
            async scheduleNotificationAsync(identifier, content) {
                await new Promise((resolve) => setTimeout(resolve, tray.postMs));
                if (tray.postFailure) throw tray.postFailure;
                if (!permissions().granted) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
                const request = { identifier, content };
                pending.set(identifier, request);
                tray.posts += 1;
                const event = { id: identifier, notification: { request } };
                // In front, it shows only as the app's handler says.
                if (phone.isInFront) cross(() => handler.emit('onHandleNotification', event));
                else {
                    deliver(identifier, {
                        shouldShowList: true,
                        shouldShowBanner: content.interruptionLevel !== 'passive',
                        shouldPlaySound: content.sound !== false,
                    });
                }
                return identifier;
            },
        }),
    };
    jest.spyOn(core, 'requireNativeModule').mockImplementation((name) => {
        if (name === 'ExpoGo') throw new Error('This is a build of its own');
        // Expo names each module this way, and then uses the module as its own event emitter.
        return Object.assign(modules[name] ?? nativeModule({}), { __expo_module_name__: name });
    });
    return tray;
}
