import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Workout } from '@/running/types';
import { runtime } from '@/runtime';
import { Question } from './question';

interface DeleteRunQuestionProps {
    run: Pick<Workout, 'id' | 'name'>;
    onCancel: () => void;
    onDeleted: () => void;
}

export function DeleteRunQuestion({ run, onCancel, onDeleted }: DeleteRunQuestionProps) {
    const { t } = useTranslation();
    const removal = useMutation({ mutationFn: () => runtime.library.remove(run.id) });
    // Given to `mutate`, the callback runs once even after a double tap.
    const remove = () => removal.mutate(undefined, { onSuccess: onDeleted });
    return (
        <Question
            title={t('common:deleteRun.title')}
            body={t('common:deleteRun.body', { name: run.name })}
            answers={[{ label: t('common:delete'), look: 'danger', onPress: remove }]}
            onCancel={onCancel}
            write={removal}
        />
    );
}
