import { CARD_RADIUS, COLUMN_WIDTH, GAP, GUTTER, ROUND, TOUCH_TARGET } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';
import { widthOfWords } from '@/theme/wholeWords';

export const useLayoutStyles = themedSheet((palette) => ({
    ground: { flex: 1, backgroundColor: palette.ground },
    column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 6,
        paddingVertical: 6,
        // Above the pad only buttons may take a touch: Android sends later fingers to the first one's view.
        pointerEvents: 'box-none',
    },
    barSide: { width: TOUCH_TARGET, pointerEvents: 'box-none' },
    // With no action in it, it only centres the title, and gives way to a long word.
    barSpacer: { width: 0, maxWidth: TOUCH_TARGET, flexGrow: 100 },
    barMiddle: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: widthOfWords(110),
        alignItems: 'center',
        pointerEvents: 'none',
    },
    titleShape: {
        maxWidth: '100%',
        minWidth: 150,
        minHeight: 38,
        justifyContent: 'center',
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: ROUND,
        backgroundColor: palette.sand,
    },
    grow: { flexGrow: 1 },
    content: {
        flexGrow: 1,
        paddingHorizontal: GUTTER,
        paddingTop: 6,
        paddingBottom: GUTTER,
        gap: GAP,
    },
    footer: {
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        gap: 8,
        borderTopWidth: 1,
        borderTopColor: palette.hairline,
    },
    // On Android a gesture reaches through a view that has no background.
    lowerShield: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        top: '20%',
        backgroundColor: `${palette.ground}01`,
    },
    notices: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
    noticesContent: { paddingHorizontal: GUTTER },
    noticeFrame: { paddingVertical: 6 },
    notice: { borderWidth: 1, borderColor: palette.danger },
    snackbarFrame: { position: 'relative', paddingBottom: 0 },
    snackbar: { marginHorizontal: GUTTER, borderRadius: CARD_RADIUS },
    snackbarAction: { minHeight: TOUCH_TARGET },
    message: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP,
        paddingVertical: GUTTER,
    },
}));
