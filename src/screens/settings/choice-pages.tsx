import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { AppText } from '@/components/primitives/app-text';
import { ChoiceRows } from '@/components/primitives/choice-rows';
import { UnitsChoice } from '@/components/units-choice';
import { useSetting } from '@/hooks/use-stores';
import { LANGUAGES, THEME_CHOICES } from '@/model/settings';
import { runtime } from '@/runtime';

export function UnitsPage() {
    const { t } = useTranslation();
    return (
        <Page title={t('settings:units.title')}>
            <UnitsChoice />
            <AppText variant="note" color="muted">
                {t('settings:units.note')}
            </AppText>
        </Page>
    );
}

export function LanguagePage() {
    const { t } = useTranslation();
    const chosen = useSetting((settings) => settings.language);
    return (
        <Page title={t('settings:language.title')}>
            <ChoiceRows
                label={t('settings:language.title')}
                options={[null, ...LANGUAGES].map((value) => ({
                    value,
                    title: t(`settings:language.${value ?? 'phone'}`),
                }))}
                chosen={chosen}
                onChoose={(language) => runtime.preferences.change({ language })}
            />
        </Page>
    );
}

export function ThemePage() {
    const { t } = useTranslation();
    const chosen = useSetting((settings) => settings.theme);
    return (
        <Page title={t('settings:theme.title')}>
            <ChoiceRows
                label={t('settings:theme.title')}
                options={THEME_CHOICES.map((value) => ({
                    value,
                    title: t(`settings:theme.${value}`),
                }))}
                chosen={chosen}
                onChoose={(theme) => runtime.preferences.change({ theme })}
            />
        </Page>
    );
}
