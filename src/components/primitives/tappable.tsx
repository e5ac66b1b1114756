import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A button that is large enough for a thumb, and shows that it was pressed. */
export function Tappable({ style, role = 'button', ...rest }: TappableProps) {
    return (
        <Pressable
            {...rest}
            role={role}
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
