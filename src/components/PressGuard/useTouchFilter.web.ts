import { useEffect } from 'react';
import type { ViewProps } from 'react-native';

import type { Contact, PressLog } from '@/core/input/presses';
import { eventNow, plausibleStamp } from '@/core/utils/time';

/** The pad is not among them, so it hears every tap. */
const CONTROL =
    'button, input, textarea, [role="button"], [role="radio"], [role="slider"], [data-testid="scrim"]';
/** What a browser sends after `pointerdown`, for the same touch. */
const FOLLOWING_EVENTS = ['touchstart', 'mousedown', 'click'] as const;

const around = ({ target }: Event, selector: string): Element | null =>
    target instanceof Element ? target.closest(selector) : null;

const contactOf = (event: PointerEvent): Contact => ({
    timeMs: plausibleStamp(event.timeStamp, eventNow()),
    x: event.clientX,
    y: event.clientY,
    control: around(event, CONTROL),
});

/** A browser presses a button with a `click` of its own, past the responder, so the events are stopped at the window. */
export const useTouchFilter = (log: PressLog): ViewProps => {
    useEffect(() => {
        const listening = new AbortController();
        const options = { capture: true, signal: listening.signal };
        let isIgnoring = false;

        const down = (event: PointerEvent): void => {
            const contact = contactOf(event);
            isIgnoring = !log.down(contact) && contact.control !== null;
            if (contact.control === null) log.miss();
            if (isIgnoring) event.stopPropagation();
        };
        const follow = (event: UIEvent): void => {
            // A click by a key or a screen reader has no count.
            if (!isIgnoring || (event.type === 'click' && event.detail === 0)) return;
            event.stopPropagation();
            // The touch may still go on to scroll.
            if (event.type !== 'touchstart') event.preventDefault();
            if (event.type === 'click') isIgnoring = false;
        };
        window.addEventListener('pointerdown', down, options);
        window.addEventListener('pointerup', (event) => log.up(contactOf(event)), options);
        FOLLOWING_EVENTS.forEach((type) => window.addEventListener(type, follow, options));
        return () => listening.abort();
    }, [log]);
    return {};
};
