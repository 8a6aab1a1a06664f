import type { ViewProps } from 'react-native';

import { clamp } from '@/core/utils/numbers';
import type { Limits } from '@/core/schedule/setup';

interface Adjustable {
    label: string;
    value: number;
    valueText: string;
    limits: Limits;
    onChange: (value: number) => void;
}

interface KeyPress {
    key: string;
    preventDefault: () => void;
}

const KEY_STEPS: Partial<Record<string, number>> = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    PageDown: -10,
    PageUp: 10,
    Home: -Infinity,
    End: Infinity,
};

/** Props that make a view a slider to screen readers and, on the web, to the keyboard. */
export const adjustable = ({
    label,
    value,
    valueText,
    limits,
    onChange,
}: Adjustable): ViewProps & { onKeyDown: (event: KeyPress) => void } => {
    const step = (by: number): void => onChange(clamp(value + by, limits.min, limits.max));
    return {
        accessible: true,
        role: 'slider',
        tabIndex: 0,
        'aria-label': label,
        'aria-valuemin': limits.min,
        'aria-valuemax': limits.max,
        'aria-valuenow': value,
        'aria-valuetext': valueText,
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? 1 : -1),
        onKeyDown: (event) => {
            const by = KEY_STEPS[event.key];
            if (by === undefined) return;
            event.preventDefault();
            step(by);
        },
    };
};
