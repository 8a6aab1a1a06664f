import { CARD_RADIUS, ROUND, TOUCH_TARGET } from '@/theme/metrics';
import { themedSheet } from '@/theme/paletteContext';

export const useRhythmStyles = themedSheet((palette) => ({
    fill: { flex: 1 },
    groupingTitle: { paddingTop: 8 },
    bar: { gap: 6 },
    barHeader: { flexWrap: 'wrap', justifyContent: 'space-between' },
    stepper: { gap: 4 },
    stepperValue: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 4 },
    cell: {
        flex: 1,
        borderRadius: CARD_RADIUS - 4,
        borderWidth: 1,
        borderColor: palette.outline,
    },
    noteCell: { backgroundColor: palette.hairline, borderColor: palette.secondary },
    accentCell: { backgroundColor: palette.sand, borderColor: palette.sand },
    cellContent: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
    },
    stroke: { width: 4, height: 14, borderRadius: ROUND, backgroundColor: palette.text },
    accentStroke: { width: 6, height: 28, backgroundColor: palette.ink },
}));
