import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type Ref } from 'react';
import { useStore } from 'zustand';

import { WORDMARK } from '@/theme/emblem';

import { openOverlays } from '../ui/openOverlays';

/** To go back to a text field would bring a phone's keyboard up. */
const NO_RETURN = '[aria-modal="true"] *, input, textarea';

/** Until the first screen has shown, the focus is the browser's. */
let hasShownScreen = false;

const isOnShow = (element: Element | null): element is HTMLElement =>
    element instanceof HTMLElement && element.offsetParent !== null;

/**
 * While its screen is in front, names the page after `title`, and gives the keyboard's focus a place:
 * where it last was on this screen, or else on the heading that takes the returned ref.
 */
export const usePageHeading = (title?: string): Ref<HTMLElement> => {
    const heading = useRef<HTMLElement>(null);
    const lastFocused = useRef<Element | null>(null);
    const isInFront = useIsFocused();
    const isCovered = useStore(openOverlays, ({ closers }) => closers.length > 0);

    useEffect(() => {
        if (isInFront) document.title = title === undefined ? WORDMARK : `${title} · ${WORDMARK}`;
    }, [isInFront, title]);

    useEffect(() => {
        if (!isInFront || isCovered) return;
        if (hasShownScreen && !isOnShow(document.activeElement) && heading.current) {
            heading.current.tabIndex = -1;
            heading.current.style.outline = 'none';
            const place = isOnShow(lastFocused.current) ? lastFocused.current : heading.current;
            place.focus({ preventScroll: true });
        }
        hasShownScreen = true;
        const remember = (): void => {
            if (!document.activeElement?.matches(NO_RETURN))
                lastFocused.current = document.activeElement;
        };
        document.addEventListener('focusin', remember);
        return () => document.removeEventListener('focusin', remember);
    }, [isInFront, isCovered]);

    return heading;
};
