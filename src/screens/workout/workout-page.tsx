import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DarkStatusBar } from '@/components/dark-status-bar';
import { useRunState } from '@/hooks/use-stores';
import type { Orientation } from '@/layout/tile-layout';
import { PauseControl } from './components/pause-control';
import { StatusLine } from './components/status-line';
import { STOP_SIZE, StopControl } from './components/stop-control';
import { StopDialogs } from './components/stop-dialogs';
import { TurnControl } from './components/turn-control';
import { TurnableScreen } from './components/turnable-screen';
import { WorkoutHeader } from './components/workout-header';
import { TileGrid } from './tiles/tile-grid';
import { useScreenAwake } from './use-screen-awake';
import { useStopping } from './use-stopping';

/** A view of the run and its controls. The run itself lives outside, so leaving never ends it. */
export function WorkoutPage() {
    const isOver = useRunState(({ phase }) => phase === 'idle');
    const savedId = useRunState(({ isSaved, header }) => (isSaved ? header?.id : undefined));
    useFocusEffect(
        useCallback(() => {
            if (!isOver) return;
            if (savedId) router.replace(`/runs/${savedId}`);
            else router.dismissTo('/');
        }, [isOver, savedId]),
    );
    if (isOver) return null;
    return (
        <TurnableScreen>
            {(orientation, turn) => <Dashboard orientation={orientation} onTurn={turn} />}
        </TurnableScreen>
    );
}

function Dashboard({ orientation, onTurn }: { orientation: Orientation; onTurn: () => void }) {
    const stopping = useStopping();
    useScreenAwake();
    const isLandscape = orientation === 'landscape';
    return (
        <View testID="workout" style={styles.screen}>
            <DarkStatusBar />
            <WorkoutHeader
                orientation={orientation}
                status={<StatusLine isHinting={stopping.step === 'hint'} />}
            />
            <View style={[styles.body, isLandscape && styles.sideBySide]}>
                <TileGrid orientation={orientation} />
                <View style={[styles.controls, !isLandscape && styles.sideBySide]}>
                    <TurnControl onPress={onTurn} />
                    <PauseControl isUpright={isLandscape} />
                    <StopControl
                        onHeld={stopping.stop}
                        onTapped={stopping.hint}
                        onActivated={stopping.confirm}
                    />
                </View>
            </View>
            <StopDialogs {...stopping} />
        </View>
    );
}

const styles = StyleSheet.create((theme, { insets }) => ({
    screen: { flex: 1, backgroundColor: theme.colors.ground, userSelect: 'none' },
    body: {
        flex: 1,
        gap: theme.gap(2),
        paddingTop: theme.gap(2),
        paddingLeft: Math.max(insets.left, theme.gap(2)),
        paddingRight: Math.max(insets.right, theme.gap(2)),
        paddingBottom: Math.max(insets.bottom, theme.gap(2)),
    },
    sideBySide: { flexDirection: 'row' },
    controls: { gap: theme.gap(2), minWidth: STOP_SIZE },
}));
