import { themedSheet } from '@/theme/paletteContext';

export const useEditorStyles = themedSheet(() => ({
    stepHeader: { alignItems: 'center', gap: 0 },
    stepName: { flexGrow: 1 },
    stepActions: { flexDirection: 'row' },
    step: { gap: 4, paddingTop: 4 },
    // The row inside has its own padding.
    picker: { marginHorizontal: -14 },
}));
