import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './app-text';
import { Icon, type IconDrawing } from './icon';
import { Tappable, type TappableProps } from './tappable';

/** A rounded list with a line between its rows. */
export function RowGroup({ children, ...rest }: Omit<ViewProps, 'style'>) {
    return (
        <View {...rest} style={styles.group}>
            {Children.map(Children.toArray(children), (row, index) => (
                <View style={index > 0 && styles.divided}>{row}</View>
            ))}
        </View>
    );
}

export interface ListRowProps extends Omit<TappableProps, 'children' | 'style'> {
    title: string;
    detail?: string;
    icon?: IconDrawing;
    /** At the row's end. A row that can be pressed has a chevron there by default. */
    trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, trailing, ...pressing }: ListRowProps) {
    const content = (
        <>
            {icon && (
                <View style={styles.icon}>
                    <Icon icon={icon} size={18} />
                </View>
            )}
            <View style={styles.words}>
                <AppText variant="strong">{title}</AppText>
                {detail && (
                    <AppText variant="note" color="muted">
                        {detail}
                    </AppText>
                )}
            </View>
            {trailing === undefined && pressing.onPress ? (
                <Icon icon={ChevronRight} color="muted" />
            ) : (
                trailing
            )}
        </>
    );
    return pressing.onPress ? (
        <Tappable {...pressing} style={styles.row}>
            {content}
        </Tappable>
    ) : (
        <View testID={pressing.testID} style={styles.row}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    group: {
        paddingHorizontal: theme.gap(4),
        paddingVertical: theme.gap(1),
        borderRadius: theme.corner.card,
        backgroundColor: theme.colors.card,
    },
    divided: { borderTopWidth: 1, borderTopColor: theme.colors.raised },
    row: {
        minHeight: theme.gap(14),
        paddingVertical: theme.gap(2.5),
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.gap(3),
    },
    icon: {
        padding: theme.gap(2),
        borderRadius: theme.corner.small,
        backgroundColor: theme.colors.raised,
    },
    words: { flex: 1 },
}));
