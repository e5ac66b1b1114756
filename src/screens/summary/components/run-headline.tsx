import Check from 'lucide-react-native/icons/check';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { PillButton } from '@/components/primitives/pill-button';
import { Tappable } from '@/components/primitives/tappable';
import { useDisplay } from '@/hooks/use-display';
import { dateText } from '@/format/dates';
import { METRICS, textOf, textWithUnit, unitOf } from '@/format/metric-table';
import { localStart } from '@/model/calendar';
import { canMatch } from '@/running/summary/correction';
import type { Workout } from '@/running/types';
import { MatchDialog } from './match-dialog';
import { RenameDialog } from './rename-dialog';

export function RunHeadline({ workout }: { workout: Workout }) {
    const display = useDisplay();
    const { t } = display;
    const [asking, setAsking] = useState<'rename' | 'match' | null>(null);
    const close = () => setAsking(null);
    const isMatched = workout.treadmillDistanceM !== null;
    const distance = textWithUnit(METRICS.distance, workout.podDistanceM, display);
    return (
        <View style={styles.headline}>
            <Tappable style={styles.name} onPress={() => setAsking('rename')}>
                <AppText testID="summary-name" variant="figure" color="onFill">
                    {workout.name}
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
            {canMatch(workout) && (
                <PillButton
                    testID="match"
                    size="small"
                    look="tinted"
                    icon={isMatched ? Check : Ruler}
                    label={
                        isMatched
                            ? t('summary:match.done', { distance })
                            : t('summary:match.action')
                    }
                    onPress={() => setAsking('match')}
                />
            )}
            {asking === 'rename' && <RenameDialog workout={workout} onClose={close} />}
            {asking === 'match' && <MatchDialog workout={workout} onClose={close} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    headline: { alignItems: 'flex-start' },
    name: { alignSelf: 'stretch' },
    distance: { flexDirection: 'row', alignItems: 'baseline', gap: theme.gap(2) },
}));
