import type { Cancel, Clock } from '@/model/clock';
import type { Device } from '@/model/device';
import { Listeners } from './listeners';
import { decodeBattery, decodeText } from './protocol/decoders';
import { GATT } from './protocol/identifiers';
import type { Characteristic, Link, Radio } from './radio/radio';
import { Reconnector } from './reconnector';

/** Longer than the slowest pods take between packets. */
const RESUBSCRIBE_AFTER_MS = 7000;
/** Not every battery notifies. */
const BATTERY_READ_EVERY_MS = 5 * 60_000;

export type DeviceFacts = Partial<Omit<Device, 'id' | 'kind'>>;
export type Feed = [Characteristic, (bytes: Uint8Array) => void];

/** What pods and heart rate monitors share: a link that is kept up, and what is read over it. */
export abstract class SensorSource<Reading> {
    readonly readings = new Listeners<Reading>();
    /** Whatever is worth saving with the device. */
    readonly facts = new Listeners<DeviceFacts>();
    /** True comes once the device's information has been read. */
    readonly connected = new Listeners<boolean>();

    private reconnector: Reconnector | null = null;
    private currentLink: Link | null = null;
    private subscriptions: Cancel[] = [];
    private cancelWatchdog: Cancel | null = null;
    private heardAtMs = 0;
    private batteryReadAtMs = 0;

    constructor(protected readonly clock: Clock) {}

    get link(): Link | null {
        return this.currentLink;
    }

    /** Connects to a paired device, and keeps reconnecting until `release`. */
    follow(radio: Radio, id: string, firstLink?: Link): void {
        this.release();
        const handlers = {
            onLink: (link: Link) => void this.begin(link),
            onLinkLost: () => this.end(),
        };
        this.reconnector = new Reconnector(radio, this.clock, id, handlers, firstLink);
    }

    release(): void {
        this.reconnector?.close();
        this.reconnector = null;
    }

    /** What to subscribe to on a new link. Silence on the first means that the link is deaf. */
    protected abstract openFeeds(): [Feed, ...Feed[]];

    private async begin(link: Link): Promise<void> {
        this.currentLink = link;
        const [[main, onMain], ...others] = this.openFeeds();
        const onHeard = (bytes: Uint8Array) => {
            this.heardAtMs = this.clock.now();
            onMain(bytes);
        };
        const onBattery = (bytes: Uint8Array) => this.facts.emit({ battery: decodeBattery(bytes) });
        const feeds: Feed[] = [[main, onHeard], ...others, [GATT.battery, onBattery]];
        this.subscribe(link, feeds);
        this.watch(link, feeds);

        const facts = { ...(await this.readInformation(link)), ...(await this.readBattery(link)) };
        if (this.currentLink !== link) return;
        this.facts.emit({
            ...facts,
            hasForm: link.has(GATT.form),
            lastSeen: this.clock.wallTime(),
        });
        this.connected.emit(true);
    }

    private end(): void {
        this.currentLink = null;
        this.cancelWatchdog?.();
        this.unsubscribe();
        this.connected.emit(false);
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
            if (nowMs - this.batteryReadAtMs >= BATTERY_READ_EVERY_MS) {
                void this.readBattery(link).then((facts) => {
                    if (this.currentLink === link) this.facts.emit(facts);
                });
            }
            this.watch(link, feeds);
        });
    }

    private async readInformation(link: Link): Promise<DeviceFacts> {
        const facts: DeviceFacts = {};
        // One at a time, since browsers refuse overlapping reads.
        for (const key of ['firmware', 'maker', 'model'] as const) {
            const bytes = await readOptional(link, GATT[key]);
            if (bytes) facts[key] = decodeText(bytes);
        }
        return facts;
    }

    private async readBattery(link: Link): Promise<DeviceFacts> {
        this.batteryReadAtMs = this.clock.now();
        const bytes = await readOptional(link, GATT.battery);
        return { battery: bytes && decodeBattery(bytes) };
    }
}

/** A device works without its information, so a failed read is the same as none. */
async function readOptional(link: Link, characteristic: Characteristic) {
    return link.has(characteristic) ? link.read(characteristic).catch(() => null) : null;
}
