import Svg, { G, Line, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
// By their own paths, since the package's root brings every other kind of chart along.
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { clampTo } from '@/running/limits';
import { momentOf, type Series, type SeriesKey } from '@/running/summary/series';

/** The inset is half a label's height, so that the top and bottom labels sit on their lines. */
export const PLOT = { height: 124, inset: 8 };
const GRID_LINES = [PLOT.inset, PLOT.height / 2, PLOT.height - PLOT.inset];

interface SeriesPlotProps {
    seriesKey: SeriesKey;
    series: Series;
    width: number;
    activeMs: number;
    stepMs: number;
}

/** The line itself. It takes nothing that a touch changes, so reading a chart never redraws it. */
export function SeriesPlot({ seriesKey, series, width, activeMs, stepMs }: SeriesPlotProps) {
    const { theme } = useUnistyles();
    const { points, scale } = series;
    const data = points.map((value, index) => ({
        x: momentOf(index, stepMs),
        // Victory breaks the line at a null.
        y: value === null ? null : clampTo(value, scale),
    }));
    return (
        <Svg width={width} height={PLOT.height} pointerEvents="none">
            {GRID_LINES.map((y) => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={theme.colors.raised} />
            ))}
            <VictoryLine
                standalone={false}
                groupComponent={<G />}
                data={data}
                width={width}
                height={PLOT.height}
                padding={{ top: PLOT.inset, bottom: PLOT.inset }}
                domain={{ x: [0, activeMs], y: [scale.min, scale.max] }}
                dataComponent={<Curve pathComponent={<Trace ink={theme.series[seriesKey]} />} />}
            />
        </Svg>
    );
}

/** Takes only the shape from Victory, whose own path passes on props that a browser rejects. */
function Trace({ d, ink }: { d?: string; ink: string }) {
    return (
        <Path
            d={d}
            stroke={ink}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
        />
    );
}
