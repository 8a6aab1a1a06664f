import type { Input } from '@/core/input/inputs';
import { distinctTaps, isTogether, togetherWithinMs } from '@/core/input/together';
import type { EventTime, HeardTime } from '@/core/utils/time';
import type { InputPlayback } from '@/services/input/tapSource';
import type { Playback, PlayRequest, StopCause } from '@/services/playback';

import type { AppStores } from './appStores';

/** A playback, and the taps made to it on one input. Play, Learn and Calibration are each one. */
export interface Take {
    input: Input;
    /** It has no time until the input is open and, for a microphone, the sound has been checked. */
    playback: Playback;
    /** Whether a microphone times the taps against the click itself. No calibration applies then. */
    isClickHeard: () => boolean;
    /** Any stamp's time by the clock alone, also where the click is heard. */
    timeOnClock: Playback['timeOfTap'];
    /** Silences it, and calls nothing back. */
    stop: () => void;
}

export interface TakeRequest extends Omit<PlayRequest, 'onEnd'> {
    /** In place of the one that the player has chosen. */
    input?: Input;
    /** Each tap as it arrives. Two hands together are one tap. */
    onTap?: (timeMs: HeardTime) => void;
    /** The present, about once a frame from when the sound has begun. Taps of the last `lagMs` may be on their way. */
    onTime?: (nowMs: HeardTime, lagMs: number) => void;
    /** Every tap, timed afresh now that the clock has positions from both sides of it. */
    onEnd: (timesMs: HeardTime[]) => void;
}

const TICK_MS = 15;

export const startTake = (
    stores: AppStores,
    { input, onTap, onTime, onEnd, onAbandon, ...request }: TakeRequest,
): Take => {
    const source = stores.tapSource(input);
    const stampsMs: EventTime[] = [];
    const withinMs = togetherWithinMs(request.scoredTimesMs ?? []);
    let lastTapMs = -Infinity;
    let playing: InputPlayback | undefined;
    let isOver = false;

    /** What is to be undone, the sound before the input that it needs. */
    const stops: (() => void)[] = [];
    const stop = (): void => {
        isOver = true;
        for (const undo of stops.splice(0)) undo();
    };
    // A start can fail before it has returned the way to stop it.
    const untilOver = (undo: () => void): void => void (isOver ? undo() : stops.unshift(undo));
    const timeOfTap: Playback['timeOfTap'] = (stampMs) => playing?.timeOfTap(stampMs) ?? null;

    const abandon = (cause: StopCause): void => {
        if (isOver) return;
        stop();
        onAbandon(cause);
    };
    const end = (): void => {
        stop();
        onEnd(distinctTaps(stampsMs, withinMs).flatMap((stampMs) => timeOfTap(stampMs) ?? []));
    };
    const follow = (playback: InputPlayback): void => {
        playing = playback;
        const ticker = setInterval(() => {
            const nowMs = playback.now();
            if (nowMs !== null) onTime?.(nowMs, playback.tapLagMs ?? 0);
        }, TICK_MS);
        untilOver(() => clearInterval(ticker));
    };
    const begin = (): void =>
        untilOver(
            source.accompany({
                request: { ...request, onEnd: end, onAbandon: abandon },
                play: stores.play,
                onPlaying: follow,
            }),
        );
    const tap = (stampMs: EventTime): void => {
        const timeMs = timeOfTap(stampMs);
        if (timeMs === null) return;
        stampsMs.push(stampMs);
        if (isTogether(lastTapMs, stampMs, withinMs)) return;
        lastTapMs = stampMs;
        onTap?.(timeMs);
    };

    const stopListening = source.start({ onReady: begin, onTap: tap, onFault: abandon });
    if (isOver) stopListening();
    else stops.push(stopListening);

    return {
        input: source.input,
        playback: {
            get latencyMs() {
                return playing?.latencyMs ?? 0;
            },
            now: () => playing?.now() ?? null,
            timeOfTap,
            clockErrorMs: () => playing?.clockErrorMs() ?? null,
            stop,
        },
        isClickHeard: () => playing?.isClickHeard ?? false,
        timeOnClock: (stampMs) => (playing?.timeOnClock ?? timeOfTap)(stampMs),
        stop,
    };
};
