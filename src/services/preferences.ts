import type { PairedDevices } from '@/model/device';
import type { Settings } from '@/model/settings';
import type { Orientation, Tile } from '@/layout/tile-layout';
import type { SavedValue } from '@/storage/saved-value';
import type { SavedValues } from '@/storage/saved-values';
import type { Stores } from '@/stores';

/** Settings, layouts and paired devices: loaded at launch, and saved on each change. */
export class Preferences {
    private devices: PairedDevices;

    constructor(
        private readonly saved: SavedValues,
        private readonly stores: Stores,
    ) {
        stores.settings.setState({ ...this.load(saved.settings), demoMode: false });
        stores.layouts.setState(this.load(saved.layouts));
        this.devices = this.load(saved.devices);
    }

    get pairedDevices(): PairedDevices {
        return this.devices;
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

    setPairedDevices(devices: PairedDevices): void {
        this.devices = devices;
        this.save(this.saved.devices, devices);
    }

    private load<Value extends object>(saved: SavedValue<Value>): Value {
        const { value, isNewlyDamaged } = saved.load();
        if (isNewlyDamaged) this.stores.app.setState({ notice: 'settingsDamaged' });
        return value;
    }

    private save<Value extends object>(saved: SavedValue<Value>, value: Value): void {
        try {
            saved.save(value);
        } catch {
            this.stores.app.setState({ notice: 'settingsNotSaved' });
        }
    }
}
