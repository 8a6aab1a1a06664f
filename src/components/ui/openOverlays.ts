import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand/vanilla';

/** The way to close each sheet and dialog that is open, the front one last. */
export const openOverlays = createStore<{ closers: (() => void)[] }>(() => ({ closers: [] }));

export const useListedAsOpen = (onClose: () => void): void => {
    const close = useEffectEvent(onClose);
    useEffect(() => {
        const closer = (): void => close();
        openOverlays.setState(({ closers }) => ({ closers: [...closers, closer] }));
        return () =>
            openOverlays.setState(({ closers }) => ({
                closers: closers.filter((other) => other !== closer),
            }));
    }, []);
};
