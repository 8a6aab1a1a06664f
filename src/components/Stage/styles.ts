import { CARD_RADIUS, GAP, GUTTER, OWN_LAYER, ROUND, TOUCH_TARGET } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const STATUS_HEIGHT = 52;
const SIDE_WIDTH = 288;

export const useStageStyles = themedSheet((palette) => ({
    stack: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: GAP, pointerEvents: 'box-none' },
    shortStack: { paddingBottom: 6, gap: 4 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GUTTER,
        paddingRight: GUTTER,
        pointerEvents: 'box-none',
    },
    upperRow: { paddingTop: 4 },
    lowerRow: { paddingLeft: GUTTER, paddingBottom: 8 },
    main: { flex: 1, pointerEvents: 'box-none' },
    side: { width: SIDE_WIDTH, gap: 8, pointerEvents: 'box-none' },
    status: { justifyContent: 'center', pointerEvents: 'box-none' },
    figures: { height: 112, alignItems: 'center', justifyContent: 'center' },
    shortFigures: { height: 72 },
    footnote: { height: 40, justifyContent: 'center', pointerEvents: 'box-none' },

    // It lies over its row, and grows downwards rather than push the pad.
    notice: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        minHeight: '100%',
        pointerEvents: 'box-none',
    },
    noticeButton: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        borderRadius: CARD_RADIUS,
        backgroundColor: palette.sand,
    },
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
    noticeText: { flex: 1 },

    feedback: {
        ...OWN_LAYER,
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
    centred: { alignItems: 'center' },
    hint: { maxWidth: 120 },
    inline: { flexDirection: 'row', gap: 4 },
    sideFigure: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
    left: { left: 0 },
    right: { right: 0, alignItems: 'flex-end' },

    meter: { ...OWN_LAYER, height: 22, justifyContent: 'center' },
    bands: { height: 8, borderRadius: ROUND, overflow: 'hidden' },
    band: { position: 'absolute', top: 0, bottom: 0, opacity: 0.35 },
    centreLine: {
        position: 'absolute',
        left: '50%',
        top: 0,
        bottom: 0,
        width: 2,
        marginLeft: -1,
        backgroundColor: palette.outline,
    },
    needle: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 6,
        marginLeft: -3,
        borderRadius: ROUND,
    },
    oldNeedle: { top: 4, bottom: 4, opacity: 0.55 },
    meterLabels: { flexDirection: 'row', justifyContent: 'space-between' },
    freshMiss: { position: 'absolute', left: 0, right: 0, fontWeight: '700' },
}));
