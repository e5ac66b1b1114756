import { meanOf } from '@/running/statistics';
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

test('the belt holds a speed for a minute or two, then ramps', () => {
    const isRamping = seconds.map(
        (s, i) => i > 0 && Math.abs(s.speedMps - seconds[i - 1].speedMps) > 0.04,
    );
    const starts = isRamping.flatMap((ramps, index) =>
        ramps && !isRamping[index - 1] ? index : [],
    );
    const holds = starts.slice(1).map((start, index) => start - starts[index]);
    expect(Math.min(...holds)).toBeGreaterThanOrEqual(60);
    expect(Math.max(...holds)).toBeLessThanOrEqual(130);
});

test('form follows speed, and heart rate lags it', () => {
    const near = (speed, key) =>
        meanOf(seconds, (s) => (Math.abs(s.speedMps - speed) < 0.05 ? s[key] : null));
    expect(near(2.64, 'gctMs')).toBeCloseTo(279, -0.5);
    expect(near(3.42, 'gctMs')).toBeCloseTo(250, -0.5);
    expect(near(3.42, 'hr') - near(2.64, 'hr')).toBeGreaterThan(12);
    expect(
        Math.max(...seconds.slice(1).map((s, i) => Math.abs(s.hr - seconds[i].hr))),
    ).toBeLessThan(4.5);
});
