import type { TFunction } from 'i18next';
import { localStart } from '@/model/calendar';
import { dateText } from './dates';
import { defaultRunName, runName } from './run-name';

/** When a run started, to go beside its name. A default name has the date in it already. */
export function startText(run: Parameters<typeof runName>[0], t: TFunction): string {
    const start = localStart(run);
    const isDated = runName(run, t) === defaultRunName(run, t);
    return t(isDated ? 'summary:start.time' : 'summary:start.dateAndTime', {
        weekday: dateText(start, 'weekday', t),
        date: dateText(start, 'short', t),
        time: start.format('HH:mm'),
    });
}
