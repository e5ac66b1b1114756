import * as en from './en';
import * as th from './th';

export const TRANSLATIONS = { en, th };

type Namespace = keyof typeof en;
export const NAMESPACES = Object.keys(en) as Namespace[];

declare module 'i18next' {
    interface CustomTypeOptions {
        // Every key names its namespace, as in t('home:start').
        defaultNS: ['common', ...Namespace[]];
        resources: typeof en;
    }
}
