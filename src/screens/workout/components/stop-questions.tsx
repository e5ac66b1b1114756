import { useTranslation } from 'react-i18next';
import { Question } from '@/components/overlays/question';
import type { Stopping } from '../use-stopping';

export function StopQuestions({ step, stop, end, cancel }: Stopping) {
    const { t } = useTranslation();
    if (step === 'confirm') {
        return (
            <Question
                title={t('workout:confirmStop.title')}
                answers={[{ label: t('workout:confirmStop.end'), look: 'accent', onPress: stop }]}
                onCancel={cancel}
            />
        );
    }
    if (step !== 'short') return null;
    return (
        <Question
            title={t('workout:short.title')}
            body={t('workout:short.body')}
            answers={[
                { label: t('workout:short.keep'), look: 'accent', onPress: () => end('save') },
                { label: t('workout:discard'), look: 'danger', onPress: () => end('discard') },
            ]}
            onCancel={cancel}
        />
    );
}
