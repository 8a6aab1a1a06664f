import { trackTime, type EventTime, type TrackTime } from '../time';

/** How many readings one estimate rests on. Counted, not timed, so a busy app never empties it. */
export const WINDOW_READINGS = 40;
/** Android's position can be wrong in either direction until this far into a track. */
export const SETTLED_AT_MS = 3000;
/** An estimate that moves further than this within a window has mis-scored taps. */
const JUMP_MS = 3;
/** No player's reading is this stale while sound flows. */
const STALL_MS = 120;
/** While the output starts up, the position may rest for this long. */
const STARTING_STALL_MS = 1000;

export type MapFault = 'stalled' | 'jumped';

/** Maps the time base of input events to the position in the playing track. */
export interface TimeMap {
    /** Takes the player's position and the event time just *after* it was read. */
    add: (positionMs: TrackTime, eventTimeMs: EventTime) => MapFault | null;
    /** Null until the position has advanced. */
    toTrackTime: (eventTimeMs: EventTime) => TrackTime | null;
    /** Whether the estimate rests on a full window of settled readings. */
    isFirm: () => boolean;
}

const keepLatest = (values: number[], value: number): void => {
    if (values.push(value) > WINDOW_READINGS) values.shift();
};

/**
 * A reading can be stale but never ahead, so the best estimate of position − event time is the
 * largest recent one. An average would be late by the mean staleness.
 */
export const createTimeMap = (): TimeMap => {
    const leadsMs: number[] = [];
    const estimatesMs: number[] = [];
    let estimateMs: number | null = null;
    let isSettled = false;
    let wasBehind = false;

    const isFirm = (): boolean => isSettled && leadsMs.length === WINDOW_READINGS;

    return {
        add: (positionMs, eventTimeMs) => {
            if (estimateMs === null && positionMs <= 0) return null;
            if (!isSettled && positionMs >= SETTLED_AT_MS) {
                isSettled = true;
                leadsMs.length = 0;
            }
            const leadMs = positionMs - eventTimeMs;
            keepLatest(leadsMs, leadMs);
            estimateMs = Math.max(...leadsMs);

            // One late reading may be the app losing the processor between the two reads.
            const isBehind = estimateMs - leadMs > (isSettled ? STALL_MS : STARTING_STALL_MS);
            if (isBehind && wasBehind) return 'stalled';
            wasBehind = isBehind;

            if (!isFirm()) return null;
            keepLatest(estimatesMs, estimateMs);
            return Math.max(...estimatesMs) - Math.min(...estimatesMs) > JUMP_MS ? 'jumped' : null;
        },
        toTrackTime: (eventTimeMs) =>
            estimateMs === null ? null : trackTime(eventTimeMs + estimateMs),
        isFirm,
    };
};
