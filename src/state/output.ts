import { createStore, type StoreApi } from 'zustand/vanilla';

import { CALIBRATION_LIMITS } from '@/core/calibration';
import type { LatencyProfile, OutputRoute } from '@/core/latency';
import { clamp } from '@/core/numbers';
import type { RouteSource } from '@/services/route/routeSource';

import type { CollectionState } from './collectionStore';

export interface OutputState {
    /** Null where the system cannot name its output. */
    systemRoute: OutputRoute | null;
    refresh: () => void;
}

export const profileFor = (
    { id, kind, label }: OutputRoute,
    offsetMs: number,
    source: LatencyProfile['source'],
): LatencyProfile => ({
    routeId: id,
    kind,
    label,
    offsetMs: clamp(Math.round(offsetMs), CALIBRATION_LIMITS.min, CALIBRATION_LIMITS.max),
    measuredAt: new Date().toISOString(),
    source,
});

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
