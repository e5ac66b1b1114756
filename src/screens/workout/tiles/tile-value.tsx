import { useTranslation } from 'react-i18next';
import { useRunState } from '@/hooks/use-stores';
import type { Metric } from '@/format/metric-table';
import type { Size } from '@/layout/tile-placement';
import { STRIKES } from '@/running/types';
import { sizeToFit } from '@/layout/text-fit';
import { scriptOf } from '@/model/scripts';
import { useLiveShape } from '../use-live';
import { LiveLine } from './live-line';
import { VALUE_LEADING } from './tile-measures';

/** A metric's value, as large as its room allows. Its size holds still while the value moves. */
export function TileValue({ metric, room }: { metric: Metric; room: Size }) {
    const { t } = useTranslation();
    const shape = useLiveShape(metric);
    const isRunning = useRunState(({ phase }) => phase === 'running');
    const usualTexts =
        metric.id === 'footStrike'
            ? STRIKES.map((strike) => t(`metrics:strike.${strike}`))
            : [metric.widest];
    const leading = VALUE_LEADING[scriptOf(usualTexts.join(''))];
    const sizes = [shape, ...usualTexts].map((each) => sizeToFit(each, room.width));
    return (
        <LiveLine
            testID="value"
            metric={metric}
            shape={shape}
            text={shape}
            fontSize={Math.min(room.height / leading, ...sizes)}
            leading={leading}
            weight="heavy"
            color={isRunning ? 'text' : 'muted'}
        />
    );
}
