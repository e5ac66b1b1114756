import { useMutation } from '@tanstack/react-query';
import type { ListedRun } from '@/db/run-reads';
import { dateText } from '@/format/dates';
import { METRICS, textWithUnit } from '@/format/metric-table';
import { runName } from '@/format/run-name';
import { useDisplay } from '@/hooks/use-display';
import { localStart } from '@/model/calendar';
import { runtime } from '@/runtime';
import { Dialog } from './dialog';

interface DeleteRunDialogProps {
    run: Pick<ListedRun, 'id' | 'name' | 'startedAt' | 'utcOffsetMin' | 'distanceM' | 'activeMs'>;
    onCancel: () => void;
    onDeleted: () => void;
}

export function DeleteRunDialog({ run, onCancel, onDeleted }: DeleteRunDialogProps) {
    const display = useDisplay();
    const { t } = display;
    const removal = useMutation({ mutationFn: () => runtime.library.remove(run.id) });
    const remove = () => removal.mutate(undefined, { onSuccess: onDeleted });
    return (
        <Dialog
            title={t('common:deleteRun.title')}
            body={t('common:deleteRun.body', {
                name: runName(run, t),
                start: dateText(localStart(run), 'withTime', t),
                distance: textWithUnit(METRICS.distance, run.distanceM, display),
                time: textWithUnit(METRICS.time, run.activeMs, display),
            })}
            answers={[{ label: t('common:delete'), look: 'danger', onPress: remove }]}
            onCancel={onCancel}
            write={removal}
        />
    );
}
