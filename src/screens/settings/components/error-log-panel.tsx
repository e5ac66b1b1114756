import Constants from 'expo-constants';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '@/components/primitives/app-text';
import { Panel } from '@/components/primitives/panel';
import { PillButton } from '@/components/primitives/pill-button';
import { runtime } from '@/runtime';
import { shareText } from '../share-text';
import { logError } from '@/model/log-error';

function report(): string {
    const { name, version } = Constants.expoConfig ?? {};
    return `${name} ${version} on ${Platform.OS} ${Platform.Version}\n\n${runtime.errorLog.text()}`;
}

export function ErrorLogPanel() {
    const { t } = useTranslation();
    const [isEmpty] = useState(() => runtime.errorLog.size === 0);
    const [unshared, setUnshared] = useState<string | null>(null);
    const share = () => {
        const text = report();
        shareText(text).catch((error: unknown) => {
            logError('sharing the error log', error);
            setUnshared(text);
        });
    };
    return (
        <Panel title={t('about:errorLog.title')}>
            <AppText color="muted">
                {t(isEmpty ? 'about:errorLog.empty' : 'about:errorLog.body')}
            </AppText>
            {!isEmpty && (
                <PillButton label={t('about:errorLog.share')} icon={Share2} onPress={share} />
            )}
            {unshared && (
                <>
                    <AppText role="alert">{t('settings:share.failed')}</AppText>
                    <AppText variant="note" selectable>
                        {unshared}
                    </AppText>
                </>
            )}
        </Panel>
    );
}
