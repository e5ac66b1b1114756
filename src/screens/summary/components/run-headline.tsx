import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { Tappable } from '@/components/primitives/tappable';
import { useDisplay } from '@/hooks/use-display';
import { dateText } from '@/format/dates';
import { METRICS, textOf, unitOf } from '@/format/metric-table';
import { runName } from '@/format/run-name';
import { localStart } from '@/model/calendar';
import type { Workout } from '@/running/types';
import { RenameDialog } from './rename-dialog';
import { RunCorrections } from './run-corrections';

export function RunHeadline({ workout }: { workout: Workout }) {
    const display = useDisplay();
    const { t } = display;
    const [asking, setAsking] = useState<'rename' | null>(null);
    const close = () => setAsking(null);
    return (
        <View style={styles.headline}>
            <Tappable style={styles.name} onPress={() => setAsking('rename')}>
                <AppText testID="summary-name" variant="figure" color="onFill">
                    {runName(workout, t)}
                </AppText>
                <AppText variant="note" color="onFill">
                    {dateText(localStart(workout), 'withTime', t)}
                </AppText>
            </Tappable>
            <View accessible style={styles.distance}>
                <AppText testID="summary-distance" variant="hero" color="onFill">
                    {textOf(METRICS.distance, workout.distanceM, display)}
                </AppText>
                <AppText variant="figure" color="onFill">
                    {unitOf(METRICS.distance, display)}
                </AppText>
            </View>
            <RunCorrections workout={workout} />
            {asking === 'rename' && <RenameDialog workout={workout} onClose={close} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    headline: { alignItems: 'flex-start' },
    name: { alignSelf: 'stretch' },
    distance: { flexDirection: 'row', alignItems: 'baseline', gap: theme.gap(2) },
}));
