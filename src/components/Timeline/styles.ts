import { GUTTER, OWN_LAYER, ROUND, TILE_RADIUS } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 } as const;
const LANE_HEIGHT = 20;

export const useTimelineStyles = themedSheet((palette) => ({
    window: { overflow: 'hidden', borderRadius: TILE_RADIUS, backgroundColor: palette.card },
    strip: { ...OWN_LAYER, ...FULL_HEIGHT, left: 0, width: 1 },
    layer: { position: 'absolute', top: 0, left: 0 },
    playhead: {
        ...OWN_LAYER,
        ...FULL_HEIGHT,
        left: -1,
        width: 2,
        backgroundColor: palette.sandStrong,
    },
    underCaption: { top: 26 },
    light: {
        ...OWN_LAYER,
        position: 'absolute',
        borderRadius: ROUND,
        backgroundColor: `${palette.sandStrong}A0`,
    },
    blankBar: {
        ...FULL_HEIGHT,
        justifyContent: 'center',
        paddingLeft: GUTTER,
        backgroundColor: palette.hairline,
    },
    silence: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: GUTTER,
        backgroundColor: palette.hairline,
    },
    corner: {
        position: 'absolute',
        top: 5,
        right: 8,
        maxWidth: '88%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: ROUND,
        backgroundColor: palette.card,
    },
    warning: { backgroundColor: palette.sand },
    shadowLane: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: LANE_HEIGHT,
        marginTop: -LANE_HEIGHT / 2,
        backgroundColor: `${palette.shadow}14`,
    },
}));
