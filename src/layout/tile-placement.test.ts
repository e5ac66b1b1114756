import fc from 'fast-check';
import { sum } from '@/running/statistics';
import { TILE_SIZES, defaultTiles } from './tile-layout';
import { placeTiles } from './tile-placement';

const GAP = 8;
const areaOf = ({ width, height }) => (width + GAP) * (height + GAP);
const overlap = (a, b) =>
    a.left < b.left + b.width + GAP &&
    b.left < a.left + a.width + GAP &&
    a.top < b.top + b.height + GAP &&
    b.top < a.top + a.height + GAP;

function faultsOf(sizes, area) {
    const frames = placeTiles(
        sizes.map((size) => ({ size })),
        area,
        GAP,
    );
    const rank = (index) => TILE_SIZES.indexOf(sizes[index]);
    const checks = {
        'a tile is missing': frames.length !== sizes.length,
        'room is left over': sum(frames.map(areaOf)) !== areaOf(area),
        'a tile is outside': frames.some(
            (f) =>
                f.left < 0 ||
                f.top < 0 ||
                f.left + f.width > area.width ||
                f.top + f.height > area.height,
        ),
        'tiles overlap': frames.some((a, i) => frames.slice(0, i).some((b) => overlap(a, b))),
        'a tile is too small to read': frames.some((f) => f.width < 75 || f.height < 55),
        'a smaller size got more room': frames.some((a, i) =>
            frames.some((b, j) => rank(i) < rank(j) && areaOf(a) >= areaOf(b)),
        ),
    };
    return Object.keys(checks).filter((fault) => checks[fault]);
}

const mixesOf = (count) =>
    count === 0
        ? [[]]
        : mixesOf(count - 1).flatMap((mix) => TILE_SIZES.map((size) => [...mix, size]));

test.each([
    ['upright', { width: 304, height: 368 }],
    ['on its side', { width: 468, height: 240 }],
])('every mix of one to eight sizes fills the smallest phone, %s', (_, area) => {
    const mixes = [1, 2, 3, 4, 5, 6, 7, 8].flatMap(mixesOf);
    expect(mixes).toHaveLength(9840);
    const wrong = mixes.flatMap((mix) =>
        faultsOf(mix, area).map((fault) => `${mix.join('')}: ${fault}`),
    );
    expect([wrong.length, ...wrong.slice(0, 9)]).toEqual([0]);
});

test('any mix fills any larger screen', () => {
    const sizes = fc.array(fc.constantFrom(...TILE_SIZES), { minLength: 1, maxLength: 8 });
    const area = fc.record({
        width: fc.integer({ min: 340, max: 1300 }),
        height: fc.integer({ min: 340, max: 1300 }),
    });
    fc.assert(
        fc.property(sizes, area, (mix, room) => void expect(faultsOf(mix, room)).toEqual([])),
        { numRuns: 500 },
    );
});

test('the default layouts put pace on top, and the three form tiles in one row', () => {
    const rowsOf = (orientation, area) => {
        const frames = placeTiles(defaultTiles(orientation, true), area, GAP);
        return frames.map(({ left }) => (left === 0 ? '|x' : 'x')).join('');
    };
    expect(rowsOf('portrait', { width: 374, height: 600 })).toBe('|x|xx|xx|xxx');
    expect(rowsOf('landscape', { width: 690, height: 300 })).toBe('|xxx|xxxxx');
});
