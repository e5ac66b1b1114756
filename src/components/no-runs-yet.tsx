import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { Explanation } from './explanation';

export function NoRunsYet() {
    const { t } = useTranslation();
    return <Explanation icon={Footprints} body={t('common:noRuns')} />;
}
