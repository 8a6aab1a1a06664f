import * as v from 'valibot';

import { PRODUCT_IDS, type Entitlement } from '@/core/access';
import { CLICK_SOUNDS } from '@/core/audio/clickSounds';
import { CALIBRATION_LIMITS } from '@/core/calibration';
import { PICKED_KINDS, ROUTE_KINDS, type LatencyProfile } from '@/core/latency';
import { wholeSchema } from '@/core/parsing';
import { setupSchema, wholeWithin } from '@/core/setup';
import { STEP_LIMITS, type CustomRoutine } from '@/core/routines';
import { LANGUAGE_CODES } from '@/i18n/languages';
import type { PurchaseLedger } from '@/services/billing/localBilling';

import type { KeyValueStore } from './keyValue';
import { createCollection, type Collection } from './collection';

export const RUN_BAR_CHOICES = [4, 8, 16] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The id on a collection that holds a single record. */
export const SINGLETON_ID = 'current';

const isoTime = v.pipe(v.string(), v.isoTimestamp());

const preferencesSchema = v.object({
    /** Null follows the system. */
    language: v.nullable(v.picklist(LANGUAGE_CODES)),
    runBars: v.picklist(RUN_BAR_CHOICES),
    clickSound: v.picklist(CLICK_SOUNDS),
    appearance: v.picklist(APPEARANCES),
    bpm: setupSchema.entries.bpm,
    patternId: setupSchema.entries.patternId,
    pickedOutput: v.picklist(PICKED_KINDS),
    /** The routes on which calibrating has been suggested. */
    suggestedRouteIds: v.array(v.string()),
    runsSinceInterstitial: wholeSchema,
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
    language: null,
    runBars: 8,
    clickSound: 'wood',
    appearance: 'system',
    bpm: 100,
    patternId: 'classic',
    pickedOutput: 'speaker',
    suggestedRouteIds: [],
    runsSinceInterstitial: 0,
};

const profileSchema = v.object({
    routeId: v.string(),
    kind: v.picklist(ROUTE_KINDS),
    label: v.string(),
    offsetMs: wholeWithin(CALIBRATION_LIMITS),
    measuredAt: isoTime,
    source: v.picklist(['auto', 'calibration']),
});

const routineSchema = v.object({
    id: v.string(),
    builtIn: v.literal(false),
    pro: v.literal(true),
    name: v.string(),
    steps: v.pipe(v.array(setupSchema), v.minLength(STEP_LIMITS.min), v.maxLength(STEP_LIMITS.max)),
    createdAt: isoTime,
    updatedAt: isoTime,
});

const entitlementSchema = v.object({
    pro: v.boolean(),
    productId: v.nullable(v.picklist(PRODUCT_IDS)),
    expiresAt: v.nullable(isoTime),
    lastCheckedAt: isoTime,
});

export interface Collections {
    preferences: Collection<Preferences>;
    profiles: Collection<LatencyProfile>;
    routines: Collection<CustomRoutine>;
    entitlement: Collection<Entitlement>;
}

export const createCollections = (store: KeyValueStore): Collections => ({
    preferences: createCollection(store, 'settings', preferencesSchema),
    profiles: createCollection(store, 'profile', profileSchema),
    routines: createCollection(store, 'routine', routineSchema),
    entitlement: createCollection(store, 'entitlement', entitlementSchema),
});

export const createPurchaseLedger = (store: KeyValueStore): PurchaseLedger => {
    const collection = createCollection(store, 'purchase', entitlementSchema);
    return {
        read: async () => {
            const { items, hasUnreadable } = await collection.list();
            // "No purchase" would be a guess, and would end Pro.
            if (hasUnreadable) throw new Error('The purchase record is unreadable');
            return items[0] ?? null;
        },
        write: (purchase) => collection.update(SINGLETON_ID, () => purchase),
    };
};
