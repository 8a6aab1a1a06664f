import {
    CARD_RADIUS,
    COLUMN_WIDTH,
    GAP,
    GUTTER,
    ROUND,
    TILE_RADIUS,
    TOUCH_TARGET,
} from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useUiStyles = themedSheet((palette) => ({
    centredText: { textAlign: 'center' },
    // Without minWidth, a browser lets a long word push its row off the screen.
    shrink: { flexShrink: 1, minWidth: 0 },
    fill: { flex: 1 },
    disabled: { opacity: 0.45 },

    stack: { gap: GAP },
    tightStack: { gap: 2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },

    pill: { flexGrow: 1, maxWidth: '100%', borderRadius: ROUND },
    pillContent: {
        flexGrow: 1,
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 18,
        paddingVertical: 8,
    },
    primary: { backgroundColor: palette.sand },
    plain: { backgroundColor: palette.hairline },
    round: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: ROUND },

    chip: { maxWidth: '100%', borderRadius: ROUND, borderWidth: 1, borderColor: palette.outline },
    chosenChip: { backgroundColor: palette.sand, borderColor: palette.sand },
    chipContent: {
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 14,
        paddingVertical: 6,
    },

    cardContent: {
        borderRadius: CARD_RADIUS,
        paddingHorizontal: 14,
        paddingVertical: 14,
        gap: GAP,
    },
    listRow: { backgroundColor: palette.card, borderRadius: CARD_RADIUS },
    listRowContent: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: 14,
        paddingVertical: 8,
    },
    figure: { flexGrow: 1, maxWidth: '100%', minWidth: 76, gap: 2 },
    tableRow: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
    tableCell: { flex: 1, textAlign: 'right' },
    tableLabel: { flex: 1 },

    field: { flexGrow: 1, flexBasis: 100, gap: 4 },
    loneField: { gap: 4 },
    singleLine: { minHeight: TOUCH_TARGET },
    multiline: { minHeight: 110, maxHeight: 180, paddingVertical: 8 },
    progress: { height: 6, borderRadius: ROUND },

    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    sheet: { maxWidth: COLUMN_WIDTH, marginHorizontal: 'auto' },
    sheetGround: {
        backgroundColor: palette.ground,
        borderTopLeftRadius: TILE_RADIUS,
        borderTopRightRadius: TILE_RADIUS,
    },
    sheetHeader: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
    },
    sheetContent: { paddingHorizontal: GUTTER, gap: 8 },
    dialogFrame: { alignItems: 'center', padding: GUTTER },
    dialog: {
        width: '100%',
        maxWidth: 400,
        maxHeight: '100%',
        borderRadius: TILE_RADIUS,
        backgroundColor: palette.ground,
        shadowOpacity: 0,
    },
    dialogContent: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 20, gap: GUTTER },
}));
