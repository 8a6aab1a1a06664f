import type { StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/core/pro/access';
import { watchOtherWindows } from '@/services/browser/page';
import type { Collection } from '@/storage/collection';

import type { ProState } from './pro';

export interface OtherWindows {
    /** Reloads after each change, until the returned function is called. */
    follow: () => () => void;
    /** Holds changes back while sound plays, until the returned function is called. */
    suspend: () => () => void;
}

/** One save can be dozens of writes. They are read once they have stopped. */
const QUIET_MS = 100;

const planOf = (entitlement?: Entitlement | null): string =>
    [entitlement?.productId, entitlement?.expiresAt].join();

export const createOtherWindows = (
    reload: () => Promise<void>,
    pro: StoreApi<ProState>,
    cache: Collection<Entitlement>,
): OtherWindows => {
    const suspensions = new Set<symbol>();
    let isBehind = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Asking the app store rewrites the cache. If every change led to that, two windows would never stop.
    const followPro = async (): Promise<void> => {
        const cached = (await cache.list().catch(() => undefined))?.items.at(0);
        const { entitlement, refresh } = pro.getState();
        if (cached && planOf(cached) !== planOf(entitlement)) await refresh();
    };

    const catchUp = (): void => {
        if (suspensions.size > 0) return;
        isBehind = false;
        void reload();
        void followPro();
    };
    const catchUpSoon = (): void => {
        clearTimeout(timer);
        timer = setTimeout(catchUp, QUIET_MS);
    };

    return {
        follow: () => {
            const stopWatching = watchOtherWindows(() => {
                isBehind = true;
                catchUpSoon();
            });
            return () => {
                stopWatching();
                clearTimeout(timer);
            };
        },
        suspend: () => {
            const suspension = Symbol();
            suspensions.add(suspension);
            return () => {
                suspensions.delete(suspension);
                if (isBehind) catchUpSoon();
            };
        },
    };
};
