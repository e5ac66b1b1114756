import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useAppStatus } from '@/hooks/use-stores';
import { logError } from '@/model/log-error';

const TAG = 'workout';
/** A browser may refuse, and the run goes on regardless. */
const refused = (error: unknown) => logError('keeping the screen on', error);

/** Asks again on each return to the app, since a browser lets go when its tab is hidden. */
export function useScreenAwake(): void {
    const isInForeground = useAppStatus((status) => status.isInForeground);
    useEffect(() => {
        if (!isInForeground) return;
        activateKeepAwakeAsync(TAG).catch(refused);
        return () => void deactivateKeepAwake(TAG).catch(refused);
    }, [isInForeground]);
}
