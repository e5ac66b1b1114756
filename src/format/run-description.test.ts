import { createTranslator } from '@/locale/translator';
import { analysePace } from '@/running/summary/pace-analysis';
import { repsOf, simulateBelt } from '@test/simulated-belt';
import { descriptionDetails, descriptionText } from './run-description';

const EASY = { kph: 9.5, seconds: 300 };
const JOG = { kph: 8, seconds: 90 };
const at = (kph, seconds = 300) => ({ kph, seconds });
const session = (reps) => [EASY, ...reps, EASY];
const fading = [16.4, 16, 15.6, 15.2, 14.8].flatMap((kph) => [at(5, 120), at(kph, 180)]);

const descriptionOf = (stages) =>
    analysePace(simulateBelt(stages, { noiseMps: 0 }).run).description;
const displayOf = (units = 'km', language = 'en') => ({ units, t: createTranslator(language).t });

test.each([
    ['6 × 400 m at 3:58 /km', session(repsOf(15.12, Array(6).fill(95), JOG))],
    ['4 × 1 km at 4:17 /km', session(repsOf(14, Array(4).fill(257), JOG))],
    [
        '8 × 0:30 at 3:38 /km',
        session([at(0, 30), ...repsOf(16.5, Array(8).fill(30), at(0, 30)), at(0, 30)]),
    ],
    ['5 × 3:00', session(fading)],
    ['5 reps at 4:00 /km', session(repsOf(15, [60, 120, 180, 120, 60], JOG))],
    ['Steady at 11.0 km/h', [at(11), at(0, 20), at(11, 900)]],
    ['Walk at 5.0 km/h', [at(5)]],
    ['Mostly at 11.0 km/h', [at(6), at(11, 1500), at(6)]],
    ['Progression, 10.0–11.0 km/h', [at(10), at(10.5), at(11), at(6, 120)]],
    ['Varied, 10.0–10.5 km/h', [at(10), at(10.5)]],
    ['Varied, 9.5–14.0 km/h', session([at(14, 600)])],
])('%s', (text, stages) => {
    expect(descriptionText(descriptionOf(stages), displayOf())).toBe(text);
});

test('the same stored description follows the units and the language', () => {
    const description = descriptionOf(session(repsOf(15.12, Array(6).fill(95), JOG)));
    expect(descriptionText(description, displayOf('mi'))).toBe('6 × 0.25 mi at 6:23 /mi');
    expect(descriptionText(description, displayOf('km', 'th'))).toBe('6 × 400 ม. ที่เพซ 3:58 /กม.');
});

test('reps at different speeds give their range beside the line', () => {
    const detail = descriptionDetails(descriptionOf(session(fading)), displayOf());
    expect(detail).toEqual(['3:40–4:03 /km', '14.8–16.4 km/h']);
});

test.each([
    ['standing', [at(0)]],
    ['mostly unmeasured', [{ ...at(11), dropoutS: 200 }]],
    ['never measured', [{ ...at(11), dropoutS: 400 }]],
])('a run that was %s has no description', (_, stages) => {
    expect(descriptionOf(stages)).toBeNull();
});
