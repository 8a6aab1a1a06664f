import { useEffect } from 'react';
import type { ViewProps } from 'react-native';

import { distance, type Contact, type PressLog } from '@/core/input/presses';
import { eventNow, plausibleStamp } from '@/core/utils/time';

import { SCRIM_ID } from '../ui/Scrim';

const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch'];
/** The pad is not among them, so it hears every tap. */
const CONTROL = [
    'button',
    'input',
    'textarea',
    `#${SCRIM_ID}`,
    ...ROLES.map((role) => `[role="${role}"]`),
].join();
/** In points. A sheet follows a mouse that has gone further. */
const DRAG = 10;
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
        let heldInSheet: Contact | null = null;

        const down = (event: PointerEvent): void => {
            const contact = contactOf(event);
            isIgnoring = !log.down(contact) && contact.control !== null;
            if (contact.control === null) log.miss();
            if (isIgnoring) event.stopPropagation();
            heldInSheet = around(event, '[aria-modal="true"]') && contact;
        };
        // The button moves with the sheet, so the browser sees a click at the end of the drag.
        const move = (event: PointerEvent): void => {
            if (heldInSheet && distance(heldInSheet, contactOf(event)) > DRAG) isIgnoring = true;
        };
        const up = (event: PointerEvent): void => {
            heldInSheet = null;
            log.up(contactOf(event));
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
        window.addEventListener('pointermove', move, options);
        window.addEventListener('pointerup', up, options);
        FOLLOWING_EVENTS.forEach((type) => window.addEventListener(type, follow, options));
        return () => listening.abort();
    }, [log]);
    return {};
};
