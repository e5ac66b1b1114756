import { G, Path } from 'react-native-svg';
// By their own paths, since the package's root brings every other kind of chart along.
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import type { Plot } from './chart-frame';

export interface LinePoint {
    x: number;
    /** Null breaks the line. */
    y: number | null;
}

interface Stroke {
    ink: string;
    thickness?: number;
}

export function ChartLine({
    plot,
    points,
    ...stroke
}: { plot: Plot; points: LinePoint[] } & Stroke) {
    const [x, y] = [plot.xAxis.range, plot.yAxis.range];
    return (
        <VictoryLine
            standalone={false}
            groupComponent={<G />}
            data={points}
            width={plot.width}
            height={plot.height}
            padding={0}
            domain={{ x: [x.min, x.max], y: [y.min, y.max] }}
            dataComponent={<Curve pathComponent={<Trace {...stroke} />} />}
        />
    );
}

/** Takes only the shape from Victory, whose own path passes on props that a browser rejects. */
function Trace({ d, ink, thickness = 2 }: { d?: string } & Stroke) {
    return (
        <Path
            d={d}
            stroke={ink}
            strokeWidth={thickness}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
        />
    );
}
