import fc from 'fast-check';
import { anyEvents, command, eachSecond, form, motion, play, summaryOf } from '@test/run-events';
import { sum } from '../statistics';
import { splitBars } from './splits';

const runOf = (seconds, at) =>
    eachSecond(0, seconds, (tMs, second) => {
        const { speedMps = 3, isSilent } = at(second);
        return isSilent ? [] : [motion(tMs, speedMps, null, 170), form(tMs, 250)];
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

test('bars show a real difference, and keep an even run even', () => {
    const barsOf = (...speeds) => splitBars(speeds.map((speedMps) => ({ speedMps })));
    expect(barsOf(3, 2.4)).toEqual([1, expect.closeTo(0.2)]);
    expect(barsOf(3, 2.99)[1]).toBeGreaterThan(0.97);
});
