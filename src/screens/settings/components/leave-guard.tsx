import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Dialog, typedTextQuestion } from '@/components/overlays/dialog';
import { goBack } from '@/components/page';
import { useBrowserBack } from '@/hooks/use-browser-back';

/** While typed text has a problem, every way back (button, hardware and swipe) asks first. */
export function LeaveGuard({ problem }: { problem: string | undefined }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(problem !== undefined, ({ data }) => {
        Keyboard.dismiss(); // The field then shows its error.
        setLeaving(data.action);
    });
    useBrowserBack(problem === undefined ? undefined : goBack);
    if (!leaving) return null;
    const stay = () => setLeaving(null);
    const discard = () => {
        stay();
        navigation.dispatch(leaving);
    };
    return (
        <Dialog
            {...typedTextQuestion({ keep: stay, discard }, t)}
            body={t('common:typedText.cannotSave', { problem })}
        />
    );
}
