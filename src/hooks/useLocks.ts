import { isLocked, type Lockable } from '@/core/access';

import { usePro } from './useStores';

export interface Locks {
    hasPro: boolean;
    isLocked: (item: Lockable) => boolean;
    /** Does `open`, or shows the Paywall if the item is locked. */
    unlessLocked: (item: Lockable, open: () => void) => void;
    openPaywall: () => void;
}

export const useLocks = (): Locks => {
    const setPaywallOpen = usePro((state) => state.setPaywallOpen);
    const hasPro = usePro((state) => state.hasPro);
    const openPaywall = (): void => setPaywallOpen(true);
    return {
        hasPro,
        isLocked: (item) => isLocked(item, hasPro),
        unlessLocked: (item, open) => (isLocked(item, hasPro) ? openPaywall() : open()),
        openPaywall,
    };
};
