import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDisplay } from '@/hooks/use-display';
import { useRunState } from '@/hooks/use-stores';
import { METRICS, textWithUnit } from '@/format/metric-table';
import { runtime } from '@/runtime';
import { DemoBadge } from '../demo-badge';
import { openSummary } from '../run-card';
import { Dialog, type Answer } from './dialog';
import { View } from 'react-native';

/** After a kill, offers Resume, Save or Discard for the run that was under way. */
export function InterruptedRunDialog() {
    const display = useDisplay();
    const { t } = display;
    const run = useRunState((state) => state.interrupted);
    const settling = useMutation({
        mutationFn: (choice: 'save' | 'discard') => runtime.starter.settleInterrupted(choice),
    });
    if (!run) return null;

    const resume: Answer = {
        label: t('workout:resume'),
        look: 'accent',
        onPress() {
            runtime.starter.resumeInterrupted();
            router.navigate('/workout');
        },
    };
    const save: Answer = {
        label: t('common:save'),
        look: run.isDemo ? 'accent' : 'neutral',
        onPress: () => settling.mutate('save', { onSuccess: () => openSummary(run.id) }),
    };
    const discard: Answer = {
        label: t('workout:discard'),
        look: 'danger',
        onPress: () => settling.mutate('discard'),
    };
    return (
        <Dialog
            title={t('workout:interrupted.title')}
            body={t('workout:interrupted.body', {
                name: run.name,
                distance: textWithUnit(METRICS.distance, run.podDistanceM * run.podFactor, display),
                time: textWithUnit(METRICS.time, run.activeMs, display),
            })}
            answers={run.isDemo ? [save, discard] : [resume, save, discard]}
            write={settling}
        >
            {run.isDemo && (
                <View style={{ alignSelf: 'flex-start' }}>
                    <DemoBadge />
                </View>
            )}
        </Dialog>
    );
}
