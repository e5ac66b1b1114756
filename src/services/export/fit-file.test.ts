import fc from 'fast-check';
import { readFit, stepsPerMinute, timedSeconds } from '@test/read-fit';
import { splitsOf } from '@/running/summary/splits';
import { encodeFit } from './fit-file';
import { lapsOf } from './fit-laps';

const START = Date.UTC(2027, 0, 5, 23, 30);
const EASY = { speedMps: 3, cadenceSpm: 171, hr: 150, strideCm: 105.26, gctMs: 250 };

/** A run at 3 m/s. `change` alters one second's sample. */
function runOf(activeMs, { pauses = [], change = (_second) => ({}) } = {}) {
    const samples = Array.from({ length: Math.floor(activeMs / 1000) }, (_, index) => ({
        ...EASY,
        tMs: (index + 1) * 1000,
        distanceM: (index + 1) * 3,
        unmeasuredMs: 0,
        ...change(index + 1),
    }));
    return {
        samples,
        pauses,
        end: { tMs: activeMs, distanceM: activeMs * 0.003, unmeasuredMs: 0 },
    };
}

function fitOf(run, distanceM = run.end.distanceM) {
    const splits = { km: splitsOf(run.samples, run.end, 1000) };
    const workout = { startedAt: START, utcOffsetMin: 420, distanceM };
    return readFit(encodeFit(workout, run, lapsOf({ intervals: [], splits }, 'km')));
}
const secondOf = (date) => (date - START) / 1000;

test('it is one treadmill run, with its totals and its local time', async () => {
    const fit = await fitOf(runOf(700_400, { change: (s) => ({ hr: s === 400 ? 181 : 150 }) }));
    expect(fit.file_ids).toMatchObject([{ type: 'activity', time_created: new Date(START) }]);
    expect(fit.device_infos).toMatchObject([{ product_name: 'Treadmill Companion' }]);
    expect(fit.sessions).toMatchObject([
        {
            sport: 'running',
            sub_sport: 'treadmill',
            start_time: new Date(START),
            total_timer_time: 700.4,
            total_elapsed_time: 700.4,
            total_distance: 2101.2,
            avg_speed: 3,
            avg_cadence: 85,
            avg_fractional_cadence: 0.5,
            avg_heart_rate: 150,
            max_heart_rate: 181,
            avg_step_length: 1052.6,
            avg_stance_time: 250,
            num_laps: 3,
        },
    ]);
    expect(fit.activity.local_timestamp - fit.activity.timestamp).toBe(7 * 3_600_000);
    expect(fit.laps).toMatchObject([
        { total_distance: 1000, total_timer_time: 333.333, max_heart_rate: 150 },
        { total_distance: 1000, max_heart_rate: 181, lap_trigger: 'distance' },
        { total_distance: 101.2, lap_trigger: 'session_end' },
    ]);
});

test('each second has a record, with cadence for one foot', async () => {
    const { records } = await fitOf(runOf(10_400));
    expect(records.map(({ timestamp }) => secondOf(timestamp))).toEqual([...Array(11).keys()]);
    expect(records[2]).toEqual({
        timestamp: new Date(START + 2000),
        distance: 6,
        speed: 3,
        cadence: 85,
        fractional_cadence: 0.5,
        heart_rate: 150,
        step_length: 1052.6,
        stance_time: 250,
    });
    expect([records[0].distance, records.at(-1).distance]).toEqual([0, 31.2]);
});

test('a missing value is left out, standing is zero, and what cannot fit does not wrap', async () => {
    const nothing = { speedMps: null, cadenceSpm: null, hr: null, strideCm: null, gctMs: null };
    const seconds = [nothing, { ...nothing, speedMps: 0, cadenceSpm: 0 }, { strideCm: 700 }];
    const { records } = await fitOf(runOf(3000, { change: (second) => seconds[second - 1] }));
    expect(Object.keys(records[1]).sort()).toEqual(['distance', 'timestamp']);
    expect(records[2]).toMatchObject({ speed: 0, cadence: 0 });
    expect(records[3]).not.toHaveProperty('step_length');
});

test('any mix of missing values reads back, past the sixteen layouts that FIT holds', async () => {
    const names = Object.keys(EASY);
    const change = (second) =>
        Object.fromEntries(names.filter((_, bit) => second & (1 << bit)).map((n) => [n, null]));
    const run = runOf(100_000, { change });
    const { records } = await fitOf(run);
    const read = records.slice(1).map((record) => ({
        speedMps: record.speed ?? null,
        cadenceSpm: record.cadence
            ? stepsPerMinute(record.cadence, record.fractional_cadence)
            : null,
        hr: record.heart_rate ?? null,
        gctMs: record.stance_time ?? null,
    }));
    expect(run.samples).toMatchObject(read);
});

test('pauses are timer events, and records keep their real times', async () => {
    const pauses = [{ atMs: 5000, durationMs: 90_000 }];
    const fit = await fitOf(runOf(8000, { pauses }));
    expect(fit.events.map((e) => [e.event, e.event_type, secondOf(e.timestamp)])).toEqual([
        ['timer', 'start', 0],
        ['timer', 'stop_all', 5],
        ['timer', 'start', 95],
        ['timer', 'stop_all', 98],
    ]);
    expect(fit.records.map((r) => secondOf(r.timestamp))).toEqual([0, 1, 2, 3, 4, 5, 96, 97, 98]);
    expect(fit.sessions[0]).toMatchObject({ total_timer_time: 8, total_elapsed_time: 98 });
});

test('wherever the pauses fall, times only go forward and laps add up', async () => {
    const pause = fc.record({ atMs: fc.nat(399_999), durationMs: fc.nat(2500) });
    const property = fc.asyncProperty(fc.array(pause), fc.nat(999), async (pauses, extraMs) => {
        pauses.sort((a, b) => a.atMs - b.atMs);
        const fit = await fitOf(runOf(400_000 + extraMs, { pauses }));
        const times = fit.records.map(({ timestamp }) => +timestamp);
        expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
        expect(times).toHaveLength(401);
        expect(timedSeconds(fit)).toBe(400 + Math.round(extraMs / 1000));

        const [first, second] = fit.laps;
        const [session] = fit.sessions;
        expect([second.start_time, second.timestamp]).toEqual([first.timestamp, session.timestamp]);
        expect(first.total_elapsed_time + second.total_elapsed_time).toBeCloseTo(
            session.total_elapsed_time,
        );
    });
    await fc.assert(property, { numRuns: 25 });
});

test('a matched distance fills the dropout, then the pause, then the run, with no leap', async () => {
    // 100 s with a pause of 20 s after 10, and no pod from 50 s to 60 s.
    const lostS = (second) => Math.min(10, Math.max(0, second - 50));
    const change = (s) => ({ distanceM: (s - lostS(s)) * 3, unmeasuredMs: lostS(s) * 1000 });
    const run = runOf(100_000, { change, pauses: [{ atMs: 10_000, durationMs: 20_000 }] });
    run.end = { tMs: 100_000, distanceM: 270, unmeasuredMs: 10_000 };
    const stepsWith = async (matchedM) => {
        const { records, laps, sessions } = await fitOf(run, matchedM);
        expect([laps[0], sessions[0]]).toMatchObject(
            Array(2).fill({ total_distance: matchedM, avg_speed: 3 }),
        );
        const stepTo = (second) =>
            +(records[second].distance - records[second - 1].distance).toFixed(2);
        return { pause: stepTo(11), dropout: stepTo(55), last: stepTo(100) };
    };
    expect(await stepsWith(290)).toEqual({ pause: 3, dropout: 2, last: 3 });
    expect(await stepsWith(320)).toEqual({ pause: 23, dropout: 3, last: 3 });
    expect(await stepsWith(460)).toEqual({ pause: 64, dropout: 4, last: 4 });
});

test('a run with no sample and no distance still has a lap and a record', async () => {
    const run = { samples: [], pauses: [], end: { tMs: 400, distanceM: 0, unmeasuredMs: 400 } };
    const fit = await fitOf(run);
    expect(fit.laps).toMatchObject([{ total_timer_time: 0.4, total_distance: 0 }]);
    expect(fit.records).toHaveLength(1);
    expect(fit.sessions[0]).not.toHaveProperty('avg_heart_rate');
});

test('ten hours fit, and so does a run that was resumed after two months', async () => {
    const pauses = [{ atMs: 1000, durationMs: 60 * 86_400_000 }];
    const { records, sessions } = await fitOf(runOf(36_000_000, { pauses }));
    expect(records).toHaveLength(36_001);
    expect(secondOf(records.at(-1).timestamp)).toBe(60 * 86_400 + 36_000);
    expect(sessions[0]).toMatchObject({ total_timer_time: 36_000, total_distance: 108_000 });
    expect(sessions[0].total_elapsed_time).toBeGreaterThan(49 * 86_400);
});
