import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { orientationOf } from '@/layout/tile-layout';
import type { TurnableScreenProps } from './turnable-screen';

/** A page cannot turn the display, so it turns what is drawn on it, until the phone itself turns. */
export function TurnableScreen({ children }: TurnableScreenProps) {
    const { width, height } = useWindowDimensions();
    const display = orientationOf({ width, height });
    const [turnedOn, setTurnedOn] = useState<typeof display | null>(null);
    const isTurned = turnedOn === display;
    if (turnedOn && !isTurned) setTurnedOn(null);
    const size = isTurned ? { width: height, height: width } : { width, height };
    return (
        <View
            style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
        >
            <View style={[size, isTurned && { transform: [{ rotate: '90deg' }] }]}>
                {children(orientationOf(size), () => setTurnedOn(isTurned ? null : display))}
            </View>
        </View>
    );
}
