import { PLAUSIBLE, isWithin } from '@/running/limits';
import type { HrReading } from '@/running/types';
import { decodeHeartRate } from './protocol/decoders';
import { GATT } from './protocol/identifiers';
import { SensorSource, type Feed } from './sensor-source';

export class HrSource extends SensorSource<HrReading> {
    protected openFeeds(): [Feed] {
        // Some straps always say "no contact", so it is believed only after they have said "contact".
        let hasHadContact = false;
        const take = (bytes: Uint8Array) => {
            const packet = decodeHeartRate(bytes);
            if (!packet) return;
            hasHadContact ||= packet.hasContact === true;
            const isOffSkin = hasHadContact && packet.hasContact === false;
            if (isOffSkin || !isWithin(packet.bpm, PLAUSIBLE.hr)) return;
            this.readings.emit({ kind: 'hr', tMs: this.clock.now(), hr: packet.bpm });
        };
        return [[GATT.heartRate, take]];
    }
}
