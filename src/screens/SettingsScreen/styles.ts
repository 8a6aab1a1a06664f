import { themedSheet } from '@/theme/paletteContext';

export const useSectionStyles = themedSheet(() => ({
    sections: { gap: 20 },
}));
