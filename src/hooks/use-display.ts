import { useTranslation } from 'react-i18next';
import type { Display } from '@/format/metric-table';
import { useSetting } from './use-stores';

export function useDisplay(): Display {
    const { t } = useTranslation();
    const units = useSetting((settings) => settings.units);
    return { t, units };
}
