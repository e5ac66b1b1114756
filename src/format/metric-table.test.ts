import fc from 'fast-check';
import { createTranslator } from '@/locale/translator';
import { localStart } from '@/model/calendar';
import { dateText } from './dates';
import { METRICS, textOf, textWithUnit } from './metric-table';

const { t } = createTranslator('en');

test.each([
    ['time', 59_999, 'km', '0:59'],
    ['time', 3_599_000, 'km', '59:59'],
    ['time', 3_600_000, 'km', '1:00:00'],
    ['time', 36_000_000, 'km', '10:00:00'],
    ['pace', 1000 / 299.6, 'km', '5:00 /km'],
    ['pace', 3, 'mi', '8:56 /mi'],
    ['pace', 0.3, 'km', '55:33 /km'],
    ['pace', 0.299, 'km', '--:-- /km'],
    ['pace', null, 'km', '--:-- /km'],
    ['speed', 3, 'km', '10.8 km/h'],
    ['speed', 3, 'mi', '6.7 mph'],
    ['distance', 1609, 'mi', '1.00 mi'],
    ['distance', 1005, 'km', '1.01 km'],
    ['stride', 105.88, 'km', '1.06 m'],
    ['stride', 105.88, 'mi', '3.47 ft'],
    ['heartRate', null, 'km', '-- bpm'],
    ['footStrike', 0, 'km', 'Heel'],
])('%s of %s in %s is "%s"', (id, value, units, text) => {
    expect(textWithUnit(METRICS[id], value, { units, t })).toBe(text);
});

test('a pace never has 60 seconds', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 77, max: 3072 }),
            fc.constantFrom('km', 'mi'),
            (steps, units) => {
                expect(textOf(METRICS.pace, steps / 256, { units, t })).toMatch(/^\d+:[0-5]\d$/);
            },
        ),
        { numRuns: 1000 },
    );
});

test('Thai dates use the Buddhist year', () => {
    const start = localStart({ startedAt: Date.UTC(2027, 0, 5, 23, 30), utcOffsetMin: 420 });
    expect(dateText(start, 'withTime', t)).toBe('Wednesday 6 January 2027 · 06:30');
    expect(dateText(start, 'withTime', createTranslator('th').t)).toBe(
        'วันพุธที่ 6 มกราคม 2570 · 06:30 น.',
    );
});
