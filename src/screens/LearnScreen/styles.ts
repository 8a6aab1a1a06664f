import { themedSheet } from '@/theme/paletteContext';

export const useLearnStyles = themedSheet(() => ({
    controls: { flexDirection: 'row', alignItems: 'center', gap: 6, pointerEvents: 'box-none' },
    tempo: { minWidth: 72, flexShrink: 1, alignItems: 'center' },
    start: { flexGrow: 1, flexShrink: 1, paddingLeft: 6, pointerEvents: 'box-none' },
}));
