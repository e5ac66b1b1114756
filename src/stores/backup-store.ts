import { createStore } from 'zustand/vanilla';
import type { BackupStep } from '@/model/backup';

export interface BackupStatus {
    /** When the newest backup that this phone knows of was made. */
    lastMadeAt: number | null;
    step: BackupStep | null;
}

export const createBackupStore = () =>
    createStore<BackupStatus>(() => ({ lastMadeAt: null, step: null }));
export type BackupStore = ReturnType<typeof createBackupStore>;
