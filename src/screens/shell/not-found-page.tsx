import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/explanation';
import { Page } from '@/components/page';

export function NotFoundPage() {
    const { t } = useTranslation();
    return (
        <Page title={t('common:appName')}>
            <Explanation icon={SearchX} body={t('common:notFound')} />
        </Page>
    );
}
