import { createStore } from 'zustand/vanilla';
import type { UpdateFailure, UpdateObstacle, UpdateProgress } from '@/model/firmware';

export interface UpdateOffer {
    /** The bundled version that the paired pod can be updated to. */
    version: string | null;
    /** The pod runs that version unconfirmed, so its next restart would put the old one back. */
    isOnTrial: boolean;
    obstacle: UpdateObstacle | null;
    /** How the last update of this pod ended. `isOldKept` is false when the app cannot tell. */
    result: { updatedTo: string } | { failure: UpdateFailure; isOldKept: boolean } | null;
}

export interface FirmwareState extends UpdateOffer {
    /** Set while an update is under way. */
    progress: UpdateProgress | null;
}

export const createFirmwareStore = () =>
    createStore<FirmwareState>(() => ({
        version: null,
        isOnTrial: false,
        obstacle: 'noPod',
        result: null,
        progress: null,
    }));
