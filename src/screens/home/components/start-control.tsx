import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { PillButton } from '@/components/primitives/pill-button';
import { useDevices, useFirmware, useSetting } from '@/hooks/use-stores';
import { runtime } from '@/runtime';

function startRun(): void {
    runtime.starter.start();
    router.navigate('/workout');
}

export function StartControl() {
    const { t } = useTranslation();
    const hasPod = useDevices(({ paired }) => paired.pod !== null);
    // Once the pod runs its new firmware, a run no longer stops the update.
    const wouldStopUpdate = useFirmware(({ progress, isOnTrial }) => !!progress && !isOnTrial);
    const [dialog, setDialog] = useState<'needPod' | 'updating' | null>(null);
    if (dialog === 'updating' && !wouldStopUpdate) setDialog(null);

    const close = () => setDialog(null);
    const start = () => {
        if (!hasPod) setDialog('needPod');
        else if (wouldStopUpdate) setDialog('updating');
        else startRun();
    };
    return (
        <>
            <PillButton
                testID="start"
                label={t('home:start')}
                icon={Play}
                look="accent"
                size="large"
                onPress={start}
            />
            {dialog === 'needPod' && <NeedPodDialog onClose={close} />}
            {dialog === 'updating' && (
                <Dialog
                    title={t('firmware:beforeRun.title')}
                    body={t('firmware:beforeRun.body')}
                    answers={[{ label: t('firmware:beforeRun.start'), onPress: startRun }]}
                    cancelLabel={t('firmware:beforeRun.wait')}
                    onCancel={close}
                />
            )}
        </>
    );
}

function NeedPodDialog({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const isDemo = useSetting((settings) => settings.demoMode);
    const answer = (label: string, action: () => void) => ({
        label,
        onPress() {
            onClose();
            action();
        },
    });
    const devices = answer(t('home:needPod.devices'), () => router.navigate('/devices'));
    const demo = answer(t('home:needPod.demo'), () =>
        runtime.preferences.change({ demoMode: true }),
    );
    return (
        <Dialog
            title={t('home:needPod.title')}
            body={t('home:needPod.body')}
            answers={[{ ...devices, look: 'accent' }, ...(isDemo ? [] : [demo])]}
            onCancel={onClose}
        />
    );
}
