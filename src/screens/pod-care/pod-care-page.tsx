import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { DemoBadge } from '@/components/demo-badge';
import { Explanation } from '@/components/explanation';
import { Page } from '@/components/page';
import { PillButton } from '@/components/primitives/pill-button';
import { useDevices, useSetting } from '@/hooks/use-stores';
import { CadenceCounting } from './components/cadence-counting';
import { FirmwareUpdatePanel } from './components/firmware-update-panel';
import { PodFacts } from './components/pod-facts';
import { PodHelp } from './components/pod-help';
import { TreadmillFactor } from './components/treadmill-factor';

export function PodCarePage() {
    const { t } = useTranslation();
    const isDemo = useSetting((settings) => settings.demoMode);
    const pod = useDevices(({ paired }) => paired.pod);
    return (
        <Page title={t('devices:podCare')} trailing={isDemo && <DemoBadge />}>
            {pod ? (
                <>
                    <PodFacts pod={pod} />
                    <FirmwareUpdatePanel />
                    <TreadmillFactor factor={pod.factor} />
                    <CadenceCounting pod={pod} />
                </>
            ) : (
                <Explanation
                    icon={Footprints}
                    title={t('podCare:noPod.title')}
                    body={t('podCare:noPod.body')}
                >
                    <PillButton
                        label={t('home:needPod.devices')}
                        look="accent"
                        onPress={() => router.dismissTo('/devices')}
                    />
                </Explanation>
            )}
            <PodHelp />
        </Page>
    );
}
