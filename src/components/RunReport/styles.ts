import { CARD_RADIUS, GAP, ROUND, TILE_RADIUS } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useReportStyles = themedSheet((palette) => ({
    headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14 },
    gradeTile: {
        minWidth: 100,
        minHeight: 100,
        paddingHorizontal: 8,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: TILE_RADIUS,
        backgroundColor: palette.sand,
    },
    headlineText: { flexGrow: 1, flexBasis: 130, gap: 2, alignItems: 'flex-start' },
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: ROUND,
        backgroundColor: palette.sand,
    },
    advice: { borderWidth: 1, borderColor: palette.sandStrong },
    third: { flexBasis: '30%' },
    half: { flexBasis: '45%', paddingRight: 4 },
    shares: { flexDirection: 'row', height: 8, gap: 2, borderRadius: ROUND, overflow: 'hidden' },
    rowGrade: { minWidth: 34, flexShrink: 0 },
    grow: { flex: 1 },
    code: { maxHeight: 76, flexGrow: 0, borderRadius: CARD_RADIUS, backgroundColor: palette.card },
    codeText: { padding: GAP },
    position: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    positionName: { minWidth: 28 },
    positionFigures: { minWidth: 96, textAlign: 'right', fontVariant: ['tabular-nums'] },
    lane: { flex: 1, height: 18, justifyContent: 'center' },
}));
