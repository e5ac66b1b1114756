import Constants from 'expo-constants';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/explanation';
import { Page } from '@/components/page';
import { ListRow, RowGroup } from '@/components/primitives/list-row';

export function AboutPage() {
    const { t } = useTranslation();
    return (
        <Page title={t('settings:about.title')}>
            <Explanation
                icon={Footprints}
                title={t('common:appName')}
                body={t('settings:about.version', { version: Constants.expoConfig?.version })}
            />
            <RowGroup>
                <ListRow
                    icon={Info}
                    title={t('common:notMedical')}
                    detail={t('settings:about.medical')}
                />
                <ListRow
                    icon={Gauge}
                    title={t('settings:about.readings')}
                    detail={t('common:podMayDiffer')}
                />
                <ListRow
                    icon={Smartphone}
                    title={t('settings:about.local')}
                    detail={t('settings:about.localDetail')}
                />
            </RowGroup>
        </Page>
    );
}
