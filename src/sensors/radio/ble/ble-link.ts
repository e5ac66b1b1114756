import { fromByteArray, toByteArray } from 'base64-js';
import {
    BleErrorCode,
    type Characteristic as Discovered,
    type Device,
    type Subscription,
} from 'react-native-ble-plx';
import type { Cancel } from '@/model/clock';
import { logError } from '@/model/log-error';
import { Listeners } from '../../listeners';
import { ATT_HEADER_BYTES, type Characteristic, type Link } from '../radio';

/** One native monitor, and everyone who hears it. */
interface Feed {
    listeners: Listeners<Uint8Array>;
    monitor: Subscription | null;
}

const keyOf = ({ service, uuid }: Characteristic) => `${service}/${uuid}`;

export class BleLink implements Link {
    private readonly offered: Set<string>;
    private readonly feeds = new Map<string, Feed>();
    private readonly dropped = new Listeners();
    private isOpen = true;
    private mtu: number;

    constructor(
        private readonly device: Device,
        discovered: Discovered[],
        private readonly disconnect: () => void,
    ) {
        this.mtu = device.mtu;
        this.offered = new Set(
            discovered.map(({ serviceUUID, uuid }) => keyOf({ service: serviceUUID, uuid })),
        );
    }

    has(characteristic: Characteristic): boolean {
        return this.offered.has(keyOf(characteristic));
    }

    async read({ service, uuid }: Characteristic): Promise<Uint8Array> {
        this.throwIfEnded();
        const { value } = await this.device.readCharacteristicForService(service, uuid);
        return toByteArray(value ?? '');
    }

    subscribe(characteristic: Characteristic, onValue: (bytes: Uint8Array) => void): Cancel {
        if (!this.isOpen) return () => {};
        const key = keyOf(characteristic);
        const feed = this.feeds.get(key) ?? { listeners: new Listeners(), monitor: null };
        this.feeds.set(key, feed);
        // Wrapped, so that one function subscribed twice makes two subscriptions.
        const stopListening = feed.listeners.add((bytes) => onValue(bytes));
        this.restart(feed, characteristic);
        return () => {
            stopListening();
            if (feed.listeners.size === 0) this.stop(feed);
        };
    }

    async write({ service, uuid }: Characteristic, bytes: Uint8Array): Promise<void> {
        this.throwIfEnded();
        // Without a response, nothing would tell that the end was cut off.
        if (bytes.length > this.mtu - ATT_HEADER_BYTES) throw new Error('Write exceeds the MTU');
        const value = fromByteArray(bytes);
        await this.device.writeCharacteristicWithoutResponseForService(service, uuid, value);
    }

    async requestMtu(mtu: number): Promise<number> {
        this.throwIfEnded();
        // A device that refuses keeps the MTU that it had.
        const answer = await this.device.requestMTU(mtu).catch(() => null);
        this.throwIfEnded();
        this.mtu = answer?.mtu ?? this.mtu;
        return this.mtu;
    }

    onDrop(listener: () => void): Cancel {
        return this.dropped.add(listener);
    }

    close(): void {
        this.isOpen = false;
        this.feeds.forEach((feed) => this.stop(feed));
        this.disconnect();
    }

    drop(): void {
        if (!this.isOpen) return;
        this.close();
        this.dropped.emit();
    }

    /** Only a fresh monitor asks the device to notify again, which is what cures a silent one. */
    private restart(feed: Feed, { service, uuid }: Characteristic): void {
        this.stop(feed);
        const monitor = this.device.monitorCharacteristicForService(
            service,
            uuid,
            (error, update) => {
                // The library goes on delivering until the native side confirms a cancel.
                if (feed.monitor !== monitor) return;
                if (update) feed.listeners.emit(toByteArray(update.value ?? ''));
                else if (error?.errorCode === BleErrorCode.CharacteristicNotifyChangeFailed)
                    logError('subscribing to a sensor', error);
            },
        );
        feed.monitor = monitor;
    }

    private stop(feed: Feed): void {
        feed.monitor?.remove();
        feed.monitor = null;
    }

    /** The library addresses a device, not a connection, so a late call would reach the next. */
    private throwIfEnded(): void {
        if (!this.isOpen) throw new Error(`The link to ${this.device.id} has ended`);
    }
}
