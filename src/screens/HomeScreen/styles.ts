import { CARD_RADIUS, GAP, GUTTER, TILE_RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useHomeStyles = themedSheet((palette) => ({
    header: { paddingTop: 6 },
    wordmark: { flex: 1, gap: 2 },
    tempo: { borderRadius: TILE_RADIUS, gap: 0, paddingBottom: 4 },
    tempoFigure: { flex: 1, alignItems: 'center' },
    slider: { height: TOUCH_TARGET },
    tile: {
        flexGrow: 1,
        flexBasis: '45%',
        borderRadius: TILE_RADIUS,
        backgroundColor: palette.card,
    },
    tileContent: { padding: 14, gap: 8 },
    tiles: { gap: GAP },

    startTile: { borderRadius: TILE_RADIUS, backgroundColor: palette.sand },
    startContent: {
        minHeight: 68,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
    },
    banner: {
        minHeight: 50,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CARD_RADIUS,
        backgroundColor: palette.card,
    },
    interstitial: { minHeight: 250, borderRadius: CARD_RADIUS, backgroundColor: palette.card },
}));
