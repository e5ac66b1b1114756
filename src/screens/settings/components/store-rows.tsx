import { storeUrl } from 'expo-store-review';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Dialog } from '@/components/overlays/dialog';
import { AppText } from '@/components/primitives/app-text';
import { ListRow } from '@/components/primitives/list-row';
import { shareText } from '../share-text';

export function ShareRow() {
    const { t } = useTranslation();
    const [hasFailed, setHasFailed] = useState(false);
    // Android drops Share's `url`, so the link goes in the message.
    const message = [t('settings:share.message', { name: t('common:appName') }), storeUrl()]
        .filter(Boolean)
        .join('\n');
    return (
        <>
            <ListRow
                icon={Share2}
                title={t('settings:share.title')}
                onPress={() => shareText(message).catch(() => setHasFailed(true))}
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
    // The stores forbid calling their review prompt from a button.
    const openStorePage = () => {
        const url = storeUrl();
        if (url) Linking.openURL(url).catch(() => setProblem('failed'));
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
