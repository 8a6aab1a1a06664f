import { eventTime, type EventTime } from '../utils/time';

/** Puts a stream of sound on the base of `performance.now()`. "Stream ms" count its samples. */
export interface StreamClock {
    /** Takes the end of a block as it arrives. Says `gap` once sound has been lost for certain. */
    add: (streamMs: number, arrivedMs: EventTime) => 'onTime' | 'late' | 'gap';
    stampOf: (streamMs: number) => EventTime;
    streamMsAt: (stampMs: EventTime) => number;
}

/** Long enough for a busy app to take one block as soon as it is there. */
const PERIOD_MS = 1000;
const KEPT_PERIODS = 3;
/** Smaller steps are followed, as the playback's clock follows its own. */
const LARGEST_STEP_MS = 40;

/**
 * A block can arrive late but never early, so the earliest arrivals of the last few seconds date the
 * stream. Where samples are lost, every block after them seems late.
 */
export const createStreamClock = (): StreamClock => {
    /** For each period, the earliest moment at which the stream can have begun. */
    const originsMs: number[] = [];
    let periodEndMs = -Infinity;
    const originMs = (): number => Math.min(...originsMs);

    return {
        add: (streamMs, arrivedMs) => {
            if (arrivedMs >= periodEndMs) {
                const beforeMs = originMs();
                periodEndMs = arrivedMs + PERIOD_MS;
                if (originsMs.push(arrivedMs - streamMs) > KEPT_PERIODS) originsMs.shift();
                if (originMs() - beforeMs > LARGEST_STEP_MS) return 'gap';
            }
            const latest = originsMs.length - 1;
            originsMs[latest] = Math.min(originsMs[latest], arrivedMs - streamMs);
            return arrivedMs - streamMs - originMs() > LARGEST_STEP_MS ? 'late' : 'onTime';
        },
        stampOf: (streamMs) => eventTime(originMs() + streamMs),
        streamMsAt: (stampMs) => stampMs - originMs(),
    };
};
