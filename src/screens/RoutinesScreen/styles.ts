import { themedSheet } from '@/theme/paletteContext';

export const useRoutinesStyles = themedSheet(() => ({
    row: { gap: 4 },
    item: { flex: 1 },
}));
