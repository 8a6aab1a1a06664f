import { CARD_RADIUS } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const usePatternStyles = themedSheet((palette) => ({
    fill: { flex: 1 },
    section: { gap: 8, paddingTop: 8 },
    phrase: { gap: 8 },
    phraseBar: {
        flexGrow: 1,
        flexBasis: '45%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingVertical: 10,
        borderRadius: CARD_RADIUS,
        borderWidth: 1,
        borderColor: palette.card,
        backgroundColor: palette.card,
    },
    silentBar: {
        borderStyle: 'dashed',
        borderColor: palette.outline,
        backgroundColor: palette.ground,
    },
    choice: { gap: 8 },
}));
