import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { NO_VALUE } from '@/format/durations';
import type { Metric } from '@/format/metric-table';
import { useRunState } from '@/hooks/use-stores';
import { VALUE_LEADING, VALUE_TRACKING, valueEms } from '@/layout/text-fit';
import { scriptOf } from '@/model/scripts';
import { LiveText, useLiveShape } from '../use-live';

/** From the first hour the seconds are set this small, so that the other digits keep their size. */
const SMALL_SECONDS = 0.41;
const WITH_HOURS = /:.*:/;
const withoutSeconds = (time: string) => time.slice(0, time.lastIndexOf(':'));
const secondsOf = (time: string) => time.slice(time.lastIndexOf(':'));

interface TileValueProps {
    metric: Metric;
    digitSize: number;
    /** A value that is longer than usual, such as 100 km, shrinks to fit this. */
    width: number;
}

export function TileValue({ metric, digitSize, width }: TileValueProps) {
    const shape = useLiveShape(metric);
    const isDimmed = useRunState(
        ({ phase, view }) =>
            phase !== 'running' || (metric.needs === 'hrMonitor' && !!view?.isHrHeld),
    );
    const hasHours = WITH_HOURS.test(shape);
    const ems = hasHours
        ? valueEms(withoutSeconds(shape)) + valueEms(secondsOf(shape)) * SMALL_SECONDS
        : valueEms(shape);
    // A tile's edges are rounded to whole points, which must not shrink its digits.
    const fontSize = Math.min(digitSize, (width + 1) / ems);
    const secondsSize = fontSize * SMALL_SECONDS;
    return (
        <FittedLine
            testID="value"
            text={shape}
            fontSize={fontSize}
            leading={VALUE_LEADING[scriptOf(shape)]}
            tracking={VALUE_TRACKING}
            weight="heavy"
            color={isDimmed || shape === (metric.blank ?? NO_VALUE) ? 'muted' : 'text'}
        >
            <LiveText metric={metric} reshape={hasHours ? withoutSeconds : undefined} />
            {hasHours && (
                <Text
                    style={[
                        styles.seconds,
                        { fontSize: secondsSize, letterSpacing: secondsSize * VALUE_TRACKING },
                    ]}
                >
                    <LiveText metric={metric} reshape={secondsOf} />
                </Text>
            )}
        </FittedLine>
    );
}

// A browser would otherwise make the line taller for the small digits.
const styles = StyleSheet.create({ seconds: { _web: { lineHeight: 0 } } });
