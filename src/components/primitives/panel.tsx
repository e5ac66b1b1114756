import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './app-text';

/** The round card that most content sits on. */
export function Panel({ title, style, children, ...rest }: ViewProps & { title?: string }) {
    return (
        <View {...rest} style={[styles.panel, style]}>
            {title && (
                <AppText variant="strong" role="heading">
                    {title}
                </AppText>
            )}
            {children}
        </View>
    );
}

/** Names the panels below it. */
export function SectionTitle({ title }: { title: string }) {
    return (
        <View style={styles.section}>
            <AppText variant="heading" role="heading">
                {title}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    panel: {
        padding: theme.gap(5),
        gap: theme.gap(3),
        borderRadius: theme.corner.card,
        backgroundColor: theme.colors.card,
    },
    section: { marginTop: theme.gap(3) },
}));
