import { median, range } from '../utils/numbers';
import { countUpTo } from '../utils/sorted';
import { ESTIMATES_APART, estimatesOf, WINDOW_READINGS, type Readings } from './readings';

/** After it starts or runs dry, a sound server's position can wander for this long before it is true. */
export const WANDER_MS = 15_000;
/** A larger step between neighbouring estimates, back or ahead, is the sound's own. */
const SLIP_MS = 4.5;
const SKIP_MS = 8;
/** Sound drifts or slips one way. A position that goes both up and down by this much has wandered. */
const SWING_MS = 1;
/** Where the position came to rest is read from this many estimates. */
const RESTING_ESTIMATES = 3;

const greatestRise = (leadsMs: readonly number[]): number =>
    Math.max(...leadsMs.map((leadMs, at) => leadMs - Math.min(...leadsMs.slice(0, at + 1))));

const hasWandered = (leadsMs: readonly number[]): boolean =>
    greatestRise(leadsMs) > SWING_MS && greatestRise([...leadsMs].reverse()) > SWING_MS;

/** For each estimate within a wander, the lead at which that wander came to rest. */
const restingLeads = ({ timesMs, leadsMs }: Readings): Map<number, number> => {
    const starts = range(leadsMs.length).filter((at) => {
        const stepMs = at === 0 ? Infinity : leadsMs[at] - leadsMs[at - 1];
        return stepMs < -SLIP_MS || stepMs > SKIP_MS;
    });
    const resting = new Map<number, number>();
    starts.forEach((start, nth) => {
        const end = Math.min(
            starts.at(nth + 1) ?? Infinity,
            countUpTo(timesMs, timesMs[start] + WANDER_MS),
        );
        const stretch = leadsMs.slice(start, end);
        if (!hasWandered(stretch)) return;
        const leadMs = median(stretch.slice(-RESTING_ESTIMATES));
        for (let at = start; at < end; at++) resting.set(at, leadMs);
    });
    return resting;
};

/**
 * Once the readings are all in: gives the way to correct the lead at a time. The sound itself holds
 * steady while its position wanders, so its true lead is the one at which the position comes to rest.
 */
export const steadier = (readings: Readings): ((timeMs: number, leadMs: number) => number) => {
    const estimates = estimatesOf(readings, WINDOW_READINGS);
    const resting = restingLeads(estimates);
    return (timeMs, leadMs) => {
        // Beside a slip, the lead tells better than the time which side of it this is.
        const next = countUpTo(estimates.timesMs, timeMs);
        const from = Math.max(0, next - 1 - ESTIMATES_APART);
        const gapsMs = estimates.leadsMs.slice(from, next + 1).map((one) => Math.abs(one - leadMs));
        const leastMs = Math.min(...gapsMs);
        return leastMs > SKIP_MS ? leadMs : (resting.get(from + gapsMs.indexOf(leastMs)) ?? leadMs);
    };
};
