import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { stillTailDialog } from '@/components/overlays/still-tail-dialog';
import type { Stopping } from '../use-stopping';

export function StopDialogs({ step, stillTail, stop, end, cancel }: Stopping) {
    const { t } = useTranslation();
    if (step === 'confirm') {
        return (
            <Dialog
                title={t('workout:confirmStop.title')}
                answers={[{ label: t('workout:confirmStop.end'), look: 'accent', onPress: stop }]}
                onCancel={cancel}
            />
        );
    }
    if (stillTail) {
        const answer = (isTrimmed: boolean) => end(isTrimmed ? 'trim' : 'save');
        return <Dialog {...stillTailDialog(stillTail, answer, t)} onCancel={cancel} />;
    }
    if (step !== 'short') return null;
    return (
        <Dialog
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
