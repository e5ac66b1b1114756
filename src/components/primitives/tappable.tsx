import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { acceptTap } from './double-tap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    /** Counts every tap, as a stepper must. Otherwise a double tap is one tap. */
    isRepeatable?: boolean;
}

/** A button that is large enough for a thumb, and shows that it was pressed. */
export function Tappable(props: TappableProps) {
    const { style, role = 'button', isRepeatable, onPress, ...rest } = props;
    return (
        <Pressable
            {...rest}
            role={role}
            onPress={(event) => {
                if (acceptTap(event, isRepeatable)) onPress?.(event);
            }}
            style={({ pressed }) => [
                styles.target,
                style,
                (pressed || rest.disabled) && styles.dimmed,
            ]}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    target: {
        minHeight: theme.touch.normal,
        minWidth: theme.touch.normal,
        // Or a tap leaves a caret in the label, which a browser then looks for on every frame.
        _web: { userSelect: 'none' },
    },
    dimmed: { opacity: 0.55 },
}));
