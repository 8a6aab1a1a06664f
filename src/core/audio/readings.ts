import { median, range } from '../utils/numbers';
import { countUpTo } from '../utils/sorted';

/** What a player said of its position, oldest first. */
export interface Readings {
    /** The event time just after each was read. */
    timesMs: number[];
    /** Position − event time. A reading can be stale but never ahead, so the largest is the truest. */
    leadsMs: number[];
}

/** How many readings one estimate rests on. Counted, not timed, so a busy app never empties it. */
export const WINDOW_READINGS = 40;
/** Among this many readings, one is sure to be fairly fresh. */
export const FEW_READINGS = 12;

const leadsBetween = ({ leadsMs }: Readings, from: number, to: number): number[] =>
    leadsMs.slice(Math.max(0, from), Math.max(0, to));

/** Among the readings from one index up to, and without, another. */
export const bestLead = (readings: Readings, from: number, to: number): number =>
    Math.max(...leadsBetween(readings, from, to));

/**
 * Of two estimates, the larger where staleness explains their difference. Otherwise the position has
 * stepped, and the larger one has reached across the step.
 */
const reconcile = (readings: Readings, at: number, oneMs: number, otherMs: number): number => {
    const near = leadsBetween(readings, at - WINDOW_READINGS, at + WINDOW_READINGS);
    const roughnessMs = median(near.slice(1).map((leadMs, last) => Math.abs(leadMs - near[last])));
    // Neighbours differ by about a third of the greatest staleness, and timers round by up to 1 ms.
    const hasStepped = Math.abs(oneMs - otherMs) > 3 * roughnessMs + 1;
    return hasStepped ? Math.min(oneMs, otherMs) : Math.max(oneMs, otherMs);
};

/** The lead at present. It needs one reading. */
export const latestLead = (readings: Readings): number => {
    const count = readings.leadsMs.length;
    const [longMs, shortMs] = [WINDOW_READINGS, FEW_READINGS].map((length) =>
        bestLead(readings, count - length, count),
    );
    return longMs === shortMs ? longMs : reconcile(readings, count, longMs, shortMs);
};

/** The lead at a past time, from the readings on both sides of it. Null until enough have followed. */
export const settledLead = (readings: Readings, timeMs: number): number | null => {
    const at = countUpTo(readings.timesMs, timeMs);
    if (readings.timesMs.length - at < FEW_READINGS) return null;
    const beforeMs = bestLead(readings, at - WINDOW_READINGS, at);
    const afterMs = bestLead(readings, at, at + WINDOW_READINGS);
    return at < FEW_READINGS
        ? Math.max(beforeMs, afterMs)
        : reconcile(readings, at, beforeMs, afterMs);
};

/** Estimates from whole windows share no reading when they are this many places apart. */
export const ESTIMATES_APART = Math.ceil(WINDOW_READINGS / FEW_READINGS);

/** Estimates of the lead all along the track, one every few readings, each from this many. */
export const estimatesOf = (readings: Readings, length: number): Readings => {
    const count = Math.floor((readings.timesMs.length - length) / FEW_READINGS) + 1;
    const starts = range(Math.max(0, count)).map((estimate) => estimate * FEW_READINGS);
    return {
        timesMs: starts.map((start) => readings.timesMs[start]),
        leadsMs: starts.map((start) => bestLead(readings, start, start + length)),
    };
};
