import { OrientationLock, lockAsync, unlockAsync } from 'expo-screen-orientation';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { orientationOf, type Orientation } from '@/layout/tile-layout';

export interface TurnableScreenProps {
    children: (orientation: Orientation, turn: () => void) => ReactNode;
}

/** A tablet that shares its screen refuses, and then simply stays as it is. */
const stayPut = () => undefined;

/** Follows the phone, rotation lock included, until `turn` overrides it for this screen. */
export function TurnableScreen({ children }: TurnableScreenProps) {
    const orientation = orientationOf(useWindowDimensions());
    useEffect(() => () => void unlockAsync().catch(stayPut), []);
    const other =
        orientation === 'portrait' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP;
    return children(orientation, () => void lockAsync(other).catch(stayPut));
}
