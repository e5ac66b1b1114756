import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { PillButton } from '@/components/primitives/pill-button';
import { useFirmware } from '@/hooks/use-stores';
import { UPDATE_MIN_BATTERY_PERCENT } from '@/model/firmware';
import { runtime } from '@/runtime';
import { FirmwareProgress } from './firmware-progress';

export function FirmwareUpdatePanel() {
    const { t } = useTranslation();
    const progress = useFirmware((state) => state.progress);
    // A result is shown for one visit.
    useEffect(() => () => runtime.firmware.dismissResult(), []);
    return (
        <Panel title={t('firmware:title')} testID="firmware-update">
            {progress ? <FirmwareProgress {...progress} /> : <FirmwareOffer />}
        </Panel>
    );
}

function FirmwareOffer() {
    const { t } = useTranslation();
    const { version, isOnTrial, obstacle, result } = useFirmware((state) => state);
    const failed = result && 'failure' in result ? result : null;
    const updatedTo = result && 'updatedTo' in result ? result.updatedTo : null;
    const action = isOnTrial ? 'firmware:finish' : 'firmware:update';
    return (
        <>
            {updatedTo && (
                <AppText role="alert">{t('firmware:updated', { version: updatedTo })}</AppText>
            )}
            {version && (
                <AppText>
                    {t(isOnTrial ? 'firmware:onTrial' : 'firmware:available', { version })}
                </AppText>
            )}
            {failed && (
                <AppText role="alert" color="danger">
                    {t(`firmware:failure.${failed.failure}`)}
                    {failed.isOldKept && ` ${t('firmware:oldKept')}`}
                </AppText>
            )}
            {obstacle && !updatedTo && (
                <AppText color="muted">
                    {t(`firmware:obstacle.${obstacle}`, { percent: UPDATE_MIN_BATTERY_PERCENT })}
                </AppText>
            )}
            <PillButton
                look={obstacle ? 'neutral' : 'accent'}
                label={t(failed ? 'common:retry' : action)}
                disabled={obstacle !== null}
                onPress={() => void runtime.firmware.update()}
            />
        </>
    );
}
