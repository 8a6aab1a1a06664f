import { CARD_RADIUS, GAP, GUTTER, ROUND } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useStatsStyles = themedSheet((palette) => ({
    records: { gap: 8 },
    record: {
        minWidth: 92,
        marginRight: 8,
        paddingHorizontal: GAP,
        paddingVertical: 8,
        borderRadius: CARD_RADIUS,
        backgroundColor: palette.ground,
    },
    fold: { alignSelf: 'flex-start', maxWidth: '100%', borderRadius: ROUND },
    foldText: { marginVertical: GAP, color: palette.text },
    // Gaps are inside the rows, since the list does not count a container's when it skips rows.
    list: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: GUTTER - GAP },
    listPart: { paddingBottom: GAP },
    trend: { gap: 4 },
    spread: { justifyContent: 'space-between' },
    veiled: { maxHeight: 330, overflow: 'hidden' },
    sketch: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, height: 40 },
    sketchBar: { flex: 1, borderRadius: 3, backgroundColor: palette.sand },
    veil: { position: 'absolute', inset: 0, justifyContent: 'flex-end', padding: GUTTER },
}));
