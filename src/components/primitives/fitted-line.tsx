import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import type { FittedText } from '@/layout/text-fit';
import type { ColorName } from '@/theme/tokens';
import { LEADING, scriptOf } from '@/model/scripts';
import { FONT_FAMILIES, type Weight } from '@/theme/typography';

export interface FittedLineProps
    extends FittedText, Pick<TextProps, 'testID' | 'role' | 'aria-label'> {
    weight?: Weight;
    color?: ColorName;
    /** Line height over font size, where the script's own is looser than needed. */
    leading?: number;
    /** Extra space between letters, over font size. */
    tracking?: number;
    /** Shown in place of the text, which then only chooses the font. */
    children?: ReactNode;
}

/** Centred text whose size has been worked out to fit, so the phone must not scale it again. */
export function FittedLine(props: FittedLineProps) {
    const {
        text,
        fontSize: wanted,
        weight = 'semibold',
        color = 'text',
        leading,
        tracking = 0,
        ...rest
    } = props;
    // A screen has next to no room for a moment as it turns, and Android throws on a size of 0.
    const fontSize = wanted >= 1 ? wanted : 1;
    const script = scriptOf(text);
    const style: TextStyle = {
        fontSize,
        fontFamily: FONT_FAMILIES[script][weight],
        fontVariant: ['tabular-nums'],
        lineHeight: fontSize * (leading ?? LEADING[script]),
        letterSpacing: fontSize * tracking,
        textAlign: 'center',
        color: useColors()[color],
    };
    return (
        <Text {...rest} allowFontScaling={false} style={style}>
            {props.children ?? text}
        </Text>
    );
}
