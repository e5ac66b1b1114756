import { TestPhone, settle } from '@test/test-phone';

const STANDING = { speedMps: 0, cadenceSpm: 0, hr: 125 };
const HOUR_MS = 3_600_000;

async function afterRunning(seconds = 100) {
    const phone = await TestPhone.paired();
    phone.start();
    await phone.stride(seconds);
    return phone;
}

test('after an hour with no movement the run pauses itself, however late the phone wakes', async () => {
    const phone = await afterRunning();
    await phone.stride(20, STANDING);
    phone.clock.leap(3 * HOUR_MS);
    await phone.wait(7000);
    expect(phone.run).toMatchObject({
        phase: 'paused',
        view: { activeMs: HOUR_MS + 100_000, isSelfPaused: true },
    });
    phone.app.session.resume();
    await phone.wait(5000);
    expect(phone.run).toMatchObject({ phase: 'running', view: { isSelfPaused: false } });
});

test('Stop has a question from five minutes of no movement, a few steps to the phone aside', async () => {
    const phone = await afterRunning();
    await phone.stride(299, STANDING);
    expect(phone.run.view.stillTailMs).toBeNull();
    await phone.stride(1, STANDING);
    await phone.stride(10, { speedMps: 1.2, cadenceSpm: 110 });
    expect(phone.run.view.stillTailMs).toBe(310_000);
    await phone.stride(60);
    expect(phone.run.view.stillTailMs).toBeNull();
});

test('a trimmed run ends where the movement did, and its samples can bring the rest back', async () => {
    const phone = await afterRunning();
    const { library, session } = phone.app;
    await phone.stride(400, STANDING);
    await session.save({ isTrimmed: true });
    expect(await library.page(1, null)).toMatchObject([{ activeMs: 100_000, avgSpeedMps: 3 }]);
    const trimmed = await library.open('run-1');
    expect(trimmed.workout).toMatchObject({
        avgHr: 150,
        zoneMs: [0, 0, 100_000, 0, 0],
        endedAt: trimmed.workout.startedAt + 100_000,
    });

    await library.trim('run-1', false);
    expect((await library.open('run-1')).workout).toMatchObject({
        activeMs: 500_000,
        avgHr: 130,
        avgSpeedMps: 0.6,
    });
    await library.trim('run-1', true);
    expect(await library.open('run-1')).toEqual(trimmed);
});

test('an interrupted run can be saved up to where its movement ended', async () => {
    const phone = await afterRunning();
    await phone.wait(600_000, 60_000);
    await phone.relaunch(HOUR_MS);
    expect(phone.run.interrupted.stillTailMs).toBe(600_000);
    await phone.app.starter.settleInterrupted('trim');
    expect((await phone.app.library.open('run-1')).workout).toMatchObject({
        activeMs: 100_000,
        unmeasuredMs: 0,
        matchBasis: { gapsM: 0 },
    });
});

test('a resumed run still knows where its movement ended', async () => {
    const phone = await afterRunning();
    await phone.wait(600_000, 60_000);
    await phone.relaunch();
    phone.app.starter.resumeInterrupted();
    expect(phone.run.view.stillTailMs).toBe(600_000);
});

describe('when the clock leaps and uptime does not', () => {
    test.each([
        ['it was set forward if the total grew by one second', HOUR_MS, 0, 110_000, 330],
        ['a minute forward is no different', 60_000, 0, 110_000, 330],
        ['the phone slept if the total grew by the whole leap', 600_000, 1800, 710_000, 2130],
    ])('%s', async (_, leapMs, grownM, activeMs, distanceM) => {
        const phone = await afterRunning();
        phone.clock.leap(leapMs);
        phone.podTotalM += grownM;
        await phone.stride(10);
        const { workout } = await phone.finish();
        expect(workout).toMatchObject({
            activeMs,
            distanceM,
            unmeasuredMs: 0,
            endedAt: workout.startedAt + activeMs,
        });
    });

    test.each([
        ['a rest that the phone slept through counts', 120_000, {}, 231_000],
        ['an hour forward during a rest does not', HOUR_MS, STANDING, 111_000],
    ])('%s', async (_, leapMs, after, activeMs) => {
        const phone = await afterRunning();
        await phone.stride(10, STANDING);
        phone.clock.leap(leapMs);
        await phone.stride(1, after);
        expect(phone.run.view.activeMs).toBe(activeMs);
    });

    test('Pause before the next packet adds no hour', async () => {
        const phone = await afterRunning();
        phone.clock.leap(HOUR_MS);
        phone.app.session.pause();
        await settle();
        expect(phone.run.view.activeMs).toBe(100_000);
    });
});
