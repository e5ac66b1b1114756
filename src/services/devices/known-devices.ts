import { DEMO_IDS } from '@/model/demo';
import {
    NEW_POD_SETTINGS,
    deviceSchema,
    pickPodSettings,
    rememberedPodSchema,
    type Device,
    type DeviceAddress,
    type DeviceKind,
    type FormerPod,
    type PairedDevices,
    type PodSettings,
    type RememberedPod,
} from '@/model/device';
import { Listeners } from '@/sensors/listeners';
import type { Stores } from '@/stores';
import { ownDevices, podSettingsOf } from '@/stores/device-store';

const differs = <Value extends object>(value: Value, changes: Partial<Value>) =>
    (Object.keys(changes) as (keyof Value)[]).some((key) => value[key] !== changes[key]);

/** Every change to which devices are paired, and to what is remembered about a pod. */
export class KnownDevices {
    /** A pod that the runner says is an earlier one under another id. */
    readonly moved = new Listeners<{ from: string; to: string }>();

    constructor(private readonly store: Stores['devices']) {}

    factorOf(podId: string): number {
        return podSettingsOf(this.store.getState(), podId).factor;
    }

    /** Works on any pod, paired or not. The demo pod's lasts only while Demo mode is on. */
    setFactor(podId: string, factor: number): void {
        this.changePod(podId, { factor });
    }

    /** Each of the runner's own pods, paired or not, that has a factor or a cadence choice. */
    list(): RememberedPod[] {
        const state = this.store.getState();
        return [ownDevices(state).pod, ...state.formerPods]
            .flatMap((pod) => (pod ? [rememberedPodSchema.parse(pod)] : []))
            .filter(({ factor, feetChosen }) => differs(NEW_POD_SETTINGS, { factor, feetChosen }));
    }

    /** Fills in only what this phone has not set. Gives the number of pods that it changed. */
    merge(pods: readonly RememberedPod[]): number {
        let changed = 0;
        for (const { id, factor, feetChosen } of pods) {
            const here = podSettingsOf(this.store.getState(), id);
            const merged = {
                factor: here.factor === NEW_POD_SETTINGS.factor ? factor : here.factor,
                feetChosen: here.feetChosen ?? feetChosen,
            };
            if (id === DEMO_IDS.pod || !differs(here, merged)) continue;
            const isUnknown = !this.isKnown(id);
            this.changePod(id, merged);
            if (isUnknown) this.markFromBackup(id, true);
            changed += 1;
        }
        return changed;
    }

    /** Each iPhone gives a pod an id of its own, so only the runner can say whether two are one. */
    answerBackupPod(id: string, isPairedPod: boolean): void {
        const state = this.store.getState();
        const to = state.paired.pod?.id;
        if (!isPairedPod || !to) return this.markFromBackup(id, false);
        const { factor, feetChosen } = podSettingsOf(state, id);
        this.amend('pod', { factor, feetChosen });
        this.store.setState({ formerPods: state.formerPods.filter((pod) => pod.id !== id) });
        this.moved.emit({ from: id, to });
    }

    /** Changes what is saved about a paired device. */
    amend(kind: DeviceKind, changes: Partial<Omit<Device, 'id' | 'kind'>>): void {
        const { paired } = this.store.getState();
        const device = paired[kind];
        if (!device || !differs<Device>(device, changes)) return;
        this.store.setState({ paired: { ...paired, [kind]: { ...device, ...changes } } });
    }

    /** Gives a device a role. A pod that was paired before gets its settings back. */
    pair(kind: DeviceKind, { id, name }: DeviceAddress): void {
        const state = this.store.getState();
        if (state.paired[kind]?.id === id) return;
        const settings = kind === 'pod' && pickPodSettings(podSettingsOf(state, id));
        this.put(kind, deviceSchema.parse({ ...settings, id, kind, name }));
    }

    /** The paired device has come back under a new address, and keeps all that is saved about it. */
    moveTo(kind: DeviceKind, id: string): void {
        const device = this.store.getState().paired[kind];
        if (!device) return;
        this.put(kind, { ...device, id });
        if (kind === 'pod') this.moved.emit({ from: device.id, to: id });
    }

    forget(kind: DeviceKind): void {
        this.put(kind, null);
    }

    /** Sets the runner's own devices aside for the demo's, or with null brings them back. */
    useDemo(demo: PairedDevices | null): void {
        const own = ownDevices(this.store.getState());
        this.store.setState({ paired: demo ?? own, setAside: demo && own });
    }

    private isKnown(podId: string): boolean {
        const state = this.store.getState();
        return [ownDevices(state).pod, ...state.formerPods].some((pod) => pod?.id === podId);
    }

    private markFromBackup(id: string, isFromBackup: boolean): void {
        const { formerPods } = this.store.getState();
        this.store.setState({
            formerPods: formerPods.map((pod) => (pod.id === id ? { ...pod, isFromBackup } : pod)),
        });
    }

    private put(kind: DeviceKind, device: Device | null): void {
        const { paired, setAside, formerPods } = this.store.getState();
        const isOwnPod = kind === 'pod' && !setAside;
        const others = formerPods.filter(({ id }) => id !== device?.id);
        this.store.setState({
            paired: { ...paired, [kind]: device },
            formerPods: isOwnPod ? withPod(others, paired.pod) : formerPods,
        });
    }

    private changePod(id: string, changes: Partial<PodSettings>): void {
        const state = this.store.getState();
        const { paired, setAside, formerPods } = state;
        if (paired.pod?.id === id) return this.amend('pod', changes);
        if (setAside?.pod?.id === id) {
            this.store.setState({
                setAside: { ...setAside, pod: { ...setAside.pod, ...changes } },
            });
        } else if (id !== DEMO_IDS.pod) {
            const pod = { ...podSettingsOf(state, id), ...changes, id };
            this.store.setState({ formerPods: withPod(formerPods, pod) });
        }
    }
}

/** The list with this pod's settings in it, unless they are a new pod's. */
function withPod(formerPods: FormerPod[], pod: FormerPod | null): FormerPod[] {
    if (!pod) return formerPods;
    const others = formerPods.filter(({ id }) => id !== pod.id);
    const settings = pickPodSettings(pod);
    return differs(NEW_POD_SETTINGS, settings) ? [...others, { id: pod.id, ...settings }] : others;
}
