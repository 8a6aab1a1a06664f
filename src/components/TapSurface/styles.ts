import { COLUMN_WIDTH, GUTTER, OWN_LAYER, TILE_RADIUS } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const usePadStyles = themedSheet((palette) => ({
    surface: { flex: 1, backgroundColor: palette.ground, userSelect: 'none' },
    above: {
        flexShrink: 1,
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        alignSelf: 'center',
        overflow: 'hidden',
    },
    pad: {
        flex: 1,
        minHeight: '22%',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        padding: GUTTER,
        overflow: 'hidden',
        borderTopLeftRadius: TILE_RADIUS,
        borderTopRightRadius: TILE_RADIUS,
        backgroundColor: palette.sand,
    },
    light: {
        ...OWN_LAYER,
        position: 'absolute',
        inset: 0,
        backgroundColor: palette.sandStrong,
        pointerEvents: 'none',
    },
}));
