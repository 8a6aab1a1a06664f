import { mean, median } from '../utils/numbers';
import { countUpTo } from '../utils/sorted';
import {
    ESTIMATES_APART,
    estimatesOf,
    FEW_POLLS,
    WANDER_MS,
    WINDOW_POLLS,
    type Polls,
} from './polls';

/** Timers and positions are rounded to as much as 1 ms, and no comparison of polls shows that. */
const ROUNDING_MS = 0.5;
/** Takes the median distance between two estimates to the typical error of one. */
const MEDIAN_TO_ERROR = 1.5;
/** How much faster than the system's clock an output's may run. */
const DRIFT_RATE = 1e-4;

export const rootMeanSquare = (values: readonly number[]): number =>
    Math.sqrt(mean(values.map((value) => value ** 2)));

/** How far each estimate is from its later partner, where it has one. */
const gapsOf = ({ skewsMs }: Polls, partnerOf: (index: number) => number): number[] =>
    skewsMs.flatMap((skewMs, index) => {
        const partner = partnerOf(index);
        return partner < skewsMs.length ? Math.abs(skewsMs[partner] - skewMs) : [];
    });

/** Sound can slip back but never runs ahead, so a later rise shows how far behind an estimate was. */
const shortfallsOf = ({ timesMs, skewsMs }: Polls): number[] => {
    const levelsMs = skewsMs.map((skewMs, index) => skewMs - DRIFT_RATE * timesMs[index]);
    return levelsMs.map((levelMs, index) => {
        const later = levelsMs.slice(index, countUpTo(timesMs, timesMs[index] + WANDER_MS));
        return Math.max(...later) - levelMs;
    });
};

/** A step down is a real slip, which is followed and costs nothing. The median leaves it out. */
const followedError = (polls: Polls): number | null => {
    const estimates = estimatesOf(polls, WINDOW_POLLS);
    const gapsMs = gapsOf(estimates, (index) => index + ESTIMATES_APART);
    if (gapsMs.length === 0) return null;
    return Math.max(MEDIAN_TO_ERROR * median(gapsMs), rootMeanSquare(shortfallsOf(estimates)));
};

/** A step is the difference of two stamps' errors, so each one counts. */
const stampedError = (polls: Polls, stampEveryMs: number): number | null => {
    const estimates = estimatesOf(polls, FEW_POLLS);
    const { timesMs } = estimates;
    const stepsMs = gapsOf(estimates, (index) => countUpTo(timesMs, timesMs[index] + stampEveryMs));
    return stepsMs.length > 0 ? rootMeanSquare(stepsMs) / Math.SQRT2 : null;
};

/**
 * The typical (root mean square) error of a settled time, from how far independent estimates disagree.
 * Null where there are no two to compare. An error that lasts the whole track cannot show.
 */
export const clockError = (polls: Polls, stampEveryMs: number | null): number | null => {
    const errorMs =
        stampEveryMs === null ? followedError(polls) : stampedError(polls, stampEveryMs);
    return errorMs === null ? null : Math.hypot(errorMs, ROUNDING_MS);
};
