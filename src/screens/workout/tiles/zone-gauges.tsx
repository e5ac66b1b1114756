import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { DIAL_EMS } from '@/components/tile-shape';
import { METRICS } from '@/format/metric-table';
import { ZONE_COLORS } from '@/theme/tokens';
import { useLive } from '../use-live';
import { TileValue } from './tile-value';

const ZONE_SHARE = 1 / ZONE_COLORS.length;
/** Each colour twice, at both ends of its zone, with a short blend between neighbours. */
const BAR_COLORS = ZONE_COLORS.flatMap((color) => [color, color]) as [string, string, ...string[]];
const BAR_STOPS = ZONE_COLORS.flatMap((_, index) => [
    index * ZONE_SHARE + 0.01,
    (index + 1) * ZONE_SHARE - 0.01,
]) as [number, number, ...number[]];

export function ZoneBar({ height }: { height: number }) {
    const position = useLive((view) => view.zonePosition);
    const knob = height * 1.4;
    return (
        <View aria-hidden testID="zone-bar" style={styles.bar}>
            <LinearGradient
                colors={BAR_COLORS}
                locations={BAR_STOPS}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={{ height, borderRadius: height / 2 }}
            />
            {position !== null && (
                <View
                    style={[
                        styles.knob,
                        { width: knob, height: knob, marginLeft: -knob / 2 },
                        { left: `${position * 100}%` },
                    ]}
                />
            )}
        </View>
    );
}

/** The dial is drawn in a square of 100, and leaves out the bottom of it. */
const DIAL = { sweep: 240, radius: 43, stroke: 10, gapDegrees: 1.5 };
const NEEDLE_MS = 300;

function zoneArc(index: number): string {
    const point = (share: number, inset: number) => {
        const radians = (((share - 0.5) * DIAL.sweep + inset) * Math.PI) / 180;
        return `${50 + DIAL.radius * Math.sin(radians)} ${50 - DIAL.radius * Math.cos(radians)}`;
    };
    const from = point(index * ZONE_SHARE, DIAL.gapDegrees);
    const to = point((index + 1) * ZONE_SHARE, -DIAL.gapDegrees);
    return `M ${from} A ${DIAL.radius} ${DIAL.radius} 0 0 1 ${to}`;
}

export function ZoneDial({ digitSize }: { digitSize: number }) {
    const size = digitSize * DIAL_EMS.width;
    const height = digitSize * DIAL_EMS.height;
    return (
        <View testID="zone-dial" style={[styles.dial, { width: size, height }]}>
            <View aria-hidden style={styles.face}>
                <Svg
                    width={size}
                    height={height}
                    viewBox={`0 0 100 ${(100 * DIAL_EMS.height) / DIAL_EMS.width}`}
                >
                    {ZONE_COLORS.map((color, index) => (
                        <Path
                            key={color}
                            d={zoneArc(index)}
                            stroke={color}
                            strokeWidth={DIAL.stroke}
                            fill="none"
                        />
                    ))}
                </Svg>
                <Needle size={size} />
            </View>
            <TileValue metric={METRICS.hrZone} digitSize={digitSize} width={digitSize} />
        </View>
    );
}

function Needle({ size }: { size: number }) {
    const position = useLive((view) => view.zonePosition);
    const degrees = useSharedValue(-DIAL.sweep / 2);
    const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
    useEffect(() => {
        if (position === null) return;
        degrees.set(withTiming((position - 0.5) * DIAL.sweep, { duration: NEEDLE_MS }));
    }, [degrees, position]);

    const knob = (size * (50 - DIAL.radius) * 2) / 100;
    const arm = {
        position: 'absolute',
        left: (size - knob) / 2,
        width: knob,
        height: size,
    } as const;
    return (
        <Animated.View style={[arm, turn]}>
            {position !== null && <View style={[styles.knob, { width: knob, height: knob }]} />}
        </Animated.View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: { width: '80%', alignSelf: 'center', justifyContent: 'center' },
    knob: {
        position: 'absolute',
        borderRadius: theme.corner.pill,
        borderWidth: 2,
        borderColor: theme.colors.card,
        backgroundColor: theme.colors.text,
    },
    dial: { alignSelf: 'center', justifyContent: 'flex-end' },
    face: { position: 'absolute', top: 0 },
}));
