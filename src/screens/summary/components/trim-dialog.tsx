import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { stillTailDialog } from '@/components/overlays/still-tail-dialog';
import type { Workout } from '@/running/types';
import { runtime } from '@/runtime';

interface TrimDialogProps {
    workout: Workout;
    stillTailMs: number;
    onClose: () => void;
}

export function TrimDialog({ workout, stillTailMs, onClose }: TrimDialogProps) {
    const { t } = useTranslation();
    const trimming = useMutation({
        mutationFn: (isTrimmed: boolean) => runtime.library.trim(workout.id, isTrimmed),
        onSuccess: onClose,
    });
    const question = stillTailDialog(
        { recordedMs: workout.recordedMs, stillTailMs },
        trimming.mutate,
        t,
    );
    return <Dialog {...question} onCancel={onClose} write={trimming} />;
}
