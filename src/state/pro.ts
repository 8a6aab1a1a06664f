import { createStore, type StoreApi } from 'zustand/vanilla';

import { grantsPro, type Entitlement, type ProductId } from '@/core/access';
import { BillingError, type Billing } from '@/services/billing/billing';
import { SINGLETON_ID } from '@/storage/collections';
import type { Collection } from '@/storage/collection';

import { succeeds, watchRead, type HealthStore } from './health';

export type StoreOutcome = 'pro' | 'free' | BillingError['reason'];

export interface ProState {
    entitlement: Entitlement | null;
    hasPro: boolean;
    isPaywallOpen: boolean;
    /** Reads the cached entitlement, which is all there is while the store cannot be reached. */
    load: () => Promise<void>;
    refresh: () => Promise<void>;
    /** Asks the store again if the subscription's time has run out. */
    checkExpiry: () => void;
    purchase: (productId: ProductId) => Promise<StoreOutcome>;
    restore: () => Promise<StoreOutcome>;
    setPaywallOpen: (isPaywallOpen: boolean) => void;
}

export const createProStore = (
    billing: Billing,
    cache: Collection<Entitlement>,
    health: HealthStore,
): StoreApi<ProState> =>
    createStore<ProState>((set, get) => {
        const hold = (entitlement: Entitlement | null): void =>
            set({ entitlement, hasPro: grantsPro(entitlement, Date.now()) });

        const accept = async (entitlement: Entitlement): Promise<void> => {
            hold(entitlement);
            // The store still has the purchase if this fails, and is asked again at each start.
            await succeeds(cache.update(SINGLETON_ID, () => entitlement));
        };

        const ask = async (answer: Promise<Entitlement>): Promise<StoreOutcome> => {
            try {
                await accept(await answer);
                return get().hasPro ? 'pro' : 'free';
            } catch (error) {
                return error instanceof BillingError ? error.reason : 'failed';
            }
        };

        return {
            entitlement: null,
            hasPro: false,
            isPaywallOpen: false,
            load: async () => {
                const listing = await watchRead(health, cache.list());
                hold(get().entitlement ?? listing?.items[0] ?? null);
            },
            refresh: async () => {
                const before = get().entitlement;
                hold(before);
                const answer = await billing.getEntitlement().catch(() => null);
                // A slow answer must not undo a purchase made while it was on its way.
                if (answer && get().entitlement === before) await accept(answer);
            },
            checkExpiry: () => {
                const expiresAt = get().entitlement?.expiresAt;
                if (expiresAt && Date.parse(expiresAt) <= Date.now()) void get().refresh();
            },
            purchase: (productId) => ask(billing.purchase(productId)),
            restore: () => ask(billing.restore()),
            setPaywallOpen: (isPaywallOpen) => set({ isPaywallOpen }),
        };
    });
