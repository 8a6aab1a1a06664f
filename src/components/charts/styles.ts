import { themedSheet } from '@/theme/paletteContext';

export const useChartStyles = themedSheet(() => ({
    plot: { alignSelf: 'stretch', gap: 2, userSelect: 'none' },
}));
