import { GAP, GUTTER, ROUND } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const usePlayStyles = themedSheet((palette) => ({
    body: { flexShrink: 1, paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
    standing: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    fill: { flex: 1 },
    leftSide: { minWidth: 80 },
    middle: { flex: 1, alignItems: 'center' },
    rightSide: { minWidth: 80, alignItems: 'flex-end' },
    feedback: { height: 160, alignItems: 'center', justifyContent: 'center' },
    shortFeedback: { height: 92 },
    centred: { alignItems: 'center' },
    suggestion: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    meter: { height: 22, justifyContent: 'center' },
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
    meterLabels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
