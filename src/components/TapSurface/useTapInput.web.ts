import { useEffect, useEffectEvent } from 'react';

import { createStampCheck, isIosBrowser } from './fingerStamps';
import type { TapInput, TapListeners } from './useTapInput';

const CHARACTER_PLACES =
    /^(Key|Digit|Intl|Bracket|Space|Comma|Period|Slash|Semicolon|Quote|Backquote|Backslash|Minus|Equal)/;

/** Any key that types a character. By its place as well as its sign, so that any layout and any input method can tap. */
const isTappingKey = ({ code, key, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean =>
    !ctrlKey && !metaKey && !altKey && (CHARACTER_PLACES.test(code) || /^.$/u.test(key));

const PAD_ID = 'tap-pad';
/** A page cannot ask for a keyboard, but one comes with a mouse or a trackpad. */
const WITH_KEYBOARD = '(any-hover: hover) and (any-pointer: fine)';

const isOnPad = ({ target }: Event): boolean => target instanceof Element && target.id === PAD_ID;

/**
 * Past the window nothing needs these from the pad, nor the mouse events and click that follow them.
 * React and the gesture spent more time on them than a tap's rating takes.
 */
const IDLE_EVENTS = [
    'pointerover',
    'pointerenter',
    'pointerdown',
    'pointerup',
    'pointerout',
    'pointerleave',
    'gotpointercapture',
    'lostpointercapture',
    'touchstart',
    'touchend',
];

const drop = (event: Event): void => {
    if (!isOnPad(event)) return;
    if (event.type === 'touchend' && event.cancelable) event.preventDefault();
    event.stopPropagation();
};

/** Listens as events enter the page, so that a tap is rated before any library has seen it. */
export const useTapInput = ({ onTap, onPressed }: TapListeners): TapInput => {
    const handleKey = useEffectEvent((event: KeyboardEvent) => {
        if (!isTappingKey(event)) return;
        // Space would otherwise scroll, or press whichever button has the focus.
        event.preventDefault();
        event.stopPropagation();
        if (event.repeat) return;
        if (event.type === 'keydown') onTap(event.timeStamp);
        onPressed(event.type === 'keydown');
    });

    const tap = useEffectEvent(onTap);
    const setPressed = useEffectEvent(onPressed);

    useEffect(() => {
        const listening = new AbortController();
        const options = { capture: true, signal: listening.signal };
        const checkStamp = isIosBrowser(navigator) ? createStampCheck() : null;
        const down = (event: PointerEvent): void => {
            const stampMs = checkStamp?.(event) ?? event.timeStamp;
            if (!isOnPad(event)) return;
            tap(stampMs);
            setPressed(true);
        };
        window.addEventListener('pointerdown', down, options);
        for (const type of ['pointerup', 'pointercancel'])
            window.addEventListener(type, () => setPressed(false), options);
        if (checkStamp)
            for (const type of ['pointermove', 'pointerup'] as const)
                window.addEventListener(type, checkStamp, options);
        for (const type of IDLE_EVENTS) window.addEventListener(type, drop, options);
        window.addEventListener('keydown', (event) => handleKey(event), options);
        window.addEventListener('keyup', (event) => handleKey(event), options);
        window.addEventListener('contextmenu', (event) => event.preventDefault(), options);
        return () => listening.abort();
    }, []);

    return { surface: {}, pad: { id: PAD_ID }, hasKeyboard: matchMedia(WITH_KEYBOARD).matches };
};
