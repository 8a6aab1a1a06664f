import { useRef } from 'react';

import { DOUBLE_TAP_MS } from '@/core/input/presses';
import { eventNow } from '@/core/utils/time';

/** For a button that stays in its place, and whose double tap is one press. */
export const useSinglePress = (onPress: () => void): (() => void) => {
    const lastPressMs = useRef(-Infinity);
    return () => {
        if (eventNow() - lastPressMs.current < DOUBLE_TAP_MS) return;
        lastPressMs.current = eventNow();
        onPress();
    };
};
