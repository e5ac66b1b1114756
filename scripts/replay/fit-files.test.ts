import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readFit, stepsPerMinute, timedSeconds } from '@test/read-fit';
import { describeRecorded } from '@test/recorded-packets';

const RECORDED = '../shared/recordings/runs';
const folder = mkdtempSync(path.join(tmpdir(), 'fit-'));
afterAll(() => rmSync(folder, { recursive: true }));

const replayToFit = (logs: string[]) =>
    execFileSync(process.execPath, ['scripts/replay/run.js', '--fit', `${folder}/out`, ...logs], {
        stdio: ['ignore', 'ignore', 'pipe'],
    });
const fitNamed = (name: string) => readFit(readFileSync(`${folder}/out/${name}.fit`));

test('--fit writes a file named after each log, in a folder that it makes', async () => {
    // 2.5 m/s at 85 strides a minute.
    writeFileSync(`${folder}/easy.csv`, 't_ms,source,hex\n0,pod,00800255\n4000,stop,');
    replayToFit([`${folder}/easy.csv`]);
    expect((await fitNamed('easy')).sessions).toMatchObject([
        { total_timer_time: 4, total_distance: 10, avg_cadence: 85 },
    ]);
});

const meanOf = (values) => values.reduce((total, value) => total + value, 0) / values.length;

/** A run's totals as the session states them, and again from its records and events alone. */
function totalsIn(fit) {
    const [session] = fit.sessions;
    const moving = fit.records.filter(({ speed, cadence }) => speed >= 0.3 && cadence > 0);
    const valuesOf = (field) => fit.records.flatMap((record) => record[field] ?? []);
    expect(timedSeconds(fit)).toBe(Math.round(session.total_timer_time));
    const stated = {
        activeMs: session.total_timer_time * 1000,
        distanceM: session.total_distance,
        avgSpeedMps: session.avg_speed,
        avgCadenceSpm: stepsPerMinute(session.avg_cadence, session.avg_fractional_cadence),
        avgHr: session.avg_heart_rate,
        maxHr: session.max_heart_rate,
        avgStrideCm: session.avg_step_length / 10,
        avgGctMs: session.avg_stance_time,
    };
    const recorded = {
        distanceM: fit.records.at(-1).distance,
        avgCadenceSpm: meanOf(moving.map((r) => stepsPerMinute(r.cadence, r.fractional_cadence))),
        avgHr: meanOf(valuesOf('heart_rate')),
        avgStrideCm: meanOf(valuesOf('step_length')) / 10,
        avgGctMs: meanOf(valuesOf('stance_time')),
    };
    return [...Object.entries(stated), ...Object.entries(recorded)];
}

describeRecorded('real recordings', () => {
    const expected = existsSync(RECORDED)
        ? JSON.parse(readFileSync(`${RECORDED}/expected.json`, 'utf8'))
        : {};

    test('give their own totals back from their FIT files', async () => {
        const names = Object.keys(expected);
        replayToFit(names.map((name) => `${RECORDED}/${name}.csv`));
        const misses = [];
        for (const name of names) {
            for (const [key, value] of totalsIn(await fitNamed(name))) {
                if (!(key in expected[name].totals)) continue;
                const { is, within } = expected[name].totals[key];
                const isRight = is === null ? !value : Math.abs(value - is) <= within;
                if (!isRight) misses.push({ name, key, value, is });
            }
        }
        expect(names.length).toBeGreaterThan(0);
        expect(misses).toEqual([]);
    });
});
