// The parts of a phone that every native stand-in shares. Time is Jest's fake time.

const ENOUGH_FOR_REPLIES_MS = 100;

export const pass = (ms = ENOUGH_FOR_REPLIES_MS) => jest.advanceTimersByTimeAsync(ms);

export const fakeTimeClock = {
    now: () => Date.now(),
    wallTime: () => Date.now(),
    after(delayMs, task) {
        const timer = setTimeout(task, delayMs);
        return () => clearTimeout(timer);
    },
};

/** Crossing between JavaScript and native code takes a moment, and keeps its order. */
export const cross = (task) => void setTimeout(task, 1);

/** A native method: it runs after a crossing, and its result crosses back. */
export const nativeMethod =
    (body) =>
    (...args) =>
        new Promise((resolve, reject) =>
            cross(async () => {
                try {
                    const value = await body(...args);
                    cross(() => resolve(value));
                } catch (error) {
                    cross(() => reject(error));
                }
            }),
        );

/** Follows a promise without waiting for it. */
export function follow(promise) {
    const outcome = { status: 'pending', value: undefined };
    promise.then(
        (value) => Object.assign(outcome, { status: 'resolved', value }),
        (value) => Object.assign(outcome, { status: 'rejected', value }),
    );
    return outcome;
}

/** Lets replies arrive, then gives the promise's result. */
export async function finish(promise) {
    const outcome = follow(promise);
    await pass();
    if (outcome.status === 'pending') throw new Error('The promise is still pending');
    return promise;
}

export const BLUETOOTH_PERMISSIONS = [
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
];

/** Starts a fresh app process. Require the code under test after this. */
export function startPhone({ apiLevel = 35, held = [], allows = true } = {}) {
    jest.resetModules();
    jest.useFakeTimers();
    jest.clearAllTimers();
    const { AppState, DeviceEventEmitter, NativeModules, Platform } =
        jest.requireActual('react-native');
    const appStateListeners = [];

    const phone = {
        os: Platform.OS,
        apiLevel,
        nativeModules: NativeModules,
        held: new Set(held),
        /** What the runner answers to a prompt, and how long that takes. */
        allows,
        answerMs: 10,
        prompts: [],
        get isInFront() {
            return AppState.currentState === 'active';
        },
        emit: (name, payload) => cross(() => DeviceEventEmitter.emit(name, payload)),
        setAppState(status) {
            AppState.currentState = status;
            appStateListeners.forEach((listener) => listener(status));
        },
        async prompt(permissions) {
            const missing = permissions.filter((permission) => !phone.held.has(permission));
            if (missing.length === 0) return;
            phone.prompts.push(missing);
            await new Promise((resolve) => setTimeout(resolve, phone.answerMs));
            if (phone.allows) missing.forEach((permission) => phone.held.add(permission));
        },
    };

    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_, listener) => appStateListeners.push(listener));
    if (phone.os === 'android') {
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
        NativeModules.PermissionsAndroid = {
            checkPermission: nativeMethod((permission) => phone.held.has(permission)),
            requestMultiplePermissions: nativeMethod(async (permissions) => {
                if (!phone.isInFront) throw new Error('Not attached to an Activity');
                await phone.prompt(permissions);
                const answer = (name) => [name, phone.held.has(name) ? 'granted' : 'denied'];
                return Object.fromEntries(permissions.map(answer));
            }),
        };
    }
    return phone;
}
