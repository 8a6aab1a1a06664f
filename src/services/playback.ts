import { AppState } from 'react-native';

import type { Click, ClickSound } from '@/core/audio/clickSounds';
import { plausibleStamp } from '@/core/audio/timeMap';

import type { Clock, ClockFault } from './clock/clock';
import type { RouteSource } from './route/routeSource';

export type StopCause = ClockFault | 'paused' | 'background' | 'routeChanged';

/** Its times share any zero that suits the caller, and so do the playback's. */
export interface Programme {
    clicks: readonly Click[];
    /** From when taps are measured. Left out where none are. */
    measuredFromMs?: number;
    endMs: number;
}

export interface PlaybackOptions extends Programme {
    sound: ClickSound;
    calibrationMs: number;
    onEnd: () => void;
    onAbandon: (cause: StopCause) => void;
}

/** Times are as heard: the latency is taken off here, once, for scoring and drawing alike. */
export interface Playback {
    latencyMs: number;
    /** Null until the sound has begun. */
    now: () => number | null;
    timeOfTap: (stampMs: number) => number | null;
    stop: () => void;
}

/** Bluetooth links and cold speakers swallow the first sound. */
const LEAD_IN_MS = 700;
/** By now the clock has settled and has filled its window. */
const TRUSTED_FROM_MS = 3500;
/** Switching the output by hand raises no event. */
const ROUTE_POLL_MS = 500;

/** Plays a programme, and abandons it as soon as taps could be scored against the wrong time. */
export const startPlayback = (
    clock: Clock,
    routes: RouteSource,
    options: PlaybackOptions,
): Playback => {
    const {
        clicks,
        measuredFromMs = Infinity,
        endMs,
        sound,
        calibrationMs,
        onEnd,
        onAbandon,
    } = options;
    const zeroMs = Math.max(LEAD_IN_MS - clicks[0].timeMs, TRUSTED_FROM_MS - measuredFromMs);
    const latencyMs = clock.outputLatencyMs() + calibrationMs;
    const asHeard = (clockMs: number | null): number | null =>
        clockMs === null ? null : clockMs - zeroMs - latencyMs;

    const routeId = routes.read()?.id;
    const hasRouteChanged = (): boolean => routes.read()?.id !== routeId;
    const isInBackground = (): boolean =>
        ['background', 'inactive'].includes(AppState.currentState);
    const outsideCause = (): StopCause | null => {
        if (hasRouteChanged()) return 'routeChanged';
        return isInBackground() ? 'background' : null;
    };

    const finish = (cause: StopCause | null): void => {
        stop();
        if (cause) onAbandon(cause);
        else onEnd();
    };
    const check = (): void => {
        const cause = outsideCause();
        if (cause) finish(cause);
    };

    const poll = setInterval(check, ROUTE_POLL_MS);
    const appState = AppState.addEventListener('change', check);
    // Where the output has no name to compare, any hint has to count as a change.
    const stopWatching = routes.subscribe(
        routeId === undefined ? () => finish('routeChanged') : check,
    );
    const stop = (): void => {
        clearInterval(poll);
        appState.remove();
        stopWatching();
        clock.stop();
    };

    for (const { timeMs, accent } of clicks) clock.scheduleClick(zeroMs + timeMs, accent);
    clock.start({
        sound,
        sampleRate: routes.sampleRate(),
        endMs: zeroMs + endMs + latencyMs,
        onEnd: () => finish(outsideCause()),
        // Unplugging and leaving the app also pause the player; those are the causes to name.
        onFault: (fault) => finish(outsideCause() ?? fault),
    });

    return {
        latencyMs,
        now: () => asHeard(clock.now()),
        timeOfTap: (stampMs) =>
            asHeard(clock.timeOfEvent(plausibleStamp(stampMs, performance.now()))),
        stop,
    };
};
