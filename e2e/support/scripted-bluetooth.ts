import { GATT } from '../../src/sensors/protocol/identifiers';

/** Runs in the page: a `navigator.bluetooth` with a pod, a strap and a watch, driven by `window.air`. */
function install({ gatt, firmware, hasForm, isAvailable }) {
    const viewOf = (bytes) => new DataView(Uint8Array.from(bytes).buffer);
    const missing = () => Promise.reject(new DOMException('Not found', 'NotFoundError'));

    function makeDevice(id, name, values) {
        const device = Object.assign(new EventTarget(), { id, name, isInReach: true, targets: {} });
        const characteristicsOf = (service) =>
            Object.keys(values).filter((key) => gatt[key].service === service);
        const getCharacteristic = (service) => async (uuid) => {
            const key = characteristicsOf(service).find((own) => gatt[own].uuid === uuid);
            if (!key) return missing();
            const target = (device.targets[key] ??= new EventTarget());
            target.readValue = async () => viewOf(values[key]);
            target.startNotifications = async () => Object.assign(target, { isNotifying: true });
            return target;
        };
        device.gatt = {
            connected: false,
            async connect() {
                if (!device.isInReach) throw new DOMException('Out of reach', 'NetworkError');
                return Object.assign(this, { connected: true });
            },
            disconnect() {
                if (!this.connected) return;
                this.connected = false;
                device.targets = {};
                device.dispatchEvent(new Event('gattserverdisconnected'));
            },
            getPrimaryService: async (service) =>
                characteristicsOf(service).length
                    ? { getCharacteristic: getCharacteristic(service) }
                    : missing(),
        };
        return device;
    }

    const pod = makeDevice('pod-1', 'Stride Pod', {
        runningSpeed: [],
        battery: [76],
        firmware: [...new TextEncoder().encode(firmware)],
        ...(hasForm && { form: [] }),
    });
    const strap = makeDevice('strap-1', 'Chest Strap', { heartRate: [] });

    const watch = makeDevice('watch-1', 'Track Watch', { runningSpeed: [], heartRate: [] });

    window.air = {
        /** Makes the chooser give the watch, which offers both services. */
        choosesWatch: false,
        notify(key, bytes) {
            const target = (key === 'heartRate' ? strap : pod).targets[key];
            if (!target?.isNotifying) return;
            target.value = viewOf(bytes);
            target.dispatchEvent(new Event('characteristicvaluechanged'));
        },
        /** Sends [delay, characteristic, bytes] rows on the page's own timers. */
        play(rows) {
            const startedAt = Date.now();
            const next = (index) => {
                for (; rows[index] && rows[index][0] <= Date.now() - startedAt; index += 1) {
                    this.notify(rows[index][1], rows[index][2]);
                }
                if (!rows[index]) return;
                setTimeout(() => next(index), rows[index][0] - (Date.now() - startedAt));
            };
            next(0);
        },
        setPodInReach(isInReach) {
            pod.isInReach = isInReach;
            if (!isInReach) pod.gatt.disconnect();
        },
    };
    const bluetooth = {
        getAvailability: async () => isAvailable,
        getDevices: async () => [pod, strap, watch],
        async requestDevice({ filters }) {
            if (window.air.choosesWatch) return watch;
            return filters[0].services[0] === gatt.heartRate.service ? strap : pod;
        },
    };
    Object.defineProperty(navigator, 'bluetooth', { value: bluetooth });
}

export async function scriptBluetooth(page, options = {}) {
    const setup = { gatt: GATT, firmware: '1.3.0', hasForm: true, isAvailable: true, ...options };
    // As text, with the helper that esbuild's output expects, so that scripts can use it too.
    await page.addInitScript(`var __name = (f) => f; (${install})(${JSON.stringify(setup)})`);
}
