import { eventNow, plausibleStamp } from '@/core/utils/time';

import type { TapListener, TapSource } from './tapSource';

export interface TouchSource extends TapSource {
    /** The pad calls this with the time stamp of each touch, click or key. */
    press: (stampMs: number) => void;
}

export const createTouchSource = (): TouchSource => {
    const listeners = new Set<TapListener>();
    return {
        input: 'touch',
        start: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        press: (stampMs) => {
            const trustedMs = plausibleStamp(stampMs, eventNow());
            listeners.forEach(({ onTap }) => onTap(trustedMs));
        },
    };
};
