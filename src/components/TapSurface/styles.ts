import { COLUMN_WIDTH, GUTTER, OWN_LAYER, ROUND, TILE_RADIUS } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

/** Room for a timeline beside its figures. */
const LANDSCAPE_WIDTH = 860;

export const usePadStyles = themedSheet((palette) => ({
    surface: { flex: 1, backgroundColor: palette.ground, userSelect: 'none' },
    above: {
        flexShrink: 1,
        width: '100%',
        maxWidth: COLUMN_WIDTH,
        alignSelf: 'center',
        overflow: 'hidden',
        pointerEvents: 'box-none',
    },
    wide: { maxWidth: LANDSCAPE_WIDTH },
    untouchable: { pointerEvents: 'none' },
    words: { ...OWN_LAYER, gap: 4, pointerEvents: 'none' },
    ring: {
        ...OWN_LAYER,
        position: 'absolute',
        padding: 18,
        borderRadius: ROUND,
        borderWidth: 2,
        borderColor: palette.sandStrong,
        pointerEvents: 'none',
    },
    ringCentre: { width: 36, height: 36, borderRadius: ROUND, backgroundColor: palette.sandStrong },
    pad: {
        flex: 1,
        minHeight: '22%',
        alignItems: 'center',
        justifyContent: 'center',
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
