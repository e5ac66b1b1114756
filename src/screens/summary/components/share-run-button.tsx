import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { RoundButton } from '@/components/primitives/pill-button';
import { faultText } from '@/format/backup-text';
import { runtime } from '@/runtime';
import { writeFaultOf } from '@/services/files/write-fault';

/** Hands a run to Share as a FIT file. It sits on the lime header. */
export function ShareRunButton({ runId }: { runId: string }) {
    const { t } = useTranslation();
    const share = useMutation({ mutationFn: () => runtime.fitExport.share(runId) });
    return (
        <>
            <RoundButton
                testID="share-run"
                label={t('backup:fit.share')}
                icon={Share2}
                look="tinted"
                disabled={share.isPending}
                onPress={() => share.mutate()}
            />
            {share.error && (
                <Dialog
                    title={t('backup:fit.failed')}
                    body={faultText(writeFaultOf(share.error), t)}
                    answers={[]}
                    cancelLabel={t('common:ok')}
                    onCancel={share.reset}
                />
            )}
        </>
    );
}
