import { repsOf, simulateBelt } from '@test/simulated-belt';
import { analysePace } from './pace-analysis';
import { readAt } from './series';

const at = (speedMps, seconds, more = {}) => ({ kph: speedMps * 3.6, seconds, ...more });
const runOf = (stages, noiseMps = 0) => simulateBelt(stages, { rampMps2: 12, noiseMps }).run;
const chartsOf = (stages) => analysePace(runOf(stages)).charts;

test('three and a half hours keep every 20 s interval at its height', () => {
    const easy = at(3, 280);
    const stages = [easy, ...repsOf(18, Array(42).fill(20), easy), easy];
    const { points, scale } = chartsOf(stages).series.speedMps;
    expect(points.length).toBeLessThanOrEqual(300);
    expect(points.filter((point, index) => point === 5 && points[index - 1] !== 5)).toHaveLength(
        42,
    );
    expect(scale).toEqual({ min: 3, max: 5 });
});

test('dropouts and stops are gaps, never zeros, however short against the run', () => {
    const { points } = chartsOf([at(3, 5000, { dropoutS: 20 }), at(0, 15), at(3, 7600)]).series
        .speedMps;
    expect(points.filter((point) => point !== 3)).toEqual([null, null]);
});

test.each([1, 4])('a spike of %i s does not set the scale', (seconds) => {
    const { scale } = chartsOf([at(3, 90), at(11, seconds), at(3, 110)]).series.speedMps;
    expect(scale.min).toBeCloseTo(2.7);
    expect(scale.max).toBeCloseTo(3.3);
});

test('a minute’s walk in an hour’s run is on the scale, at its own speed', () => {
    const { scale, points } = chartsOf([at(3, 1800), at(1.4, 60), at(3, 1800)]).series.speedMps;
    expect([scale.min, Math.min(...points)]).toEqual([1.4, 1.4]);
});

test('noise is calmed', () => {
    const run = runOf([at(3, 3600)], 0.05);
    const speeds = run.samples.map((sample) => sample.speedMps);
    const { extent } = analysePace(run).charts.series.speedMps;
    expect(extent.max - extent.min).toBeLessThan((Math.max(...speeds) - Math.min(...speeds)) / 2);
});

test('a moment gives its step and its distance, and pauses are kept', () => {
    const charts = chartsOf([at(3, 100), at(4, 100, { pauseS: 5 })]);
    const { index, distanceM } = readAt(charts, 152_500);
    expect([charts.series.speedMps.points[index], distanceM]).toEqual([4, 510]);
    expect(charts.pausesMs).toEqual([100_000]);
});

test('running, walking and standing each get their own time, pace and cadence', () => {
    const run = runOf([at(3, 100), at(0, 30), at(1.5, 60), at(3, 100, { dropoutS: 21 })]);
    expect(analysePace(run).movementTimes).toEqual([
        { movement: 'running', durationMs: 179_000, speedMps: 3, cadenceSpm: 170 },
        { movement: 'walking', durationMs: 60_000, speedMps: 1.5, cadenceSpm: 112 },
        { movement: 'standing', durationMs: 30_000, speedMps: null, cadenceSpm: null },
    ]);
});
