import { formSupport, type FormSupport } from '@/model/firmware-version';
import { defaultTiles, type Orientation, type Tile } from '@/layout/tile-layout';
import { useDevices, useLayouts } from './use-stores';

export function useFormSupport(): FormSupport {
    return useDevices(({ paired }) => (paired.pod ? formSupport(paired.pod) : 'none'));
}

export function useHasHrMonitor(): boolean {
    return useDevices(({ paired }) => !!paired.hr);
}

/** The runner's own layout, or else the default one for their sensors. */
export function useTiles(orientation: Orientation): Tile[] {
    const edited = useLayouts((layouts) => layouts[orientation]);
    const hasForm = useFormSupport() === 'yes';
    const hasHr = useHasHrMonitor();
    return edited ?? defaultTiles(orientation, hasForm, hasHr);
}
