import type { Entitlement, ProductId } from '@/core/pro/access';

export interface Product {
    id: ProductId;
    /** Ready to show, in the store's currency. */
    price: string;
}

export class BillingError extends Error {
    /** `pending`: the purchase waits for a parent's approval, or for a slow payment. */
    constructor(readonly reason: 'cancelled' | 'pending' | 'failed') {
        super(`Billing: ${reason}`);
    }
}

/** Every call rejects when the store cannot be reached or refuses. */
export interface Billing {
    takesMoney: boolean;
    /** How long a purchase or a restore may take before the player is told to try again. */
    patienceMs: number;
    getProducts: () => Promise<Product[]>;
    purchase: (productId: ProductId) => Promise<Entitlement>;
    restore: () => Promise<Entitlement>;
    getEntitlement: () => Promise<Entitlement>;
    /** Calls back when the store reports a purchase, an approval or a renewal. Returns the way to stop. */
    subscribe?: (onPurchase: () => void) => () => void;
    /** Opens the store's page for changing or cancelling a subscription. */
    openSubscriptions?: () => Promise<void>;
}

export const STORE_PATIENCE_MS = 15_000;

/** The store's answer, or a failure once the player has waited long enough for it. */
export const inTime = <Answer>(
    answer: Promise<Answer>,
    patienceMs = STORE_PATIENCE_MS,
): Promise<Answer> =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new BillingError('failed')), patienceMs);
        void answer.then(resolve, reject).finally(() => clearTimeout(timer));
    });
