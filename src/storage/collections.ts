import * as v from 'valibot';

import { PRODUCT_IDS, type Entitlement } from '@/core/pro/access';
import type { LatencyProfile } from '@/core/calibration/latency';
import type { OwnRhythm } from '@/core/patterns/ownRhythms';
import { isoTimeSchema } from '@/core/utils/parsing';
import { STEP_LIMITS, type CustomRoutine } from '@/core/routines/routines';
import { setupSchema } from '@/core/schedule/setup';
import type { PurchaseLedger } from '@/services/billing/localBilling';

import { createCollection, type Collection } from './collection';
import type { StoredFormat } from './envelope';
import type { KeyValueStore } from './keyValue';
import { PREFERENCES_FORMAT, rejoinPreferences, type Preferences } from './preferencesFormat';
import { createProfileCollection } from './profileCollection';
import { RHYTHM_FORMAT } from './rhythmFormat';
import { knownItems } from './unknownValues';

/** The id in a collection that holds a single item. */
export const SINGLETON_ID = 'current';

export const ROUTINE_FORMAT: StoredFormat<CustomRoutine> = {
    schema: v.object({
        id: v.string(),
        builtIn: v.literal(false),
        pro: v.literal(true),
        name: v.pipe(v.string(), v.nonEmpty()),
        steps: v.pipe(
            knownItems(setupSchema),
            v.minLength(STEP_LIMITS.min),
            v.maxLength(STEP_LIMITS.max),
        ),
        createdAt: isoTimeSchema,
        updatedAt: isoTimeSchema,
        earlierVersions: v.optional(v.array(v.string())),
        isImported: v.optional(v.literal(true)),
    }),
    migrations: [],
};

const ENTITLEMENT_FORMAT: StoredFormat<Entitlement> = {
    schema: v.object({
        pro: v.boolean(),
        productId: v.fallback(v.nullable(v.picklist(PRODUCT_IDS)), null),
        expiresAt: v.nullable(isoTimeSchema),
        lastCheckedAt: isoTimeSchema,
    }),
    migrations: [],
};

export interface Collections {
    preferences: Collection<Preferences>;
    profiles: Collection<LatencyProfile>;
    routines: Collection<CustomRoutine>;
    rhythms: Collection<OwnRhythm>;
    entitlement: Collection<Entitlement>;
}

export const createCollections = (store: KeyValueStore): Collections => ({
    preferences: createCollection(store, 'settings', PREFERENCES_FORMAT, rejoinPreferences),
    profiles: createProfileCollection(store),
    routines: createCollection(store, 'routine', ROUTINE_FORMAT),
    rhythms: createCollection(store, 'rhythm', RHYTHM_FORMAT),
    entitlement: createCollection(store, 'entitlement', ENTITLEMENT_FORMAT),
});

export const createPurchaseLedger = (store: KeyValueStore): PurchaseLedger => {
    const collection = createCollection(store, 'purchase', ENTITLEMENT_FORMAT);
    return {
        read: async () => {
            const { items, hasUnreadable } = await collection.list();
            // "No purchase" would be a guess, and would end Pro.
            if (hasUnreadable && items.length === 0)
                throw new Error('The stored purchase is unreadable');
            return items[0] ?? null;
        },
        write: (purchase) => collection.update(SINGLETON_ID, () => purchase),
    };
};
