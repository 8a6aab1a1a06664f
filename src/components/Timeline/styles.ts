import { CARD_RADIUS, OWN_LAYER } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useTimelineStyles = themedSheet((palette) => ({
    window: { overflow: 'hidden', borderRadius: CARD_RADIUS, backgroundColor: palette.card },
    strip: { ...OWN_LAYER, position: 'absolute', top: 0, bottom: 0, left: 0, width: 1 },
    slice: { position: 'absolute', top: 0 },
    playhead: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 2,
        marginLeft: -1,
        backgroundColor: palette.accent,
    },
    shadowLane: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        justifyContent: 'center',
        borderTopWidth: 1,
        borderTopColor: palette.outline,
    },
    laneName: { alignSelf: 'flex-end', paddingHorizontal: 8, backgroundColor: palette.card },
}));
