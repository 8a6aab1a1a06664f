import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/theme/paletteContext';
import type { Tone } from '@/theme/palettes';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
    name: GlyphName;
    tone?: Tone;
    size?: number;
}

/** Decoration only: the control around it carries the label. */
export const Glyph = ({ name, tone = 'text', size = 22 }: GlyphProps): ReactElement => (
    <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />
);
