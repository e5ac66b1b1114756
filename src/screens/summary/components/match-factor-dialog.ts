import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dialog } from '@/components/overlays/dialog';
import { factorText } from '@/format/device-text';
import { runtime } from '@/runtime';
import type { FactorQuestion } from '@/services/workout/treadmill-match';

/** What the match dialog says once the distance is settled. */
export function useFactorDialog(
    runId: string,
    question: FactorQuestion | null,
    onClose: () => void,
): ComponentProps<typeof Dialog> | null {
    const { t } = useTranslation();
    const accepting = useMutation({
        mutationFn: (factor: number) => runtime.treadmill.setFactor(runId, factor),
        onSuccess: onClose,
    });
    if (!question) return null;
    if (question.kind === 'none') {
        return {
            title: t('corrections:noFactor.title'),
            body: t(`corrections:noFactor.${question.reason}`),
            answers: [{ label: t('common:ok'), look: 'accent', onPress: onClose }],
        };
    }
    const { kind, factor } = question;
    return {
        title: t(`corrections:${kind}.title`),
        body: t(`corrections:${kind}.body`, { factor: factorText(factor) }),
        answers: [
            {
                label: t(`corrections:${kind}.yes`),
                look: 'accent',
                onPress: () => accepting.mutate(factor),
            },
            { label: t(`corrections:${kind}.no`), onPress: onClose },
        ],
        write: accepting,
    };
}
