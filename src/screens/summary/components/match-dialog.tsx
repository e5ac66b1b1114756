import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Dialog, type Answer } from '@/components/overlays/dialog';
import { AppText } from '@/components/primitives/app-text';
import { TextField } from '@/components/primitives/text-field';
import { useDisplay } from '@/hooks/use-display';
import { useDevices } from '@/hooks/use-stores';
import { factorText } from '@/format/device-text';
import { METRICS, textOf, textWithUnit, unitOf } from '@/format/metric-table';
import { treadmillDistanceSchema } from '@/format/typed-input';
import { matchableDistanceM, suggestedPodFactor } from '@/running/summary/correction';
import type { Workout } from '@/running/types';
import { runtime } from '@/runtime';

/** Asks for the console's distance, and then whether a clean run should calibrate its pod. */
export function MatchDialog({ workout, onClose }: { workout: Workout; onClose: () => void }) {
    const { treadmillDistanceM: matchedM } = workout;
    const isSamePod = useDevices(({ paired }) => paired.pod?.id === workout.podId);
    const [factor, setFactor] = useState<number | null>(null);
    const display = useDisplay();
    const { t } = display;
    const distance = treadmillDistanceSchema(matchableDistanceM(workout), display);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ distance })),
        defaultValues: { distance: matchedM ? textOf(METRICS.distance, matchedM, display) : '' },
    });
    const matching = useMutation({
        mutationFn: (distanceM: number | null) =>
            runtime.library.matchTreadmill(workout.id, distanceM),
        onSuccess(_, treadmillDistanceM) {
            const suggested = suggestedPodFactor({ ...workout, treadmillDistanceM });
            if (isSamePod && suggested !== null) setFactor(suggested);
            else onClose();
        },
    });

    // Both steps are one dialog, since iOS cannot open one while it closes another.
    if (factor !== null) {
        const accept = () => {
            runtime.sensors.amend('pod', { factor });
            onClose();
        };
        return (
            <Dialog
                title={t('summary:match.offerTitle')}
                body={t('summary:match.offerBody', { factor: factorText(factor) })}
                answers={[
                    { label: t('summary:match.offerYes'), look: 'accent', onPress: accept },
                    { label: t('summary:match.offerNo'), onPress: onClose },
                ]}
            />
        );
    }

    const submit = handleSubmit((typed) => matching.mutate(typed.distance));
    const apply: Answer = { label: t('summary:match.apply'), look: 'accent', onPress: submit };
    const undo: Answer = { label: t('summary:match.undo'), onPress: () => matching.mutate(null) };
    return (
        <Dialog
            title={t('summary:match.action')}
            body={t('summary:match.body', {
                distance: textWithUnit(METRICS.distance, workout.podDistanceM, display),
            })}
            answers={matchedM === null ? [apply] : [apply, undo]}
            onCancel={onClose}
            write={matching}
        >
            <TextField
                control={control}
                name="distance"
                label={t('summary:match.field', { unit: unitOf(METRICS.distance, display) })}
                inputMode="decimal"
                autoFocus
                onSubmitEditing={() => submit()}
            />
            <AppText variant="note" color="muted">
                {t('common:podMayDiffer')}
            </AppText>
        </Dialog>
    );
}
