import { Platform } from 'react-native';
import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import type { Cancel } from '@/model/clock';
import type { Advert } from '../radio';
import type { Adapter } from './adapter';

/** Android ignores a sixth start within 30 s. The extra second covers the trip to the system. */
const MOST_STARTS = 5;
const START_WINDOW_MS = Platform.select({ android: 31_000, default: 0 });
/** What iOS gives when it has no reading. */
const NO_RSSI = 127;

interface Watcher {
    onAdvert(advert: Advert): void;
    onError(error: Error): void;
}

const toAdvert = (device: Device): Advert => ({
    id: device.id,
    // `name` is the system's memory of the device, and can be stale.
    name: device.localName || device.name || null,
    rssi: device.rssi === NO_RSSI ? null : device.rssi,
    services: device.serviceUUIDs ?? [],
});

/** Runs the library's one scan for as long as anyone is watching. */
export class Scanner {
    private readonly watchers = new Set<Watcher>();
    private recentStarts: number[] = [];
    private stopScan: Cancel | null = null;

    constructor(private readonly adapter: Adapter) {
        adapter.changed.add(() => this.sync());
    }

    scan(onAdvert: Watcher['onAdvert'], onError: Watcher['onError']): Cancel {
        const watcher = { onAdvert, onError };
        this.watchers.add(watcher);
        // Later, so that no callback runs before the caller holds the means to cancel.
        void Promise.resolve().then(() => this.sync());
        return () => {
            if (this.watchers.delete(watcher) && this.watchers.size === 0) this.stop();
        };
    }

    private sync(): void {
        if (this.watchers.size === 0 || this.adapter.isStarting) return;
        const { client } = this.adapter;
        if (!client) this.fail(this.adapter.unavailable());
        else if (!this.stopScan) this.startWhenAllowed(client);
    }

    private startWhenAllowed(client: BleManager): void {
        const oldestStart = this.recentStarts.at(-MOST_STARTS) ?? -Infinity;
        const waitMs = Math.min(START_WINDOW_MS, oldestStart + START_WINDOW_MS - Date.now());
        if (waitMs <= 0) return this.start(client);
        const timer = setTimeout(() => this.start(client), waitMs);
        this.stopScan = () => clearTimeout(timer);
    }

    private start(client: BleManager): void {
        this.recentStarts = [...this.recentStarts, Date.now()].slice(-MOST_STARTS);
        this.stopScan = () => void client.stopDeviceScan();
        // No service filter, since some pods advertise none.
        const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
        client
            .startDeviceScan(null, options, (error, device) => {
                if (error) this.fail(error);
                else if (device) this.watchers.forEach((each) => each.onAdvert(toAdvert(device)));
            })
            .catch((error: Error) => this.fail(error));
    }

    private stop(): void {
        this.stopScan?.();
        this.stopScan = null;
    }

    private fail(error: Error): void {
        const watchers = [...this.watchers];
        this.watchers.clear();
        this.stop();
        watchers.forEach((each) => each.onError(error));
    }
}
