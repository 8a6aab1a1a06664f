import { createStore, type StoreApi } from 'zustand/vanilla';

import { grantsPro, isLifetime, type Entitlement, type ProductId } from '@/core/pro/access';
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
    purchaseStatus: 'idle' | 'buying' | 'failed';
    /** Reads the cached entitlement, which is all there is while the store cannot be reached. */
    load: () => Promise<void>;
    refresh: () => Promise<void>;
    /** Asks the store again if the subscription's time has run out. */
    checkExpiry: () => void;
    /** Does nothing while another purchase is under way. */
    purchase: (productId: ProductId) => Promise<void>;
    restore: () => Promise<StoreOutcome>;
    setPaywallOpen: (isPaywallOpen: boolean, onUnlock?: () => void) => void;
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

        /** An answer that comes after the player has given up on it still counts, but never against a lifetime purchase. */
        const ask = async (answer: Promise<Entitlement>): Promise<StoreOutcome> => {
            const before = get().entitlement;
            const acceptUnlessOutdone = async (answered: Entitlement): Promise<void> => {
                const held = get().entitlement;
                const isOutdone = answered.pro ? isLifetime(held) : held !== before;
                if (!isOutdone) await accept(answered);
            };
            try {
                await inTime(answer.then(acceptUnlessOutdone));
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
            purchase: async (productId) => {
                if (get().purchaseStatus === 'buying') return;
                set({ purchaseStatus: 'buying' });
                const outcome = await ask(billing.purchase(productId));
                set({
                    purchaseStatus:
                        outcome === 'pro' || outcome === 'cancelled' ? 'idle' : 'failed',
                });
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
