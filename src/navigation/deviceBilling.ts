import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing } from '@/services/billing/billing';
import { createLocalBilling } from '@/services/billing/localBilling';
import { createPurchaseLedger } from '@/storage/collections';

/** In a phone's bundle built with BILLING=store, metro.config.js puts deviceBilling.store.ts in this file's place. */
export const createDeviceBilling = (): Billing =>
    createLocalBilling(createPurchaseLedger(AsyncStorage));
