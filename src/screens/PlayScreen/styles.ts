import { CARD_RADIUS, ROUND } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const usePlayStyles = themedSheet((palette) => ({
    progress: { gap: 4 },
    line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
    segments: { flexDirection: 'row', gap: 4, marginTop: 2 },
    manySegments: { gap: 1 },
    segment: {
        flex: 1,
        height: 6,
        borderRadius: ROUND,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.hairline,
    },
    begun: { borderColor: palette.sandStrong, backgroundColor: palette.sandStrong },
    silent: { borderColor: palette.outline, backgroundColor: palette.ground },
    // It lies over the status row, and grows downwards rather than push the pad.
    notice: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        minHeight: '100%',
        pointerEvents: 'box-none',
    },
    noticeButton: { flexGrow: 1, borderRadius: CARD_RADIUS, backgroundColor: palette.sand },
    noticeContent: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: 12,
        paddingRight: 6,
        paddingVertical: 2,
    },
    noticeAction: { fontWeight: '700' },
    fill: { flex: 1 },
}));
