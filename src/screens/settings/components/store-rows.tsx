import { storeUrl } from 'expo-store-review';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Dialog } from '@/components/overlays/dialog';
import { AppText } from '@/components/primitives/app-text';
import { ListRow } from '@/components/primitives/list-row';
import { logError } from '@/model/log-error';
import { shareText } from '../share-text';

export function ShareRow() {
    const { t } = useTranslation();
    const [hasFailed, setHasFailed] = useState(false);
    // Android drops Share's `url`, so the link goes in the message.
    const message = [t('settings:share.message', { name: t('common:appName') }), storeUrl()]
        .filter(Boolean)
        .join('\n');
    const fail = (error: unknown) => {
        logError('sharing the app', error);
        setHasFailed(true);
    };
    return (
        <>
            <ListRow
                icon={Share2}
                title={t('settings:share.title')}
                onPress={() => shareText(message).catch(fail)}
            />
            {hasFailed && (
                <Dialog
                    title={t('settings:share.title')}
                    body={t('settings:share.failed')}
                    answers={[]}
                    cancelLabel={t('common:ok')}
                    onCancel={() => setHasFailed(false)}
                >
                    <AppText selectable>{message}</AppText>
                </Dialog>
            )}
        </>
    );
}

export function RateRow() {
    const { t } = useTranslation();
    const [problem, setProblem] = useState<'noPage' | 'failed' | null>(null);
    const fail = (error: unknown) => {
        logError('opening the store page', error);
        setProblem('failed');
    };
    // The stores forbid calling their review prompt from a button.
    const openStorePage = () => {
        const url = storeUrl();
        if (url) Linking.openURL(url).catch(fail);
        else setProblem('noPage');
    };
    return (
        <>
            <ListRow icon={Star} title={t('settings:rate.title')} onPress={openStorePage} />
            {problem && (
                <Dialog
                    title={t('settings:rate.title')}
                    body={t(`settings:rate.${problem}`)}
                    answers={[]}
                    cancelLabel={t('common:ok')}
                    onCancel={() => setProblem(null)}
                />
            )}
        </>
    );
}
