import { CARD_RADIUS, GAP, GUTTER, TILE_RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';
import { widthOfWords } from '@/theme/wholeWords';

export const useHomeStyles = themedSheet((palette) => ({
    header: { paddingTop: 6 },
    wordmark: { flex: 1, gap: 2 },
    tempo: { borderRadius: TILE_RADIUS, gap: 2, paddingVertical: 10 },
    slider: { height: TOUCH_TARGET },
    tile: {
        flexGrow: 1,
        flexBasis: '45%',
        minWidth: widthOfWords(110),
        borderRadius: TILE_RADIUS,
        backgroundColor: palette.card,
    },
    tileContent: { padding: 14, gap: 8 },
    practice: { borderRadius: TILE_RADIUS, backgroundColor: palette.card },
    // As high as a usual plan, so that nothing moves when one arrives.
    practiceContent: { minHeight: 160, padding: 14, gap: 8 },
    tiles: { gap: GAP },

    choices: { gap: GAP },
    sideBySide: { flexDirection: 'row', gap: GAP },
    half: { flex: 1 },
    footer: { gap: 8 },
    actions: { flexGrow: 2, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    learnTile: { flexGrow: 1, borderRadius: TILE_RADIUS, backgroundColor: palette.card },
    learnContent: {
        flexGrow: 1,
        minWidth: 72,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        padding: 8,
    },
    startTile: {
        flexGrow: 100,
        flexBasis: 170,
        borderRadius: TILE_RADIUS,
        backgroundColor: palette.sand,
    },
    // In large text the icon moves under the words, which stay whole.
    startWords: { flex: 1, gap: 2, minWidth: 'auto' },
    startContent: {
        flexWrap: 'wrap',
        alignContent: 'center',
        flexGrow: 1,
        minHeight: 68,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingLeft: GUTTER,
        paddingRight: 10,
        paddingVertical: 8,
    },
    banner: {
        minWidth: 160,
        minHeight: 50,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CARD_RADIUS,
        backgroundColor: palette.card,
    },
    interstitial: { minHeight: 250, borderRadius: CARD_RADIUS, backgroundColor: palette.card },
}));
