import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import type { UpdateProgress } from '@/model/firmware';

export function FirmwareProgress({ step, sent }: UpdateProgress) {
    const { t } = useTranslation();
    const { theme } = useUnistyles();
    const percent = Math.floor(sent * 100);
    const bar = { height: theme.gap(2), borderRadius: theme.corner.pill };
    return (
        <>
            <AppText>{t(`firmware:step.${step}`, { percent })}</AppText>
            {/* On the web, Paper's bar takes the whole height of its parent. */}
            <View style={bar}>
                <ProgressBar
                    progress={sent}
                    aria-label={t('firmware:title')}
                    aria-valuenow={percent}
                    style={bar}
                />
            </View>
            <AppText variant="note" color="muted">
                {t('firmware:keepClose')}
            </AppText>
        </>
    );
}
