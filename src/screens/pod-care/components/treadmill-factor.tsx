import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { PillButton } from '@/components/primitives/pill-button';
import { factorText } from '@/format/device-text';
import { runtime } from '@/runtime';

const NO_CORRECTION = 1;

export function TreadmillFactor({ factor }: { factor: number }) {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const isSet = factor !== NO_CORRECTION;
    const reset = () => {
        setIsAsking(false);
        runtime.sensors.amend('pod', { factor: NO_CORRECTION });
    };
    return (
        <Panel title={t('podCare:factor.title')}>
            <AppText variant="figure" testID="pod-factor">{`× ${factorText(factor)}`}</AppText>
            <AppText variant="note" color="muted">
                {t(isSet ? 'podCare:factor.set' : 'podCare:factor.unset')}
            </AppText>
            {isSet && (
                <PillButton label={t('podCare:factor.reset')} onPress={() => setIsAsking(true)} />
            )}
            {isAsking && (
                <Dialog
                    title={t('podCare:factor.resetTitle')}
                    body={t('podCare:factor.resetBody')}
                    answers={[
                        { label: t('podCare:factor.confirm'), look: 'danger', onPress: reset },
                    ]}
                    onCancel={() => setIsAsking(false)}
                />
            )}
        </Panel>
    );
}
