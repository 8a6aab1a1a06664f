import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { ProviderProps } from 'react-native-paper';

import type { Palette } from './palettes';

/** Every colour that the Paper components in use read. None of Paper's own are kept. */
export const paperThemeOf = (palette: Palette): ProviderProps['theme'] => ({
    dark: palette.isDark,
    colors: {
        primary: palette.accent,
        background: palette.ground,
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
