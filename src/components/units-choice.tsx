import { useTranslation } from 'react-i18next';
import { useSetting } from '@/hooks/use-stores';
import { UNIT_SYSTEMS } from '@/running/units';
import { runtime } from '@/runtime';
import { ChoiceRows } from './primitives/choice-rows';

export function UnitsChoice() {
    const { t } = useTranslation();
    const chosen = useSetting((settings) => settings.units);
    return (
        <ChoiceRows
            label={t('settings:units.title')}
            options={UNIT_SYSTEMS.map((value) => ({ value, title: t(`settings:units.${value}`) }))}
            chosen={chosen}
            onChoose={(units) => runtime.preferences.change({ units })}
        />
    );
}
