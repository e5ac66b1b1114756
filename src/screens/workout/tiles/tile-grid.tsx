import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { tileShape } from '@/components/tile-shape';
import { useDisplay } from '@/hooks/use-display';
import { useFontScale } from '@/hooks/use-font-scale';
import { useTiles } from '@/hooks/use-tiles';
import type { Size } from '@/layout/size';
import type { Orientation } from '@/layout/tile-layout';
import { placeTiles } from '@/layout/tile-placement';
import { LiveTile } from './live-tile';

/** Fills the room that it is given with the runner's tiles. Nothing scrolls. */
export function TileGrid({ orientation }: { orientation: Orientation }) {
    const display = useDisplay();
    const fontScale = useFontScale();
    const tiles = useTiles(orientation);
    const [area, setArea] = useState<Size | null>(null);
    const shapes = tiles.map((tile) => tileShape(tile, display));
    const places = area ? placeTiles(shapes, area, fontScale) : [];
    return (
        <View
            testID="tiles"
            style={styles.grid}
            onLayout={({ nativeEvent: { layout } }) => {
                // A covered screen has no size in a browser.
                if (layout.width > 0) setArea(layout);
            }}
        >
            {tiles.map((tile, index) => {
                const placed = places[index];
                return placed && <LiveTile key={tile.metric} tile={tile} placed={placed} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({ grid: { flex: 1, overflow: 'hidden' } });
