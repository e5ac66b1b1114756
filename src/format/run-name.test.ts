import { createTranslator } from '@/locale/translator';
import { nameToStore, runName } from './run-name';
import { runNameSchema } from './typed-input';

const [english, thai] = ['en', 'th'].map((language) => createTranslator(language).t);
// Still 5 January in UTC.
const run = { name: '', startedAt: Date.parse('2027-01-06T06:30:00+07:00'), utcOffsetMin: 420 };

test('an unnamed run follows the language, and a named one does not', () => {
    expect(runName(run, english)).toBe('Treadmill run 6 Jan 2027');
    expect(runName(run, thai)).toBe('วิ่งลู่ 6 ม.ค. 2570');
    expect(runName({ ...run, name: 'Easy 5k' }, thai)).toBe('Easy 5k');
});

test('confirming the default name leaves a run unnamed', () => {
    expect(nameToStore(runName(run, thai), run, thai)).toBe('');
    expect(nameToStore('Easy 5k', run, thai)).toBe('Easy 5k');
});

test.each([
    ['a zero-width space', '\u200b'],
    ['joiners around a space', '\u200d \u2060'],
    ['direction marks', '\u200e\u202e'],
    ['a soft hyphen', '\u00ad'],
    ['Hangul fillers', '\u3164\u115f\uffa0'],
    ['a blank Braille cell', '\u2800'],
    ['a variation selector', '\ufe0f'],
    ['tag characters', '\u{e0041}\u{e007f}'],
    ['control characters', '\u0000\u0085'],
])('a name of only %s is refused, and one already stored shows as the default', (_, name) => {
    expect(runNameSchema(english).safeParse(name).error?.issues[0].message).toBe('Type a name.');
    expect(runName({ ...run, name }, english)).toBe('Treadmill run 6 Jan 2027');
});

test.each(['🏃‍♀️', 'วิ่ง\u200bเช้า', '5', '.'])('"%s" is a name, and is kept as typed', (name) => {
    expect(runNameSchema(english).parse(name)).toBe(name);
});
