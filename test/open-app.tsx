import { act, renderRouter } from 'expo-router/testing-library';
import { runtime } from '@/runtime';
import '@/runtime/follow-theme';
import { phone } from './shared-phone';
import { settle } from './test-phone';

phone.app = runtime;
export { phone };

/** Runs work on the phone, then lets the database answer and the screens catch up. */
export async function onPhone(work = () => undefined) {
    await act(async () => {
        await work();
    });
    for (let turn = 0; turn < 3; turn += 1) {
        await act(async () => {
            await settle();
            jest.advanceTimersByTime(20);
        });
    }
}

/** Renders the real routes over the simulated radio, SQLite and the recording notifier. */
export async function openApp(initialUrl = '/', settings = {}) {
    while (runtime.stores.app.getState().database === 'opening') await settle();
    runtime.preferences.change({ onboardingDone: true, ...settings });
    const app = renderRouter('./src/routes', { initialUrl });
    await onPhone();
    return app;
}
