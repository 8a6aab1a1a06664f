import type { Entitlement, ProductId } from '@/core/pro/access';

export interface Product {
    id: ProductId;
    /** Ready to show, in the store's currency. */
    price: string;
}

export class BillingError extends Error {
    constructor(readonly reason: 'cancelled' | 'failed') {
        super(`Billing: ${reason}`);
    }
}

/** Every call rejects when the store cannot be reached or refuses. */
export interface Billing {
    takesMoney: boolean;
    getProducts: () => Promise<Product[]>;
    purchase: (productId: ProductId) => Promise<Entitlement>;
    restore: () => Promise<Entitlement>;
    getEntitlement: () => Promise<Entitlement>;
}

export const STORE_PATIENCE_MS = 15_000;

/** The store's answer, or a failure once the player has waited long enough for it. */
export const inTime = <Answer>(answer: Promise<Answer>): Promise<Answer> =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new BillingError('failed')), STORE_PATIENCE_MS);
        void answer.then(resolve, reject).finally(() => clearTimeout(timer));
    });
