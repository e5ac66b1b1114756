import Constants from 'expo-constants';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/explanation';
import { Page } from '@/components/page';
import { AppText } from '@/components/primitives/app-text';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Panel } from '@/components/primitives/panel';
import { ErrorLogPanel } from './components/error-log-panel';

export function AboutPage() {
    const { t } = useTranslation();
    return (
        <Page title={t('about:title')}>
            <Explanation
                icon={Footprints}
                title={t('common:appName')}
                body={t('about:version', { version: Constants.expoConfig?.version })}
            />
            <RowGroup>
                <ListRow icon={Info} title={t('common:notMedical')} detail={t('about:medical')} />
                <ListRow
                    icon={Gauge}
                    title={t('about:readings')}
                    detail={t('common:podMayDiffer')}
                />
            </RowGroup>
            <Panel title={t('about:privacy.title')}>
                <AppText color="muted">{t('about:privacy.kept')}</AppText>
                <AppText color="muted">{t('about:privacy.shared')}</AppText>
                <AppText color="muted">{t('about:privacy.deleted')}</AppText>
            </Panel>
            <ErrorLogPanel />
        </Page>
    );
}
