import { TRANSLATIONS } from './resources';
import { createTranslator } from './translator';

const flatten = (tree, path = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
    );
const [en, th] = [TRANSLATIONS.en, TRANSLATIONS.th].map((tree) => new Map(flatten(tree)));
const PLACEHOLDER = /{{\w+}}/g;

test('both languages have the same keys, and none is empty', () => {
    expect([...th.keys()].sort()).toEqual([...en.keys()].sort());
    expect([...en, ...th].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('both fill in the same values', () => {
    const valuesOf = (text = '') => [...new Set(text.match(PLACEHOLDER))].sort().join();
    expect([...en].filter(([key, text]) => valuesOf(text) !== valuesOf(th.get(key)))).toEqual([]);
});

test('the Thai has no English words, names aside', () => {
    const words = (text) =>
        text.replace(PLACEHOLDER, '').replace(/\$t\(.*?\)|Treadmill Companion|GPS|English/g, '');
    const texts = [...th].filter(([key]) => !key.startsWith('metrics.date.'));
    expect(texts.filter(([, text]) => /[a-z]{2}/i.test(words(text)))).toEqual([]);
});

test('a runner’s text stays text inside a sentence', () => {
    const name = '<b>$t(common:save)</b> {{time}} "x" $&';
    const sentence = createTranslator('en').t('corrections:interrupted.body', {
        name,
        distance: '1 km',
        time: '5:00',
    });
    expect(sentence).toBe(`“${name}” had reached 1 km in 5:00 when the app closed.`);
});
