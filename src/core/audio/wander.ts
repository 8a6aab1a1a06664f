import { median, range } from '../utils/numbers';
import { countUpTo } from '../utils/sorted';
import {
    ESTIMATES_APART,
    estimatesOf,
    WANDER_MS,
    WINDOW_POLLS,
    type Polls,
    type SkewCorrection,
} from './polls';

/** A larger step between neighbouring estimates, back or ahead, is the sound's own. */
const SLIP_MS = 4.5;
const SKIP_MS = 8;
/** Sound drifts or slips one way. A position that goes both up and down by this much has wandered. */
const SWING_MS = 1;
/** Where the position came to rest is read from this many estimates. */
const RESTING_ESTIMATES = 3;

const greatestRise = (skewsMs: readonly number[]): number =>
    Math.max(...skewsMs.map((skewMs, at) => skewMs - Math.min(...skewsMs.slice(0, at + 1))));

const hasWandered = (skewsMs: readonly number[]): boolean =>
    greatestRise(skewsMs) > SWING_MS && greatestRise([...skewsMs].reverse()) > SWING_MS;

/** For each estimate within a wander, the skew at which that wander came to rest. */
const restingSkews = ({ timesMs, skewsMs }: Polls): Map<number, number> => {
    const starts = range(skewsMs.length).filter((at) => {
        const stepMs = at === 0 ? Infinity : skewsMs[at] - skewsMs[at - 1];
        return stepMs < -SLIP_MS || stepMs > SKIP_MS;
    });
    const resting = new Map<number, number>();
    starts.forEach((start, nth) => {
        const end = Math.min(
            starts.at(nth + 1) ?? Infinity,
            countUpTo(timesMs, timesMs[start] + WANDER_MS),
        );
        const stretch = skewsMs.slice(start, end);
        if (!hasWandered(stretch)) return;
        const skewMs = median(stretch.slice(-RESTING_ESTIMATES));
        for (let at = start; at < end; at++) resting.set(at, skewMs);
    });
    return resting;
};

/**
 * For a desktop's sound server, once the polls are all in. The sound itself holds
 * steady while its position wanders, so its true skew is the one at which the position comes to rest.
 */
export const wanderCorrection = (polls: Polls): SkewCorrection => {
    const estimates = estimatesOf(polls, WINDOW_POLLS);
    const resting = restingSkews(estimates);
    return (timeMs, skewMs) => {
        // Beside a slip, the skew tells better than the time which side of it this is.
        const next = countUpTo(estimates.timesMs, timeMs);
        const from = Math.max(0, next - 1 - ESTIMATES_APART);
        const gapsMs = estimates.skewsMs.slice(from, next + 1).map((one) => Math.abs(one - skewMs));
        const leastMs = Math.min(...gapsMs);
        return leastMs > SKIP_MS ? skewMs : (resting.get(from + gapsMs.indexOf(leastMs)) ?? skewMs);
    };
};
