import { PixelRatio, Platform, type DimensionValue } from 'react-native';

/**
 * The width that keeps a box's words whole, so that in a row that wraps it takes a new line first. A
 * browser knows its longest word. A phone takes `points`, enlarged as the text is.
 */
export const widthOfWords = (points: number): DimensionValue =>
    Platform.OS === 'web' ? ('min-content' as DimensionValue) : points * PixelRatio.getFontScale();
