import { trackTime, type EventTime, type TrackTime } from '../utils/time';
import { clockError } from './clockError';
import {
    bestSkew,
    FEW_POLLS,
    latestSkew,
    settledSkew,
    WINDOW_POLLS,
    type Polls,
    type SkewCorrection,
} from './polls';

/** Android's position can be wrong in either direction until this far into a track. */
const SETTLED_AT_MS = 3000;
/** Healthy outputs' positions step by up to this much, so such a step is followed. */
const FOLLOWED_STEP_MS = 40;
/** Stale polls can make a step seem this much larger than it was. */
const STEP_DOUBT_MS = 5;
/** No output's position is this stale while sound flows. */
const STALL_MS = 120;
/** While the output starts up, and where no tap is measured, the position may rest for this long. */
const LONG_STALL_MS = 1000;
/** Fewer late polls in a row may be a busy app that has yet to hear from its output. */
const STALL_POLLS = 4;
/** A position that rests for longer than this moves in coarse steps, as Firefox's does. */
const COARSE_REST_MS = 15;
const COARSE_FOR_MS = 1000;

export type MapFault = 'stalled' | 'jumped';

/** Maps the time base of input events to the position in the playing track. */
export interface TimeMap {
    /** Takes the output's position and the event time just *after* it was read. */
    add: (positionMs: TrackTime, eventTimeMs: EventTime) => MapFault | null;
    /** Null until the position has advanced. A past time settles as polls follow it. */
    toTrackTime: (eventTimeMs: EventTime) => TrackTime | null;
    /** True while the position moves in coarse steps, or too few polls have settled. */
    needsQuickPolls: () => boolean;
    /** Whether enough polls lie past a position for any slip before it to have shown. */
    hasChecked: (positionMs: number) => boolean;
    /** Call once the last poll is in. From then on, times draw on the whole track. */
    close: () => void;
    /** See `clockError`. */
    errorMs: () => number | null;
}

/** How an output's position behaves. */
export interface PositionTraits {
    /** How often the position is checked against the hardware. Null where it follows it all the time. */
    stampEveryMs: number | null;
    /** Where all the polls together tell better than those around a time. */
    correctionFrom?: (polls: Polls) => SkewCorrection;
}

export interface TimeMapOptions extends PositionTraits {
    /** Where no tap is measured, only a long stall is a fault. */
    isMeasured: boolean;
}

export const createTimeMap = ({
    isMeasured,
    stampEveryMs,
    correctionFrom,
}: TimeMapOptions): TimeMap => {
    const polls: Polls = { timesMs: [], skewsMs: [] };
    const { timesMs, skewsMs } = polls;
    let skewMs: number | null = null;
    let lastPositionMs = 0;
    let earlyPolls = 0;
    let isSettled = false;
    let latePolls = 0;
    let coarseUntilMs = -Infinity;
    let correct: SkewCorrection | undefined;

    const record = (positionMs: number, eventTimeMs: number): void => {
        lastPositionMs = positionMs;
        timesMs.push(eventTimeMs);
        skewsMs.push(positionMs - eventTimeMs);
        if (!isSettled) {
            if (positionMs < SETTLED_AT_MS) earlyPolls = timesMs.length;
            isSettled = timesMs.length - earlyPolls >= FEW_POLLS;
            if (isSettled) for (const list of [timesMs, skewsMs]) list.splice(0, earlyPolls);
        }
        skewMs = latestSkew(polls);
    };

    const isFirm = (): boolean => isSettled && timesMs.length >= 2 * FEW_POLLS;

    const hasJumped = (): boolean => {
        const recent = timesMs.length - FEW_POLLS;
        const stepMs =
            bestSkew(polls, recent, Infinity) - bestSkew(polls, recent - WINDOW_POLLS, recent);
        return Math.abs(stepMs) > FOLLOWED_STEP_MS + STEP_DOUBT_MS;
    };

    return {
        add: (positionMs, eventTimeMs) => {
            // The first sight of a position is its freshest, so a repeat adds nothing.
            if (positionMs !== lastPositionMs) record(positionMs, eventTimeMs);
            if (skewMs === null) return null;
            if (eventTimeMs - timesMs[timesMs.length - 1] > COARSE_REST_MS)
                coarseUntilMs = eventTimeMs + COARSE_FOR_MS;

            const staleMs = eventTimeMs + skewMs - positionMs;
            const isLate = staleMs > (isMeasured && isSettled ? STALL_MS : LONG_STALL_MS);
            latePolls = isLate ? latePolls + 1 : 0;
            if (latePolls >= STALL_POLLS) return 'stalled';
            return isMeasured && isFirm() && hasJumped() ? 'jumped' : null;
        },
        toTrackTime: (eventTimeMs) => {
            if (skewMs === null) return null;
            const nearMs = settledSkew(polls, eventTimeMs) ?? skewMs;
            return trackTime(eventTimeMs + (correct?.(eventTimeMs, nearMs) ?? nearMs));
        },
        needsQuickPolls: () =>
            timesMs[timesMs.length - 1] < coarseUntilMs ||
            (lastPositionMs >= SETTLED_AT_MS && !isFirm()),
        hasChecked: (positionMs) => {
            const first = timesMs.length - FEW_POLLS;
            return first >= 0 && timesMs[first] + skewsMs[first] > positionMs;
        },
        close: () => {
            correct = correctionFrom?.(polls);
        },
        errorMs: () => clockError(polls, stampEveryMs),
    };
};
