import type { KeyboardEvent } from 'react';

import type { TouchableProps } from './Touchable';

const OPTION_ROLES: unknown[] = ['radio', 'checkbox', 'switch'];
const ARROW_STEPS: Partial<Record<string, number>> = {
    ArrowLeft: -1,
    ArrowUp: -1,
    ArrowRight: 1,
    ArrowDown: 1,
};

const neighbourOf = (radio: HTMLElement, step: number): HTMLElement | undefined => {
    const group = radio.closest('[role="radiogroup"], [aria-modal="true"], main');
    const radios = [
        ...(group?.querySelectorAll<HTMLElement>('[role="radio"]:not([aria-disabled="true"])') ??
            []),
    ];
    return radios.at((radios.indexOf(radio) + step) % radios.length);
};

/** The keys that ARIA gives an option. react-native-web knows only Enter for one. */
export const optionKeys = ({ role, chip, isDisabled, onPress }: TouchableProps): object => {
    if (!OPTION_ROLES.includes(role) || isDisabled) return {};
    return {
        ...(chip && { tabIndex: chip.isTabStop ? 0 : -1 }),
        onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
            const step = role === 'radio' ? ARROW_STEPS[event.key] : undefined;
            if (event.altKey || event.metaKey || (event.key !== ' ' && !step)) return;
            event.preventDefault();
            if (!step) return event.repeat || onPress();
            const next = neighbourOf(event.currentTarget, step);
            next?.focus();
            // A row's choice closes its sheet, so there the arrows only move.
            if (chip) next?.click();
        },
    };
};
