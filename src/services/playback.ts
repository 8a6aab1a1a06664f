import { AppState } from 'react-native';

import type { Click, ClickSound } from '@/core/audio/clickSounds';
import { heardTime, trackTime, type EventTime, type HeardTime, type TrackTime } from '@/core/time';

import type { Clock, ClockFault } from './clock/clock';
import type { RouteSource } from './route/routeSource';

export type StopCause = ClockFault | 'paused' | 'background' | 'routeChanged';

/** What to play. Its times are in ms from the first beat, so a count-in's are negative. */
export interface Programme {
    /** What sounds, earliest first. */
    clicks: readonly Click[];
    /** The beats that taps are measured against, whether or not they sound. */
    scoredTimesMs?: readonly number[];
    /** From when taps are measured. Left out where none are. */
    measuredFromMs?: number;
    endMs: number;
}

export interface PlaybackOptions extends Programme {
    sound: ClickSound;
    /** A function is asked once the output is known. */
    calibrationMs: number | (() => number);
    onEnd: () => void;
    onAbandon: (cause: StopCause) => void;
}

/** Times are as heard: the latency is taken off here, once, for scoring and drawing alike. */
export interface Playback {
    latencyMs: number;
    /** Null until the sound has begun. */
    now: () => HeardTime | null;
    /** Ask again once it has ended: the clock knows more by then. */
    timeOfTap: (stampMs: EventTime) => HeardTime | null;
    /** Once it has ended, how far a tap's time may be off. */
    clockErrorMs: () => number | null;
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
        scoredTimesMs = [],
        measuredFromMs = Infinity,
        endMs,
        sound,
        calibrationMs,
        onEnd,
        onAbandon,
    } = options;
    const zeroMs = Math.max(LEAD_IN_MS - clicks[0].timeMs, TRUSTED_FROM_MS - measuredFromMs);
    const latencyMs =
        clock.outputLatencyMs() +
        (typeof calibrationMs === 'number' ? calibrationMs : calibrationMs());
    const asHeard = (clockMs: TrackTime | null): HeardTime | null =>
        clockMs === null ? null : heardTime(clockMs - zeroMs - latencyMs);
    const inTrack = (timeMs: number): TrackTime => trackTime(zeroMs + timeMs);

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

    for (const { timeMs, accent } of clicks) clock.scheduleClick(inTrack(timeMs), accent);
    clock.start({
        sound,
        sampleRate: routes.sampleRate(),
        scoredTimesMs: scoredTimesMs.map(inTrack),
        endMs: inTrack(endMs + latencyMs),
        onEnd: () => finish(outsideCause()),
        // Unplugging and leaving the app also pause the player; those are the causes to name.
        onFault: (fault) => finish(outsideCause() ?? fault),
    });

    return {
        latencyMs,
        now: () => asHeard(clock.now()),
        timeOfTap: (stampMs) => asHeard(clock.timeOfEvent(stampMs)),
        clockErrorMs: clock.errorMs,
        stop,
    };
};
