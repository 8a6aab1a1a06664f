import { GAP, GUTTER } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useCalibrationStyles = themedSheet(() => ({
    listening: { paddingHorizontal: GUTTER, paddingVertical: 28, gap: GAP },
    figure: { alignItems: 'center', paddingTop: GAP },
}));
