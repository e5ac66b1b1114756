import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Question, type Answer } from '@/components/overlays/question';
import { AppText } from '@/components/primitives/app-text';
import { TextField } from '@/components/primitives/text-field';
import { useDisplay } from '@/hooks/use-display';
import { useDevices } from '@/hooks/use-stores';
import { factorText } from '@/metrics/device-text';
import { METRICS, textOf, textWithUnit, unitOf } from '@/metrics/metric-table';
import { treadmillDistanceSchema } from '@/metrics/typed-input';
import { matchableDistanceM, suggestedPodFactor } from '@/running/summary/correction';
import type { Workout } from '@/running/types';
import { runtime } from '@/runtime';

interface MatchProps {
    workout: Workout;
    onClose: () => void;
}

/** Asks for the console's distance, and then whether a clean run should calibrate its pod. */
export function MatchQuestions({ workout, onClose }: MatchProps) {
    const isSamePod = useDevices(({ paired }) => paired.pod?.id === workout.podId);
    const [factor, setFactor] = useState<number | null>(null);
    const onMatched = (treadmillDistanceM: number | null) => {
        const suggested = suggestedPodFactor({ ...workout, treadmillDistanceM });
        if (isSamePod && suggested !== null) setFactor(suggested);
        else onClose();
    };
    return factor === null ? (
        <DistanceQuestion workout={workout} onMatched={onMatched} onClose={onClose} />
    ) : (
        <FactorOffer factor={factor} onClose={onClose} />
    );
}

function DistanceQuestion(props: MatchProps & { onMatched: (distanceM: number | null) => void }) {
    const { workout, onMatched, onClose } = props;
    const { treadmillDistanceM: matchedM } = workout;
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
        onSuccess: (_, distanceM) => onMatched(distanceM),
    });
    const submit = handleSubmit((typed) => matching.mutate(typed.distance));
    const apply: Answer = { label: t('summary:match.apply'), look: 'accent', onPress: submit };
    const undo: Answer = { label: t('summary:match.undo'), onPress: () => matching.mutate(null) };
    return (
        <Question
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
        </Question>
    );
}

function FactorOffer({ factor, onClose }: { factor: number; onClose: () => void }) {
    const { t } = useTranslation();
    const accept = () => {
        runtime.sensors.amend('pod', { factor });
        onClose();
    };
    return (
        <Question
            title={t('summary:match.offerTitle')}
            body={t('summary:match.offerBody', { factor: factorText(factor) })}
            answers={[
                { label: t('summary:match.offerYes'), look: 'accent', onPress: accept },
                { label: t('summary:match.offerNo'), onPress: onClose },
            ]}
        />
    );
}
