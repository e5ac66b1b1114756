import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/primitives/app-text';
import { ProgressLine } from '@/components/primitives/progress-line';
import type { UpdateProgress } from '@/model/firmware';

export function FirmwareProgress({ step, sent }: UpdateProgress) {
    const { t } = useTranslation();
    return (
        <>
            <AppText>{t(`firmware:step.${step}`, { percent: Math.floor(sent * 100) })}</AppText>
            <ProgressLine label={t('firmware:title')} done={sent} />
            <AppText variant="note" color="muted">
                {t('firmware:keepClose')}
            </AppText>
        </>
    );
}
