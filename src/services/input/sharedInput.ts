import type { StoreApi } from 'zustand/vanilla';

import { CLOSED, type InputStatus, type TapListener, type TapSource } from './tapSource';

/** Opens a device until `closing` aborts. It reports no fault before it has returned. */
export type Connect = (everyone: Required<TapListener>, closing: AbortSignal) => void;

/** One connection for any number of listeners: the first opens it, and the last closes it. */
export const shareInput = (status: StoreApi<InputStatus>, connect: Connect): TapSource['start'] => {
    const listeners = new Set<TapListener>();
    let connection: AbortController | null = null;

    const close = (): void => {
        connection?.abort();
        connection = null;
        status.setState(CLOSED);
    };
    const open = (): void => {
        const { signal } = (connection = new AbortController());
        const tell = (call: (listener: TapListener) => void): void => {
            for (const listener of [...listeners])
                if (!signal.aborted && listeners.has(listener)) call(listener);
        };
        status.setState({ phase: 'opening' });
        connect(
            {
                onReady: () => {
                    if (!signal.aborted) status.setState({ phase: 'open' });
                    tell(({ onReady }) => onReady?.());
                },
                onTap: (stampMs) => tell(({ onTap }) => onTap?.(stampMs)),
                onLevel: (level) => tell(({ onLevel }) => onLevel?.(level)),
                onFault: (cause) => {
                    if (signal.aborted) return;
                    close();
                    for (const { onFault } of [...listeners]) onFault?.(cause);
                },
            },
            signal,
        );
    };

    return (listener) => {
        listeners.add(listener);
        if (!connection) open();
        else if (status.getState().phase !== 'opening') listener.onReady?.();
        return () => {
            if (listeners.delete(listener) && listeners.size === 0) close();
        };
    };
};
