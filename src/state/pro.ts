import { createStore, type StoreApi } from 'zustand/vanilla';

import {
    grantsPro,
    isOverdue,
    longerOf,
    type Entitlement,
    type ProductId,
} from '@/core/pro/access';
import { BillingError, inTime, type Billing } from '@/services/billing/billing';
import { SINGLETON_ID } from '@/storage/collections';
import type { Collection } from '@/storage/collection';

import { succeeds, watchRead, type HealthStore } from './health';

export type StoreOutcome = 'pro' | 'free' | BillingError['reason'];

export interface ProState {
    entitlement: Entitlement | null;
    hasPro: boolean;
    isPaywallOpen: boolean;
    /** What the open Paywall stands in the way of, and a purchase carries on with. */
    onUnlock?: () => void;
    /** A purchase outlasts the Paywall that began it. */
    purchaseStatus: 'idle' | 'buying' | 'pending' | 'failed';
    /** Reads the cached entitlement, which is all there is while the store cannot be reached. */
    load: () => Promise<void>;
    refresh: () => Promise<void>;
    /** Asks the store again if the subscription's time has run out. */
    checkExpiry: () => void;
    /** Keeps up with the store, and calls back when a purchase turns Pro on, until the returned function is called. */
    followStore: (onUnlocked: () => void) => () => void;
    /** Does nothing while another purchase is under way. */
    purchase: (productId: ProductId) => Promise<void>;
    restore: () => Promise<StoreOutcome>;
    setPaywallOpen: (isPaywallOpen: boolean, onUnlock?: () => void) => void;
}

const STATUS_AFTER: Record<StoreOutcome, ProState['purchaseStatus']> = {
    pro: 'idle',
    cancelled: 'idle',
    pending: 'pending',
    free: 'failed',
    failed: 'failed',
};

export const createProStore = (
    billing: Billing,
    cache: Collection<Entitlement>,
    health: HealthStore,
): StoreApi<ProState> =>
    createStore<ProState>((set, get, store) => {
        /** Whether Pro, if it came on now, would be the end of a purchase. */
        let isPurchaseDue = false;

        const hold = (entitlement: Entitlement | null): void =>
            set({ entitlement, hasPro: grantsPro(entitlement, Date.now()) });

        /** Of two answers that were on their way together, the longer plan stands, whichever comes last. */
        const accept = async (answer: Promise<Entitlement>): Promise<void> => {
            const before = get().entitlement;
            const answered = await answer;
            const held = get().entitlement;
            const entitlement = held === before ? answered : longerOf(held, answered);
            hold(entitlement);
            // The store still has the purchase if this fails, and is asked again at each start.
            await succeeds(cache.update(SINGLETON_ID, () => entitlement));
        };

        /** An answer that comes after the player has given up on it still counts. */
        const ask = async (answer: Promise<Entitlement>): Promise<StoreOutcome> => {
            try {
                await inTime(accept(answer), billing.patienceMs);
                return get().hasPro ? 'pro' : 'free';
            } catch (error) {
                return error instanceof BillingError ? error.reason : 'failed';
            }
        };

        return {
            entitlement: null,
            hasPro: false,
            isPaywallOpen: false,
            purchaseStatus: 'idle',
            load: async () => {
                const listing = await watchRead(health, cache.list());
                hold(get().entitlement ?? listing?.items[0] ?? null);
            },
            refresh: async () => {
                hold(get().entitlement);
                await succeeds(accept(billing.getEntitlement()));
            },
            checkExpiry: () => {
                if (isOverdue(get().entitlement, Date.now())) void get().refresh();
            },
            followStore: (onUnlocked) => {
                const stopListening = billing.subscribe?.(() => {
                    isPurchaseDue = !get().hasPro;
                    void get().refresh();
                });
                const stopWatching = store.subscribe(({ hasPro }, before) => {
                    if (!hasPro || before.hasPro || !(isPurchaseDue || before.isPaywallOpen))
                        return;
                    isPurchaseDue = false;
                    onUnlocked();
                });
                return () => {
                    stopListening?.();
                    stopWatching();
                };
            },
            purchase: async (productId) => {
                if (get().purchaseStatus === 'buying') return;
                isPurchaseDue = true;
                set({ purchaseStatus: 'buying' });
                set({ purchaseStatus: STATUS_AFTER[await ask(billing.purchase(productId))] });
            },
            restore: () => ask(billing.restore()),
            setPaywallOpen: (isPaywallOpen, onUnlock) =>
                set(({ purchaseStatus }) => ({
                    isPaywallOpen,
                    onUnlock,
                    purchaseStatus: purchaseStatus === 'buying' ? 'buying' : 'idle',
                })),
        };
    });
