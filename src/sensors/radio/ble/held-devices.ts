import { Platform } from 'react-native';
import type { Cancel } from '@/model/clock';
import { logError } from '@/model/log-error';
import { SENSOR_SERVICES } from '../../protocol/identifiers';
import type { Advert } from '../radio';
import type { Adapter } from './adapter';

const ASK_EVERY_MS = 5000;

/**
 * iOS lists the phone's links by service. Android does not know their services, and the library
 * lists only the app's own; patched, it answers an empty list with all of the phone's.
 */
const QUERIES: string[][] =
    Platform.OS === 'android' ? [[]] : SENSOR_SERVICES.map((service) => [service]);

/** Reports the devices that are connected to the phone, which no scan hears, until cancelled. */
export function watchHeldDevices(adapter: Adapter, onAdvert: (advert: Advert) => void): Cancel {
    let isWatching = true;
    const report = async (services: string[]) => {
        const devices = (await adapter.client?.connectedDevices(services)) ?? [];
        if (!isWatching) return;
        for (const { id, name } of devices) {
            onAdvert({ id, name, rssi: null, services, isHeld: true });
        }
    };
    const ask = () =>
        Promise.all(QUERIES.map(report)).catch((error) => logError('listing held devices', error));
    void ask();
    const timer = setInterval(ask, ASK_EVERY_MS);
    return () => {
        isWatching = false;
        clearInterval(timer);
    };
}
