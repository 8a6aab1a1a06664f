import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/theme/paletteContext';
import type { Tone } from '@/theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    tone?: Tone;
    size?: number;
}

/** Ionicons, where Paper's are Material's. Decoration only: the control around it carries the label. */
export const Icon = ({ name, tone = 'text', size = 22 }: IconProps): ReactElement => (
    <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />
);
