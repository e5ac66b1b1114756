import { clampTo } from './limits';
import { ZONES, type Sample, type Zone, type ZoneSetup, type ZoneTimes } from './types';
import { SECOND_MS } from './units';

/** Zone 1 has no lower bound, so gauges give it this many percent of max heart rate. */
const FIRST_ZONE_SPAN = 10;

/** A rate exactly on a bound is in the higher zone. */
export function zoneOf(hr: number, { maxHr, zoneBounds }: ZoneSetup): Zone {
    return ZONES[zoneBounds.filter((bound) => hr * 100 >= bound * maxHr).length] ?? 5;
}

export function zoneTimesOf(samples: readonly Sample[], setup: ZoneSetup): ZoneTimes {
    const timeIn = (zone: Zone) =>
        samples.filter(({ hr }) => hr !== null && zoneOf(hr, setup) === zone).length * SECOND_MS;
    return [timeIn(1), timeIn(2), timeIn(3), timeIn(4), timeIn(5)];
}

/** Where a rate lies on a gauge of five equal zones, from 0 to 1. */
export function zonePosition(hr: number, setup: ZoneSetup): number {
    const zone = zoneOf(hr, setup);
    const from = setup.zoneBounds[zone - 2] ?? setup.zoneBounds[0] - FIRST_ZONE_SPAN;
    const to = setup.zoneBounds[zone - 1] ?? 100;
    const withinZone = to > from ? ((hr * 100) / setup.maxHr - from) / (to - from) : 1;
    return (zone - 1 + clampTo(withinZone, { min: 0, max: 1 })) / ZONES.length;
}

/** The lowest whole heart rate of zones 2 to 5. */
export function zoneStarts({ maxHr, zoneBounds }: ZoneSetup): number[] {
    return zoneBounds.map((bound) => Math.ceil((bound * maxHr) / 100));
}
