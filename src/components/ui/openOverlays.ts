import type { EventArg, NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** The way to close each sheet and dialog that is open, the front one last. */
const closers: (() => void)[] = [];

export const isOverlayOpen = (): boolean => closers.length > 0;

export const closeFrontOverlay = (): void => closers.at(-1)?.();

export const useClosesOnBack = (onClose: () => void): void => {
    const close = useEffectEvent(onClose);
    useEffect(() => {
        const closer = (): void => close();
        closers.push(closer);
        return () => void closers.splice(closers.indexOf(closer), 1);
    }, []);
};

/** For the navigator's `screenListeners`: a browser's Back closes the front overlay, and the screen stays. */
export const OVERLAY_LISTENERS = {
    beforeRemove: (event: EventArg<'beforeRemove', true, { action: NavigationAction }>): void => {
        // What a screen asks for itself has a source.
        if (event.data.action.source !== undefined || !isOverlayOpen()) return;
        event.preventDefault();
        closeFrontOverlay();
    },
};
