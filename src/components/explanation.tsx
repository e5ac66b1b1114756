import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native-unistyles';
import { faultOf } from '@/db/faults';
import { AppText } from './primitives/app-text';
import { Icon, type IconDrawing } from './primitives/icon';
import { Panel } from './primitives/panel';
import { PillButton } from './primitives/pill-button';

interface ExplanationProps {
    icon: IconDrawing;
    title?: string;
    body: string;
    /** Buttons for what to do next. */
    children?: ReactNode;
}

/** Stands where content is missing, and says why. */
export function Explanation({ icon, title, body, children }: ExplanationProps) {
    return (
        <Panel style={styles.panel}>
            <View style={styles.icon}>
                <Icon icon={icon} size={28} />
            </View>
            {title && (
                <AppText variant="heading" role="heading" isCentred>
                    {title}
                </AppText>
            )}
            <AppText color="muted" isCentred>
                {body}
            </AppText>
            {children}
        </Panel>
    );
}

/** For a query of stored runs that failed. */
export function ReadFailure({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
    const { t } = useTranslation();
    return (
        <Explanation
            icon={TriangleAlert}
            title={t('common:storage.cannotOpen')}
            body={t(`common:storage.${faultOf(error)}`)}
        >
            <PillButton label={t('common:retry')} onPress={() => onRetry()} />
        </Explanation>
    );
}

const styles = StyleSheet.create((theme) => ({
    panel: { paddingVertical: theme.gap(7) },
    icon: {
        alignSelf: 'center',
        padding: theme.gap(4),
        borderRadius: theme.corner.pill,
        backgroundColor: theme.colors.raised,
    },
}));
