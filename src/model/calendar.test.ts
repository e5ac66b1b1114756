import { localStart, weekOf, weekSpan } from './calendar';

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
    expect(week.days.map((day) => day.runCount)).toEqual([1, 0, 0, 0, 0, 0, 1]);
    expect(week.days.map((day) => day.isToday).indexOf(true)).toBe(6);
    expect(week).toMatchObject({ runCount: 2, distanceM: 10_000 });
    expect(localStart(sundayInSamoa).format('ddd HH:mm')).toBe('Sun 23:59');
});

test('the span that is read covers the furthest time zones', () => {
    const { from, to } = weekSpan('2027-01-06');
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
