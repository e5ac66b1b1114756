import { TILE_COUNT, stylesFor, type Tile } from './tile-layout';
import { METRIC_IDS, type MetricId } from '@/model/metric-ids';

// An edit that would make a layout invalid gives the layout back unchanged.

export const hasRoom = (tiles: Tile[]) => tiles.length < TILE_COUNT.max;
export const canRemove = (tiles: Tile[]) => tiles.length > TILE_COUNT.min;

export function unusedMetrics(tiles: Tile[]): MetricId[] {
    return METRIC_IDS.filter((metric) => tiles.every((tile) => tile.metric !== metric));
}

export function addTile(tiles: Tile[], metric: MetricId): Tile[] {
    if (!hasRoom(tiles) || !unusedMetrics(tiles).includes(metric)) return tiles;
    return [...tiles, { metric, size: 'S', style: 'number' }];
}

/** The new tile takes the old one's place and size. */
export function replaceTile(tiles: Tile[], old: MetricId, metric: MetricId): Tile[] {
    if (!unusedMetrics(tiles).includes(metric)) return tiles;
    return tiles.map((tile) =>
        tile.metric === old ? { metric, size: tile.size, style: 'number' } : tile,
    );
}

export function removeTile(tiles: Tile[], metric: MetricId): Tile[] {
    return canRemove(tiles) ? tiles.filter((tile) => tile.metric !== metric) : tiles;
}

/** Gives the tile for `changed.metric` its new size and style. */
export function restyleTile(tiles: Tile[], changed: Tile): Tile[] {
    if (!stylesFor(changed.metric).includes(changed.style)) return tiles;
    return tiles.map((tile) => (tile.metric === changed.metric ? changed : tile));
}

export function moveTile(tiles: Tile[], from: number, to: number): Tile[] {
    const moved = tiles[from];
    if (!moved || !tiles[to] || from === to) return tiles;
    const others = tiles.filter((tile) => tile !== moved);
    return [...others.slice(0, to), moved, ...others.slice(to)];
}
