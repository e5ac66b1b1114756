import { logError } from '@/model/log-error';
import { GATT } from '../protocol/identifiers';
import type { Characteristic, Link } from './radio';

/** Browsers do not tell the MTU. They negotiate the largest, and devices allow at least this. */
const ASSUMED_MTU = 185;

const bytesOf = (view: DataView) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
const absent = () => null;

export async function openWebLink(device: BluetoothDevice, signal: AbortSignal): Promise<Link> {
    const { gatt } = device;
    if (!gatt) throw new Error('The browser does not allow connecting to this device');
    const disconnect = () => gatt.disconnect();
    const found = new Map<string, BluetoothRemoteGATTCharacteristic>();

    signal.throwIfAborted();
    signal.addEventListener('abort', disconnect);
    try {
        const server = await gatt.connect();
        for (const { service, uuid } of Object.values(GATT)) {
            const primary = await server.getPrimaryService(service).catch(absent);
            const characteristic = await primary?.getCharacteristic(uuid).catch(absent);
            if (characteristic) found.set(uuid, characteristic);
        }
        if (server.connected === false) throw new Error('The link dropped during discovery');
    } finally {
        signal.removeEventListener('abort', disconnect);
    }

    const lifetime = new AbortController();
    const listen = (target: EventTarget, type: string, listener: () => void) => {
        target.addEventListener(type, listener, { signal: lifetime.signal });
        return () => target.removeEventListener(type, listener);
    };
    // Browsers refuse an operation while another is under way.
    let queue: Promise<unknown> = Promise.resolve();
    const inTurn = <Result>(
        { uuid }: Characteristic,
        operation: (target: BluetoothRemoteGATTCharacteristic) => Promise<Result>,
    ) => {
        const target = found.get(uuid);
        if (!target) return Promise.reject(new Error(`The device has no ${uuid}`));
        const result = queue.then(() => operation(target));
        queue = result.catch(absent);
        return result;
    };

    return {
        has: ({ uuid }) => found.has(uuid),
        read: (characteristic) =>
            inTurn(characteristic, async (target) => bytesOf(await target.readValue())),
        subscribe(characteristic, onValue) {
            inTurn(characteristic, (target) => target.startNotifications()).catch((error) => {
                if (gatt.connected) logError('subscribing to a sensor', error);
            });
            const target = found.get(characteristic.uuid);
            return listen(target ?? device, 'characteristicvaluechanged', () => {
                if (target?.value) onValue(bytesOf(target.value));
            });
        },
        write: (characteristic, bytes) =>
            inTurn(characteristic, (target) => target.writeValueWithoutResponse(bytes.slice())),
        requestMtu: async (mtu) => Math.min(mtu, ASSUMED_MTU),
        onDrop: (listener) => listen(device, 'gattserverdisconnected', listener),
        close() {
            if (lifetime.signal.aborted) return;
            lifetime.abort();
            disconnect();
        },
    };
}
