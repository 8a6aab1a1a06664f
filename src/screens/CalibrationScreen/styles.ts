import { GAP, GUTTER } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

const KNOCK_SIZE = 12;

export const useCalibrationStyles = themedSheet((palette) => ({
    output: { paddingVertical: 4 },
    method: { alignItems: 'flex-start' },
    divider: { backgroundColor: palette.hairline, height: 1 },
    listening: { paddingHorizontal: GUTTER, paddingVertical: 28, gap: GAP },
    measuring: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 8 },
    // Room for two lines, so that the pad stays where it is when the words change.
    prompt: { minHeight: 56, justifyContent: 'center' },
    knocks: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
    knock: {
        width: KNOCK_SIZE,
        height: KNOCK_SIZE,
        borderRadius: KNOCK_SIZE / 2,
        borderWidth: 2,
        borderColor: palette.outline,
    },
    heardKnock: { borderColor: palette.accent, backgroundColor: palette.accent },
    figure: { alignItems: 'center', paddingTop: GAP },
}));
