import { FeetDetector, countSteps } from './step-counting';

function settle(from, packets) {
    const detector = new FeetDetector();
    return packets.reduce((feet, [speed, raw]) => detector.observe(feet, speed, raw), from);
}
const times = (count, packet) => Array(count).fill(packet);

test.each([
    ['five packets of 130 or more mean both feet', null, times(5, [3, 130]), 'both'],
    ['four do not', null, times(4, [3, 170]), null],
    [
        'nor do five that are not in a row',
        null,
        [...times(3, [3, 170]), [0, 0], ...times(2, [3, 170])],
        null,
    ],
    ['a low cadence at running speed means one foot', 'both', times(5, [2, 110]), 'one'],
    ['a walk with steps too short to double means both', null, times(5, [1.4, 112]), 'both'],
    ['but only while nothing is settled', 'one', times(5, [1.4, 112]), 'one'],
    ['an implausible cadence settles nothing', null, times(9, [3, 255]), null],
])('%s', (_, from, packets, feet) => expect(settle(from, packets)).toBe(feet));

test.each([
    ['one foot is doubled, and its length halved', [null, 3, 85, 210], 170, 105],
    ['130 or more is never doubled', ['one', 3, 170, 104], 170, 104],
    ['both feet are left alone', ['both', 1.4, 112, 74], 112, 74],
    ['a missing length is derived', ['one', 3, 90, null], 180, 100],
    ['so is one that is over 35% out', ['both', 3, 180, 136], 180, 100],
    ['a cadence above 250 is missing', ['one', 3, 126, 100], null, null],
    ['standing has no stride', ['one', 0, 54, 100], 108, null],
])('%s', (_, packet, cadenceSpm, strideCm) => {
    expect(countSteps(...packet)).toEqual({ cadenceSpm, strideCm });
});
