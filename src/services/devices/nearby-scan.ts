import type { Cancel, Clock } from '@/model/clock';
import { DEVICE_KINDS, visibleName, type NearbyDevice } from '@/model/device';
import { MAIN_CHARACTERISTIC } from '@/sensors/protocol/identifiers';
import type { Advert, Radio } from '@/sensors/radio/radio';
import type { Stores } from '@/stores';

const PUBLISH_EVERY_MS = 1000;
/** Pods advertise in bursts, so a short silence must not make a row blink. */
const FORGET_AFTER_MS = 20_000;
/** How much one advert moves the signal strength that is shown. */
const RSSI_WEIGHT = 0.2;

/** Adds an advert to what is known of its device. Each may carry only a part, such as the name. */
function nearbyDeviceOf(advert: Advert, known?: NearbyDevice): NearbyDevice {
    const lastRssi = known?.rssi ?? advert.rssi;
    return {
        id: advert.id,
        name: visibleName(advert.name) ?? known?.name ?? null,
        rssi: lastRssi && lastRssi + ((advert.rssi ?? lastRssi) - lastRssi) * RSSI_WEIGHT,
        isHeld: advert.isHeld ?? false,
        kinds: DEVICE_KINDS.filter(
            (kind) =>
                known?.kinds.includes(kind) ||
                advert.services.includes(MAIN_CHARACTERISTIC[kind].service),
        ),
    };
}

/**
 * Scans until cancelled, and publishes a list that stays calm in a full gym: rows keep the order
 * in which they were first heard, and change once a second at most.
 */
export function scanNearby(radio: Radio, clock: Clock, store: Stores['devices']): Cancel {
    const heard = new Map<string, { device: NearbyDevice; atMs: number }>();
    store.setState({ nearby: [], hasScanFailed: false });

    const cancelScan = radio.scan(
        (advert) => {
            const device = nearbyDeviceOf(advert, heard.get(advert.id)?.device);
            const isRecognisable = device.name !== null || device.kinds.length > 0;
            if (isRecognisable) heard.set(advert.id, { device, atMs: clock.now() });
        },
        () => store.setState({ hasScanFailed: true }),
    );

    const publish = () => {
        for (const [id, { atMs }] of heard) {
            if (clock.now() - atMs > FORGET_AFTER_MS) heard.delete(id);
        }
        store.setState({ nearby: [...heard.values()].map(({ device }) => device) });
        cancelPublish = clock.after(PUBLISH_EVERY_MS, publish);
    };
    let cancelPublish = clock.after(PUBLISH_EVERY_MS, publish);

    return () => {
        cancelScan();
        cancelPublish();
        store.setState({ nearby: [] });
    };
}
