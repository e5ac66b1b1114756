import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';
import { useAppStatus } from '@/hooks/use-stores';
import { runtime } from '@/runtime';

const dismiss = () => runtime.stores.app.setState({ notice: null });

/** Says when settings could not be read or stored. It stays until it is answered. */
export function NoticeBar() {
    const { t } = useTranslation();
    const notice = useAppStatus((status) => status.notice);
    if (!notice) return null;
    return (
        <Snackbar
            visible
            duration={Infinity}
            onDismiss={dismiss}
            action={{ label: t('common:ok') }}
        >
            {t(`common:notice.${notice}`)}
        </Snackbar>
    );
}
