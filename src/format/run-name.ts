import type { TFunction } from 'i18next';
import { localStart, type Started } from '@/model/calendar';
import { hasVisibleText } from '@/model/visible-text';
import type { Workout } from '@/running/types';
import { dateText } from './dates';

export function defaultRunName(run: Started, t: TFunction): string {
    return t('common:defaultRunName', { date: dateText(localStart(run), 'short', t) });
}

/** A run that the runner has not named stores an empty name, so that it follows the language. */
export function runName(run: Started & Pick<Workout, 'name'>, t: TFunction): string {
    return hasVisibleText(run.name) ? run.name : defaultRunName(run, t);
}

/** What Rename stores. Confirming the default name leaves the run unnamed. */
export function nameToStore(typed: string, run: Started, t: TFunction): string {
    return typed === defaultRunName(run, t) ? '' : typed;
}
