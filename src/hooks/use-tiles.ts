import { formSupport, type FormSupport } from '@/model/device';
import { defaultTiles, type Orientation, type Tile } from '@/layout/tile-layout';
import { useDevices, useLayouts } from './use-stores';

export function useFormSupport(): FormSupport {
    return useDevices(({ paired }) => (paired.pod ? formSupport(paired.pod) : 'none'));
}

/** The runner's own layout, or else the default one for their pod. */
export function useTiles(orientation: Orientation): Tile[] {
    const edited = useLayouts((layouts) => layouts[orientation]);
    const hasForm = useFormSupport() === 'yes';
    return edited ?? defaultTiles(orientation, hasForm);
}
