import type { HeardTrack } from '@/core/hearing/types';
import { eventNow, heardTime, type EventTime, type HeardTime } from '@/core/utils/time';

import type { Cue, InputPlayback } from '../input/tapSource';
import type { Playback } from '../playback';
import type { Ear } from './ear';

interface Conditions {
    isClickHeard: boolean;
    delayDoubtMs: number;
}

/** No calibration lengthens the playback, yet the last stroke comes as late as the click does. */
const HEARD_TAIL_MS = 200;

const byEar = (ear: Ear, playback: Playback, track: () => HeardTrack | null): InputPlayback => {
    const inStream = (streamMs: number | undefined): HeardTime | null => {
        const timeMs = streamMs === undefined ? null : (track()?.timeOf(streamMs) ?? null);
        return timeMs === null ? null : heardTime(timeMs);
    };
    /** Has to do until the track's first click has been found. */
    const byClock = (stampMs: EventTime): HeardTime | null => {
        const clockMs = playback.timeOfTap(stampMs);
        return clockMs === null ? null : heardTime(clockMs - ear.heardDelayMs);
    };
    return {
        get latencyMs() {
            return ear.heardDelayMs;
        },
        now: () => {
            const stampMs = eventNow();
            const [heardMs, clockMs] = [
                inStream(ear.streamMsAt(stampMs)),
                playback.timeOfTap(stampMs),
            ];
            if (heardMs !== null && clockMs !== null) ear.heardDelayMs = clockMs - heardMs;
            return byClock(stampMs);
        },
        timeOfTap: (stampMs) => inStream(ear.streamMsOfStroke(stampMs)) ?? byClock(stampMs),
        clockErrorMs: () => track()?.errorMs() ?? null,
        stop: playback.stop,
        isClickHeard: true,
        timeOnClock: playback.timeOfTap,
        tapLagMs: ear.lagMs(),
    };
};

/** On headphones strokes are stamped taps, and the calibration applies. */
const byStamps = (ear: Ear, playback: Playback, delayDoubtMs: number): InputPlayback => ({
    ...playback,
    get latencyMs() {
        return playback.latencyMs;
    },
    clockErrorMs: () => Math.hypot(playback.clockErrorMs() ?? 0, delayDoubtMs),
    tapLagMs: ear.lagMs(),
});

/** Plays a cue with the microphone's click, once the sound has been checked. Returns the way to silence it. */
export const playToEar = (
    ear: Ear,
    { request, play, onPlaying }: Cue,
    { isClickHeard, delayDoubtMs }: Conditions,
): (() => void) => {
    let track: HeardTrack | null = null;
    let stopWaiting: (() => void) | undefined;

    const end = (): void => {
        track?.stop();
        stopWaiting?.();
        stopWaiting = ear.whenCaughtUp(() => {
            const wasFollowed = !isClickHeard || typeof track?.errorMs() === 'number';
            if (wasFollowed) request.onEnd();
            else request.onAbandon('clickLost');
        });
    };
    const playback = play({
        ...request,
        ...(isClickHeard && { calibrationMs: 0, endMs: request.endMs + HEARD_TAIL_MS }),
        sound: 'narrow',
        onEnd: end,
    });
    stopWaiting = ear.whenSounding(playback, (zeroMs) => {
        track = ear.hearing.follow(request.clicks, zeroMs);
    });
    onPlaying(
        isClickHeard ? byEar(ear, playback, () => track) : byStamps(ear, playback, delayDoubtMs),
    );
    return () => {
        stopWaiting?.();
        track?.stop();
        playback.stop();
    };
};
