import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
    isOn: boolean;
    onSwitch: (isOn: boolean) => void;
}

/** The whole row is the switch, so its track is only drawn: a control inside would be a second. */
export function SwitchRow({ isOn, onSwitch, ...row }: SwitchRowProps) {
    return (
        <ListRow
            {...row}
            role="switch"
            aria-label={row.title}
            aria-checked={isOn}
            accessibilityHint={row.detail}
            onPress={() => onSwitch(!isOn)}
            trailing={
                <View style={styles.track(isOn)}>
                    <View style={styles.thumb(isOn)} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    track: (isOn: boolean) => ({
        width: theme.gap(13),
        padding: theme.gap(1),
        alignItems: isOn ? 'flex-end' : 'flex-start',
        borderRadius: theme.corner.pill,
        backgroundColor: isOn ? theme.colors.accent : theme.colors.mark,
    }),
    thumb: (isOn: boolean) => ({
        width: theme.gap(6),
        height: theme.gap(6),
        borderRadius: theme.corner.pill,
        backgroundColor: isOn ? theme.colors.onFill : theme.colors.card,
    }),
}));
