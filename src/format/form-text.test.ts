import dayjs from 'dayjs';
import { createTranslator } from '@/locale/translator';
import { weekText } from './dates';
import { leadingFigure, startToFinishSentence, trendSentence } from './form-text';

const english = { t: createTranslator('en').t, units: 'km' };
const thai = { t: createTranslator('th').t, units: 'km' };
const plain = (text) => text.replace(/\u00a0/g, ' ').replace(/\u2060/g, '');
const usual = { first: 170, change: 0.4, verdict: 'usual' };

test('a sentence is about a figure that changed, and about cadence before what follows from it', () => {
    const higher = { change: 6, verdict: 'higher' };
    expect(leadingFigure({ gctMs: usual, legSwingMs: higher, cadenceSpm: higher })).toBe(
        'cadenceSpm',
    );
    expect(leadingFigure({ gctMs: null, cadenceSpm: usual, strideCm: usual })).toBe('cadenceSpm');
    expect(leadingFigure({ gctMs: null })).toBeUndefined();
});

test('start to finish names its pace and both values, and says when it bridged two paces', () => {
    const ends = {
        ends: 'thirds',
        speedMps: 3,
        bridgedFromMps: null,
        figures: { cadenceSpm: usual },
    };
    expect(plain(startToFinishSentence(ends, { ...english, units: 'mi' }))).toBe(
        'Cadence at 8:56 /mi stayed about the same: 170 spm in the first third, and 170 spm in the last.',
    );
    const figures = { gctMs: { first: 215, change: 9.6, verdict: 'higher' } };
    const reps = { ends: 'reps', speedMps: 4.2, bridgedFromMps: 4, figures };
    expect(plain(startToFinishSentence(reps, english))).toBe(
        'Ground contact at 3:58 /km went from 215 ms in the first rep to 225 ms in the last. That allows for the last being run at 4:10 /km.',
    );
});

test('the trend says what changed and since when, or why it says no more', () => {
    const on = (day) => ({ startedAt: Date.parse(day), utcOffsetMin: 0 });
    const trend = {
        change: 5.2,
        verdict: 'higher',
        isSmall: false,
        earlyRun: on('2026-11-10'),
        latestRun: on('2027-01-20'),
    };
    const say = (changes, display = english) =>
        plain(trendSentence('cadenceSpm', { ...trend, ...changes }, display));
    expect(say({})).toBe('Cadence is 5 spm higher than in November.');
    expect(say({ isLastDotOdd: true })).toMatch(/November\. The latest run stands apart\.$/);
    expect(say({}, thai)).toBe('รอบขาสูงกว่าเดือนพฤศจิกายน 5 ก้าว/นาที');
    expect(say({ verdict: 'usual' })).toBe('Cadence varies from run to run, with no clear change.');
    expect(say({ verdict: 'usual', isSmall: true, earlyRun: on('2027-01-03') })).toBe(
        'Cadence is about the same as earlier in January.',
    );
});

test.each([
    ['2027-01-04', '4–10 Jan'],
    ['2026-12-28', '28 Dec – 3 Jan'],
    ['2026-12-21', '21–27 Dec 2026'],
])('the week from %s is headed %s', (monday, text) =>
    expect(weekText(dayjs(monday), '2027-01-06', english.t)).toBe(text),
);
