import { useState } from 'react';
import { useLayouts } from '@/hooks/use-stores';
import type { Orientation, Tile } from '@/layout/tile-layout';
import { runtime } from '@/runtime';

/** Null is the default layout. */
type StoredLayout = Tile[] | null;

/** Saves each edit at once, and remembers what it replaced for as long as the editor is open. */
export function useLayoutEdits(orientation: Orientation) {
    const stored = useLayouts((layouts) => layouts[orientation]);
    const [earlier, setEarlier] = useState<Record<Orientation, StoredLayout[]>>({
        portrait: [],
        landscape: [],
    });
    const store = (layout: StoredLayout, undoable: StoredLayout[]) => {
        setEarlier({ ...earlier, [orientation]: undoable });
        runtime.preferences.setLayout(orientation, layout);
    };
    const [previous, ...older] = earlier[orientation];
    return {
        setLayout: (layout: StoredLayout) => store(layout, [stored, ...earlier[orientation]]),
        /** Undefined while this orientation has no edit to take back. */
        undo: previous === undefined ? undefined : () => store(previous, older),
    };
}
