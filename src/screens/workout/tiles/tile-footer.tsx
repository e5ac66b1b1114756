import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { useDisplay } from '@/hooks/use-display';
import { METRICS, unitOf } from '@/metrics/metric-table';
import type { Tile } from '@/running/tile-layout';
import { fitWording } from '@/theme/text-fit';
import { useLive, useLiveText } from '../use-live';
import { StrikeMarker, UsualGauge } from './form-gauges';
import { ZoneBar } from './zone-gauges';

interface FooterProps {
    tile: Tile;
    width: number;
    /** The size of its text, which sets the height of a gauge too. */
    largest: number;
}

const GAUGE_SHARE = 0.75;

export function hasMoreThanUnit({ metric, style }: Tile): boolean {
    return metric === 'pace' || metric === 'cadence' || style === 'bar' || !!METRICS[metric].isForm;
}

/** The line under a value: its unit, and whatever else goes with that metric. */
export function TileFooter(props: FooterProps) {
    const { metric, style } = props.tile;
    if (metric === 'pace') return <AveragePace {...props} />;
    if (metric === 'cadence') return <Stride {...props} />;
    if (METRICS[metric].isForm) return <FormFooter {...props} />;
    if (style !== 'bar') return <Caption {...props} />;
    return (
        <View style={styles.gauge}>
            <ZoneBar height={props.largest * GAUGE_SHARE} />
        </View>
    );
}

function AveragePace(props: FooterProps) {
    const { t } = useDisplay();
    const value = useLiveText(METRICS.pace, (view) => view.avgSpeedMps);
    const notes = [t('workout:average', { value }), t('workout:averageShort', { value })];
    return <Caption {...props} notes={notes} />;
}

function Stride(props: FooterProps) {
    const display = useDisplay();
    const value = `${useLiveText(METRICS.stride)} ${unitOf(METRICS.stride, display)}`;
    return <Caption {...props} notes={[display.t('workout:stride', { value }), value]} />;
}

/** The unit, then the fullest note that fits. Short of room, the unit is the last to go. */
function Caption({ tile, width, largest, notes }: FooterProps & { notes?: string[] }) {
    const unit = unitOf(METRICS[tile.metric], useDisplay());
    const wordings = notes
        ? [...notes.map((note) => `${unit} · ${note}`), ...notes.slice(-1)]
        : [unit];
    if (unit === '') return null;
    return <FittedLine testID="note" color="muted" {...fitWording(wordings, width, largest)} />;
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
                    <Caption {...props} width={width / 2} />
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
