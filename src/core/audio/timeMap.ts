import { trackTime, type EventTime, type TrackTime } from '../utils/time';
import { clockError } from './clockError';
import {
    bestLead,
    FEW_READINGS,
    latestLead,
    settledLead,
    WINDOW_READINGS,
    type Readings,
} from './readings';
import { steadier } from './wander';

/** Android's position can be wrong in either direction until this far into a track. */
const SETTLED_AT_MS = 3000;
/** Healthy players' positions step by up to this much, so such a step is followed. */
const FOLLOWED_STEP_MS = 40;
/** Stale readings can make a step seem this much larger than it was. */
const STEP_DOUBT_MS = 5;
/** No player's position is this stale while sound flows. */
const STALL_MS = 120;
/** While the output starts up, and where no tap is measured, the position may rest for this long. */
const LONG_STALL_MS = 1000;
/** Fewer late readings in a row may be a busy app that has yet to hear from its player. */
const STALL_READINGS = 4;
/** A position that rests for longer than this moves in coarse steps, as Firefox's does. */
const COARSE_REST_MS = 15;
const COARSE_FOR_MS = 1000;

export type MapFault = 'stalled' | 'jumped';

/** Maps the time base of input events to the position in the playing track. */
export interface TimeMap {
    /** Takes the player's position and the event time just *after* it was read. */
    add: (positionMs: TrackTime, eventTimeMs: EventTime) => MapFault | null;
    /** Null until the position has advanced. A past time settles as readings follow it. */
    toTrackTime: (eventTimeMs: EventTime) => TrackTime | null;
    /** True while the position moves in coarse steps, or too few readings have settled. */
    needsQuickReadings: () => boolean;
    /** Whether enough readings lie past a position for any slip before it to have shown. */
    hasChecked: (positionMs: number) => boolean;
    /** Call once the last reading is in. From then on, times draw on the whole track. */
    close: () => void;
    /** See `clockError`. */
    errorMs: () => number | null;
}

export interface TimeMapOptions {
    /** Where no tap is measured, only a long stall is a fault. */
    isMeasured: boolean;
    /** How often the position is checked against the hardware. Null where it follows it all the time. */
    stampEveryMs: number | null;
}

export const createTimeMap = ({ isMeasured, stampEveryMs }: TimeMapOptions): TimeMap => {
    const readings: Readings = { timesMs: [], leadsMs: [] };
    const { timesMs, leadsMs } = readings;
    let leadMs: number | null = null;
    let lastPositionMs = 0;
    let earlyReadings = 0;
    let isSettled = false;
    let lateReadings = 0;
    let coarseUntilMs = -Infinity;
    let steady: ReturnType<typeof steadier> | undefined;

    const record = (positionMs: number, eventTimeMs: number): void => {
        lastPositionMs = positionMs;
        timesMs.push(eventTimeMs);
        leadsMs.push(positionMs - eventTimeMs);
        if (!isSettled) {
            if (positionMs < SETTLED_AT_MS) earlyReadings = timesMs.length;
            isSettled = timesMs.length - earlyReadings >= FEW_READINGS;
            if (isSettled) for (const list of [timesMs, leadsMs]) list.splice(0, earlyReadings);
        }
        leadMs = latestLead(readings);
    };

    const isFirm = (): boolean => isSettled && timesMs.length >= 2 * FEW_READINGS;

    const hasJumped = (): boolean => {
        const recent = timesMs.length - FEW_READINGS;
        const stepMs =
            bestLead(readings, recent, Infinity) -
            bestLead(readings, recent - WINDOW_READINGS, recent);
        return Math.abs(stepMs) > FOLLOWED_STEP_MS + STEP_DOUBT_MS;
    };

    return {
        add: (positionMs, eventTimeMs) => {
            // The first sight of a position is its freshest, so a repeat adds nothing.
            if (positionMs !== lastPositionMs) record(positionMs, eventTimeMs);
            if (leadMs === null) return null;
            if (eventTimeMs - timesMs[timesMs.length - 1] > COARSE_REST_MS)
                coarseUntilMs = eventTimeMs + COARSE_FOR_MS;

            const staleMs = eventTimeMs + leadMs - positionMs;
            const isLate = staleMs > (isMeasured && isSettled ? STALL_MS : LONG_STALL_MS);
            lateReadings = isLate ? lateReadings + 1 : 0;
            if (lateReadings >= STALL_READINGS) return 'stalled';
            return isMeasured && isFirm() && hasJumped() ? 'jumped' : null;
        },
        toTrackTime: (eventTimeMs) => {
            if (leadMs === null) return null;
            const nearMs = settledLead(readings, eventTimeMs) ?? leadMs;
            return trackTime(eventTimeMs + (steady?.(eventTimeMs, nearMs) ?? nearMs));
        },
        needsQuickReadings: () =>
            timesMs[timesMs.length - 1] < coarseUntilMs ||
            (lastPositionMs >= SETTLED_AT_MS && !isFirm()),
        hasChecked: (positionMs) => {
            const first = timesMs.length - FEW_READINGS;
            return first >= 0 && timesMs[first] + leadsMs[first] > positionMs;
        },
        close: () => {
            // A stamp's error does not die away, so there a later position is no truer.
            if (stampEveryMs === null) steady = steadier(readings);
        },
        errorMs: () => clockError(readings, stampEveryMs),
    };
};
