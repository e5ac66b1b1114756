import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usualText } from '@/format/form-text';
import { clampTo, type Range } from '@/running/limits';

/** The track reaches this far beyond the usual range on each side, or its width if that is more. */
const MARGIN_MS = 15;

interface UsualBandProps {
    usual: Range;
    value: number | null;
    height: number;
}

/** The runner's usual range on a track, with a dot for now. It has no good end and no bad one. */
export function UsualBand({ usual, value, height }: UsualBandProps) {
    const { t } = useTranslation();
    const margin = Math.max(MARGIN_MS, usual.max - usual.min);
    const track = { min: usual.min - margin, max: usual.max + margin };
    const percent = (ms: number) =>
        (100 * (clampTo(ms, track) - track.min)) / (track.max - track.min);
    const dotSize = height * 0.7;
    const dot = { width: dotSize, height: dotSize, marginLeft: -dotSize / 2 };
    // Its round ends lie outside the range, so a dot on either limit is still inside.
    const band = {
        height,
        left: `${percent(usual.min)}%`,
        right: `${100 - percent(usual.max)}%`,
        marginHorizontal: -height / 2,
    } as const;
    return (
        <View
            testID="usual-band"
            role="img"
            aria-label={usualText(usual, t)}
            style={{ height, marginHorizontal: height / 2, justifyContent: 'center' }}
        >
            <View style={[styles.track, { height: height / 3 }]} />
            <View style={[styles.band, band]} />
            {value !== null && <View style={[styles.dot, dot, { left: `${percent(value)}%` }]} />}
        </View>
    );
}

const styles = StyleSheet.create(({ colors, corner }) => {
    const part = { position: 'absolute', borderRadius: corner.pill } as const;
    return {
        track: { ...part, left: 0, right: 0, backgroundColor: colors.line },
        band: { ...part, backgroundColor: colors.mark },
        dot: { ...part, backgroundColor: colors.text },
    };
});
