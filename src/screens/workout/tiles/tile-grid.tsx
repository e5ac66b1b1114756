import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useTiles } from '@/hooks/use-tiles';
import type { Orientation } from '@/layout/tile-layout';
import { placeTiles, type Size } from '@/layout/tile-placement';
import { LiveTile } from './live-tile';

/** Fills the room that it is given with the runner's tiles. Nothing scrolls. */
export function TileGrid({ orientation }: { orientation: Orientation }) {
    const { theme } = useUnistyles();
    const tiles = useTiles(orientation);
    const [area, setArea] = useState<Size | null>(null);
    const frames = area ? placeTiles(tiles, area, theme.gap(2)) : [];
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
                const frame = frames[index];
                return frame && <LiveTile key={tile.metric} tile={tile} frame={frame} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({ grid: { flex: 1, overflow: 'hidden' } });
