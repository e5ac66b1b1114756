import type { Cancel } from '@/model/clock';
import type { BluetoothState, DeviceKind } from '@/model/device';
import { Listeners } from '../listeners';
import { GATT, MAIN_CHARACTERISTIC } from '../protocol/identifiers';
import type { Advert, Link, Radio } from './radio';
import { openWebLink } from './web-link';

const SERVICES = [...new Set(Object.values(GATT).map(({ service }) => service))];

/** Web Bluetooth, where the browser's chooser stands in for the scan. */
class WebRadio implements Radio {
    private readonly bluetooth: Bluetooth | undefined = navigator.bluetooth;
    private readonly chosen = new Map<string, BluetoothDevice>();
    private readonly stateChanged = new Listeners<BluetoothState>();
    private state: BluetoothState = this.bluetooth ? 'on' : 'unsupported';

    watchState(listener: (state: BluetoothState) => void): Cancel {
        listener(this.state);
        return this.stateChanged.add(listener);
    }

    /** The chooser is the only prompt, so this just finds out whether there is an adapter. */
    async requestAccess(): Promise<void> {
        if (!this.bluetooth?.getAvailability) return;
        const state = (await this.bluetooth.getAvailability()) ? 'on' : 'off';
        if (state === this.state) return;
        this.state = state;
        this.stateChanged.emit(state);
    }

    scan(): Cancel {
        throw new Error('A browser cannot scan: use its chooser');
    }

    async choose(kind: DeviceKind): Promise<Advert | null> {
        const services = [MAIN_CHARACTERISTIC[kind].service];
        const device = await this.bluetooth
            ?.requestDevice({ filters: [{ services }], optionalServices: SERVICES })
            .catch((error: Error) => {
                if (error.name !== 'NotFoundError') throw error; // That one is the closed chooser.
            });
        if (!device) return null;
        this.chosen.set(device.id, device);
        return { id: device.id, name: device.name ?? null, rssi: null, services };
    }

    async connect(id: string, signal: AbortSignal): Promise<Link> {
        // Only some browsers remember a choice across a reload.
        const device =
            this.chosen.get(id) ??
            (await this.bluetooth?.getDevices?.())?.find((known) => known.id === id);
        if (!device) throw new Error('The browser needs this device to be chosen again');
        return openWebLink(device, signal);
    }
}

export function createDeviceRadio(): Radio {
    return new WebRadio();
}
