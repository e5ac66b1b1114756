import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { FittedText } from '@/theme/text-fit';
import type { ColorName } from '@/theme/tokens';
import { FONT_FAMILIES, LEADING, scriptOf, type Weight } from '@/theme/typography';

interface FittedLineProps extends FittedText, Pick<TextProps, 'testID' | 'role'> {
    weight?: Weight;
    color?: ColorName;
    /** Line height over font size, where the script's own is looser than needed. */
    leading?: number;
}

/** Centred text whose size has been worked out to fit, so the phone must not scale it again. */
export function FittedLine(props: FittedLineProps) {
    const { text, fontSize, weight = 'semibold', color = 'text', leading, ...rest } = props;
    const script = scriptOf(text);
    const font = {
        fontSize,
        fontFamily: FONT_FAMILIES[script][weight],
        lineHeight: fontSize * (leading ?? LEADING[script]),
    };
    return (
        <Text {...rest} allowFontScaling={false} style={[styles.line(color), font]}>
            {text}
        </Text>
    );
}

const styles = StyleSheet.create((theme) => ({
    line: (color: ColorName) => ({
        color: theme.colors[color],
        textAlign: 'center',
        fontVariant: ['tabular-nums'],
    }),
}));
