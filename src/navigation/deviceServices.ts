import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

import { createLocalAds } from '@/services/ads/localAds';
import { createLocalBilling } from '@/services/billing/localBilling';
import { playWithExpoAudio } from '@/services/clock/expoPlayer';
import { createTrackClock } from '@/services/clock/trackClock';
import { createTouchSource } from '@/services/input/touchSource';
import { createSystemRoute } from '@/services/route/systemRoute';
import type { Services } from '@/state/appStores';
import { createPurchaseLedger } from '@/storage/collections';

export const createDeviceServices = (): Services => ({
    storage: AsyncStorage,
    createClock: () => createTrackClock(playWithExpoAudio),
    routes: createSystemRoute(),
    touch: createTouchSource(),
    billing: createLocalBilling(createPurchaseLedger(AsyncStorage)),
    ads: createLocalAds(),
    // Not randomUUID, which a page served over plain HTTP lacks.
    newId: () => v4({ random: getRandomBytes(16) }),
});
