import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type Palette } from './palettes';

export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => use(PaletteContext);

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export const themedSheet = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
    build: (palette: Palette) => Sheet,
): (() => Sheet) => {
    const light = StyleSheet.create(build(LIGHT));
    const dark = StyleSheet.create(build(DARK));
    const useSheet = (): Sheet => (usePalette().isDark ? dark : light);
    return useSheet;
};
