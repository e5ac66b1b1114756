import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Dialog, type Answer } from '@/components/overlays/dialog';
import { AppText } from '@/components/primitives/app-text';
import { TextField } from '@/components/primitives/text-field';
import { METRICS, textOf, textWithUnit, unitOf } from '@/format/metric-table';
import { treadmillDistanceSchema } from '@/format/typed-input';
import { useDisplay } from '@/hooks/use-display';
import { matchableDistanceM } from '@/running/summary/match';
import type { MatchBasis, Workout } from '@/running/types';
import { runtime } from '@/runtime';
import type { FactorQuestion } from '@/services/workout/treadmill-match';
import { useFactorDialog } from './match-factor-dialog';

/** Asks for the console's distance, and then about the pod's factor. */
export function MatchDialog({ run, onClose }: { run: Workout & MatchBasis; onClose: () => void }) {
    const { treadmillDistanceM: matchedM } = run;
    const [question, setQuestion] = useState<FactorQuestion | null>(null);
    const display = useDisplay();
    const { t } = display;
    const distance = treadmillDistanceSchema(matchableDistanceM(run), display);
    const shown = matchedM === null ? '' : textOf(METRICS.distance, matchedM, display);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ distance })),
        defaultValues: { distance: shown },
    });
    const matching = useMutation({
        mutationFn: (distanceM: number | null) => runtime.treadmill.match(run.id, distanceM),
        onSuccess: (next) => (next ? setQuestion(next) : onClose()),
    });

    const submit = handleSubmit((typed) => {
        // The field holds the match rounded, perhaps in other units. Confirming it is no new figure.
        const isUnchanged = typed.distance === distance.safeParse(shown).data;
        matching.mutate(isUnchanged ? matchedM : typed.distance);
    });
    const followUp = useFactorDialog(run.id, question, onClose);
    const apply: Answer = { label: t('corrections:match.apply'), look: 'accent', onPress: submit };
    const undo: Answer = {
        label: t('corrections:match.undo'),
        onPress: () => matching.mutate(null),
    };

    // Both steps are one dialog, since iOS cannot open one while it closes another.
    if (followUp) return <Dialog {...followUp} />;
    return (
        <Dialog
            title={t('corrections:match.action')}
            body={
                run.measuredM > 0
                    ? t('corrections:match.body', {
                          distance: textWithUnit(METRICS.distance, run.measuredM, display),
                      })
                    : t('corrections:match.bodyNoPod')
            }
            answers={matchedM === null ? [apply] : [apply, undo]}
            onCancel={onClose}
            write={matching}
        >
            <TextField
                control={control}
                name="distance"
                label={t('corrections:match.field', { unit: unitOf(METRICS.distance, display) })}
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
