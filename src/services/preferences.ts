import { logError } from '@/model/log-error';
import type { Settings } from '@/model/settings';
import type { Orientation, Tile } from '@/layout/tile-layout';
import type { SavedValue } from '@/storage/saved-value';
import type { SavedValues } from '@/storage/saved-values';
import type { Stores } from '@/stores';
import { ownDevices } from '@/stores/device-store';

/** Settings, layouts and paired devices: loaded at launch, and saved on each change. */
export class Preferences {
    constructor(
        private readonly saved: SavedValues,
        private readonly stores: Stores,
    ) {
        stores.settings.setState({ ...this.load(saved.settings), demoMode: false });
        stores.layouts.setState(this.load(saved.layouts));
        const { formerPods, ...paired } = this.load(saved.devices);
        stores.devices.setState({ paired, formerPods });
        stores.devices.subscribe((now, before) => {
            if (ownDevices(now) === ownDevices(before) && now.formerPods === before.formerPods)
                return;
            this.save(saved.devices, { ...ownDevices(now), formerPods: now.formerPods });
        });
    }

    change(changes: Partial<Settings>): void {
        const { settings, run } = this.stores;
        const next = { ...settings.getState(), ...changes };
        // A run is real or simulated from end to end.
        if (run.getState().phase !== 'idle') next.demoMode = settings.getState().demoMode;
        settings.setState(next);
        this.save(this.saved.settings, next);
    }

    /** Null goes back to the default layout. */
    setLayout(orientation: Orientation, tiles: Tile[] | null): void {
        this.stores.layouts.setState({ [orientation]: tiles });
        this.save(this.saved.layouts, this.stores.layouts.getState());
    }

    private load<Value extends object>(saved: SavedValue<Value>): Value {
        const { value, isNewlyDamaged } = saved.load();
        if (isNewlyDamaged) this.stores.app.setState({ notice: 'settingsDamaged' });
        return value;
    }

    private save<Value extends object>(saved: SavedValue<Value>, value: Value): void {
        try {
            saved.save(value);
        } catch (error) {
            logError('saving settings', error);
            this.stores.app.setState({ notice: 'settingsNotSaved' });
        }
    }
}
