import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Like zustand's `useStore`, but renders in a transition, so that a tap's rating never waits for it.
 * The slice is compared shallowly.
 */
export const useDeferredStore = <State, Slice>(
    store: StoreApi<State>,
    select: (state: State) => Slice,
): Slice => {
    const [slice, setSlice] = useState(() => select(store.getState()));
    const sliceOf = useEffectEvent(select);
    useEffect(() => {
        const show = (next: Slice): void =>
            startTransition(() => setSlice((shown) => (shallow(shown, next) ? shown : next)));
        show(sliceOf(store.getState()));
        return store.subscribe((state, before) => {
            const next = sliceOf(state);
            if (!shallow(next, sliceOf(before))) show(next);
        });
    }, [store]);
    return slice;
};
