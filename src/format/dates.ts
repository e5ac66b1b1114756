import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/th';
import buddhistEra from 'dayjs/plugin/buddhistEra';
import type { TFunction } from 'i18next';

dayjs.extend(buddhistEra);

export type DateStyle = 'short' | 'long' | 'withTime' | 'weekday' | 'dayMonth' | 'month';

/** Each language's patterns are among its translations. Thai's use the Buddhist year. */
export function dateText(date: Dayjs, style: DateStyle, t: TFunction): string {
    return date.locale(t('metrics:date.locale')).format(t(`metrics:date.${style}`));
}

/** "4–10 Jan" or "28 Dec – 3 Jan", with the year when the week ended in an earlier one. */
export function weekText(monday: Dayjs, today: string, t: TFunction): string {
    const sunday = monday.add(6, 'day');
    const end = dateText(sunday, sunday.year() < dayjs(today).year() ? 'short' : 'dayMonth', t);
    return sunday.month() === monday.month()
        ? `${monday.date()}–${end}`
        : `${dateText(monday, 'dayMonth', t)} – ${end}`;
}
