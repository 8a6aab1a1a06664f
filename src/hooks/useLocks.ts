import { useStore } from 'zustand';

import { isLocked, type Lockable } from '@/core/access';

import { useStores } from './useStores';

export interface Locks {
    hasPro: boolean;
    isLocked: (item: Lockable) => boolean;
    /** Does `open`, or shows the Paywall if the item is locked. */
    unlessLocked: (item: Lockable, open: () => void) => void;
    openPaywall: () => void;
}

export const useLocks = (): Locks => {
    const { pro } = useStores();
    const hasPro = useStore(pro, (state) => state.hasPro);
    const openPaywall = (): void => pro.getState().setPaywallOpen(true);
    return {
        hasPro,
        isLocked: (item) => isLocked(item, hasPro),
        unlessLocked: (item, open) => (isLocked(item, hasPro) ? openPaywall() : open()),
        openPaywall,
    };
};
