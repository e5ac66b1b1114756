import type { Clock } from '@/model/clock';
import { formSupport, type Device } from '@/model/device';
import { PLAUSIBLE, isWithin, orMissing } from '@/running/limits';
import { FeetDetector, countSteps } from '@/running/step-counting';
import type { PodReading } from '@/running/types';
import { decodeForm, decodeRunningSpeed } from './protocol/decoders';
import { GATT } from './protocol/identifiers';
import { SensorSource, type Feed } from './sensor-source';

type KnownPod = Pick<Device, 'firmware' | 'feetDetected' | 'feetChosen'>;

/** Turns a pod's packets into readings: plausible, and in steps of both feet. */
export class PodSource extends SensorSource<PodReading> {
    /** `pod` gives what is saved about it, which the `facts` of this source keep up to date. */
    constructor(
        clock: Clock,
        private readonly pod: () => KnownPod | null,
    ) {
        super(clock);
    }

    protected openFeeds(): [Feed, Feed] {
        const detector = new FeetDetector();
        return [
            [GATT.runningSpeed, (bytes) => this.takeMotion(bytes, detector)],
            [GATT.form, (bytes) => this.takeForm(bytes)],
        ];
    }

    private takeMotion(bytes: Uint8Array, detector: FeetDetector): void {
        const packet = decodeRunningSpeed(bytes);
        const pod = this.pod();
        if (!packet || !pod) return;
        const { rawCadence, rawLengthCm } = packet;
        const speedMps = orMissing(packet.speedMps, PLAUSIBLE.speedMps);
        const feetDetected = detector.observe(pod.feetDetected, speedMps, rawCadence);
        if (feetDetected !== pod.feetDetected) this.facts.emit({ feetDetected });
        const steps = countSteps(pod.feetChosen ?? feetDetected, speedMps, rawCadence, rawLengthCm);
        this.readings.emit({
            kind: 'motion',
            tMs: this.clock.now(),
            podSpeedMps: speedMps,
            podTotalM: packet.totalM,
            cadenceSpm: steps.cadenceSpm,
            podStrideCm: steps.strideCm,
        });
    }

    private takeForm(bytes: Uint8Array): void {
        const packet = decodeForm(bytes);
        if (!packet || !isWithin(packet.gctMs, PLAUSIBLE.gctMs)) return;
        if (formSupport({ firmware: this.pod()?.firmware ?? null, hasForm: true }) !== 'yes')
            return;
        this.readings.emit({
            kind: 'form',
            tMs: this.clock.now(),
            gctMs: packet.gctMs,
            strike: packet.strike,
            legSwingMs: orMissing(packet.legSwingMs, PLAUSIBLE.legSwingMs),
        });
    }
}
