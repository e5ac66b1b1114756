import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { PillButton } from '@/components/primitives/pill-button';
import { factorText } from '@/format/device-text';
import { useDevices } from '@/hooks/use-stores';
import { NEW_POD_SETTINGS } from '@/model/device';
import { runtime } from '@/runtime';

/** Asks whether a paired pod with no factor is one that a backup knew under another id. */
export function BackupPodQuestion() {
    const { t } = useTranslation();
    const pod = useDevices(({ paired, setAside, formerPods }) =>
        !setAside && paired.pod?.factor === NEW_POD_SETTINGS.factor
            ? formerPods.find(({ isFromBackup }) => isFromBackup)
            : undefined,
    );
    if (!pod) return null;
    const answer = (isSame: boolean) => () => runtime.sensors.pods.answerBackupPod(pod.id, isSame);
    return (
        <Panel title={t('home:backupPod.title')}>
            <AppText color="muted">
                {t('home:backupPod.body', { factor: factorText(pod.factor) })}
            </AppText>
            <PillButton label={t('home:backupPod.yes')} look="accent" onPress={answer(true)} />
            <PillButton label={t('home:backupPod.no')} onPress={answer(false)} />
        </Panel>
    );
}
