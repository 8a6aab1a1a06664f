import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatencyProfile, OutputRoute } from '@/core/calibration/latency';
import { automaticProfile } from '@/core/calibration/profiles';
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
            const automatic = automaticProfile(route, route.reportedLatencyMs);
            void profiles.getState().update(route.id, (stored = automatic) => stored);
        },
    }));
