import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { scriptOf } from '@/model/scripts';
import { FONT_FAMILIES } from '@/theme/typography';
import { AppText } from './app-text';

type InputOptions = 'inputMode' | 'autoFocus' | 'onSubmitEditing' | 'onChangeText' | 'placeholder';

interface TextFieldProps<Typed extends FieldValues, Parsed> extends Pick<
    TextInputProps,
    InputOptions
> {
    control: Control<Typed, unknown, Parsed>;
    name: Path<Typed>;
    label: string;
    /** The runner has finished typing, by Done or by leaving the field. */
    onFinish?: () => void;
}

/** A labelled field of a react-hook-form form, with its error beside it. */
export function TextField<Typed extends FieldValues, Parsed>(props: TextFieldProps<Typed, Parsed>) {
    const { control, name, label, onChangeText, onFinish, ...options } = props;
    const {
        field: { ref, ...field },
        fieldState,
    } = useController({ control, name });
    const { theme } = useUnistyles();
    return (
        <View style={styles.field}>
            <AppText variant="label" color="muted">
                {label}
            </AppText>
            <TextInput
                {...options}
                // Lets the form bring a refused field into view.
                ref={ref}
                mode="outlined"
                aria-label={label}
                value={field.value}
                error={fieldState.invalid}
                selectTextOnFocus
                returnKeyType="done"
                keyboardAppearance={theme.isDark ? 'dark' : 'light'}
                outlineStyle={{ borderRadius: theme.corner.small }}
                contentStyle={{ fontFamily: FONT_FAMILIES[scriptOf(field.value)].regular }}
                onBlur={() => {
                    field.onBlur();
                    onFinish?.();
                }}
                onChangeText={(text) => {
                    field.onChange(text);
                    onChangeText?.(text);
                }}
            />
            {fieldState.error && (
                <AppText variant="note" color="danger" role="alert">
                    {fieldState.error.message}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({ field: { gap: theme.gap(1.5) } }));
