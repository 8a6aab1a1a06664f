import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

import { createLocalAds } from '@/services/ads/localAds';
import { openTrackOutput } from '@/services/clock/trackOutput';
import { createTrackClock } from '@/services/clock/trackClock';
import { createSystemMidi } from '@/services/input/midiSource';
import { createTouchSource } from '@/services/input/touchSource';
import { createMicrophone } from '@/services/microphone/microphone';
import { createSystemCapture } from '@/services/microphone/systemCapture';
import { createSystemRoute } from '@/services/route/systemRoute';
import type { Services } from '@/state/appStores';

import { createDeviceBilling } from './deviceBilling';

export const createDeviceServices = (routes = createSystemRoute()): Services => ({
    storage: AsyncStorage,
    createClock: () => createTrackClock(openTrackOutput),
    routes,
    touch: createTouchSource(),
    microphone: createMicrophone(createSystemCapture(routes)),
    midi: createSystemMidi(),
    billing: createDeviceBilling(),
    ads: createLocalAds(),
    // Not randomUUID, which a page served over plain HTTP lacks.
    newId: () => v4({ random: getRandomBytes(16) }),
});
