import { useEffect, useEffectEvent } from 'react';

import type { TapInput, TapListeners } from './useTapInput';

/** By the key's place as well as its letter, so that any layout and any input method can tap. */
const isTappingKey = ({ code, key, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean =>
    !ctrlKey &&
    !metaKey &&
    !altKey &&
    (code === 'Space' || code.startsWith('Key') || /^\p{L}$/u.test(key));

export const useTapInput = ({ onTap, onKey }: TapListeners): TapInput => {
    const handleKey = useEffectEvent((event: KeyboardEvent) => {
        if (!isTappingKey(event)) return;
        // Space would otherwise scroll, or press whichever button has the focus.
        event.preventDefault();
        event.stopPropagation();
        if (event.repeat) return;
        if (event.type === 'keydown') onTap(event.timeStamp);
        onKey(event.type === 'keydown');
    });

    useEffect(() => {
        const listening = new AbortController();
        const options = { capture: true, signal: listening.signal };
        window.addEventListener('keydown', (event) => handleKey(event), options);
        window.addEventListener('keyup', (event) => handleKey(event), options);
        window.addEventListener('contextmenu', (event) => event.preventDefault(), options);
        return () => listening.abort();
    }, []);

    return { surface: {}, pad: { onPointerDown: ({ timeStamp }) => onTap(timeStamp) } };
};
