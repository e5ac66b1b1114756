import { compareVersions, parseVersion, type Device } from '@/model/device';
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
    isConnected: boolean;
    isRunning: boolean;
    isInForeground: boolean;
    lastUpdate: EndedUpdate | null;
}

export function updateOfferFor(conditions: UpdateConditions): UpdateOffer {
    const { pod, image, lastUpdate } = conditions;
    const installed = parseVersion(pod?.firmware ?? null);
    const bundled = parseVersion(image?.version ?? null);
    if (!pod || !image || !installed || !bundled)
        return { version: null, obstacle: pod ? 'noUpdate' : 'noPod', result: null };

    const lead = compareVersions(bundled, installed);
    const last = lastUpdate?.podId === pod.id ? lastUpdate : null;
    const failure = last?.failure;
    // A pod on trial reports the new version already, but its update still has to be finished.
    if (lead > 0 || (lead === 0 && failure)) {
        return {
            version: image.version,
            obstacle: obstacleUnder(conditions) ?? batteryObstacle(pod.battery),
            result: failure ? { failure, isOnTrial: lead === 0 } : null,
        };
    }
    const result = last && lead === 0 ? { updatedTo: image.version } : null;
    return { version: null, obstacle: 'noUpdate', result };
}

/** What both keeps an update from starting and ends one that has. */
export function reasonToInterrupt({ isRunning, isInForeground }: UpdateConditions) {
    if (isRunning) return 'running';
    return isInForeground ? null : 'background';
}

function obstacleUnder(conditions: UpdateConditions): UpdateObstacle | null {
    return reasonToInterrupt(conditions) ?? (conditions.isConnected ? null : 'notConnected');
}
