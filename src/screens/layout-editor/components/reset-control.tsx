import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/overlays/dialog';
import { PillButton } from '@/components/primitives/pill-button';
import { useLayouts } from '@/hooks/use-stores';
import type { Orientation } from '@/layout/tile-layout';
import { runtime } from '@/runtime';

export function ResetControl({ orientation }: { orientation: Orientation }) {
    const { t } = useTranslation();
    const isEdited = useLayouts((layouts) => layouts[orientation] !== null);
    const [isAsking, setIsAsking] = useState(false);
    const reset = () => {
        setIsAsking(false);
        runtime.preferences.setLayout(orientation, null);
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
