import { logError } from '@/model/log-error';

// Logs what no code caught. The browser still shows it in its console.

window.addEventListener('error', ({ error, message }) =>
    logError('running the app', error ?? message),
);
window.addEventListener('unhandledrejection', ({ reason }) =>
    logError('waiting for a promise', reason),
);
