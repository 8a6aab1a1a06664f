import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { Input } from '@/core/input/inputs';
import type { InputStatus, TapListener, TapSource } from '@/services/input/tapSource';

import { usePreferences, useStores } from './useStores';

/** The input that the player has chosen, or `input` in its place. */
export const useTapSource = (input?: Input): TapSource => {
    const chosen = usePreferences((state) => state.input);
    return useStores().tapSource(input ?? chosen);
};

export const useInputStatus = (source: TapSource): InputStatus => useStore(source.status);

/** Listens for as long as the component is mounted, which keeps the input open. */
export const useTapListener = (source: TapSource, listener: Omit<TapListener, 'onReady'>): void => {
    const latest = useEffectEvent(() => listener);
    useEffect(
        () =>
            source.start({
                onTap: (stampMs) => latest().onTap?.(stampMs),
                onLevel: (level) => latest().onLevel?.(level),
                onFault: (cause) => latest().onFault?.(cause),
            }),
        [source],
    );
};
