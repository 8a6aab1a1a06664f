import type { Click } from '../audio/clickSounds';
import { mean, median, range, roundMs, sum } from '../utils/numbers';
import type { Limits } from '../schedule/setup';

const INTERVAL_MS = 600;
const WARM_UP_CLICKS = 3;
/** The earliest that a tap is read as belonging to a click. The latest is an interval on. */
const EARLIEST_MS = -150;
const STEADY_WITHIN_MS = 50;
/** A delay between these is also, on the circle, a believable lead of 120 to 200 ms. */
const TWO_WAY_MS = { min: 400, max: 480 };
/** The standard error of a median is this many times that of a mean. */
const MEDIAN_ERROR_FACTOR = 1.25;
/** For normal scatter, the standard deviation is this many mean distances from the centre. */
const SPREAD_PER_DISTANCE = 1.25;
/** A wild tap counts as no further out than this. */
const WILD_MS = 100;
/** People's taps follow one another: this is the correlation of each one's offset with the next. */
const TAP_CORRELATION = 0.46;
/** The standard errors that hold the truth 19 times in 20, from the handful of free taps that remain. */
const ERRORS_IN_DOUBT = 2.6;
const SURE_WITHIN_MS = 50;

export const MIN_CALIBRATION_TAPS = 8;
export const CALIBRATION_LIMITS: Limits = { min: 0, max: 400 };

/** 16 clicks at 100 BPM, in ms from the first. */
export const CALIBRATION_CLICKS: readonly Click[] = range(16).map((index) => ({
    timeMs: index * INTERVAL_MS,
    accent: 'plain',
}));
/** Taps before this are mostly reactions to the first clicks. */
export const CALIBRATION_FROM_MS = WARM_UP_CLICKS * INTERVAL_MS + EARLIEST_MS;
export const CALIBRATION_END_MS = CALIBRATION_CLICKS.length * INTERVAL_MS;

export interface TappedDelay {
    outcome: 'tapped';
    /** Positive when the taps came after the click. */
    medianMs: number;
    /** The median distance of the taps from their median. */
    wobbleMs: number;
    /** Where the player truly taps is within this of the median, 19 times in 20. */
    doubtMs: number;
    /** Each counted tap's distance from the median, positive when later. */
    deviationsMs: number[];
}

export type TapRefusal =
    { outcome: 'tooFew' | 'tooUneven' } | { outcome: 'twoWays'; earlyMs: number; lateMs: number };

export const isUnsure = ({ doubtMs }: TappedDelay): boolean => doubtMs > SURE_WITHIN_MS;

/** `valueMs` moved by whole intervals into the interval that starts at `fromMs`. */
const wrap = (valueMs: number, fromMs: number): number =>
    valueMs - Math.floor((valueMs - fromMs) / INTERVAL_MS) * INTERVAL_MS;

/** Whether taps that fall `lateMs` after the clicks are early for the next ones, and not late. Null if their ends cannot tell. */
const isEarly = (tapTimesMs: readonly number[], lateMs: number): boolean | null => {
    const clickOf = (timeMs: number): number => Math.round((timeMs - lateMs) / INTERVAL_MS);
    const [first, last] = [Math.min(...tapTimesMs), Math.max(...tapTimesMs)].map(clickOf);
    const lastClick = CALIBRATION_CLICKS.length - 1;
    if (first < 0 || last === lastClick - 1) return true;
    // An early player who joins on the second click and taps once too often looks the same, so only the
    // delays that the circle would read as late anyway are believed.
    return first === 0 && last === lastClick && lateMs < EARLIEST_MS + INTERVAL_MS ? false : null;
};

const doubtOf = (deviationsMs: readonly number[]): number => {
    const spreadMs =
        SPREAD_PER_DISTANCE * mean(deviationsMs.map((ms) => Math.min(Math.abs(ms), WILD_MS)));
    const freeTaps = (deviationsMs.length * (1 - TAP_CORRELATION)) / (1 + TAP_CORRELATION);
    return (ERRORS_IN_DOUBT * MEDIAN_ERROR_FACTOR * spreadMs) / Math.sqrt(freeTaps);
};

/**
 * The delay between the clicks and the taps, which are in ms from the first click. The median is
 * taken on a circle one interval round: matching to the nearest click would read 400 ms late as
 * 200 ms early.
 */
export const delayFromTaps = (tapTimesMs: readonly number[]): TappedDelay | TapRefusal => {
    const taps = tapTimesMs.filter((timeMs) => timeMs >= CALIBRATION_FROM_MS);
    if (taps.length < MIN_CALIBRATION_TAPS) return { outcome: 'tooFew' };

    const around = (centreMs: number): number[] =>
        taps.map((timeMs) => wrap(timeMs - centreMs, -INTERVAL_MS / 2));
    const distances = taps.map((timeMs) => sum(around(timeMs).map(Math.abs)));
    const centralTapMs = taps[distances.indexOf(Math.min(...distances))];
    const centreMs = wrap(centralTapMs + median(around(centralTapMs)), EARLIEST_MS);

    const deviationsMs = around(centreMs);
    const wobbleMs = median(deviationsMs.map(Math.abs));
    if (wobbleMs > STEADY_WITHIN_MS) return { outcome: 'tooUneven' };

    const lateMs = roundMs(wrap(centreMs, 0));
    const earlyMs = lateMs - INTERVAL_MS;
    const isTwoWay = lateMs > TWO_WAY_MS.min && lateMs < TWO_WAY_MS.max;
    const isTrulyEarly = isTwoWay && isEarly(tapTimesMs, lateMs);
    if (isTrulyEarly === null) return { outcome: 'twoWays', earlyMs, lateMs };

    const medianMs = isTrulyEarly ? earlyMs : roundMs(centreMs);
    return { outcome: 'tapped', medianMs, wobbleMs, doubtMs: doubtOf(deviationsMs), deviationsMs };
};
