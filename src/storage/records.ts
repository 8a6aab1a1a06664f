import * as z from 'zod/mini';

import { PRODUCT_IDS, type Entitlement } from '@/core/access';
import { CLICK_SOUNDS } from '@/core/audio/clickSounds';
import { CALIBRATION_LIMITS } from '@/core/calibration';
import { PICKED_KINDS, ROUTE_KINDS, type LatencyProfile } from '@/core/latency';
import { planSchema, wholeWithin } from '@/core/plan';
import { STEP_LIMITS, type CustomRoutine } from '@/core/routines';
import { LANGUAGE_CODES } from '@/i18n/languages';
import type { PurchaseLedger } from '@/services/billing/localBilling';

import type { KeyValueStore } from './keyValue';
import { createShelf, type Shelf } from './shelf';

export const RUN_BAR_CHOICES = [4, 8, 16] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The id on a shelf that holds a single record. */
export const ONLY = 'current';

const isoTime = z.iso.datetime();

const preferencesSchema = z.object({
    /** Null follows the system. */
    language: z.nullable(z.enum(LANGUAGE_CODES)),
    runBars: z.literal(RUN_BAR_CHOICES),
    clickSound: z.enum(CLICK_SOUNDS),
    appearance: z.enum(APPEARANCES),
    bpm: planSchema.shape.bpm,
    patternId: planSchema.shape.patternId,
    pickedOutput: z.enum(PICKED_KINDS),
    /** The routes on which calibrating has been suggested. */
    suggestedRouteIds: z.array(z.string()),
    runsSinceInterstitial: z.int(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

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

const profileSchema = z.object({
    routeId: z.string(),
    kind: z.enum(ROUTE_KINDS),
    label: z.string(),
    offsetMs: wholeWithin(CALIBRATION_LIMITS),
    measuredAt: isoTime,
    source: z.enum(['auto', 'calibration']),
});

const routineSchema = z.object({
    id: z.string(),
    builtIn: z.literal(false),
    pro: z.literal(true),
    name: z.string(),
    steps: z.array(planSchema).check(z.minLength(STEP_LIMITS.min), z.maxLength(STEP_LIMITS.max)),
    createdAt: isoTime,
    updatedAt: isoTime,
});

const entitlementSchema = z.object({
    pro: z.boolean(),
    productId: z.nullable(z.enum(PRODUCT_IDS)),
    expiresAt: z.nullable(isoTime),
    lastCheckedAt: isoTime,
});

export interface Shelves {
    preferences: Shelf<Preferences>;
    profiles: Shelf<LatencyProfile>;
    routines: Shelf<CustomRoutine>;
    entitlement: Shelf<Entitlement>;
}

export const createShelves = (store: KeyValueStore): Shelves => ({
    preferences: createShelf(store, 'settings', preferencesSchema),
    profiles: createShelf(store, 'profile', profileSchema),
    routines: createShelf(store, 'routine', routineSchema),
    entitlement: createShelf(store, 'entitlement', entitlementSchema),
});

export const createPurchaseLedger = (store: KeyValueStore): PurchaseLedger => {
    const shelf = createShelf(store, 'purchase', entitlementSchema);
    return {
        read: async () => {
            const { items, hasUnreadable } = await shelf.list();
            // "No purchase" would be a guess, and would end Pro.
            if (hasUnreadable) throw new Error('The purchase record is unreadable');
            return items[0] ?? null;
        },
        write: (purchase) => shelf.update(ONLY, () => purchase),
    };
};
