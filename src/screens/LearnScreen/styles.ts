import { themedSheet } from '@/theme/paletteContext';

export const useLearnStyles = themedSheet(() => ({
    unscored: { fontWeight: '700', marginBottom: 4 },
    controls: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 4,
        pointerEvents: 'box-none',
    },
    tempo: { minWidth: 72, alignItems: 'center' },
    start: {
        flexGrow: 1,
        maxWidth: 220,
        marginLeft: 'auto',
        paddingLeft: 6,
        pointerEvents: 'box-none',
    },
}));
