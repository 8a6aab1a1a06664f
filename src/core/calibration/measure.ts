import type { Click } from '../audio/clickSounds';
import { mean, median, range, scatter, SPREAD_PER_WOBBLE, wobble } from '../utils/numbers';

const INTERVAL_MS = 700;

/** They only tie the recording to the clock, so nobody has to keep time with them. */
export const MEASURE_CLICKS: readonly Click[] = range(12).map((index) => ({
    timeMs: index * INTERVAL_MS,
    accent: 'plain',
}));
export const MEASURE_END_MS = (MEASURE_CLICKS.length + 1) * INTERVAL_MS;
export const FEWEST_KNOCKS = 5;

/** A tap and a sound further apart than this are not one knock. */
const DELAY_MS = { min: -50, max: 600 };
/** A screen that is scanned 60 times a second stamps knocks up to 17 ms apart. */
const AGREE_WITHIN_MS = 20;
const AGREEING_SHARE = 2 / 3;
/** Values further than three spreads from the middle are mistimed, unless they are this close. */
const CLOSE_MS = 1.5;
const LARGEST_DOUBT_MS = 5;
/** How well the start of a sound is known at all. */
const ONSET_DOUBT_MS = 1;

export interface MeasuredDelay {
    outcome: 'measured';
    delayMs: number;
    /** The true delay is within this of it, 19 times in 20. */
    doubtMs: number;
    /** How many knocks it rests on. None where the clicks alone gave it. */
    knocks: number;
}

export interface MeasureRefusal {
    outcome: 'noClick' | 'callMode' | 'tooFewKnocks' | 'knocksUnheard' | 'disagree';
}

/** The knocks as they were stamped, on the playback's clock, and the sounds as heard against the click. */
export interface Knocks {
    tapsMs: readonly number[];
    soundsMs: readonly number[];
}

/** Every delay that a tap and a sound could stand for, shortest first. */
const possibleDelays = ({ tapsMs, soundsMs }: Knocks): number[] =>
    tapsMs
        .flatMap((tapMs) => soundsMs.map((soundMs) => tapMs - soundMs))
        .filter((delayMs) => delayMs >= DELAY_MS.min && delayMs <= DELAY_MS.max)
        .sort((a, b) => a - b);

/** The most delays that agree. */
const largestGroup = (delaysMs: readonly number[]): number[] =>
    delaysMs
        .map((fromMs) => delaysMs.filter((ms) => ms >= fromMs && ms <= fromMs + AGREE_WITHIN_MS))
        .reduce((largest, group) => (group.length > largest.length ? group : largest), []);

/** How many of the taps the microphone has heard. */
export const heardKnocks = (knocks: Knocks): number => largestGroup(possibleDelays(knocks)).length;

/** Close to Student's t at 95%, from five values on. */
const errorsInDoubt = (count: number): number => 1.96 + 3.2 / (count - 1);

const summarise = (
    delaysMs: readonly number[],
    clockErrorMs: number,
    knocks: number,
): MeasuredDelay | MeasureRefusal => {
    const middleMs = median(delaysMs);
    const reachMs = Math.max(CLOSE_MS, 3 * SPREAD_PER_WOBBLE * wobble(delaysMs));
    const keptMs = delaysMs.filter((ms) => Math.abs(ms - middleMs) <= reachMs);
    // The doubt is from all of them: of a few knocks, some lie close together by chance.
    const { length } = delaysMs;
    const scatterDoubtMs =
        errorsInDoubt(length) * Math.sqrt(scatter(delaysMs) / (length - 1) / length);
    const clockDoubtMs = 2 * clockErrorMs;
    if (Math.max(scatterDoubtMs, clockDoubtMs) > LARGEST_DOUBT_MS) return { outcome: 'disagree' };
    const doubtMs = Math.max(ONSET_DOUBT_MS, Math.hypot(scatterDoubtMs, clockDoubtMs));
    return { outcome: 'measured', delayMs: mean(keptMs), doubtMs, knocks };
};

/**
 * For each knock, delay = (its stamp − the click on the clock) − (the knock heard − the click heard).
 * The player's timing and the microphone's own delay cancel. Which sound is which tap's is not known,
 * so the delay is the one on which the most pairs agree.
 */
export const delayFromKnocks = (
    knocks: Knocks,
    clockErrorMs = 0,
): MeasuredDelay | MeasureRefusal => {
    const { tapsMs, soundsMs } = knocks;
    if (tapsMs.length < FEWEST_KNOCKS) return { outcome: 'tooFewKnocks' };
    if (soundsMs.length < FEWEST_KNOCKS) return { outcome: 'knocksUnheard' };

    const possibleMs = possibleDelays(knocks);
    const agreedMs = largestGroup(possibleMs);
    // Even knocks also agree on a delay that is a whole knock longer.
    const rivalMs = largestGroup(possibleMs.filter((ms) => !agreedMs.includes(ms)));
    const needed = Math.max(
        FEWEST_KNOCKS,
        AGREEING_SHARE * Math.min(tapsMs.length, soundsMs.length),
        rivalMs.length + 1,
    );
    return agreedMs.length < needed
        ? { outcome: 'disagree' }
        : summarise(agreedMs, clockErrorMs, agreedMs.length);
};

/**
 * A microphone player's strokes are stamped as the stream arrives, and so are the clicks in it. Their
 * delay is how far the clock is ahead of the click as heard, at any few moments, and takes no knock.
 */
export const delayFromClicks = (
    aheadMs: readonly number[],
    clockErrorMs = 0,
): MeasuredDelay | MeasureRefusal =>
    aheadMs.length < FEWEST_KNOCKS ? { outcome: 'disagree' } : summarise(aheadMs, clockErrorMs, 0);
