import { createStore, type StoreApi } from 'zustand/vanilla';

import { profileFor, type LatencyProfile, type OutputRoute } from '@/core/calibration/latency';

import type { RouteSource } from '@/services/route/routeSource';

import type { CollectionState } from './collectionStore';

export interface OutputState {
    /** Null where the system cannot name its output. */
    systemRoute: OutputRoute | null;
    refresh: () => void;
}

export const createOutputStore = (
    routes: RouteSource,
    profiles: StoreApi<CollectionState<LatencyProfile>>,
): StoreApi<OutputState> =>
    createStore<OutputState>((set, get) => ({
        systemRoute: null,
        refresh: () => {
            const route = routes.read();
            if (route?.id === get().systemRoute?.id) return;
            set({ systemRoute: route });
            if (typeof route?.reportedLatencyMs !== 'number') return;
            const automatic = profileFor(route, route.reportedLatencyMs, 'auto');
            void profiles.getState().update(route.id, (stored = automatic) => stored);
        },
    }));
