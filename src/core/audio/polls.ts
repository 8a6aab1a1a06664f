import { median, range } from '../utils/numbers';
import { countUpTo } from '../utils/sorted';

/** What the output said of its position, oldest first. */
export interface Polls {
    /** The event time just after each was taken. */
    timesMs: number[];
    /** Position − event time. A poll can be stale but never ahead, so the largest is the truest. */
    skewsMs: number[];
}

/** How many polls one estimate rests on. Counted, not timed, so a busy app never empties it. */
export const WINDOW_POLLS = 40;
/** Among this many polls, one is sure to be fairly fresh. */
export const FEW_POLLS = 12;
/** After it starts or runs dry, an output's position can wander for this long before it is true. */
export const WANDER_MS = 15_000;

/** Gives the true skew at a time, from the one that the polls around it show. */
export type SkewCorrection = (timeMs: number, skewMs: number) => number;

const skewsBetween = ({ skewsMs }: Polls, from: number, to: number): number[] =>
    skewsMs.slice(Math.max(0, from), Math.max(0, to));

/** Among the polls from one index up to, and without, another. */
export const bestSkew = (polls: Polls, from: number, to: number): number =>
    Math.max(...skewsBetween(polls, from, to));

/**
 * Of two estimates, the larger where staleness explains their difference. Otherwise the position has
 * stepped, and the larger one has reached across the step.
 */
const reconcile = (polls: Polls, at: number, oneMs: number, otherMs: number): number => {
    const near = skewsBetween(polls, at - WINDOW_POLLS, at + WINDOW_POLLS);
    const roughnessMs = median(near.slice(1).map((skewMs, last) => Math.abs(skewMs - near[last])));
    // Neighbours differ by about a third of the greatest staleness, and timers round by up to 1 ms.
    const hasStepped = Math.abs(oneMs - otherMs) > 3 * roughnessMs + 1;
    return hasStepped ? Math.min(oneMs, otherMs) : Math.max(oneMs, otherMs);
};

/** The skew at present. It needs one poll. */
export const latestSkew = (polls: Polls): number => {
    const count = polls.skewsMs.length;
    const [longMs, shortMs] = [WINDOW_POLLS, FEW_POLLS].map((length) =>
        bestSkew(polls, count - length, count),
    );
    return longMs === shortMs ? longMs : reconcile(polls, count, longMs, shortMs);
};

/** The skew at a past time, from the polls on both sides of it. Null until enough have followed. */
export const settledSkew = (polls: Polls, timeMs: number): number | null => {
    const at = countUpTo(polls.timesMs, timeMs);
    if (polls.timesMs.length - at < FEW_POLLS) return null;
    const beforeMs = bestSkew(polls, at - WINDOW_POLLS, at);
    const afterMs = bestSkew(polls, at, at + WINDOW_POLLS);
    return at < FEW_POLLS ? Math.max(beforeMs, afterMs) : reconcile(polls, at, beforeMs, afterMs);
};

/** Estimates from whole windows share no poll when they are this many places apart. */
export const ESTIMATES_APART = Math.ceil(WINDOW_POLLS / FEW_POLLS);

/** Estimates of the skew all along the track, one every few polls, each from this many. */
export const estimatesOf = (polls: Polls, length: number): Polls => {
    const count = Math.floor((polls.timesMs.length - length) / FEW_POLLS) + 1;
    const starts = range(Math.max(0, count)).map((estimate) => estimate * FEW_POLLS);
    return {
        timesMs: starts.map((start) => polls.timesMs[start]),
        skewsMs: starts.map((start) => bestSkew(polls, start, start + length)),
    };
};
