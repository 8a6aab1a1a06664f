import type { Input } from '@/core/input/inputs';
import { distinctTaps, isTogether, togetherWithinMs } from '@/core/input/together';
import type { EventTime, HeardTime } from '@/core/utils/time';
import type { Playback, StopCause } from '@/services/playback';

import type { AppStores, PlayRequest } from './appStores';

/** A playback, and the taps made to it on the chosen input. Play, Learn and Calibration are each one. */
export interface Take {
    input: Input;
    playback: Playback;
    /** Silences it, and calls nothing back. */
    stop: () => void;
}

export interface TakeRequest extends Omit<PlayRequest, 'onEnd'> {
    /** Each tap as it arrives. Two hands together are one tap. */
    onTap?: (timeMs: HeardTime) => void;
    /** The present, about once a frame from when the sound has begun. */
    onTime?: (nowMs: HeardTime) => void;
    /** Every tap, timed afresh now that the clock has positions from both sides of it. */
    onEnd: (timesMs: HeardTime[]) => void;
}

const TICK_MS = 15;

export const startTake = (
    stores: AppStores,
    { onTap, onTime, onEnd, onAbandon, ...request }: TakeRequest,
): Take => {
    const source = stores.tapSource();
    const stampsMs: EventTime[] = [];
    const withinMs = togetherWithinMs(request.scoredTimesMs ?? []);
    let lastTapMs = -Infinity;
    let stopSource: (() => void) | undefined;
    let ticker: ReturnType<typeof setInterval> | undefined;
    let isOver = false;

    const stopFollowing = (): void => {
        isOver = true;
        clearInterval(ticker);
        stopSource?.();
    };
    const abandon = (cause: StopCause): void => {
        stopFollowing();
        onAbandon(cause);
    };
    const playback = stores.play({
        ...request,
        onAbandon: abandon,
        onEnd: () => {
            stopFollowing();
            onEnd(
                distinctTaps(stampsMs, withinMs).flatMap(
                    (stampMs) => playback.timeOfTap(stampMs) ?? [],
                ),
            );
        },
    });

    if (!isOver) {
        ticker = setInterval(() => {
            const nowMs = playback.now();
            if (nowMs !== null) onTime?.(nowMs);
        }, TICK_MS);
        stopSource = source.start({
            onTap: (stampMs) => {
                const timeMs = playback.timeOfTap(stampMs);
                if (timeMs === null) return;
                stampsMs.push(stampMs);
                if (isTogether(lastTapMs, stampMs, withinMs)) return;
                lastTapMs = stampMs;
                onTap?.(timeMs);
            },
            onFault: (fault) => {
                playback.stop();
                abandon(fault);
            },
        });
    }

    return {
        input: source.input,
        playback,
        stop: () => {
            stopFollowing();
            playback.stop();
        },
    };
};
