import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

import { afterPaint } from './afterPaint';

const waiting = new Set<() => void>();

const flush = (): void => {
    const updates = [...waiting];
    waiting.clear();
    startTransition(() => updates.forEach((update) => update()));
};

/** All that is waiting renders together. */
const defer = (update: () => void): void => {
    const isFirst = waiting.size === 0;
    waiting.add(update);
    if (isFirst) afterPaint(flush);
};

/**
 * Like zustand's `useStore`, but selects and renders after the next paint, so that a tap's rating never
 * waits for it. The slice is compared shallowly.
 */
export const useDeferredStore = <State, Slice>(
    store: StoreApi<State>,
    select: (state: State) => Slice,
): Slice => {
    const [slice, setSlice] = useState(() => select(store.getState()));
    const latest = useRef(slice);
    const sliceOf = useEffectEvent(select);
    useEffect(() => {
        const update = (): void => {
            const next = sliceOf(store.getState());
            if (shallow(next, latest.current)) return;
            latest.current = next;
            setSlice(next);
        };
        defer(update);
        return store.subscribe(() => defer(update));
    }, [store]);
    return slice;
};
