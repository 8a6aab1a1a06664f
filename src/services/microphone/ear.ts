import { createHearing } from '@/core/hearing/hearing';
import type { Hearing } from '@/core/hearing/types';
import { createStreamClock, type StreamClock } from '@/core/input/streamClock';
import { eventNow, type EventTime } from '@/core/utils/time';

import type { TapListener } from '../input/tapSource';
import type { Playback } from '../playback';
import type { CaptureListener } from './capture';

export interface EarOptions extends Required<Omit<TapListener, 'onReady'>> {
    sampleRate: number;
}

/** An open stream, the strokes in it, and its place in time. */
export interface Ear extends Pick<StreamClock, 'streamMsAt'> {
    hearing: Hearing;
    push: CaptureListener['onSound'];
    /** How far the click was last heard behind its clock. */
    heardDelayMs: number;
    /** The exact place in the stream of the stroke that was given this stamp. */
    streamMsOfStroke: (stampMs: EventTime) => number | undefined;
    /** The longest from a stroke to the news of it, when all is well. */
    lagMs: () => number;
    /** Once a playback sounds, tells where its time 0 would lie in the stream if nothing delayed it. */
    whenSounding: (playback: Playback, onZero: (roughZeroMs: number) => void) => () => void;
    /** Calls back once everything up to the present has been heard, with nothing lost. */
    whenCaughtUp: (onCaughtUp: () => void) => () => void;
}

/** The detector needs this much of a stroke, at most. */
const DECIDING_MS = 40;

export const createEar = ({ sampleRate, onTap, onLevel, onFault }: EarOptions): Ear => {
    const clock = createStreamClock();
    const strokesMs = new Map<EventTime, number>();
    let isLate = false;
    let blockMs = 0;

    const hearing = createHearing({
        sampleRate,
        onStroke: ({ streamMs }) => {
            const stampMs = clock.stampOf(streamMs);
            strokesMs.set(stampMs, streamMs);
            onTap(stampMs);
        },
        // Lost samples also move the clicks from where they are due.
        onFault: (fault) => onFault(fault === 'clickLost' && isLate ? 'streamGap' : fault),
    });

    /** Each is tried with every block, until it says that it is done. */
    const waits = new Set<() => boolean>();
    const tryUntilDone = (wait: () => boolean): (() => void) => {
        waits.add(wait);
        return () => waits.delete(wait);
    };

    return {
        hearing,
        heardDelayMs: 0,
        push: (samples, blockRate) => {
            blockMs = (samples.length * 1000) / sampleRate;
            const arrival = clock.add(hearing.streamMs() + blockMs, eventNow());
            if (arrival === 'gap' || blockRate !== sampleRate) return onFault('streamGap');
            isLate = arrival === 'late';
            hearing.push(samples);
            onLevel(hearing.level());
            for (const wait of waits) if (wait()) waits.delete(wait);
        },
        streamMsAt: clock.streamMsAt,
        streamMsOfStroke: (stampMs) => strokesMs.get(stampMs),
        lagMs: () => blockMs + DECIDING_MS,
        whenSounding: (playback, onZero) =>
            tryUntilDone(() => {
                const nowMs = playback.now();
                if (nowMs !== null)
                    onZero(clock.streamMsAt(eventNow()) - nowMs - playback.latencyMs);
                return nowMs !== null;
            }),
        whenCaughtUp: (onCaughtUp) =>
            tryUntilDone(() => {
                if (!isLate) onCaughtUp();
                return !isLate;
            }),
    };
};
