import { eventNow, plausibleStamp } from '@/core/utils/time';

import { createInputStatus, playAsItIs, type TapListener, type TapSource } from './tapSource';

export interface TouchSource extends TapSource {
    /** The pad calls this with the time stamp of each touch, click or key. */
    press: (stampMs: number) => void;
}

export const createTouchSource = (): TouchSource => {
    const listeners = new Set<TapListener>();
    return {
        input: 'touch',
        status: createInputStatus(),
        start: (listener) => {
            listeners.add(listener);
            listener.onReady?.();
            return () => listeners.delete(listener);
        },
        accompany: playAsItIs,
        press: (stampMs) => {
            const trustedMs = plausibleStamp(stampMs, eventNow());
            listeners.forEach(({ onTap }) => onTap?.(trustedMs));
        },
    };
};
