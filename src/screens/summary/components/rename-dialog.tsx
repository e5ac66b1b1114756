import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '@/components/overlays/dialog';
import { TextField } from '@/components/primitives/text-field';
import { nameToStore, runName } from '@/format/run-name';
import { runNameSchema } from '@/format/typed-input';
import type { Workout } from '@/running/types';
import { runtime } from '@/runtime';

export function RenameDialog({ workout, onClose }: { workout: Workout; onClose: () => void }) {
    const { t } = useTranslation();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ name: runNameSchema(t) })),
        defaultValues: { name: runName(workout, t) },
    });
    const renaming = useMutation({
        mutationFn: (name: string) =>
            runtime.library.rename(workout.id, nameToStore(name, workout, t)),
        onSuccess: onClose,
    });
    const submit = handleSubmit(({ name }) => renaming.mutate(name));
    return (
        <Dialog
            title={t('summary:rename')}
            answers={[{ label: t('common:save'), look: 'accent', onPress: submit }]}
            onCancel={onClose}
            write={renaming}
        >
            <TextField
                control={control}
                name="name"
                label={t('summary:name')}
                autoFocus
                onSubmitEditing={() => submit()}
            />
        </Dialog>
    );
}
