import { z } from 'zod';
import { METRIC_IDS, type MetricId } from '@/model/metric-ids';
import type { Range } from '@/running/limits';

export const TILE_SIZES = ['S', 'M', 'L'] as const;
export type TileSize = (typeof TILE_SIZES)[number];
export const TILE_STYLES = ['number', 'bar', 'dial'] as const;
export type TileStyle = (typeof TILE_STYLES)[number];
export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];
export const TILE_COUNT: Range = { min: 1, max: 8 };

export function orientationOf(screen: { width: number; height: number }): Orientation {
    return screen.width > screen.height ? 'landscape' : 'portrait';
}

export function stylesFor(metric: MetricId): readonly TileStyle[] {
    return metric === 'hrZone' ? TILE_STYLES : ['number'];
}

const tileSchema = z
    .object({ metric: z.enum(METRIC_IDS), style: z.enum(TILE_STYLES), size: z.enum(TILE_SIZES) })
    .refine(({ metric, style }) => stylesFor(metric).includes(style));
export type Tile = z.infer<typeof tileSchema>;

const editedTiles = z
    .array(tileSchema)
    .min(TILE_COUNT.min)
    .max(TILE_COUNT.max)
    .refine((tiles) => new Set(tiles.map(({ metric }) => metric)).size === tiles.length)
    .nullable()
    .catch(null);

/** Null until the runner edits that orientation. */
export const layoutsSchema = z.object({ portrait: editedTiles, landscape: editedTiles });

const numberTile = (metric: MetricId, size: TileSize): Tile => ({ metric, size, style: 'number' });

const FORM_TILES = (['groundContact', 'footStrike', 'legSwing'] as const).map((metric) =>
    numberTile(metric, 'S'),
);
const HEART_TILES: Tile[] = [
    numberTile('heartRate', 'S'),
    { metric: 'hrZone', size: 'S', style: 'bar' },
];

/** The five core metrics, then form on a pod that sends it, or else heart rate if there is one. */
export function defaultTiles(orientation: Orientation, hasForm: boolean, hasHr = false): Tile[] {
    const secondary = orientation === 'portrait' ? 'M' : 'S';
    const extras = hasForm ? FORM_TILES : hasHr ? HEART_TILES : [];
    return [
        numberTile('pace', 'L'),
        numberTile('time', 'M'),
        numberTile('distance', 'M'),
        numberTile('speed', secondary),
        numberTile('cadence', secondary),
        ...extras,
    ];
}
