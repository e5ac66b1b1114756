import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/th';
import buddhistEra from 'dayjs/plugin/buddhistEra';
import type { TFunction } from 'i18next';

dayjs.extend(buddhistEra);

export type DateStyle =
    'short' | 'long' | 'withTime' | 'weekday' | 'dayMonth' | 'month' | 'shortMonth';

/** Each language's patterns are among its translations. Thai's use the Buddhist year. */
export function dateText(date: Dayjs, style: DateStyle, t: TFunction): string {
    return date.locale(t('metrics:date.locale')).format(t(`metrics:date.${style}`));
}
