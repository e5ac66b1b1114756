import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Workout } from '@/running/types';
import { runtime } from '@/runtime';
import { Dialog } from './dialog';

interface DeleteRunDialogProps {
    run: Pick<Workout, 'id' | 'name'>;
    onCancel: () => void;
    onDeleted: () => void;
}

export function DeleteRunDialog({ run, onCancel, onDeleted }: DeleteRunDialogProps) {
    const { t } = useTranslation();
    const removal = useMutation({ mutationFn: () => runtime.library.remove(run.id) });
    // Given to `mutate`, the callback runs once even after a double tap.
    const remove = () => removal.mutate(undefined, { onSuccess: onDeleted });
    return (
        <Dialog
            title={t('common:deleteRun.title')}
            body={t('common:deleteRun.body', { name: run.name })}
            answers={[{ label: t('common:delete'), look: 'danger', onPress: remove }]}
            onCancel={onCancel}
            write={removal}
        />
    );
}
