import type { StoreApi } from 'zustand/vanilla';

import { calibrationOf, pickedRoute, type LatencyProfile, type OutputRoute } from '@/core/latency';
import type { CustomRoutine } from '@/core/routines';
import type { AdSlot } from '@/services/ads/adSlot';
import type { Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';
import { startPlayback, type Playback, type PlaybackOptions } from '@/services/playback';
import type { RouteSource } from '@/services/route/routeSource';
import type { KeyValueStore } from '@/storage/keyValue';
import { createCollections } from '@/storage/collections';
import { createRunLog } from '@/storage/runLog';

import { createHealthStore, type HealthStore } from './health';
import { createOutputStore, type OutputState } from './output';
import { createPreferenceStore, type PreferenceState } from './preferences';
import { createProStore, type ProState } from './pro';
import { createProgressStore, type ProgressState } from './progress';
import { createCollectionStore, type CollectionState } from './collectionStore';

/** Everything outside the app. Tests pass their own. */
export interface Services {
    storage: KeyValueStore;
    createClock: () => Clock;
    routes: RouteSource;
    billing: Billing;
    ads: AdSlot;
    newId: () => string;
}

/** Without `calibrationMs`, the current route's calibration applies. */
export type PlayRequest = Omit<PlaybackOptions, 'sound' | 'calibrationMs'> & {
    calibrationMs?: number;
};

/** The app's state, wired to its services. */
export interface AppStores {
    services: Services;
    health: HealthStore;
    preferences: StoreApi<PreferenceState>;
    progress: StoreApi<ProgressState>;
    profiles: StoreApi<CollectionState<LatencyProfile>>;
    routines: StoreApi<CollectionState<CustomRoutine>>;
    output: StoreApi<OutputState>;
    pro: StoreApi<ProState>;
    /** Reads what is stored. Never rejects: trouble is noted in `health`. */
    load: () => Promise<void>;
    currentRoute: () => OutputRoute;
    play: (request: PlayRequest) => Playback;
}

export const createAppStores = (services: Services): AppStores => {
    const collections = createCollections(services.storage);
    const health = createHealthStore();
    const preferences = createPreferenceStore(collections.preferences, health);
    const progress = createProgressStore(createRunLog(services.storage), health);
    const profiles = createCollectionStore(collections.profiles, health);
    const routines = createCollectionStore(collections.routines, health);
    const output = createOutputStore(services.routes, profiles);
    const pro = createProStore(services.billing, collections.entitlement, health);

    const currentRoute = (): OutputRoute => {
        output.getState().refresh();
        return output.getState().systemRoute ?? pickedRoute(preferences.getState().pickedOutput);
    };

    return {
        services,
        health,
        preferences,
        progress,
        profiles,
        routines,
        output,
        pro,
        load: async () => {
            health.setState({ didReadFail: false });
            await Promise.all(
                [preferences, progress, profiles, routines, pro].map((store) =>
                    store.getState().load(),
                ),
            );
            output.getState().refresh();
            // The store may be slow, so the app opens on the cached entitlement.
            void pro.getState().refresh();
        },
        currentRoute,
        play: (request) =>
            startPlayback(services.createClock(), services.routes, {
                sound: preferences.getState().clickSound,
                calibrationMs: () =>
                    calibrationOf(profiles.getState().items, currentRoute().id) ?? 0,
                ...request,
                onAbandon: (cause) => {
                    output.getState().refresh();
                    request.onAbandon(cause);
                },
            }),
    };
};
