import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { useColors } from '@/hooks/use-colors';

const SCENES = { fitting: Fitting, waking: Waking, pairing: Pairing, training: Training };
export type Scene = keyof typeof SCENES;

/** A line drawing on a card. It is decoration: the words beside it say the same. */
export function Illustration({ scene, height }: { scene: Scene; height: number }) {
    const Drawing = SCENES[scene];
    const { text } = useColors();
    return (
        <View aria-hidden style={styles.card}>
            <Svg width="100%" height={height} viewBox="0 0 240 160">
                <G
                    fill="none"
                    stroke={text}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                >
                    <Drawing />
                </G>
            </Svg>
        </View>
    );
}

/** Drawn around the origin, and put in place by its transform. */
function Pod({ transform }: { transform: string }) {
    const { accent, onFill } = useColors();
    return (
        <G transform={transform}>
            <Rect x={-20} y={-12} width={40} height={24} rx={12} fill={accent} />
            <Circle cx={7} cy={0} r={3} fill={onFill} stroke="none" />
        </G>
    );
}

function Fitting() {
    const { raised, card, highlight } = useColors();
    return (
        <>
            <Path
                d="M26 120 C20 96 24 72 32 56 C46 72 72 74 84 46 L98 46 C112 68 150 88 186 96 C206 100 216 108 216 120 Z"
                fill={raised}
            />
            <Path
                d="M22 120 H218 C218 132 206 140 188 140 H34 C24 140 20 130 22 120 Z"
                fill={card}
            />
            <Path d="M104 55 L94 67 M116 65 L106 78 M158 88 L151 101 M28 92 C46 94 56 104 58 120" />
            <Pod transform="translate(137 72) rotate(29)" />
            <Path d="M166 20 L151 47 M148 35 L151 47 L163 44" stroke={highlight} />
        </>
    );
}

function Waking() {
    const { highlight, mark } = useColors();
    return (
        <>
            <Path
                d="M58 68 Q46 92 58 116 M42 76 Q35 92 42 108 M182 68 Q194 92 182 116 M198 76 Q205 92 198 108"
                stroke={mark}
            />
            <Pod transform="translate(120 94) rotate(-10) scale(2.1)" />
            <Path d="M116 26 V50 M88 36 L98 55 M144 31 L135 50" stroke={highlight} />
        </>
    );
}

function Pairing() {
    const { raised, highlight } = useColors();
    return (
        <>
            <Pod transform="translate(52 80) scale(1.3)" />
            <Path
                d="M94 70 Q100 80 94 90 M106 62 Q117 80 106 98 M118 54 Q134 80 118 106"
                stroke={highlight}
            />
            <Rect x={146} y={20} width={66} height={120} rx={14} fill={raised} />
            <Path d="M171 30 H187 M167 69 L191 91 L179 102 V58 L191 69 L167 91" />
        </>
    );
}

function Training() {
    const { raised, accent, onFill } = useColors();
    return (
        <>
            <Path
                d="M116 138 C40 90 56 28 92 28 C104 28 112 34 116 44 C120 34 128 28 140 28 C176 28 192 90 116 138 Z"
                fill={raised}
            />
            <Path d="M82 78 H100 L108 62 L122 96 L130 78 H150" />
            <Circle cx={166} cy={114} r={20} fill={accent} />
            <Path d="M166 113 V124 M166 104 V105" stroke={onFill} strokeWidth={4} />
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        padding: theme.gap(3),
        borderRadius: theme.corner.sheet,
        backgroundColor: theme.colors.card,
    },
}));
