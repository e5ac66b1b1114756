import { beat, command, eachSecond, form, motion, summaryOf } from '@test/run-events';
import { seededRandom } from '@test/seeded-random';
import { LiveRun } from './live-run';
import { DEFAULT_ZONE_SETUP } from './settings';

function watch(events, podFactor = 1) {
    const run = new LiveRun(0, { zoneSetup: DEFAULT_ZONE_SETUP, podFactor });
    return events.map((event) => {
        run.apply(event);
        return run.view();
    });
}
const shownFor = (speeds) =>
    watch(speeds.map((speed, i) => motion(i * 1000, speed))).map((v) => v.speedMps);
const held = (speed, seconds = 30) => Array(seconds).fill(speed);

test('speed holds still on a steady belt with a noisy pod', () => {
    const random = seededRandom(3);
    const shown = shownFor(held(3, 600).map((speed) => speed + (random() - 0.5) * 0.06));
    const changes = shown.filter((speed, index) => index > 0 && speed !== shown[index - 1]);
    expect(changes.length).toBeLessThan(15);
    expect(Math.max(...shown.slice(30).map((speed) => Math.abs(speed - 3)))).toBeLessThan(0.025);
});

test.each([
    ['a stop', 0, 1],
    ['an interval', 4.2, 1],
    ['half a km/h', 3.14, 4],
    ['a tenth of a km/h', 3.03, 10],
])('speed follows %s', (_, speed, readings) => {
    expect(shownFor([...held(3), ...held(speed, readings)]).at(-1)).toBe(speed);
});

test('a dropout shows dashes, and what follows owes nothing to what went before', () => {
    const views = watch([
        motion(0, 3),
        command('tick', 4999),
        command('tick', 5000),
        motion(20_000, 3.05),
    ]);
    expect(views.map((view) => view.speedMps)).toEqual([3, 3, null, 3.05]);
    expect(views.map((view) => view.isPodLost)).toEqual([false, false, true, false]);
});

test('foot strike is the majority of the last ten seconds', () => {
    const strikes = [...held('heel', 20), ...held('fore', 6)];
    const views = watch(
        eachSecond(0, 25, (tMs, second) => [motion(tMs), form(tMs, 250, strikes[second])]),
    );
    expect(views.at(-3).strike).toBe('heel');
    expect(views.at(-1).strike).toBe('fore');
});

test('walking shows no form', () => {
    const view = watch([motion(0, 1.5, null, 112), form(0, 440)]).at(-1);
    expect(view).toMatchObject({ isWalking: true, gctMs: null, strike: null, legSwingMs: null });
});

test('the pod’s factor scales speed, distance and stride, and not cadence', () => {
    const view = watch([motion(0, 3, 0, 180), motion(1000, 3, 3, 180)], 1.25).at(-1);
    expect(view).toMatchObject({
        speedMps: 3.75,
        distanceM: 3.75,
        avgSpeedMps: 3.75,
        strideCm: 125,
        cadenceSpm: 180,
    });
});

describe('the run’s average', () => {
    const averages = (events) => watch(events).map((view) => view.avgSpeedMps);
    const steadily = (last) =>
        eachSecond(0, last, (tMs, second) => motion(tMs, 3, 100 + 3 * second));

    test.each([
        ['every second', (second) => 3 * second],
        ['every third second', (second) => 9 * Math.floor(second / 3)],
        ['never', () => null],
    ])('holds still between packets, from a pod that adds to its total %s', (_, totalAt) => {
        const events = eachSecond(0, 60, (tMs, second) => [
            motion(tMs, 3, totalAt(second)),
            form(tMs + 200),
            beat(tMs + 500, 150),
            command('tick', tMs + 900),
        ]);
        for (const average of averages(events).slice(12)) expect(average).toBeCloseTo(3, 9);
    });

    test('falls while the runner stands, and does not leap back as they set off', () => {
        const standing = eachSecond(11, 20, (tMs) => motion(tMs, 0, 130, 0));
        const shown = averages([...steadily(10), ...standing, motion(30_000, 3, 130)]);
        expect(shown.slice(-2)).toEqual([1.5, 1]);
    });

    test('is the one that would be saved, once paused', () => {
        const events = [...steadily(10), command('pause', 12_000)];
        expect(averages(events).at(-1)).toBe(summaryOf(events).workout.avgSpeedMps);
    });
});
