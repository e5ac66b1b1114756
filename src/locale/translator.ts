import 'intl-pluralrules'; // Hermes has none.
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/model/settings';
import { NAMESPACES, TRANSLATIONS } from './resources';

/** Ready at once, since the translations are bundled. */
export function createTranslator(language: Language): i18n {
    const translator = createInstance();
    void translator.init({
        lng: language,
        resources: TRANSLATIONS,
        ns: NAMESPACES,
        defaultNS: 'common',
        initAsync: false,
        // Everything is rendered as plain text, so there is nothing to escape.
        interpolation: { escapeValue: false },
    });
    return translator;
}
