import { AppState, Platform } from 'react-native';
import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import type { Cancel } from '@/model/clock';
import { logError } from '@/model/log-error';
import { SENSOR_SERVICES } from '../../protocol/identifiers';
import type { Advert } from '../radio';
import type { Adapter } from './adapter';

/** Android ignores a sixth start within 30 s. The extra second covers the trip to the system. */
const MOST_STARTS = 5;
const START_WINDOW_MS = Platform.select({ android: 31_000, default: 0 });
/** What iOS gives when it has no reading. */
const NO_RSSI = 127;

/**
 * Some pods advertise no service, so a scan has no filter where it can do without. Behind a locked
 * screen only a filtered scan runs, and one start is kept for it, as timers may stall there.
 */
const SCANS = {
    listing: { filter: null, scanMode: ScanMode.LowLatency, mostStarts: MOST_STARTS - 1 },
    waiting: { filter: null, scanMode: ScanMode.Balanced, mostStarts: MOST_STARTS - 1 },
    locked: { filter: SENSOR_SERVICES, scanMode: ScanMode.Balanced, mostStarts: MOST_STARTS },
};
type Scan = (typeof SCANS)[keyof typeof SCANS];

interface Watcher {
    onAdvert(advert: Advert): void;
    /** A watcher without it outlasts a failure, and hears the next scan that starts. */
    onError?(error: Error): void;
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
    /** The ids heard since Bluetooth came on. */
    readonly heard = new Set<string>();
    private readonly watchers = new Set<Watcher>();
    private recentStarts: number[] = [];
    private running: { scan: Scan; client: BleManager } | null = null;
    private nextStart: ReturnType<typeof setTimeout> | undefined;

    constructor(private readonly adapter: Adapter) {
        adapter.changed.add((state) => {
            if (state !== 'on') this.heard.clear();
            this.sync();
        });
        AppState.addEventListener('change', () => this.sync());
    }

    /** Reports every advert, for a list that the runner is looking at. */
    scan(onAdvert: (advert: Advert) => void, onError: (error: Error) => void): Cancel {
        return this.watch({ onAdvert, onError });
    }

    listenFor(id: string, onAdvert: () => void): Cancel {
        return this.watch({ onAdvert: (advert) => advert.id === id && onAdvert() });
    }

    private watch(watcher: Watcher): Cancel {
        this.watchers.add(watcher);
        // Later, so that no callback runs before the caller holds the means to cancel.
        const syncSoon = () => void Promise.resolve().then(() => this.sync());
        syncSoon();
        return () => {
            if (!this.watchers.delete(watcher)) return;
            if (this.watchers.size === 0) this.stop();
            else syncSoon();
        };
    }

    private wantedScan(): Scan {
        if (AppState.currentState === 'background') return SCANS.locked;
        return [...this.watchers].some(({ onError }) => onError) ? SCANS.listing : SCANS.waiting;
    }

    private sync(): void {
        clearTimeout(this.nextStart);
        if (this.watchers.size === 0 || this.adapter.isStarting) return;
        const { client } = this.adapter;
        if (!client) return this.fail(this.adapter.unavailable());
        const scan = this.wantedScan();
        if (scan === this.running?.scan) return;

        // Until it may start, a scan that is running goes on in its place.
        const nowMs = Date.now();
        const isInWindow = (atMs: number) => atMs <= nowMs && nowMs - atMs < START_WINDOW_MS;
        this.recentStarts = this.recentStarts.filter(isInWindow);
        const blockingStart = this.recentStarts.at(-scan.mostStarts);
        if (blockingStart === undefined) return this.start(client, scan);
        this.nextStart = setTimeout(() => this.sync(), blockingStart + START_WINDOW_MS - nowMs);
    }

    private start(client: BleManager, scan: Scan): void {
        // Starting over a running scan would leave that one on for ever.
        this.stop();
        this.recentStarts.push(Date.now());
        this.running = { scan, client };
        const onError = (error: Error) => {
            logError('scanning for devices', error);
            this.fail(error);
        };
        const options = { allowDuplicates: true, scanMode: scan.scanMode };
        client
            .startDeviceScan(scan.filter, options, (error, device) => {
                if (error) onError(error);
                else if (device) this.report(toAdvert(device));
            })
            .catch(onError);
    }

    private report(advert: Advert): void {
        this.heard.add(advert.id);
        this.watchers.forEach((watcher) => watcher.onAdvert(advert));
    }

    private stop(): void {
        clearTimeout(this.nextStart);
        this.running?.client.stopDeviceScan().catch((error) => logError('ending a scan', error));
        this.running = null;
    }

    private fail(error: Error): void {
        const failed = [...this.watchers].filter(({ onError }) => onError);
        failed.forEach((watcher) => this.watchers.delete(watcher));
        this.stop();
        failed.forEach((watcher) => watcher.onError?.(error));
    }
}
