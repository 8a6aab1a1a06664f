import { addMonths } from 'date-fns/addMonths';
import { Platform } from 'react-native';

// Stands in for expo-iap's native module, under the library's real TypeScript. It is written from
// ExpoIapModule.swift and .kt in expo-iap 5.8.1, and from the OpenIapModule of openiap-apple 3.6.0 and
// openiap-google 3.6.1 that they call. What the stores themselves do is as their APIs describe it.

const MONTHS = { pro_monthly: 1, pro_yearly: 12 };
const PRICES = { pro_lifetime: '44,99 €', pro_yearly: '19,99 €', pro_monthly: '3,49 €' };

const isApple = () => Platform.OS === 'ios';
const listeners = new Set();
let lastId = 0;
let store;

const failure = (code) =>
    Object.assign(new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`), {
        code,
    });

const payloadOf = ({ id, sku, startMs, endMs, state, isFinished }) => ({
    id,
    transactionId: id,
    purchaseToken: `token-${id}`,
    productId: sku,
    transactionDate: startMs,
    purchaseState: state,
    quantity: 1,
    isAutoRenewing: sku in MONTHS,
    ...(isApple()
        ? { store: 'apple', expirationDateIOS: endMs }
        : { store: 'google', isAcknowledgedAndroid: isFinished }),
});

const announce = (transaction) => listeners.forEach((listener) => listener(payloadOf(transaction)));

const record = (sku, state = 'purchased', startMs = Date.now()) => {
    const endMs = sku in MONTHS ? +addMonths(startMs, MONTHS[sku]) : undefined;
    const transaction = { id: String(++lastId), sku, state, startMs, endMs, isFinished: false };
    store.transactions.push(transaction);
    return transaction;
};

/** StoreKit connects by itself. Play's client has to be connected first. */
const connected =
    (call) =>
    async (...args) => {
        if (!isApple() && !store.isConnected) throw failure('not-prepared');
        return call(...args);
    };

const finish = (id) => {
    const transaction = store.transactions.find((one) => one.id === id);
    if (!store.canFinish || transaction.state !== 'purchased') throw failure('service-error');
    transaction.isFinished = true;
    return true;
};

const nativeModule = {
    addListener: (event, listener) => {
        if (event === 'purchase-updated') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    },
    initConnection: async () => {
        if (!store.canConnect) throw failure('init-connection');
        return (store.isConnected = true);
    },
    fetchProducts: connected((...args) => {
        if (!store.isOnline) throw failure('network-error');
        const skus = isApple() ? args[0].skus : args[1];
        return Object.keys(PRICES)
            .filter((id) => skus.includes(id) && (!isApple() || store.onSale.includes(id)))
            .map((id) => ({
                id,
                platform: Platform.OS,
                displayPrice: store.onSale.includes(id) ? PRICES[id] : '',
            }));
    }),
    requestPurchase: connected(async ({ type, request, skus }) => {
        const sku = isApple() ? request.apple.sku : skus[0];
        if ((type === 'subs') !== sku in MONTHS) throw failure('sku-not-found');
        const answer = await store.sheet;
        if (answer === 'pending' && isApple()) {
            store.deferredSku = sku;
            throw failure('deferred-payment');
        }
        if (answer !== 'purchased' && answer !== 'pending') throw failure(answer);
        const transaction = record(sku, answer);
        announce(transaction);
        return isApple() ? payloadOf(transaction) : [payloadOf(transaction)];
    }),
    // From the device's own copy, so also offline. Neither lists what has expired or been refunded.
    getAvailableItems: connected(() =>
        store.transactions
            .filter(
                ({ endMs = Infinity, isRefunded }) =>
                    store.isSynced && !isRefunded && endMs > Date.now(),
            )
            .map(payloadOf),
    ),
    getPendingTransactionsIOS: async () =>
        store.transactions.filter(({ isFinished }) => !isFinished).map(payloadOf),
    finishTransaction: async ({ id }) => finish(id),
    acknowledgePurchaseAndroid: connected((token) => finish(token.replace('token-', ''))),
    syncIOS: async () => (store.isSynced = true),
    deepLinkToSubscriptionsAndroid: async () => void store.openedPages++,
};

/** An account that has bought nothing. Its fields and functions play the store's and the player's part. */
export const installFakeStore = () => {
    globalThis.expo.modules.ExpoIap = nativeModule;
    store = {
        transactions: [],
        onSale: Object.keys(PRICES),
        /** How the store's sheet ends, or a promise of it: `purchased`, `pending` or an error's code. */
        sheet: 'purchased',
        isOnline: true,
        isSynced: true,
        canConnect: true,
        canFinish: true,
        openedPages: 0,
        buyElsewhere: record,
        approve: () =>
            announce(
                isApple()
                    ? record(store.deferredSku)
                    : Object.assign(store.transactions.at(-1), { state: 'purchased' }),
            ),
        /** The App Store makes a new transaction. Google Play keeps the first one's date, and says nothing. */
        renew: () => {
            const last = store.transactions.at(-1);
            if (isApple()) announce(record(last.sku, 'purchased', last.endMs));
            else last.endMs = +addMonths(last.endMs, MONTHS[last.sku]);
        },
        /** The library raises no event for it. */
        refund: () => (store.transactions.at(-1).isRefunded = true),
        unfinishedCount: () => store.transactions.filter(({ isFinished }) => !isFinished).length,
    };
    return store;
};
