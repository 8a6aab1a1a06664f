import { AppState } from 'react-native';

import type { ClickSound } from '@/core/audio/clickSounds';
import { firstBeatInTrackMs, type Programme } from '@/core/audio/programme';
import {
    heardTime,
    trackTime,
    type EventTime,
    type HeardTime,
    type TrackTime,
} from '@/core/utils/time';

import type { Clock, ClockFault } from './clock/clock';
import type { InputFault } from './input/inputFaults';
import type { RouteSource } from './route/routeSource';

export type OutsideCause = 'background' | 'routeChanged';
export type StopCause = ClockFault | InputFault | OutsideCause | 'paused';

export interface PlaybackOptions extends Programme {
    sound: ClickSound;
    /** A function is asked once the output is known. */
    calibrationMs: number | (() => number);
    onEnd: () => void;
    onAbandon: (cause: StopCause) => void;
}

/** Without `sound` and `calibrationMs`, the player's own apply. */
export type PlayRequest = Omit<PlaybackOptions, 'sound' | 'calibrationMs'> & {
    sound?: ClickSound;
    calibrationMs?: number;
};

/** Times are as heard: the latency is taken off here, once, for scoring and drawing alike. */
export interface Playback {
    /** Final once the sound has begun. */
    readonly latencyMs: number;
    /** Null until the sound has begun. */
    now: () => HeardTime | null;
    /** Ask again once it has ended: the clock knows more by then. */
    timeOfTap: (stampMs: EventTime) => HeardTime | null;
    /** Once it has ended, the typical error of a tap's time. Null where the clock cannot tell. */
    clockErrorMs: () => number | null;
    stop: () => void;
}

/** Switching the output by hand raises no event. */
const ROUTE_POLL_MS = 500;

/** Watches for another output, and for the app leaving the foreground. */
export const watchSurroundings = (
    routes: RouteSource,
    onChange: (cause: OutsideCause) => void,
): { change: () => OutsideCause | null; stop: () => void } => {
    const routeId = routes.read()?.id;
    const change = (): OutsideCause | null => {
        if (routes.read()?.id !== routeId) return 'routeChanged';
        return ['background', 'inactive'].includes(AppState.currentState) ? 'background' : null;
    };
    const check = (): void => {
        const cause = change();
        if (cause) onChange(cause);
    };

    const poll = setInterval(check, ROUTE_POLL_MS);
    const appState = AppState.addEventListener('change', check);
    // Where the output has no name to compare, any hint has to count as a change.
    const unsubscribe = routes.subscribe(
        routeId === undefined ? () => onChange('routeChanged') : check,
    );
    return {
        change,
        stop: () => {
            clearInterval(poll);
            appState.remove();
            unsubscribe();
        },
    };
};

/** Plays a programme, and abandons it as soon as taps could be scored against the wrong time. */
export const startPlayback = (
    clock: Clock,
    routes: RouteSource,
    options: PlaybackOptions,
): Playback => {
    const { clicks, scoredTimesMs = [], endMs, sound, calibrationMs, onEnd, onAbandon } = options;
    const zeroMs = firstBeatInTrackMs(options);
    const inTrack = (timeMs: number): TrackTime => trackTime(zeroMs + timeMs);
    let latencyMs = 0;
    let stopWatching: (() => void) | undefined;

    const asHeard = (clockMs: TrackTime | null): HeardTime | null =>
        clockMs === null ? null : heardTime(clockMs - zeroMs - latencyMs);
    const stop = (): void => {
        stopWatching?.();
        clock.stop();
    };
    const finish = (cause: StopCause | null): void => {
        stop();
        if (cause) onAbandon(cause);
        else onEnd();
    };

    // Everything about the output is read here, once the audio session is active.
    const begin = (): void => {
        const surroundings = watchSurroundings(routes, finish);
        stopWatching = surroundings.stop;
        latencyMs =
            clock.outputLatencyMs() +
            (typeof calibrationMs === 'number' ? calibrationMs : calibrationMs());
        for (const { timeMs, accent } of clicks) clock.scheduleClick(inTrack(timeMs), accent);
        clock.start({
            sound,
            sampleRate: routes.sampleRate(),
            scoredTimesMs: scoredTimesMs.map(inTrack),
            endMs: inTrack(endMs + latencyMs),
            onEnd: () => finish(surroundings.change()),
            // Unplugging and leaving the app also pause the player; those are the causes to name.
            onFault: (fault) => finish(surroundings.change() ?? fault),
        });
    };
    clock.open(begin, () => finish('noAudio'));

    return {
        get latencyMs() {
            return latencyMs;
        },
        now: () => asHeard(clock.now()),
        timeOfTap: (stampMs) => asHeard(clock.timeOfEvent(stampMs)),
        clockErrorMs: clock.errorMs,
        stop,
    };
};
