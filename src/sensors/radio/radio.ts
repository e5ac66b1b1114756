import type { Cancel } from '@/model/clock';
import type { BluetoothState, DeviceKind } from '@/model/device';

/** A write or a notification holds this much less than the MTU. */
export const ATT_HEADER_BYTES = 3;

/** Both identifiers are lower-case, 128-bit UUIDs. */
export interface Characteristic {
    service: string;
    uuid: string;
}

export interface Advert {
    id: string;
    name: string | null;
    /** Signal strength in dBm. */
    rssi: number | null;
    /** Advertised service UUIDs. Some pods advertise none. */
    services: string[];
    /** Set for a device that sends no adverts, because it is connected to the phone already. */
    isHeld?: true;
}

/** One connection, with its services already discovered. */
export interface Link {
    has(characteristic: Characteristic): boolean;
    read(characteristic: Characteristic): Promise<Uint8Array>;
    /** A subscription that fails stays silent; subscribing again is the cure. */
    subscribe(characteristic: Characteristic, onValue: (bytes: Uint8Array) => void): Cancel;
    /** Writes without response. It may never settle, so callers time it out. */
    write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
    /** Asks for a larger MTU, and gives the one in force. */
    requestMtu(mtu: number): Promise<number>;
    /** Calls back once if the link ends by any cause but `close`, Bluetooth going off included. */
    onDrop(listener: () => void): Cancel;
    /** Ends the link and its subscriptions. Safe to call twice, or after a drop. */
    close(): void;
}

/** What the app needs from Bluetooth: the phone's, the browser's or the simulated one. */
export interface Radio {
    /** Reports the state now and at each change. Never prompts. */
    watchState(listener: (state: BluetoothState) => void): Cancel;
    /** Prompts for permission where it is needed. The answer arrives through `watchState`. */
    requestAccess(): Promise<void>;
    /** Reports every advert heard, repeats included, until cancelled. */
    scan(onAdvert: (advert: Advert) => void, onError: (error: Error) => void): Cancel;
    /** Calls back at each advert of one device, behind a locked screen too. Only phones have it. */
    listenFor?(id: string, onAdvert: () => void): Cancel;
    /** Present where a system chooser stands in for the scan. Null if the runner closes it. */
    choose?(kind: DeviceKind): Promise<Advert | null>;
    /**
     * Connects by id. It waits for as long as the device is out of reach, and
     * rejects when the device refuses, the radio is not on, or the signal aborts.
     */
    connect(id: string, signal: AbortSignal): Promise<Link>;
}
