import type { Cancel, Clock } from '@/model/clock';
import {
    DEVICE_KINDS,
    deviceSchema,
    type DeviceKind,
    type NearbyDevice,
    type PairedDevices,
} from '@/model/device';
import { HR_FRESH_MS } from '@/running/limits';
import { HrSource } from '@/sensors/hr-source';
import { PodSource } from '@/sensors/pod-source';
import { MAIN_CHARACTERISTIC } from '@/sensors/protocol/identifiers';
import type { Link, Radio } from '@/sensors/radio/radio';
import type { DeviceFacts } from '@/sensors/sensor-source';
import type { Stores } from '@/stores';

const PAIRING_TIMEOUT_MS = 20_000;

export type PairingResult = 'paired' | 'unreachable' | 'unsuitable';

/** A radio with the devices that are paired on it: the phone's own, or the demo's. */
export interface RadioSetup {
    radio: Radio;
    paired: PairedDevices;
    save?(paired: PairedDevices): void;
}

/** Pairs the pod and the strap, keeps them connected, and keeps the device store true. */
export class PairedSensors {
    readonly sources: { pod: PodSource; hr: HrSource };
    private cancelWatch: Cancel | null = null;
    private cancelHrExpiry: Cancel | null = null;

    constructor(
        private readonly clock: Clock,
        private readonly store: Stores['devices'],
        private setup: RadioSetup,
    ) {
        this.sources = {
            pod: new PodSource(clock, () => store.getState().paired.pod),
            hr: new HrSource(clock),
        };
        for (const kind of DEVICE_KINDS) {
            this.sources[kind].facts.add((facts) => this.amend(kind, facts));
            this.sources[kind].connected.add((isConnected) =>
                store.setState(({ connected }) => ({
                    connected: { ...connected, [kind]: isConnected },
                })),
            );
        }
        this.sources.hr.readings.add(({ hr }) => this.showHeartRate(hr));
        this.enter(setup);
    }

    get radio(): Radio {
        return this.setup.radio;
    }

    enter(setup: RadioSetup): void {
        DEVICE_KINDS.forEach((kind) => this.sources[kind].release());
        this.cancelWatch?.();
        this.setup = setup;
        this.store.setState({ paired: setup.paired, heartRate: null });
        this.cancelWatch = setup.radio.watchState((bluetooth) =>
            this.store.setState({ bluetooth }),
        );
        for (const kind of DEVICE_KINDS) {
            const device = setup.paired[kind];
            if (device) this.sources[kind].follow(setup.radio, device.id);
        }
        // Whoever has paired has answered the prompt already, so this shows none.
        if (setup.paired.pod ?? setup.paired.hr) void setup.radio.requestAccess();
    }

    /** With no `wanted` kind, the device's services settle it. */
    async pair(
        device: Pick<NearbyDevice, 'id' | 'name'>,
        wanted: DeviceKind | null,
    ): Promise<PairingResult> {
        const { setup } = this;
        const earlier = DEVICE_KINDS.find((kind) => this.paired[kind]?.id === device.id);
        // A device takes one link, and has one role.
        if (earlier) this.sources[earlier].release();

        const link = await this.connect(device.id);
        const kind = (wanted ? [wanted] : DEVICE_KINDS).find((candidate) =>
            link?.has(MAIN_CHARACTERISTIC[candidate]),
        );
        if (!link || !kind || this.setup !== setup) {
            link?.close();
            if (earlier && this.setup === setup)
                this.sources[earlier].follow(setup.radio, device.id);
            return link && !kind ? 'unsuitable' : 'unreachable';
        }

        const known = earlier === kind ? this.paired[kind] : null;
        const saved = known ?? deviceSchema.parse({ id: device.id, kind, name: device.name });
        this.setPaired({ ...(earlier && { [earlier]: null }), [kind]: saved });
        this.sources[kind].follow(setup.radio, device.id, link);
        return 'paired';
    }

    forget(kind: DeviceKind): void {
        this.sources[kind].release();
        this.setPaired({ [kind]: null });
    }

    /** Changes what is saved about a paired device. */
    amend(kind: DeviceKind, facts: DeviceFacts): void {
        const device = this.paired[kind];
        const keys = Object.keys(facts) as (keyof DeviceFacts)[];
        if (!device || keys.every((key) => device[key] === facts[key])) return;
        this.setPaired({ [kind]: { ...device, ...facts } });
    }

    private get paired(): PairedDevices {
        return this.store.getState().paired;
    }

    private setPaired(changes: Partial<PairedDevices>): void {
        this.store.setState({ paired: { ...this.paired, ...changes } });
        this.setup.save?.(this.paired);
    }

    private async connect(id: string): Promise<Link | null> {
        const attempt = new AbortController();
        const cancelTimeout = this.clock.after(PAIRING_TIMEOUT_MS, () => attempt.abort());
        const link = await this.radio.connect(id, attempt.signal).catch(() => null);
        cancelTimeout();
        return link;
    }

    private showHeartRate(heartRate: number): void {
        if (heartRate !== this.store.getState().heartRate) this.store.setState({ heartRate });
        this.cancelHrExpiry?.();
        this.cancelHrExpiry = this.clock.after(HR_FRESH_MS, () =>
            this.store.setState({ heartRate: null }),
        );
    }
}
