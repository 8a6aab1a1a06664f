import { CARD_PADDING, CARD_RADIUS, GAP, OWN_LAYER, ROUND } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

const LAMP_SIZE = 22;

export const useInputStyles = themedSheet((palette) => ({
    choices: { gap: 8 },
    choice: {
        borderRadius: CARD_RADIUS,
        borderWidth: 2,
        borderColor: palette.card,
        backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.sandStrong },
    trial: { gap: GAP, padding: CARD_PADDING, paddingTop: 4 },
    fill: { flex: 1 },
    count: { fontVariant: ['tabular-nums'] },
    lamp: {
        width: LAMP_SIZE,
        height: LAMP_SIZE,
        borderRadius: ROUND,
        backgroundColor: palette.hairline,
        overflow: 'hidden',
    },
    light: { ...OWN_LAYER, flex: 1, backgroundColor: palette.sandStrong },
    meter: {
        height: 10,
        borderRadius: ROUND,
        overflow: 'hidden',
        backgroundColor: palette.hairline,
    },
    level: { ...OWN_LAYER, flex: 1, transformOrigin: 'left', backgroundColor: palette.sandStrong },
    padWords: { alignItems: 'center', gap: 6, pointerEvents: 'none' },
    padTitle: { gap: 6, justifyContent: 'center' },
}));
