import type { StoreApi } from 'zustand/vanilla';

import {
    calibrationOf,
    pickedRoute,
    type LatencyProfile,
    type OutputRoute,
} from '@/core/calibration/latency';
import type { Input } from '@/core/input/inputs';
import type { OwnRhythm } from '@/core/patterns/ownRhythms';
import type { CustomRoutine } from '@/core/routines/routines';
import type { AdSlot } from '@/services/ads/adSlot';
import type { Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';
import type { TapSource } from '@/services/input/tapSource';
import type { TouchSource } from '@/services/input/touchSource';
import { startPlayback, type Playback, type PlayRequest } from '@/services/playback';
import type { RouteSource } from '@/services/route/routeSource';
import type { KeyValueStore } from '@/storage/keyValue';
import { createCollections } from '@/storage/collections';
import { createRunLog } from '@/storage/runLog';

import { createBackups, type Backups } from './backups';
import { createHealthStore, type HealthStore } from './health';
import { createOtherWindows } from './otherWindows';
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
    touch: TouchSource;
    microphone: TapSource;
    /** Null where there is no Web MIDI. */
    midi: TapSource | null;
    billing: Billing;
    ads: AdSlot;
    newId: () => string;
}

/** The app's state, wired to its services. */
export interface AppStores {
    services: Services;
    health: HealthStore;
    preferences: StoreApi<PreferenceState>;
    progress: StoreApi<ProgressState>;
    profiles: StoreApi<CollectionState<LatencyProfile>>;
    routines: StoreApi<CollectionState<CustomRoutine>>;
    rhythms: StoreApi<CollectionState<OwnRhythm>>;
    output: StoreApi<OutputState>;
    pro: StoreApi<ProState>;
    backups: Backups;
    /** Reads what is stored. Never rejects: trouble is noted in `health`. */
    load: () => Promise<void>;
    /** Keeps up with what other windows store, until the returned function is called. */
    followOtherWindows: () => () => void;
    currentRoute: () => OutputRoute;
    /** The input that the player has chosen, or `input` in its place. */
    tapSource: (input?: Input) => TapSource;
    play: (request: PlayRequest) => Playback;
}

export const createAppStores = (services: Services): AppStores => {
    const collections = createCollections(services.storage);
    const health = createHealthStore();
    const preferences = createPreferenceStore(collections.preferences, health);
    const log = createRunLog(services.storage);
    const progress = createProgressStore(log, health);
    const profiles = createCollectionStore(collections.profiles, health);
    const routines = createCollectionStore(collections.routines, health);
    const rhythms = createCollectionStore(collections.rhythms, health);
    const output = createOutputStore(services.routes, profiles);
    const pro = createProStore(services.billing, collections.entitlement, health);

    const currentRoute = (): OutputRoute => {
        output.getState().refresh();
        return output.getState().systemRoute ?? pickedRoute(preferences.getState().pickedOutput);
    };

    const loadOwnData = async (): Promise<void> => {
        await Promise.all(
            [preferences, progress, profiles, routines, rhythms].map((store) =>
                store.getState().load(),
            ),
        );
    };
    const otherWindows = createOtherWindows(loadOwnData, pro, collections.entitlement);

    return {
        services,
        health,
        preferences,
        progress,
        profiles,
        routines,
        rhythms,
        output,
        pro,
        backups: createBackups({
            log,
            collections,
            health,
            preferences,
            progress,
            reload: loadOwnData,
        }),
        load: async () => {
            health.setState({ didReadFail: false });
            await Promise.all([loadOwnData(), pro.getState().load()]);
            output.getState().refresh();
            // The store may be slow, so the app opens on the cached entitlement.
            void pro.getState().refresh();
        },
        followOtherWindows: otherWindows.follow,
        currentRoute,
        tapSource: (input = preferences.getState().input) => services[input] ?? services.touch,
        play: (request) => {
            const resume = otherWindows.suspend();
            const playback = startPlayback(services.createClock(), services.routes, {
                sound: preferences.getState().clickSound,
                calibrationMs: () =>
                    calibrationOf(
                        profiles.getState().items,
                        currentRoute().id,
                        preferences.getState().input,
                    ) ?? 0,
                ...request,
                onEnd: () => {
                    resume();
                    request.onEnd();
                },
                onAbandon: (cause) => {
                    resume();
                    output.getState().refresh();
                    request.onAbandon(cause);
                },
            });
            const { stop } = playback;
            playback.stop = () => {
                resume();
                stop();
            };
            return playback;
        },
    };
};
