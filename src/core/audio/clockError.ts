import { mean, median, range } from '../numbers';
import { countUpTo } from '../sorted';
import { bestLead, FEW_READINGS, WINDOW_READINGS, type Readings } from './readings';

/** Timers and positions are rounded to as much as 1 ms, and no comparison of readings shows that. */
const ROUNDING_MS = 0.5;
/** Takes the median distance between two estimates to the typical error of one. */
const MEDIAN_TO_ERROR = 1.5;

/** How far each estimate is from the one that `partnerOf` starts, where there is one. */
const disagreements = (
    readings: Readings,
    length: number,
    partnerOf: (index: number) => number,
): number[] => {
    const count = readings.leadsMs.length;
    const estimateAt = (index: number): number => bestLead(readings, index, index + length);
    return range(Math.floor(count / FEW_READINGS))
        .map((block) => block * FEW_READINGS)
        .filter((index) => partnerOf(index) + length <= count)
        .map((index) => Math.abs(estimateAt(partnerOf(index)) - estimateAt(index)));
};

/**
 * The typical (root mean square) error of a settled time, from how far independent estimates disagree.
 * Null where there are no two to compare. An error that lasts the whole track cannot show.
 */
export const clockError = (readings: Readings, stampEveryMs: number | null): number | null => {
    const { timesMs } = readings;
    if (stampEveryMs === null) {
        // A step here is a real slip, which is followed. The median leaves it out.
        const gapsMs = disagreements(readings, WINDOW_READINGS, (index) => index + WINDOW_READINGS);
        return gapsMs.length > 0 ? Math.hypot(MEDIAN_TO_ERROR * median(gapsMs), ROUNDING_MS) : null;
    }
    // A step here is the difference of two stamps' errors, so each one counts.
    const stepsMs = disagreements(readings, FEW_READINGS, (index) =>
        countUpTo(timesMs, timesMs[index] + stampEveryMs),
    );
    if (stepsMs.length === 0) return null;
    return Math.hypot(Math.sqrt(mean(stepsMs.map((stepMs) => stepMs ** 2)) / 2), ROUNDING_MS);
};
