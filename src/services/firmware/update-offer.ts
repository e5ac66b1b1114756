import { type Device } from '@/model/device';
import { compareVersions, parseVersion } from '@/model/firmware-version';
import { batteryObstacle, type UpdateFailure, type UpdateObstacle } from '@/model/firmware';
import type { UpdateOffer } from '@/stores/firmware-store';
import type { BundledImage } from './bundled-images';

export interface EndedUpdate {
    podId: string;
    failure: UpdateFailure | null;
}

export interface UpdateConditions {
    pod: Device | null;
    /** The one made for that pod, whatever its version. */
    image: BundledImage | null;
    /** The pod was told to try the image, and has not had it confirmed since. */
    isUnconfirmed: boolean;
    isConnected: boolean;
    isRunning: boolean;
    isInForeground: boolean;
}

const NO_OFFER = { version: null, isOnTrial: false, obstacle: 'noUpdate', result: null } as const;

export function updateOfferFor(
    conditions: UpdateConditions,
    lastUpdate: EndedUpdate | null,
): UpdateOffer {
    const { pod, image, isUnconfirmed, isConnected } = conditions;
    if (!pod) return { ...NO_OFFER, obstacle: 'noPod' };
    const installed = parseVersion(pod.firmware);
    const bundled = parseVersion(image?.version ?? null);
    if (!image || !installed || !bundled) return NO_OFFER;

    const order = compareVersions(bundled, installed);
    const failure = lastUpdate?.failure;
    // A pod on trial reports the new version already.
    const isOnTrial = order === 0 && isUnconfirmed;
    if (order > 0 || isOnTrial) {
        // A pod that has not come back from its restart may be running either.
        const isOldKept = !isOnTrial && (isConnected || !isUnconfirmed);
        return {
            version: image.version,
            isOnTrial,
            obstacle: obstacleUnder(conditions, isOnTrial),
            result: failure ? { failure, isOldKept } : null,
        };
    }
    const isUpdated = order === 0 && lastUpdate !== null && !failure;
    return { ...NO_OFFER, result: isUpdated ? { updatedTo: image.version } : null };
}

/** What both keeps an upload from starting and ends one that has. */
export function reasonToInterrupt({ isRunning, isInForeground }: UpdateConditions) {
    if (isRunning) return 'running';
    return isInForeground ? null : 'background';
}

/** Whether an update's result is about another pod, or names a cause that is over. */
export function isStale({ podId, failure }: EndedUpdate, { pod, isRunning }: UpdateConditions) {
    if (pod?.id !== podId) return true;
    if (failure === 'battery') return batteryObstacle(pod.battery) === null;
    return failure === 'running' && !isRunning;
}

function obstacleUnder(conditions: UpdateConditions, isOnTrial: boolean): UpdateObstacle | null {
    const noLink = conditions.isConnected ? null : 'notConnected';
    // Confirming is two short requests, and to put it off risks the whole update.
    if (isOnTrial) return noLink;
    const battery = conditions.pod?.battery ?? null;
    return reasonToInterrupt(conditions) ?? noLink ?? batteryObstacle(battery);
}
