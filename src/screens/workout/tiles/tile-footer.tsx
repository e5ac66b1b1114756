import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { useDisplay } from '@/hooks/use-display';
import { METRICS, unitOf, type Metric } from '@/format/metric-table';
import type { Tile } from '@/layout/tile-layout';
import { fitWording } from '@/layout/text-fit';
import { useLive, useLiveShape } from '../use-live';
import { StrikeMarker, UsualGauge } from './form-gauges';
import { LiveLine } from './live-line';
import { ZoneBar } from './zone-gauges';

interface FooterProps {
    tile: Tile;
    width: number;
    /** The size of its text, which sets the height of a gauge too. */
    largest: number;
}

const GAUGE_SHARE = 0.75;
const AVERAGE_PACE: Metric = { ...METRICS.pace, valueIn: (view) => view.avgSpeedMps };

export function hasMoreThanUnit({ metric, style }: Tile): boolean {
    return metric === 'pace' || metric === 'cadence' || style === 'bar' || !!METRICS[metric].isForm;
}

/** The line under a value: its unit, and whatever else goes with that metric. */
export function TileFooter(props: FooterProps) {
    const { metric, style } = props.tile;
    if (metric === 'pace') return <AveragePace {...props} />;
    if (metric === 'cadence') return <Stride {...props} />;
    if (METRICS[metric].isForm) return <FormFooter {...props} />;
    if (style !== 'bar') return <Unit {...props} />;
    return (
        <View style={styles.gauge}>
            <ZoneBar height={props.largest * GAUGE_SHARE} />
        </View>
    );
}

function AveragePace(props: FooterProps) {
    const { t } = useDisplay();
    const value = useLiveShape(AVERAGE_PACE);
    const notes = [t('workout:average', { value }), t('workout:averageShort', { value })];
    return <Note {...props} metric={AVERAGE_PACE} shape={value} notes={notes} />;
}

function Stride(props: FooterProps) {
    const display = useDisplay();
    const shape = useLiveShape(METRICS.stride);
    const value = `${shape} ${unitOf(METRICS.stride, display)}`;
    const notes = [display.t('workout:stride', { value }), value];
    return <Note {...props} metric={METRICS.stride} shape={shape} notes={notes} />;
}

interface NoteProps extends FooterProps {
    metric: Metric;
    shape: string;
    /** Ways to word it, the fullest first. */
    notes: string[];
}

/** The unit, then the fullest note that fits. Short of room, the unit is the last to go. */
function Note({ tile, width, largest, notes, ...live }: NoteProps) {
    const unit = unitOf(METRICS[tile.metric], useDisplay());
    const wordings = [...notes.map((note) => `${unit} · ${note}`), ...notes.slice(-1)];
    return (
        <LiveLine testID="note" color="muted" {...live} {...fitWording(wordings, width, largest)} />
    );
}

function Unit({ tile, width, largest }: FooterProps) {
    const unit = unitOf(METRICS[tile.metric], useDisplay());
    if (unit === '') return null;
    return <FittedLine testID="note" color="muted" {...fitWording([unit], width, largest)} />;
}

function FormFooter(props: FooterProps) {
    const { tile, width, largest } = props;
    const { t } = useDisplay();
    const isWalking = useLive((view) => view.isWalking);
    const height = largest * GAUGE_SHARE;
    if (isWalking) {
        const walking = fitWording([t('workout:form.walking')], width, largest);
        return <FittedLine testID="note" color="muted" {...walking} />;
    }
    return (
        <View style={styles.gauge}>
            {tile.metric === 'footStrike' ? (
                <StrikeMarker height={height} />
            ) : (
                <>
                    <UsualGauge
                        figure={tile.metric === 'legSwing' ? 'legSwingMs' : 'gctMs'}
                        height={height}
                    />
                    <Unit {...props} width={width / 2} />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    gauge: {
        width: '86%',
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.gap(0.5),
    },
}));
