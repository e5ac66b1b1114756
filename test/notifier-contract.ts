// What the notifier has to do on both phones. It runs on Jest's fake time.
import { BLUETOOTH_PERMISSIONS, fakeTimeClock, pass, startPhone } from './native/phone';

const LABELS = { pause: 'Pause', resume: 'Resume', channel: 'Workout' };

export const stateAt = (second, changes = {}) => ({
    isPaused: false,
    title: `${second} s`,
    body: '4:52 /km · 152 bpm',
    labels: LABELS,
    ...changes,
});

/** Gives a function that launches the app, with its timers stalled unless `hasTimers`. */
export const launcher =
    (install) =>
    ({ before = null, hasTimers = false, beforeReady = () => {}, ...options } = {}) => {
        const phone = startPhone({ held: BLUETOOTH_PERMISSIONS, ...options });
        const tray = install(phone, before);
        beforeReady(tray);
        const clock = hasTimers ? fakeTimeClock : { ...fakeTimeClock, after: () => () => {} };
        const { createPlatformNotifier } = jest.requireActual(
            '@/services/notifier/platform-notifier',
        );
        const logged = [];
        jest.requireActual('@/model/log-error').sendErrorsTo((during, error) =>
            logged.push(`${during}: ${error.message}`),
        );
        const notifier = createPlatformNotifier(clock);
        return {
            logged,
            phone,
            tray,
            notifier,
            async start() {
                notifier.show(stateAt(0));
                await pass();
            },
            async run(fromSecond, toSecond) {
                for (let second = fromSecond; second <= toSecond; second += 1) {
                    await pass(900);
                    notifier.update(stateAt(second));
                    await pass(100);
                }
            },
        };
    };

export function describeNotifierContract(launch) {
    it('asks at the first Start, not at launch, and then shows the run', async () => {
        const { phone, tray, notifier, start } = launch();
        notifier.dismiss();
        await pass();
        expect(phone.prompts).toEqual([]);
        await start();
        expect(phone.prompts).toHaveLength(1);
        expect(tray.visible).toEqual({ title: '0 s', body: stateAt(0).body, buttons: ['Pause'] });
    });

    it('shows nothing when denied, and never asks again', async () => {
        const first = launch({ allows: false });
        await first.start();
        await first.run(1, 10);
        expect(first.tray.visible).toBeNull();
        first.notifier.dismiss();
        await first.start();
        expect(first.phone.prompts).toHaveLength(1);

        first.tray.kill();
        const second = launch({ allows: false, before: first.tray });
        await second.start();
        expect(second.phone.prompts).toEqual([]);
    });

    it('logs a post that fails, and tries again at the next update', async () => {
        const { tray, logged, start, run } = launch();
        await start();
        tray.postFailure = new Error('Too many PendingIntent created');
        await run(1, 6);
        expect(new Set(logged)).toEqual(
            new Set(['updating the notification: Too many PendingIntent created']),
        );
        tray.postFailure = null;
        await run(7, 12);
        expect(parseInt(tray.visible.title)).toBeGreaterThanOrEqual(7);
    });

    it('does not log a refusal as an error', async () => {
        const { tray, logged, start, run } = launch({ allows: false, held: [] });
        await start();
        await run(1, 6);
        expect([tray.posts, logged]).toEqual([0, []]);
    });

    it('appears once a refusal is undone in Settings', async () => {
        const { phone, tray, start, run } = launch({ allows: false });
        await start();
        phone.held.add(phone.prompts[0][0]);
        await run(1, 6);
        expect(tray.visible).not.toBeNull();
    });

    it.each(['active', 'background'])('pauses and resumes at once, when %s', async (status) => {
        const { phone, tray, notifier, start } = launch();
        notifier.onAction((action) =>
            notifier.update(stateAt(0, { isPaused: action === 'pause' })),
        );
        await start();
        phone.setAppState(status);
        const postsBefore = tray.posts;
        tray.press('Pause');
        await pass();
        expect(tray.visible.buttons).toEqual(['Resume']);
        tray.press('Resume');
        await pass();
        expect(tray.visible.buttons).toEqual(['Pause']);
        expect(tray.posts - postsBefore).toBe(2);
    });

    it('reports a tap, and still shows the run after it', async () => {
        const { phone, tray, notifier, start } = launch();
        const [opened, acted, cancelled] = [jest.fn(), jest.fn(), jest.fn()];
        notifier.onOpen(opened);
        notifier.onOpen(cancelled)();
        notifier.onAction(acted);
        await start();
        phone.setAppState('background');
        tray.tap();
        await pass();
        expect(opened).toHaveBeenCalledTimes(1);
        expect(acted).not.toHaveBeenCalled();
        expect(cancelled).not.toHaveBeenCalled();
        expect(tray.visible.title).toBe('0 s');
    });

    it('sends nothing while nothing changes', async () => {
        const { tray, notifier, start } = launch();
        await start();
        const postsBefore = tray.posts;
        await pass(60_000);
        notifier.update(stateAt(0));
        await pass();
        expect(tray.posts).toBe(postsBefore);
    });

    it('catches up with a change that came too soon and was the last', async () => {
        const { tray, notifier, start } = launch({ hasTimers: true });
        await start();
        notifier.update(stateAt(1));
        await pass(50);
        expect(tray.visible.title).toBe('0 s');
        await pass(5000);
        expect(tray.visible.title).toBe('1 s');
    });

    it('follows a change of language', async () => {
        const { tray, notifier, start } = launch();
        await start();
        await pass(5000);
        notifier.update(stateAt(5, { labels: { ...LABELS, pause: 'พัก' } }));
        await pass();
        expect(tray.visible.buttons).toEqual(['พัก']);
    });

    it('skips to the newest state behind a slow post', async () => {
        const { tray, start, run } = launch();
        await start();
        const postsBefore = tray.posts;
        tray.postMs = 20_000;
        await run(1, 12);
        tray.postMs = 2;
        await pass(20_000);
        expect(tray.visible.title).toBe('12 s');
        expect(tray.posts - postsBefore).toBe(2);
    });

    it('leaves nothing after a stop, whatever is in flight or comes late', async () => {
        const { tray, notifier, start } = launch();
        await start();
        tray.postMs = 500;
        notifier.update(stateAt(1, { isPaused: true }));
        await pass();
        notifier.dismiss();
        notifier.update(stateAt(2));
        await pass(10_000);
        expect(tray.visible).toBeNull();
    });

    it('leaves nothing when the run ends before the prompt is answered', async () => {
        const { phone, tray, notifier, start } = launch();
        phone.answerMs = 5000;
        await start();
        notifier.dismiss();
        await pass(10_000);
        expect(tray.visible).toBeNull();
    });

    it('shows a run that starts straight after another', async () => {
        const { tray, notifier, start } = launch();
        await start();
        notifier.dismiss();
        await start();
        expect(tray.visible.title).toBe('0 s');
    });

    describe('after a crash that left a notification', () => {
        async function relaunch(beforeReady) {
            const first = launch({ held: [] });
            await first.start();
            first.tray.kill();
            expect(first.tray.visible).not.toBeNull();
            return launch({ before: first.tray, held: first.phone.held, beforeReady });
        }

        it('clears it at launch', async () => {
            const { tray, notifier } = await relaunch();
            notifier.dismiss();
            await pass();
            expect(tray.visible).toBeNull();
        });

        it('keeps the tap that launched the app for the first listener', async () => {
            const { notifier } = await relaunch((tray) => tray.tap());
            const [first, second] = [jest.fn(), jest.fn()];
            await pass();
            notifier.onOpen(first);
            await pass();
            notifier.onOpen(second);
            await pass();
            expect(first).toHaveBeenCalledTimes(1);
            expect(second).not.toHaveBeenCalled();
        });

        it('does not let a press from before the launch pause a resumed run', async () => {
            const { tray, notifier, start } = await relaunch((tray) => tray.press('Pause'));
            const acted = jest.fn();
            notifier.onAction(acted);
            await pass();
            await start();
            expect(acted).not.toHaveBeenCalled();
            expect(tray.visible.buttons).toEqual(['Pause']);
        });

        it('answers its button by clearing it', async () => {
            const { tray, notifier } = await relaunch((tray) => tray.press('Pause'));
            const acted = jest.fn();
            notifier.onAction(acted);
            await pass();
            expect(acted).not.toHaveBeenCalled();
            expect(tray.visible).toBeNull();
        });
    });
}
