import { addMonths } from 'date-fns/addMonths';
import type { Purchase } from 'expo-iap';

import {
    longerOf,
    noEntitlement,
    PLAN_MONTHS,
    PRODUCT_IDS,
    type Entitlement,
    type ProductId,
} from '@/core/pro/access';

/** The products' ids in App Store Connect and in the Play Console. */
export const SKUS: Record<ProductId, string> = {
    monthly: 'pro_monthly',
    yearly: 'pro_yearly',
    lifetime: 'pro_lifetime',
};

/** Google Play lists a subscription while it runs, but tells only a server when it ends. */
const nextRenewal = (startMs: number, months: number, now: Date): Date => {
    let periods = 1;
    while (addMonths(startMs, periods * months) <= now) periods++;
    return addMonths(startMs, periods * months);
};

const expiryOf = (purchase: Purchase, productId: ProductId, now: Date): Date | null => {
    const months = PLAN_MONTHS[productId];
    if (months === null) return null;
    return 'expirationDateIOS' in purchase && purchase.expirationDateIOS
        ? new Date(purchase.expirationDateIOS)
        : nextRenewal(purchase.transactionDate, months, now);
};

/** The longest plan that is paid for. */
export const entitlementOf = (purchases: readonly Purchase[], now: Date): Entitlement =>
    purchases.reduce((longest, purchase) => {
        const productId = PRODUCT_IDS.find((id) => SKUS[id] === purchase.productId);
        if (!productId || purchase.purchaseState !== 'purchased') return longest;
        const expiresAt = expiryOf(purchase, productId, now)?.toISOString() ?? null;
        return longerOf(longest, { ...longest, pro: true, productId, expiresAt });
    }, noEntitlement(now));
