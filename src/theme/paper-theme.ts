// Paper's named themes would bring all of its components into the bundle.
import { DefaultTheme as base, type MD3Theme } from 'react-native-paper';
import type { Tokens } from './tokens';
import { LEADING, type Script } from '@/model/scripts';
import { FONT_FAMILIES } from './typography';

/** Paper's stock controls, in the app's own colours and fonts. */
export function paperThemeOf({ isDark, colors }: Tokens, script: Script): MD3Theme {
    const fonts = Object.entries(base.fonts).map(([name, font]) => [
        name,
        {
            ...font,
            ...('fontSize' in font && { lineHeight: Math.ceil(font.fontSize * LEADING[script]) }),
            fontFamily: FONT_FAMILIES[script][font.fontWeight === '400' ? 'regular' : 'semibold'],
            // Each file is one weight; asking for another would fake it.
            fontWeight: '400',
            letterSpacing: 0,
        },
    ]);
    return {
        ...base,
        dark: isDark,
        fonts: Object.fromEntries(fonts) as MD3Theme['fonts'],
        colors: {
            ...base.colors,
            primary: colors.highlight,
            onPrimary: colors.ground,
            secondaryContainer: colors.accent,
            onSecondaryContainer: colors.onFill,
            background: colors.card,
            surface: colors.card,
            surfaceVariant: colors.raised,
            onSurface: colors.text,
            onSurfaceVariant: colors.muted,
            outline: colors.mark,
            error: colors.danger,
            inverseSurface: colors.text,
            inverseOnSurface: colors.ground,
            inversePrimary: colors.ground,
            backdrop: colors.scrim,
            elevation: { ...base.colors.elevation, level3: colors.card },
        },
    };
}
