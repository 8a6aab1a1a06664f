import type { BeatSchedule } from '../schedule/schedule';
import { mean, median } from '../utils/numbers';
import { usualSpacingMs } from './alignment';
import { isOneOf, type Finding } from './findings';
import type { Reading } from './reading';

/** Taps that scatter by more than this share of the time between notes follow no pulse. */
const LOST_SHARE = 0.16;
/** Among close notes even random taps scatter little. One tap to each note then tells a rough player from none. */
const LOST_FROM_MS = 45;
const LOST_WITH_MISTAKES_FROM_MS = 30;
const MANY_MISTAKES_SHARE = 0.2;
const FEWEST_INTERVALS = 6;
const EVEN_WITHIN_SHARE = 0.35;
/** An even pulse has to explain the intervals this much better than the pattern does. */
const EVEN_BETTER_SHARE = 0.8;
const EVEN_BETTER_MS = 12;

export const isScattered = (
    schedule: BeatSchedule,
    spreadMs: number,
    fromMs = LOST_FROM_MS,
): boolean => spreadMs > Math.max(fromMs, LOST_SHARE * usualSpacingMs(schedule));

const followsNoPulse = (
    schedule: BeatSchedule,
    { offsets, owedBeats, extraTimesMs, doubledCount }: Reading,
    noiseMs: number,
): boolean => {
    const skipCount = owedBeats.filter((beat) => offsets[beat] === null).length;
    const mistakeCount = skipCount + extraTimesMs.length - doubledCount;
    const hasMistakes = mistakeCount > MANY_MISTAKES_SHARE * owedBeats.length;
    return isScattered(schedule, noiseMs, hasMistakes ? LOST_WITH_MISTAKES_FROM_MS : LOST_FROM_MS);
};

/** Whether the taps come evenly where their notes do not. Among close notes such taps all find one, and score well. */
const isEvenInstead = ({ paced, extraTimesMs }: Reading): boolean => {
    const all = [...paced, ...extraTimesMs.map((timeMs) => ({ timeMs, offsetMs: null }))].sort(
        (a, b) => a.timeMs - b.timeMs,
    );
    const lengthsMs = all.slice(1).map(({ timeMs }, at) => timeMs - all[at].timeMs);
    const evenMs = median(lengthsMs);
    const isEven = (lengthMs: number): boolean =>
        Math.abs(lengthMs / evenMs - 1) < EVEN_WITHIN_SHARE;
    // An extra tap that keeps the even pulse speaks for it. Any other is just a mistake.
    const taps = all.filter(
        ({ offsetMs }, at) =>
            offsetMs !== null || (isEven(lengthsMs[at - 1]) && isEven(lengthsMs[at])),
    );
    const intervals = taps.slice(1).map(({ timeMs, offsetMs }, at) => {
        const before = taps[at];
        const offPatternMs =
            offsetMs === null || before.offsetMs === null ? Infinity : offsetMs - before.offsetMs;
        return { lengthMs: timeMs - before.timeMs, offPatternMs };
    });
    if (intervals.length < FEWEST_INTERVALS) return false;
    // A pause counts as one wrong interval, however long it is.
    const errorOf = (missesMs: number[]): number =>
        Math.sqrt(mean(missesMs.map((missMs) => Math.min(Math.abs(missMs), evenMs / 2) ** 2)));
    const evenErrorMs = errorOf(intervals.map(({ lengthMs }) => lengthMs - evenMs));
    const patternErrorMs = errorOf(intervals.map(({ offPatternMs }) => offPatternMs));
    return Math.hypot(evenErrorMs, EVEN_BETTER_MS) < EVEN_BETTER_SHARE * patternErrorMs;
};

/** Filling in the rests and playing swing straight make taps even too, but have better names. */
const explainsEvenTaps = (habit: Finding): boolean =>
    isOneOf('extra-taps', 'doubled')(habit) || ('isStraight' in habit && habit.isStraight);

/** Whether the taps were not the pattern at all. `noiseMs` is the scatter that the `habits` leave. */
export const missesPattern = (
    schedule: BeatSchedule,
    reading: Reading,
    habits: readonly Finding[],
    noiseMs: number,
): boolean =>
    habits.filter(isOneOf('skipping', 'extra-taps')).length === 2 ||
    followsNoPulse(schedule, reading, noiseMs) ||
    (isEvenInstead(reading) && !habits.some(explainsEvenTaps));
