import fc from 'fast-check';
import {
    addTile,
    moveTile,
    removeTile,
    replaceTile,
    restyleTile,
    unusedMetrics,
} from './tile-editing';
import { TILE_SIZES, TILE_STYLES, defaultTiles, layoutsSchema } from './tile-layout';
import { METRIC_IDS } from '@/model/metric-ids';

const tile = (metric, size = 'S', style = 'number') => ({ metric, size, style });
const three = [tile('pace', 'L'), tile('hrZone', 'M', 'dial'), tile('time')];
const order = (tiles) => tiles.map(({ metric }) => metric);

test('a new tile goes last, unless it is there already or the layout is full', () => {
    expect(addTile(three, 'stride')).toEqual([...three, tile('stride')]);
    expect(addTile(three, 'pace')).toBe(three);
    const full = defaultTiles('portrait', true);
    expect(unusedMetrics(full)).toEqual(['heartRate', 'hrZone', 'stride']);
    expect(addTile(full, 'stride')).toBe(full);
});

test('a replacement keeps the place and size, but not a style that it cannot have', () => {
    expect(replaceTile(three, 'hrZone', 'speed')).toEqual([three[0], tile('speed', 'M'), three[2]]);
});

test('the last tile cannot be removed', () => {
    expect(order(removeTile(three, 'hrZone'))).toEqual(['pace', 'time']);
    expect(removeTile([tile('time')], 'time')).toEqual([tile('time')]);
});

test('only the heart rate zone can be a bar or a dial', () => {
    expect(restyleTile(three, tile('hrZone', 'L', 'bar'))[1]).toEqual(tile('hrZone', 'L', 'bar'));
    expect(restyleTile(three, tile('pace', 'L', 'dial'))).toBe(three);
});

test('a tile moves either way, and not past the ends', () => {
    expect(order(moveTile(three, 0, 2))).toEqual(['hrZone', 'time', 'pace']);
    expect(order(moveTile(three, 2, 1))).toEqual(['pace', 'time', 'hrZone']);
    for (const to of [-1, 0, 3]) expect(moveTile(three, 0, to)).toBe(three);
});

test('any series of edits leaves a layout that can be stored', () => {
    const metric = fc.constantFrom(...METRIC_IDS);
    const place = fc.integer({ min: -1, max: 8 });
    const size = fc.constantFrom(...TILE_SIZES);
    const style = fc.constantFrom(...TILE_STYLES);
    const edit = fc.oneof(
        fc.tuple(fc.constantFrom(addTile, removeTile), metric),
        fc.tuple(fc.constant(replaceTile), metric, metric),
        fc.tuple(fc.constant(restyleTile), fc.record({ metric, size, style })),
        fc.tuple(fc.constant(moveTile), place, place),
    );
    fc.assert(
        fc.property(fc.array(edit, { maxLength: 80, size: 'max' }), (edits) => {
            const portrait = edits.reduce(
                (tiles, [apply, ...rest]) => apply(tiles, ...rest),
                three,
            );
            expect(layoutsSchema.parse({ portrait }).portrait).toEqual(portrait);
        }),
    );
});
