import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './app-text';
import type { ChooserProps } from './choice-rows';
import { Tappable } from './tappable';

const KINDS = {
    radio: { group: 'radiogroup', state: 'aria-checked' },
    tab: { group: 'tablist', state: 'aria-selected' },
} as const;

interface SegmentsProps<Value> extends ChooserProps<Value> {
    role?: keyof typeof KINDS;
    /** On a card the track is a shade apart, and the choices sit closer to fit its width. */
    isOnCard?: boolean;
}

/** A few short choices side by side. Paper's own are too low for a thumb, and cut long words. */
export function Segments<Value>(props: SegmentsProps<Value>) {
    const { label, options, chosen, onChoose, role = 'radio', isOnCard } = props;
    const { group, state } = KINDS[role];
    return (
        <View
            role={group}
            aria-label={label}
            style={[styles.track, isOnCard && styles.trackOnCard]}
        >
            {options.map(({ value, title }) => (
                <Tappable
                    key={String(value)}
                    role={role}
                    {...{ [state]: value === chosen }}
                    style={[
                        styles.segment,
                        isOnCard && styles.close,
                        value === chosen && styles.chosen,
                    ]}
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
    trackOnCard: { padding: 0, backgroundColor: theme.colors.raised },
    close: { paddingHorizontal: theme.gap(1.5) },
    chosen: { backgroundColor: theme.colors.accent },
}));
