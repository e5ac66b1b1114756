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
    return (
        <Panel title={t('firmware:title')} testID="firmware-update">
            {progress ? <FirmwareProgress {...progress} /> : <FirmwareOffer />}
        </Panel>
    );
}

function FirmwareOffer() {
    const { t } = useTranslation();
    const { version, obstacle, result } = useFirmware((state) => state);
    const failed = result && 'failure' in result ? result : null;
    const updatedTo = result && 'updatedTo' in result ? result.updatedTo : null;
    return (
        <>
            {updatedTo && (
                <AppText role="alert">{t('firmware:updated', { version: updatedTo })}</AppText>
            )}
            {version && <AppText>{t('firmware:available', { version })}</AppText>}
            {failed && (
                <AppText role="alert" color="danger">
                    {t(`firmware:failure.${failed.failure}`)}{' '}
                    {t(failed.isOnTrial ? 'firmware:onTrial' : 'firmware:oldKept')}
                </AppText>
            )}
            {obstacle && !updatedTo && (
                <AppText color="muted">
                    {t(`firmware:obstacle.${obstacle}`, { percent: UPDATE_MIN_BATTERY_PERCENT })}
                </AppText>
            )}
            <PillButton
                look={obstacle ? 'neutral' : 'accent'}
                label={t(failed ? 'common:retry' : 'firmware:update')}
                disabled={obstacle !== null}
                onPress={() => void runtime.firmware.update()}
            />
        </>
    );
}
