import { Adapter } from './ble/adapter';
import { Connector } from './ble/connector';
import { watchHeldDevices } from './ble/held-devices';
import { Scanner } from './ble/scanner';
import type { Radio } from './radio';

/** The phone's Bluetooth. Make only one: the library has a single scan and a single client. */
export function createDeviceRadio(): Radio {
    const adapter = new Adapter();
    const scanner = new Scanner(adapter);
    const connector = new Connector(adapter, scanner);
    return {
        watchState: (listener) => adapter.watch(listener),
        requestAccess: () => adapter.requestAccess(),
        scan(onAdvert, onError) {
            const cancels = [scanner.scan(onAdvert, onError), watchHeldDevices(adapter, onAdvert)];
            return () => cancels.forEach((cancel) => cancel());
        },
        listenFor: (id, onAdvert) => scanner.listenFor(id, onAdvert),
        connect: (id, signal) => connector.connect(id, signal),
    };
}
