import { FittedLine, type FittedLineProps } from '@/components/primitives/fitted-line';
import type { Metric } from '@/format/metric-table';
import { useLiveText } from '../use-live';

interface LiveLineProps extends FittedLineProps {
    metric: Metric;
    /** From `useLiveShape`. Where it stands in the text, the live value is shown. */
    shape: string;
}

/** A fitted line with a live value in it. A packet renders the digits, and not the line. */
export function LiveLine({ metric, shape, ...line }: LiveLineProps) {
    const at = line.text.lastIndexOf(shape);
    return (
        <FittedLine {...line}>
            {line.text.slice(0, at)}
            <LiveValue metric={metric} />
            {line.text.slice(at + shape.length)}
        </FittedLine>
    );
}

function LiveValue({ metric }: { metric: Metric }) {
    return useLiveText(metric);
}
