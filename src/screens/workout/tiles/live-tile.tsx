import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { useDisplay } from '@/hooks/use-display';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormSupport } from '@/hooks/use-tiles';
import { METRICS, labelOf, unitOf } from '@/format/metric-table';
import type { Tile } from '@/layout/tile-layout';
import type { Frame } from '@/layout/tile-placement';
import { fitParagraph, fitWording } from '@/layout/text-fit';
import { scriptOf } from '@/model/scripts';
import { TileFooter, hasMoreThanUnit } from './tile-footer';
import { measureTile } from './tile-measures';
import { TileValue } from './tile-value';
import { ZoneDial } from './zone-gauges';

/** A tile this much wider than tall is short of height, so its unit joins its label. */
const WIDE_SHAPE = 1.7;
/** No value of three or more characters is taller than this share of its width. */
const TALLEST_VALUE = 0.6;

/** The frame and label of a tile. Its parts follow the run themselves, so this renders rarely. */
export function LiveTile({ tile, frame }: { tile: Tile; frame: Frame }) {
    const display = useDisplay();
    const { t } = display;
    const fontScale = useFontScale();
    const support = useFormSupport();
    const metric = METRICS[tile.metric];
    const message = metric.isForm && support !== 'yes' ? t(`workout:form.${support}`) : null;

    const labels = [labelOf(metric, t), labelOf(metric, t, 'short')];
    const unit = message ? '' : unitOf(metric, display);
    const isWide = frame.width > frame.height * WIDE_SHAPE;
    const hasFooter = !message && tile.style !== 'dial' && (hasMoreThanUnit(tile) || !isWide);
    const script = scriptOf(labels.join(''));
    const { padding, room, captionHeight, captionSize } = measureTile(
        frame,
        hasFooter,
        script,
        fontScale,
    );
    // The same for tiles of one size, so that their captions line up.
    const tallest = room.width * (metric.id === 'hrZone' ? 1 : TALLEST_VALUE);
    const valueRoom = { width: room.width, height: Math.min(room.height, tallest) };
    const wordings = unit && !hasFooter ? labels.map((label) => `${label} · ${unit}`) : labels;

    return (
        <View accessible testID={`tile-${metric.id}`} style={[styles.tile, frame, { padding }]}>
            <View style={[styles.centred, { height: captionHeight }]}>
                <FittedLine color="muted" {...fitWording(wordings, room.width, captionSize)} />
            </View>
            {message ? (
                <FittedLine {...fitParagraph(message, room, captionSize * 1.2)} />
            ) : tile.style === 'dial' ? (
                <ZoneDial room={room} />
            ) : (
                <View style={[styles.centred, { height: valueRoom.height }]}>
                    <TileValue metric={metric} room={valueRoom} />
                </View>
            )}
            {hasFooter && (
                <View style={[styles.centred, { height: captionHeight }]}>
                    <TileFooter tile={tile} width={room.width} largest={captionSize} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    tile: {
        position: 'absolute',
        justifyContent: 'center',
        borderRadius: theme.gap(5),
        backgroundColor: theme.colors.card,
        // A browser then lays out and paints only the tile that changed.
        _web: { contain: 'strict' },
    },
    centred: { justifyContent: 'center' },
}));
