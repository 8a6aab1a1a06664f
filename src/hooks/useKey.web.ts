import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Enter belongs to these, and every key to an open sheet or dialog. */
const CONTROLS = 'button, a, input, textarea, [role="button"], [role="radio"]';
const OVERLAYS = '[aria-modal="true"]';

/** Calls back when the key goes down while this screen is on top. */
export const useKey = (key: 'Enter' | 'Escape', onPress: () => void): void => {
    const isFocused = useIsFocused();
    const press = useEffectEvent(onPress);
    useEffect(() => {
        if (!isFocused) return;
        const listener = (event: KeyboardEvent): void => {
            const isControls = key === 'Enter' && document.activeElement?.matches(CONTROLS);
            if (
                event.key === key &&
                !event.repeat &&
                !isControls &&
                !document.querySelector(OVERLAYS)
            )
                press();
        };
        window.addEventListener('keydown', listener, { capture: true });
        return () => window.removeEventListener('keydown', listener, { capture: true });
    }, [key, isFocused]);
};
