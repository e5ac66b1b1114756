import { meanOf } from '@/running/statistics';
import { analysePace } from '@/running/summary/pace-analysis';
import { seededRandom } from '@test/seeded-random';
import { VirtualRunner } from './virtual-runner';

const runner = new VirtualRunner(seededRandom(7));
const seconds = Array.from({ length: 20_000 }, () => runner.nextSecond());

test.each([
    ['speedMps', 2.5, 3.5],
    ['cadenceSpm', 165, 175],
    ['hr', 120, 170],
])('%s stays from %d to %d, and uses most of that', (key, min, max) => {
    const values = seconds.map((second) => second[key]);
    expect(Math.min(...values)).toBeGreaterThanOrEqual(min);
    expect(Math.max(...values)).toBeLessThanOrEqual(max);
    expect(Math.max(...values) - Math.min(...values)).toBeGreaterThan((max - min) * 0.7);
});

test('five minutes from starting over hold a set of reps', () => {
    const totalM = seconds.at(-1).totalM;
    runner.startOver();
    const samples = Array.from({ length: 300 }, (_, second) => {
        const now = runner.nextSecond();
        const progress = {
            tMs: (second + 1) * 1000,
            distanceM: now.totalM - totalM,
            unmeasuredMs: 0,
        };
        return { ...now, ...progress, strideCm: null };
    });
    const { description } = analysePace({ samples, end: samples.at(-1), pauses: [], factor: 1 });
    expect(description).toMatchObject({
        kind: 'reps',
        count: 3,
        repMs: expect.closeTo(45_000, -3.5),
    });
});

test('form follows speed, and heart rate lags it', () => {
    const near = (speed, key) =>
        meanOf(seconds, (s) => (Math.abs(s.speedMps - speed) < 0.05 ? s[key] : null));
    expect(near(2.64, 'gctMs')).toBeCloseTo(279, -0.5);
    expect(near(3.42, 'gctMs')).toBeCloseTo(250, -0.5);
    // The first rep lasts from 60 s to 105 s.
    expect(seconds[65].hr - seconds[59].hr).toBeLessThan(5);
    expect(seconds[104].hr - seconds[59].hr).toBeGreaterThan(12);
    expect(
        Math.max(...seconds.slice(1).map((s, i) => Math.abs(s.hr - seconds[i].hr))),
    ).toBeLessThan(4.5);
});
