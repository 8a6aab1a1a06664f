import { ROUND } from '@/theme/metrics';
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
}));
