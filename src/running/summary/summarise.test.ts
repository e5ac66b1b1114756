import fc from 'fast-check';
import { anyEvents, command, eachSecond, form, motion, play, summaryOf } from '@test/run-events';
import { sum, wholePercentages } from '../statistics';

/** A run with form, from a function that gives each second's speed and contact. */
const runOf = (seconds, at) =>
    eachSecond(0, seconds, (tMs, second) => {
        const { speedMps = 3, gctMs = 250, cadenceSpm = 170, isSilent } = at(second);
        return isSilent ? [] : [motion(tMs, speedMps, null, cadenceSpm), form(tMs, gctMs)];
    });

describe('splits', () => {
    test('add up to the run, in km and miles, corrected or not', () => {
        const correction = fc.oneof(
            fc.record({ podFactor: fc.constantFrom(1, 0.8, 1.25) }),
            fc.record({ share: fc.double({ min: 0.5, max: 2, noNaN: true }) }),
        );
        fc.assert(
            fc.property(anyEvents, correction, (events, { podFactor = 1, share }) => {
                const { podDistanceM } = play(events);
                fc.pre(podDistanceM > 10);
                const treadmillDistanceM = share ? podDistanceM * share : null;
                const { workout, analysis } = summaryOf(events, { podFactor, treadmillDistanceM });
                for (const splits of Object.values(analysis.splits)) {
                    expect(sum(splits.map((split) => split.distanceM))).toBeCloseTo(
                        workout.distanceM - workout.unmeasuredM,
                        4,
                    );
                    expect(sum(splits.map((split) => split.activeMs))).toBe(workout.activeMs);
                    expect(sum(splits.map((split) => split.unmeasuredMs))).toBe(
                        workout.unmeasuredMs,
                    );
                }
            }),
            { numRuns: 150 },
        );
    });

    test('end at each whole unit, interpolated, with the rest listed too', () => {
        const { km, mi } = summaryOf(runOf(700, () => ({}))).analysis.splits;
        expect(km.map((split) => split.activeMs)).toEqual([333_333, 333_334, 33_333]);
        expect(mi.map((split) => split.isWhole)).toEqual([true, false]);
        expect(mi[0]).toMatchObject({ activeMs: 536_448, cadenceSpm: 170, gctMs: 250, hr: null });
    });

    test('a run of exactly a km has one split', () => {
        const events = runOf(400, () => ({ speedMps: 2.5 }));
        expect(summaryOf(events).analysis.splits.km).toMatchObject([
            { activeMs: 400_000, isWhole: true },
        ]);
    });

    test.each([1, 3])('the last few metres keep their pace, with a packet every %i s', (everyS) => {
        const packets = eachSecond(0, 339, (tMs, s) => (s % everyS ? [] : motion(tMs, 3, 3 * s)));
        const stop = command('pause', 339_000 + everyS * 900);
        const [, last] = summaryOf([...packets, stop]).analysis.splits.km;
        expect(last).toMatchObject({ distanceM: 17, speedMps: 3 });
    });

    test('a split’s pace leaves out unmeasured time', () => {
        const [first] = summaryOf(runOf(500, (s) => ({ isSilent: s > 100 && s < 160 }))).analysis
            .splits.km;
        expect(first.unmeasuredMs).toBe(55_000);
        expect(first.speedMps).toBeCloseTo(3, 4);
    });
});

describe('averages', () => {
    test('cadence and stride leave out standing, and speed does not', () => {
        const { workout } = summaryOf(
            runOf(100, (s) => (s < 50 ? {} : { speedMps: 0, cadenceSpm: 0 })),
        );
        expect(workout).toMatchObject({
            avgCadenceSpm: 170,
            avgSpeedMps: 1.5,
            avgHr: null,
            peakHr: null,
        });
        expect(workout.avgStrideCm).toBeCloseTo(105.88);
    });

    test('a run with no packets has no figures, and no NaN', () => {
        const { workout, analysis } = summaryOf([command('tick', 40_000)]);
        expect(workout).toMatchObject({
            distanceM: 0,
            avgSpeedMps: 0,
            avgCadenceSpm: null,
            footStrike: null,
        });
        expect(analysis).toMatchObject({ splits: { km: [] }, startToFinish: null });
        expect(analysis.charts.series).toEqual({});
    });

    test('the foot-strike mix adds up to 100', () => {
        const counts = fc.tuple(fc.nat(5000), fc.nat(5000), fc.integer({ min: 1, max: 5000 }));
        fc.assert(
            fc.property(counts, (all) => {
                const shares = all.map((count) => count / sum(all));
                const percents = wholePercentages(shares);
                expect(sum(percents)).toBe(100);
                percents.forEach((p, i) => expect(Math.abs(p - shares[i] * 100)).toBeLessThan(1));
            }),
        );
    });
});

describe('chart series', () => {
    const speedSeries = (seconds, at) =>
        summaryOf(runOf(seconds, at)).analysis.charts.series.speedMps;

    test('thinning three and a half hours keeps every 20 s interval', () => {
        const { points, scale } = speedSeries(12_600, (s) => ({
            speedMps: s % 300 >= 150 && s % 300 < 170 ? 5 : 3,
        }));
        expect(points.length).toBeLessThanOrEqual(300);
        expect(
            points.filter((point, index) => point === 5 && points[index - 1] !== 5),
        ).toHaveLength(42);
        expect(scale).toEqual({ min: 3, max: 5 });
    });

    test('dropouts and stops are gaps, never zeros, however short against the run', () => {
        const { points } = speedSeries(12_600, (s) => ({
            isSilent: s > 1000 && s < 1020,
            speedMps: s > 5000 && s < 5015 ? 0 : 3,
        }));
        expect(points.filter((point) => point !== 3)).toEqual([null, null]);
    });

    test('one stray value does not flatten the scale', () => {
        const { scale, points } = speedSeries(200, (second) => ({
            speedMps: second === 90 ? 11 : 3,
        }));
        expect(Math.max(...points)).toBe(3);
        expect(scale.max - scale.min).toBeCloseTo(0.6);
    });
});
