import {
    deepLinkToSubscriptions,
    ErrorCode,
    fetchProducts,
    finishTransaction,
    getAvailablePurchases,
    getPendingTransactionsIOS,
    initConnection,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
    type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { PRODUCT_IDS, type Entitlement, type ProductId } from '@/core/pro/access';

import { BillingError, type Billing, type Product } from './billing';
import { entitlementOf, SKUS } from './storeCatalogue';

/** The store's own sheet may ask for a password, or for a new card. */
const PATIENCE_MS = 5 * 60_000;

const REASONS = new Map<unknown, BillingError['reason']>([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
]);

/** Connects for every call: that costs nothing while the connection stands, and mends one that failed. */
const askStore = async <Answer>(call: () => Promise<Answer>): Promise<Answer> => {
    try {
        if (!(await initConnection())) throw new BillingError('failed');
        return await call();
    } catch (error) {
        if (error instanceof BillingError) throw error;
        throw new BillingError(REASONS.get((error as { code?: unknown }).code) ?? 'failed');
    }
};

const readProducts = async (): Promise<Product[]> => {
    const listed = (await fetchProducts({ skus: Object.values(SKUS), type: 'all' })) ?? [];
    return PRODUCT_IDS.flatMap((id) => {
        // The App Store leaves out a product that it does not sell here. Google Play gives it no price.
        const price = listed.find((product) => product.id === SKUS[id])?.displayPrice;
        return price ? [{ id, price }] : [];
    });
};

const needsAcknowledging = (purchase: Purchase): boolean =>
    purchase.purchaseState === 'purchased' &&
    !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid);

/** Until this is done the App Store sends a transaction again, and Google Play refunds it after three days. */
const finishAll = async (owned: readonly Purchase[]): Promise<void> => {
    const unfinished =
        Platform.OS === 'ios'
            ? await getPendingTransactionsIOS()
            : owned.filter(needsAcknowledging);
    await Promise.all(
        unfinished.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
    );
};

const grant = (owned: readonly Purchase[]): Entitlement => {
    // What is paid for counts at once. The next check finishes whatever this could not.
    finishAll(owned).catch(() => undefined);
    return entitlementOf(owned, new Date());
};

const readEntitlement = async (): Promise<Entitlement> => {
    const entitlement = grant(await getAvailablePurchases());
    // Offline, the list is the device's own copy, which lacks a renewal. Prices need the network.
    if (!entitlement.pro) await readProducts();
    return entitlement;
};

const buy = async (productId: ProductId): Promise<Entitlement> => {
    const sku = SKUS[productId];
    const request = { apple: { sku }, google: { skus: [sku] } };
    // On both stores this settles when their sheet closes, as well as telling the listeners.
    const answer = await requestPurchase(
        productId === 'lifetime' ? { type: 'in-app', request } : { type: 'subs', request },
    );
    const bought = [answer ?? []].flat();
    if (bought.length === 0) throw new BillingError('failed');
    const entitlement = grant(bought);
    if (!entitlement.pro) throw new BillingError('pending');
    return entitlement;
};

/** The App Store or Google Play, with no server: what the device's store lists is believed. */
export const createStoreBilling = (): Billing => ({
    takesMoney: true,
    patienceMs: PATIENCE_MS,
    getProducts: () =>
        askStore(async () => {
            const products = await readProducts();
            if (products.length === 0) throw new BillingError('failed');
            return products;
        }),
    purchase: (productId) => askStore(() => buy(productId)),
    restore: () => askStore(() => restorePurchases().then(readEntitlement)),
    getEntitlement: () => askStore(readEntitlement),
    subscribe: (onPurchase) => {
        const subscription = purchaseUpdatedListener(() => onPurchase());
        return () => subscription.remove();
    },
    openSubscriptions: () => askStore(() => deepLinkToSubscriptions({})),
});
