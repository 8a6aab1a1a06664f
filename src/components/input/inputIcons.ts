import type { Input } from '@/core/input/inputs';

import type { IconName } from '../ui/Icon';

export const INPUT_ICONS: Record<Input, IconName> = {
    touch: 'hand-left-outline',
    microphone: 'mic-outline',
    midi: 'musical-notes-outline',
};
