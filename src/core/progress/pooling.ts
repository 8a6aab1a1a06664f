import { sum } from '../utils/numbers';

/** A habit's size in one run, and how much that varies by chance. */
export interface Sample {
    day: string;
    value: number;
    error: number;
}

export interface Series {
    /** Newest first. */
    samples: Sample[];
    /** A size below this is no habit. */
    worthwhile: number;
    /** The size in a player without the habit, if that is not 0. */
    ordinary?: number;
    /** How much all the runs of a day move together. */
    dayError?: number;
    /** By how many errors the size has to stand above the ordinary. */
    sureZ: number;
}

export interface Pooled {
    size: number;
    error: number;
    z: number;
}

const FEWEST_RUNS = 3;
/** Chance alone often makes a few runs disagree by this much more than their errors say. */
const CHANCE_DISCORD = 1.5;
/** A habit has gone, or come back, only if its size has moved by this many errors. */
const MOVED_Z = 2.4;
/** How many of the latest runs may make the case for that. */
const STRETCHES = [3, 4, 5];

/** The size from all the samples, whether or not it stood out in them. */
export const pool = (
    { ordinary = 0, dayError = 0 }: Series,
    samples: readonly Sample[],
): Pooled => {
    const weight = sum(samples.map(({ error }) => error ** -2));
    const size = sum(samples.map(({ value, error }) => value / error ** 2)) / weight;
    // Runs that disagree by more than chance, such as one with a blunder in it, are less sure together.
    const discord = sum(samples.map(({ value, error }) => ((value - size) / error) ** 2));
    const widening = Math.max(1, discord / CHANCE_DISCORD / Math.max(1, samples.length - 1));
    const dayCount = new Set(samples.map(({ day }) => day)).size;
    const error = Math.sqrt(widening / weight + dayError ** 2 / dayCount);
    return { size, error, z: (size - ordinary) / error };
};

export const showsHabit = (series: Series, samples: readonly Sample[]): boolean => {
    if (samples.length < FEWEST_RUNS) return false;
    const { size, z } = pool(series, samples);
    return size >= series.worthwhile && z >= series.sureZ;
};

/** Whether one stretch of runs shows the habit, and another is surely without it. */
const differs = (series: Series, having: Sample[], lacking: Sample[]): boolean => {
    if (lacking.length < FEWEST_RUNS || !showsHabit(series, having)) return false;
    const [high, low] = [pool(series, having), pool(series, lacking)];
    return (
        low.size < series.worthwhile &&
        high.size - low.size >= MOVED_Z * Math.hypot(high.error, low.error)
    );
};

const hadGone = (series: Series, samples: Sample[]): boolean =>
    STRETCHES.some((count) => differs(series, samples.slice(count), samples.slice(0, count)));

export const hasGone = (series: Series): boolean => hadGone(series, series.samples);

export const isBack = (series: Series): boolean => {
    const [latest, before] = [
        series.samples.slice(0, FEWEST_RUNS),
        series.samples.slice(FEWEST_RUNS),
    ];
    return hadGone(series, before) && differs(series, latest, before.slice(0, FEWEST_RUNS));
};
