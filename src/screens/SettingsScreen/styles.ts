import { themedSheet } from '@/theme/paletteContext';

export const useSectionStyles = themedSheet(() => ({
    sections: { gap: 20 },
    spread: { justifyContent: 'space-between' },
    count: { flexShrink: 0 },
}));
