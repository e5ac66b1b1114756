import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { faultOf } from '@/db/faults';
import { AppText } from '../primitives/app-text';
import { PillButton, type ButtonLook } from '../primitives/pill-button';
import { SystemModal } from './system-modal';

export interface Answer {
    label: string;
    look?: ButtonLook;
    onPress: () => unknown;
}

interface DialogProps {
    title: string;
    body?: string;
    answers: Answer[];
    /** Adds Cancel, and lets Back and Escape close it. Without it an answer must be chosen. */
    onCancel?: () => void;
    cancelLabel?: string;
    /** The write that an answer started: buttons wait for it, and its failure is shown. */
    write?: { isPending: boolean; error: Error | null };
    children?: ReactNode;
}

/** A dialog, shown while it is mounted. A tap outside does nothing, so typed text is not lost. */
export function Dialog(props: DialogProps) {
    const { title, body, answers, onCancel, cancelLabel, write, children } = props;
    const { t } = useTranslation();
    const cancel = onCancel
        ? [{ label: cancelLabel ?? t('common:cancel'), onPress: onCancel }]
        : [];
    return (
        <SystemModal title={title} onClose={onCancel}>
            <KeyboardAvoidingView behavior="padding" style={FILL}>
                <View style={styles.scrim}>
                    <View style={styles.dialog}>
                        <ScrollView keyboardShouldPersistTaps="handled">
                            <View style={styles.content}>
                                <AppText variant="heading" role="heading">
                                    {title}
                                </AppText>
                                {body && <AppText color="muted">{body}</AppText>}
                                {children}
                                {write?.error && (
                                    <AppText color="danger" role="alert">
                                        {t(`common:storage.${faultOf(write.error)}`)}
                                    </AppText>
                                )}
                                <Answers
                                    answers={[...answers, ...cancel]}
                                    isBusy={write?.isPending}
                                />
                            </View>
                        </ScrollView>
                    </View>
                </View>
            </KeyboardAvoidingView>
        </SystemModal>
    );
}

function Answers({ answers, isBusy }: { answers: Answer[]; isBusy?: boolean }) {
    return (
        <View style={styles.answers}>
            {answers.map(({ label, look, onPress }) => (
                <PillButton
                    key={label}
                    label={label}
                    look={look}
                    disabled={isBusy}
                    onPress={() => onPress()}
                />
            ))}
        </View>
    );
}

const FILL = { flex: 1 };

const styles = StyleSheet.create((theme, { insets }) => ({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: theme.gap(4),
        paddingTop: insets.top + theme.gap(3),
        paddingBottom: insets.bottom + theme.gap(3),
        backgroundColor: theme.colors.scrim,
    },
    dialog: {
        width: '100%',
        maxWidth: theme.gap(105),
        maxHeight: '100%',
        overflow: 'hidden',
        borderRadius: theme.corner.sheet,
        borderWidth: 1,
        borderColor: theme.colors.raised,
        backgroundColor: theme.colors.card,
    },
    content: { padding: theme.gap(6), gap: theme.gap(3) },
    answers: { marginTop: theme.gap(2), gap: theme.gap(2) },
}));
