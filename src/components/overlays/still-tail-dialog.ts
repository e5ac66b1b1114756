import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { formatDuration } from '@/format/durations';
import type { Dialog } from './dialog';

/** Asks where a run with a forgotten Stop ended: at Stop, after a kill, and on its summary. */
export function stillTailDialog(
    { recordedMs, stillTailMs }: { recordedMs: number; stillTailMs: number },
    onAnswer: (isTrimmed: boolean) => void,
    t: TFunction,
): ComponentProps<typeof Dialog> {
    const times = {
        still: formatDuration(stillTailMs),
        moved: formatDuration(recordedMs - stillTailMs),
        whole: formatDuration(recordedMs),
    };
    return {
        title: t('corrections:trim.title'),
        body: t('corrections:trim.body', times),
        answers: [
            {
                label: t('corrections:trim.cut', times),
                onPress: () => onAnswer(true),
            },
            { label: t('corrections:trim.keep', times), onPress: () => onAnswer(false) },
        ],
    };
}
