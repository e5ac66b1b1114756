import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './app-text';
import type { ChooserProps } from './choice-rows';
import { Tappable } from './tappable';

const KINDS = {
    radio: { group: 'radiogroup', state: 'aria-checked' },
    tab: { group: 'tablist', state: 'aria-selected' },
} as const;

/** A few short choices side by side. Paper's own are too low for a thumb, and cut long words. */
export function Segments<Value>(props: ChooserProps<Value> & { role?: keyof typeof KINDS }) {
    const { label, options, chosen, onChoose, role = 'radio' } = props;
    const { group, state } = KINDS[role];
    return (
        <View role={group} aria-label={label} style={styles.track}>
            {options.map(({ value, title }) => (
                <Tappable
                    key={String(value)}
                    role={role}
                    {...{ [state]: value === chosen }}
                    style={[styles.segment, value === chosen && styles.chosen]}
                    onPress={() => onChoose(value)}
                >
                    <AppText
                        variant={value === chosen ? 'label' : 'note'}
                        color={value === chosen ? 'onFill' : 'text'}
                        isCentred
                    >
                        {title}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: theme.gap(1),
        borderRadius: theme.corner.card + theme.gap(1),
        backgroundColor: theme.colors.card,
    },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: theme.gap(3),
        borderRadius: theme.corner.card,
        overflow: 'hidden',
    },
    chosen: { backgroundColor: theme.colors.accent },
}));
