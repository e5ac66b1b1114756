import { Children } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFontScale } from '@/hooks/use-font-scale';
import type { ColorName } from '@/theme/tokens';
import {
    FONT_FAMILIES,
    LEADING,
    TEXT_STYLES,
    scriptOf,
    type TextVariant,
} from '@/theme/typography';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentred?: boolean;
}

export function AppText({
    variant = 'body',
    color = 'text',
    isCentred,
    style,
    ...rest
}: AppTextProps) {
    const { size, weight, most } = TEXT_STYLES[variant];
    const fontSize = size * Math.min(useFontScale(), most);
    const words = Children.toArray(rest.children).filter((child) => typeof child === 'string');
    const script = scriptOf(words.join(''));
    const font = {
        fontSize,
        fontFamily: FONT_FAMILIES[script][weight],
        lineHeight: Math.ceil(fontSize * LEADING[script]),
    };
    return (
        <Text
            {...rest}
            // The size above has the phone's scale in it already.
            allowFontScaling={false}
            style={[styles.text(color), isCentred && styles.centred, font, style]}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    text: (color: ColorName) => ({ color: theme.colors[color] }),
    centred: { textAlign: 'center' },
}));
