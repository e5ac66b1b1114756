import { AppState } from 'react-native';
import { BleManager, type State } from 'react-native-ble-plx';
import type { Cancel } from '@/model/clock';
import type { BluetoothState } from '@/model/device';
import { logError } from '@/model/log-error';
import { Listeners } from '../../listeners';
import { askPermission, checkPermission, type Permission } from './permission';

const RADIO_STATES: Record<State, BluetoothState> = {
    Unknown: 'unknown',
    Resetting: 'off',
    Unsupported: 'unsupported',
    Unauthorized: 'denied',
    PoweredOff: 'off',
    PoweredOn: 'on',
};

/** Joins permission and power into one state, and starts the library only once it may. */
export class Adapter {
    readonly changed = new Listeners<BluetoothState>();
    private state: BluetoothState = 'unknown';
    private power: BluetoothState = 'unknown';
    private powerEvents = 0;
    private permission: Permission = 'hidden';
    private manager: BleManager | null = null;
    private request: Promise<void> | null = null;

    constructor() {
        const recheck = () =>
            this.recheck().catch((error) => logError('checking Bluetooth', error));
        void recheck();
        // Settings can grant permission behind the app's back, and Android sends no event for it.
        AppState.addEventListener('change', (status) => {
            if (status === 'active') void recheck();
        });
    }

    /** The library's client, while Bluetooth is on. */
    get client(): BleManager | null {
        return this.state === 'on' ? this.manager : null;
    }

    /** True between asking for access and the first answer. */
    get isStarting(): boolean {
        return this.state === 'unknown' && (this.request !== null || this.manager !== null);
    }

    unavailable(): Error {
        return new Error(`Bluetooth is ${this.state}`);
    }

    watch(listener: (state: BluetoothState) => void): Cancel {
        const cancel = this.changed.add(listener);
        listener(this.state);
        return cancel;
    }

    requestAccess(): Promise<void> {
        // Android answers a second request with a refusal while the first is on screen.
        this.request ??= askPermission()
            .then((permission) => this.refresh(permission))
            .finally(() => (this.request = null));
        return this.request;
    }

    private async recheck(): Promise<void> {
        const permission = await checkPermission();
        if (permission === 'held' || this.manager) await this.refresh(permission);
    }

    private async refresh(permission: Permission): Promise<void> {
        this.permission = permission;
        this.manager ??= this.startManager();
        const eventsBefore = this.powerEvents;
        const power = await this.manager.state();
        // An event can overtake this reply, and is then the newer of the two.
        if (eventsBefore === this.powerEvents) this.power = RADIO_STATES[power];
        this.publish();
    }

    private startManager(): BleManager {
        const manager = new BleManager();
        manager.onStateChange((power) => {
            this.powerEvents += 1;
            this.power = RADIO_STATES[power];
            this.publish();
        });
        return manager;
    }

    private publish(): void {
        const isRefused = this.permission === 'missing' && this.power !== 'unsupported';
        const state = isRefused ? 'denied' : this.power;
        if (state === this.state) return;
        this.state = state;
        this.changed.emit(state);
    }
}
