import { useKeepAwake } from 'expo-keep-awake';
import { useFirmware } from '@/hooks/use-stores';

/** A display that locked by itself would stop a firmware update, whichever screen is open. */
export function AwakeWhileUpdating() {
    const isUpdating = useFirmware(({ progress }) => progress !== null);
    return isUpdating ? <Awake /> : null;
}

function Awake() {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}
