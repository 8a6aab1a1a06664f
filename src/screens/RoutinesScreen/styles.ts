import { themedSheet } from '@/theme/paletteContext';

export const useRoutinesStyles = themedSheet(() => ({
    item: { flex: 1 },
}));
