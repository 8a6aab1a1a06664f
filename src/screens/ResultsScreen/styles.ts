import { themedSheet } from '@/theme/paletteContext';

export const useResultsStyles = themedSheet(() => ({
    retry: { flexDirection: 'row', flexGrow: 1, flexBasis: 260, gap: 8 },
    retryMain: { flex: 1 },
}));
