import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { PillButton } from '@/components/primitives/pill-button';
import { useLayouts } from '@/hooks/use-stores';
import type { Orientation } from '@/layout/tile-layout';

interface ResetControlProps {
    orientation: Orientation;
    onReset: () => void;
}

export function ResetControl({ orientation, onReset }: ResetControlProps) {
    const { t } = useTranslation();
    const isEdited = useLayouts((layouts) => layouts[orientation] !== null);
    const [isAsking, setIsAsking] = useState(false);
    const reset = () => {
        setIsAsking(false);
        onReset();
    };
    return (
        <>
            <PillButton
                label={t('layout:reset.action')}
                disabled={!isEdited}
                onPress={() => setIsAsking(true)}
            />
            {isAsking && (
                <Dialog
                    title={t('layout:reset.title')}
                    body={t('layout:reset.body')}
                    answers={[{ label: t('layout:reset.confirm'), look: 'danger', onPress: reset }]}
                    onCancel={() => setIsAsking(false)}
                />
            )}
        </>
    );
}
