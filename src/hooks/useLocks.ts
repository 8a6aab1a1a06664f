import { isLocked, type Lockable } from '@/core/pro/access';

import { usePro } from './useStores';

export interface Locks {
    hasPro: boolean;
    isLocked: (item: Lockable) => boolean;
    /**
     * Does `open`, or shows the Paywall if the item is locked. With `resumesAfterPurchase`, buying Pro
     * there does `open` after all. That is for a choice or a screen, and never for what starts a run.
     */
    unlessLocked: (
        item: Lockable,
        open: () => void,
        options?: { resumesAfterPurchase: boolean },
    ) => void;
    openPaywall: () => void;
}

export const useLocks = (): Locks => {
    const setPaywallOpen = usePro((state) => state.setPaywallOpen);
    const hasPro = usePro((state) => state.hasPro);
    return {
        hasPro,
        isLocked: (item) => isLocked(item, hasPro),
        unlessLocked: (item, open, options) =>
            isLocked(item, hasPro)
                ? setPaywallOpen(true, options?.resumesAfterPurchase ? open : undefined)
                : open(),
        openPaywall: () => setPaywallOpen(true),
    };
};
