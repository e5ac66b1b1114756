import type { Cancel, Clock } from '@/model/clock';
import { DEVICE_KINDS, type Device } from '@/model/device';
import { logError } from '@/model/log-error';
import { Listeners, type Signal } from './listeners';
import { decodeBattery, decodeText } from './protocol/decoders';
import { GATT, rolesOffered } from './protocol/identifiers';
import type { Characteristic, Link } from './radio/radio';

/** Longer than the slowest pods take between packets. */
const RESUBSCRIBE_AFTER_MS = 7000;
/** Not every battery notifies. */
const BATTERY_READ_EVERY_MS = 5 * 60_000;

/** What a device tells about itself, as against what the runner sets for it. */
export type DeviceFacts = Partial<Omit<Device, 'id' | 'kind' | 'name' | 'factor' | 'feetChosen'>>;
export type Feed = [Characteristic, (bytes: Uint8Array) => void];

/** What pods and heart rate monitors share: subscriptions that are kept alive, and their facts. */
export abstract class SensorSource<Reading> {
    protected readonly readingListeners = new Listeners<Reading>();
    private readonly factListeners = new Listeners<DeviceFacts>();
    private readonly connectedListeners = new Listeners<boolean>();

    readonly readings: Signal<Reading> = this.readingListeners;
    /** Whatever is worth saving with the device. */
    readonly facts: Signal<DeviceFacts> = this.factListeners;
    /** True comes once the device's information has been read. */
    readonly connected: Signal<boolean> = this.connectedListeners;

    private currentLink: Link | null = null;
    private subscriptions: Cancel[] = [];
    private cancelWatchdog: Cancel | null = null;
    private heardAtMs = 0;
    private batteryReadAtMs = 0;

    constructor(protected readonly clock: Clock) {}

    get link(): Link | null {
        return this.currentLink;
    }

    /** Listens on this link from now on, or on none. Whoever gives a link also closes it. */
    listenOn(link: Link | null): void {
        if (link === this.currentLink) return;
        if (this.currentLink) this.end();
        if (link) this.begin(link).catch((error) => logError('connecting a sensor', error));
    }

    /** Asks the device itself, and reports the answer as a fact too. Null is unknown. */
    async readBattery(): Promise<number | null> {
        const link = this.currentLink;
        if (!link) return null;
        this.batteryReadAtMs = this.clock.now();
        const bytes = await this.readOptional(link, GATT.battery);
        const battery = bytes && decodeBattery(bytes);
        if (this.currentLink === link) this.report({ battery });
        return battery;
    }

    /** Starts afresh for another device, from what was saved about it. */
    abstract startFrom(device: Device): void;

    /** What to subscribe to on a new link. Silence on the first means that the link is deaf. */
    protected abstract openFeeds(): [Feed, ...Feed[]];

    protected report(facts: DeviceFacts): void {
        this.factListeners.emit(facts);
    }

    private async begin(link: Link): Promise<void> {
        this.currentLink = link;
        const [[main, onMain], ...others] = this.openFeeds();
        const onHeard = (bytes: Uint8Array) => {
            this.heardAtMs = this.clock.now();
            onMain(bytes);
        };
        const onBattery = (bytes: Uint8Array) => this.report({ battery: decodeBattery(bytes) });
        const feeds: Feed[] = [[main, onHeard], ...others, [GATT.battery, onBattery]];
        this.subscribe(link, feeds);
        this.watch(link, feeds);

        const information = await this.readInformation(link);
        if (this.currentLink === link) await this.readBattery();
        if (this.currentLink !== link) return;
        this.report({
            ...information,
            hasForm: link.has(GATT.form),
            hasBothRoles: rolesOffered(link).length === DEVICE_KINDS.length,
            lastSeen: this.clock.wallTime(),
        });
        this.connectedListeners.emit(true);
    }

    private end(): void {
        this.currentLink = null;
        this.cancelWatchdog?.();
        this.unsubscribe();
        this.connectedListeners.emit(false);
    }

    private subscribe(link: Link, feeds: Feed[]): void {
        this.unsubscribe();
        this.heardAtMs = this.clock.now();
        this.subscriptions = feeds
            .filter(([characteristic]) => link.has(characteristic))
            .map(([characteristic, onValue]) => link.subscribe(characteristic, onValue));
    }

    private unsubscribe(): void {
        this.subscriptions.splice(0).forEach((cancel) => cancel());
    }

    private watch(link: Link, feeds: Feed[]): void {
        const dueInMs = this.heardAtMs + RESUBSCRIBE_AFTER_MS - this.clock.now();
        this.cancelWatchdog = this.clock.after(dueInMs, () => {
            const nowMs = this.clock.now();
            if (nowMs - this.heardAtMs >= RESUBSCRIBE_AFTER_MS) this.subscribe(link, feeds);
            if (nowMs - this.batteryReadAtMs >= BATTERY_READ_EVERY_MS) void this.readBattery();
            this.watch(link, feeds);
        });
    }

    private async readInformation(link: Link): Promise<DeviceFacts> {
        const facts: DeviceFacts = {};
        // One at a time, since browsers refuse overlapping reads.
        for (const key of ['firmware', 'maker', 'model'] as const) {
            const bytes = await this.readOptional(link, GATT[key]);
            if (bytes) facts[key] = decodeText(bytes);
        }
        return facts;
    }

    /** A device works without its information, so a failed read is the same as none. */
    private async readOptional(link: Link, characteristic: Characteristic) {
        if (!link.has(characteristic)) return null;
        return link.read(characteristic).catch((error: unknown) => {
            if (this.currentLink === link) logError('reading from a sensor', error);
            return null;
        });
    }
}
