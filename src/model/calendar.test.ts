import { byWeek, latestWeeks, localStart, weekdayOf, weeksSpan } from './calendar';

const weekOf = (today, runs, withDemo) => latestWeeks(today, 1, runs, withDemo)[0];

const run = (iso, utcOffsetMin, isDemo = false) => ({
    startedAt: Date.parse(iso),
    utcOffsetMin,
    distanceM: 5000,
    isDemo,
});
const sundayNight = run('2027-01-03T23:59:00+07:00', 420);
const mondayInKiritimati = run('2027-01-04T00:00:00+14:00', 840);
const sundayInSamoa = run('2027-01-10T23:59:00-11:00', -660);

test('a week is Monday to Sunday, by the local day on which each run started', () => {
    const week = weekOf('2027-01-10', [sundayNight, mondayInKiritimati, sundayInSamoa], false);
    expect(week.runsEachDay).toEqual([1, 0, 0, 0, 0, 0, 1]);
    expect(weekdayOf('2027-01-10')).toBe(6);
    expect(week).toMatchObject({ runCount: 2, distanceM: 10_000 });
    expect(localStart(sundayInSamoa).format('ddd HH:mm')).toBe('Sun 23:59');
});

test('the span that is read covers the furthest time zones', () => {
    const { from, to } = weeksSpan('2027-01-06', 1);
    expect(from).toBeLessThan(mondayInKiritimati.startedAt);
    expect(to).toBeGreaterThan(sundayInSamoa.startedAt);
});

test('a week across New Year is one week', () => {
    expect(weekOf('2026-12-29', [sundayNight], false).runCount).toBe(1);
});

test('Demo runs count only while Demo mode is on', () => {
    const runs = [mondayInKiritimati, run('2027-01-05T10:00:00Z', 0, true)];
    expect(weekOf('2027-01-06', runs, false)).toMatchObject({ runCount: 1, demoRunsLeftOut: 1 });
    expect(weekOf('2027-01-06', runs, true)).toMatchObject({ runCount: 2, demoRunsLeftOut: 0 });
});

test('the latest weeks come oldest first, empty ones too, and a list is grouped by the same weeks', () => {
    const runs = [sundayInSamoa, mondayInKiritimati, sundayNight];
    const weeks = latestWeeks('2027-01-06', 3, runs, false);
    expect(weeks.map(({ monday, distanceM }) => [monday.format('D MMM'), distanceM])).toEqual([
        ['21 Dec', 0],
        ['28 Dec', 5000],
        ['4 Jan', 10_000],
    ]);
    expect(weeksSpan('2027-01-06', 3).from).toBeLessThan(Date.parse('2026-12-21T00:00:00+14:00'));
    expect(byWeek(runs, false)).toEqual([
        { week: weeks[2], runs: [sundayInSamoa, mondayInKiritimati] },
        { week: weeks[1], runs: [sundayNight] },
    ]);
});
