import { logError } from '@/model/log-error';

// Logs what no code caught. The entry file imports this before the services start.

interface Hermes {
    enablePromiseRejectionTracker(options: {
        allRejections: boolean;
        onUnhandled(id: number, reason: unknown): void;
    }): void;
}

const defaultHandler = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('running the app', error);
    // This ends the app if the error is fatal.
    defaultHandler(error, isFatal);
});

// Hermes has one tracker, which React Native uses in development and leaves off in a release.
if (!__DEV__) {
    (HermesInternal as Hermes).enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_id, reason) => logError('waiting for a promise', reason),
    });
}
