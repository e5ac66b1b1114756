import { FORM_FIRMWARE, deviceSchema } from '@/model/device';
import { LiveRun } from '@/running/live-run';
import { DEFAULT_ZONE_SETUP } from '@/model/settings';
import { summarise } from '@/running/summary/summarise';
import type { RunEvent, RunHeader, PodSample } from '@/running/types';
import { HrSource } from '@/sensors/hr-source';
import { PodSource } from '@/sensors/pod-source';
import { GATT } from '@/sensors/protocol/identifiers';
import { SimulatedRadio } from '@/sensors/simulated/simulated-radio';
import { VirtualDevice } from '@/sensors/simulated/virtual-device';
import { ManualClock } from './manual-clock';
import type { LogRow } from './packet-log';

const silentDevice = (id: string) => new VirtualDevice({ id, name: id, rssi: null, services: [] });

/** Sends a log's bytes through the radio, sources and workout code that the phone uses. */
export function replayLog(name: string, rows: LogRow[], onClockSetBack?: (row: LogRow) => void) {
    const clock = new ManualClock();
    const pod = silentDevice('pod').offer(GATT.runningSpeed).offer(GATT.form);
    const strap = silentDevice('strap').offer(GATT.heartRate);
    const radio = new SimulatedRadio(clock, [pod, strap]);
    const header: RunHeader = {
        id: name,
        name,
        startedAt: 0,
        utcOffsetMin: 0,
        isDemo: false,
        zoneSetup: DEFAULT_ZONE_SETUP,
        podId: pod.advert.id,
        podFactor: 1,
    };
    const run = new LiveRun(0, header);
    const apply = (event: RunEvent) => run.apply(event);

    const known = deviceSchema.parse({ id: 'pod', kind: 'pod', firmware: FORM_FIRMWARE.join('.') });
    const podSource = new PodSource(clock, () => known);
    const hrSource = new HrSource(clock);
    let packetsTaken = 0;
    podSource.facts.add((facts) => Object.assign(known, facts));
    podSource.readings.add((reading) => {
        packetsTaken += 1;
        apply(reading);
    });
    hrSource.readings.add(apply);
    podSource.follow(radio, pod.advert.id, pod.accept());
    hrSource.follow(radio, strap.advert.id, strap.accept());

    const shownSpeedMps: number[] = [];
    let lastRowMs = 0;
    let isStopped = false;
    for (const row of rows) {
        const takenBefore = packetsTaken;
        if (!isStopped) {
            if (row.tMs < lastRowMs) onClockSetBack?.(row);
            clock.skip(Math.max(0, row.tMs - lastRowMs));
            lastRowMs = row.tMs;
            if (row.source === 'pod') pod.notify(GATT.runningSpeed, row.bytes);
            else if (row.source === 'form') pod.notify(GATT.form, row.bytes);
            else if (row.source === 'hr') strap.notify(GATT.heartRate, row.bytes);
            else if (row.source === 'stop') isStopped = true;
            else apply({ kind: row.source, tMs: clock.now() });
        }
        if (row.source !== 'pod') continue;
        const shown = packetsTaken > takenBefore ? run.view().speedMps : null;
        shownSpeedMps.push(shown ?? shownSpeedMps.at(-1) ?? 0);
    }
    apply({ kind: 'tick', tMs: clock.now() });

    const samples: PodSample[] = run.recorder.drainSamples();
    const ending = { endedAt: clock.now(), treadmillDistanceM: null };
    const { workout, analysis } = summarise(
        { ...header, ...run.recorder.totals(), ...ending },
        samples,
    );
    return {
        // The specification's name for the peak.
        workout: { ...workout, maxHr: workout.peakHr },
        kmSplitsMs: analysis.splits.km.filter((split) => split.isWhole).map((s) => s.activeMs),
        shownSpeedMps,
        contactDriftMs: analysis.drift?.gctMs ?? null,
    };
}
