import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type ProviderProps } from 'react-native-paper';

import { TYPE } from './metrics';
import { DARK, LIGHT, type Palette } from './palettes';

/** Every colour that the Paper components in use read. None of Paper's own are kept. */
export const paperThemeOf = (palette: Palette): ProviderProps['theme'] => ({
    dark: palette.isDark,
    fonts: { ...configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }), ...TYPE },
    colors: {
        primary: palette.accent,
        background: palette.ground,
        backdrop: palette.scrim,
        surface: palette.ground,
        surfaceVariant: palette.card,
        inverseSurface: palette.text,
        inverseOnSurface: palette.ground,
        inversePrimary: palette.isDark ? LIGHT.accent : DARK.accent,
        // Surfaces are flat, but a button reads every level.
        elevation: {
            level0: 'transparent',
            ...Object.fromEntries(
                [1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.ground]),
            ),
        },
        surfaceDisabled: palette.hairline,
        onSurface: palette.text,
        onSurfaceVariant: palette.secondary,
        onSurfaceDisabled: palette.secondary,
        outline: palette.outline,
        error: palette.danger,
    },
});

export const navigationThemeOf = (palette: Palette): Theme => ({
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
        ...DefaultTheme.colors,
        background: palette.ground,
        card: palette.ground,
        text: palette.text,
    },
});
