import { OWN_LAYER } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useChartStyles = themedSheet((palette) => ({
    plot: { alignSelf: 'stretch', gap: 2, userSelect: 'none' },
    cursor: {
        ...OWN_LAYER,
        position: 'absolute',
        left: 0,
        top: 22,
        bottom: 36,
        width: 1,
        backgroundColor: palette.text,
        pointerEvents: 'none',
    },
}));
