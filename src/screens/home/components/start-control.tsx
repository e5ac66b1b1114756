import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { PillButton } from '@/components/primitives/pill-button';
import { useDevices, useSetting } from '@/hooks/use-stores';
import { runtime } from '@/runtime';

export function StartControl() {
    const { t } = useTranslation();
    const hasPod = useDevices(({ paired }) => paired.pod !== null);
    const [isExplaining, setIsExplaining] = useState(false);

    const start = () => {
        if (!hasPod) return setIsExplaining(true);
        runtime.starter.start();
        router.navigate('/workout');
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
            {isExplaining && <NeedPodDialog onClose={() => setIsExplaining(false)} />}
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
