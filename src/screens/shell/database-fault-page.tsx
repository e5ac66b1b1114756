import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/explanation';
import { Page } from '@/components/page';
import { PillButton } from '@/components/primitives/pill-button';
import type { StorageFault } from '@/model/storage-fault';
import { ErrorLogPanel } from '../settings/components/error-log-panel';

export function DatabaseFaultPage({ fault }: { fault: StorageFault }) {
    const { t } = useTranslation();
    return (
        <Page kind="tab" title={t('common:appName')}>
            <Explanation
                icon={TriangleAlert}
                title={t('common:storage.cannotOpen')}
                body={`${t(`common:storage.${fault}`)} ${t('common:storage.untouched')}`}
            >
                <PillButton
                    label={t('common:retry')}
                    look="accent"
                    // A browser's SQLite cannot be opened a second time without a fresh start.
                    onPress={() => reloadAppAsync()}
                />
            </Explanation>
            {/* About cannot be reached from here. */}
            <ErrorLogPanel />
        </Page>
    );
}
