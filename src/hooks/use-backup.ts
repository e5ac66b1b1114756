import { useQuery } from '@tanstack/react-query';
import { runtime } from '@/runtime';
import { storeHook } from './use-stores';

export const useBackup = storeHook(runtime.stores.backup);

export const runsInNoBackupQuery = {
    queryKey: ['inNoBackup'],
    queryFn: () => runtime.backups.runsInNoBackup(),
};

export function useRunsInNoBackup() {
    return useQuery(runsInNoBackupQuery);
}
