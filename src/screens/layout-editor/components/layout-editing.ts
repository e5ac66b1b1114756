import type { Tile } from '@/layout/tile-layout';

/** What every part of the editor is given: the layout, and a way to save an edited one. */
export interface LayoutEditing {
    tiles: Tile[];
    onEdit: (tiles: Tile[]) => void;
}
