import { createStore } from 'zustand/vanilla';
import type { UpdateFailure, UpdateObstacle, UpdateProgress } from '@/model/firmware';

export interface UpdateOffer {
    /** The bundled version that the paired pod can be updated to. */
    version: string | null;
    obstacle: UpdateObstacle | null;
    /** How the last update of this pod ended. A pod on trial runs new firmware, unconfirmed. */
    result: { updatedTo: string } | { failure: UpdateFailure; isOnTrial: boolean } | null;
}

export interface FirmwareState extends UpdateOffer {
    /** Set while an update is under way. */
    progress: UpdateProgress | null;
}

export const createFirmwareStore = () =>
    createStore<FirmwareState>(() => ({
        version: null,
        obstacle: 'noPod',
        result: null,
        progress: null,
    }));
