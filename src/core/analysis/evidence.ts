import { clamp, dot, fitLine, mean, median, SPREAD_PER_WOBBLE, wobble } from '../utils/numbers';
import type { BeatSchedule } from '../schedule/schedule';
import { MATCH_WINDOW_MS } from '../scoring/ratings';
import { beatTimesOf, offsetsOf, type MeantTap } from './meantTaps';

/** A size, and how many standard normal deviations it stands from chance. */
export interface Effect {
    sizeMs: number;
    /** The standard error of the size. Infinite where the taps cannot give one. */
    errorMs: number;
    z: number;
}

/** A value for each tap: 1 for the taps that an effect belongs to, say, and 0 for the rest. */
export type Column = readonly number[];

/** A sum of squared misses, and its degrees of freedom. */
export interface Scatter {
    squares: number;
    freedom: number;
}

/** About 1% by chance. */
export const SURE_Z = 2.6;
export const WORTHWHILE_TREND_MS = 25;

/** Tests for habits in a run's offsets, allowing for the way that each offset follows the last. */
export interface Evidence {
    /** The scatter that is left without the trend and the differences between the bar's positions. */
    noiseMs: number;
    /** Gives the test of a column's effect, with the `known` columns' effects taken out. */
    given: (known: readonly Column[]) => (column: Column) => Effect;
}

/** Offsets are whole milliseconds, so no run is surer than their rounding allows. */
const ROUNDING_VARIANCE = 1 / 12;
/** The lag-1 correlation of real people's offsets. One run says little of its own, so it starts from this. */
const USUAL_CORRELATION = 0.45;
const USUAL_CORRELATION_TAPS = 25;
/** A mistake counts as at most this many spreads off, so that it neither makes a habit nor hides one. */
const MISTAKE_SPREADS = 4;
const MOST_WILD_SHARE = 1 / 8;
const FEWEST_PER_POSITION = 3;
const ENOUGH_FREEDOM = 25;

/** The normal deviation that is as rare as Student's `t`, by Wallace's approximation. */
const zOfT = (t: number, freedom: number): number =>
    Math.sqrt((freedom - 0.5) * Math.log(1 + t ** 2 / freedom));

/** The column less its part along each of `bases`, which are at right angles to one another. */
const without = (bases: readonly Column[], column: Column): Column => {
    const rest = [...column];
    for (const base of bases) {
        const share = dot(rest, base) / (dot(base, base) || 1);
        for (let at = 0; at < rest.length; at++) rest[at] -= share * base[at];
    }
    return rest;
};

/** Each offset less the run's trend and its own position's usual offset. */
const residualsOf = (
    taps: readonly MeantTap[],
    offsetsMs: Column,
    positions: readonly number[],
    centreOf: (values: number[]) => number,
): number[] => {
    const lessPositions = (values: Column): number[] => {
        const groups: number[][] = [];
        positions.forEach((position, at) => (groups[position] ??= []).push(values[at]));
        const centres = groups.map(centreOf);
        return positions.map((position, at) => values[at] - centres[position]);
    };
    const timesMs = beatTimesOf(taps);
    const { slope } = fitLine(lessPositions(timesMs), lessPositions(offsetsMs));
    return lessPositions(offsetsMs.map((offsetMs, at) => offsetMs - slope * timesMs[at]));
};

/** The taps' places in the pattern, or all one place where each has too few taps to have an offset of its own. */
const positionsOf = ({ notes, pattern }: BeatSchedule, taps: readonly MeantTap[]): number[] => {
    const isByPosition = taps.length >= FEWEST_PER_POSITION * pattern.notes.length;
    return taps.map(({ beat }) => (isByPosition ? notes[beat].position : 0));
};

const mistakeFromMs = (missesMs: readonly number[]): number =>
    MISTAKE_SPREADS * SPREAD_PER_WOBBLE * wobble(missesMs);

/** Without the few that are far from all the rest, such as a reaction to the first click. One would double the spread. */
export const withoutWildTaps = (schedule: BeatSchedule, taps: readonly MeantTap[]): MeantTap[] => {
    const missesMs = residualsOf(taps, offsetsOf(taps), positionsOf(schedule, taps), median);
    const limitMs = Math.max(MATCH_WINDOW_MS, mistakeFromMs(missesMs));
    const tame = taps.filter((_, at) => Math.abs(missesMs[at]) <= limitMs);
    return taps.length - tame.length <= MOST_WILD_SHARE * taps.length ? tame : [...taps];
};

/** `alone` is the player's scatter in other taps of the run, which makes a few of these count for more. */
export const evidenceIn = (
    schedule: BeatSchedule,
    taps: readonly MeantTap[],
    alone: Scatter = { squares: 0, freedom: 0 },
): Evidence => {
    const positions = positionsOf(schedule, taps);
    const rawMs = offsetsOf(taps);
    const missesMs = residualsOf(taps, rawMs, positions, median);
    const limitMs = Math.max(30, mistakeFromMs(missesMs));
    const offsetsMs = rawMs.map(
        (offsetMs, at) => offsetMs - missesMs[at] + clamp(missesMs[at], -limitMs, limitMs),
    );

    const residuals = residualsOf(taps, offsetsMs, positions, mean);
    const ownFreedom = taps.length - new Set(positions).size - 1;
    const borrowed = Math.min(alone.freedom, Math.max(0, ENOUGH_FREEDOM - ownFreedom));
    const borrowedSquares = borrowed && (borrowed * alone.squares) / alone.freedom;
    const freedom = ownFreedom + borrowed;
    const squares = dot(residuals, residuals);
    // Fitting a mean and a trend takes some correlation out of the residuals, so that is put back.
    const seen = dot(residuals.slice(1), residuals) / (squares || 1) + 3 / taps.length;
    const correlation = clamp(
        (seen * taps.length + USUAL_CORRELATION * USUAL_CORRELATION_TAPS) /
            (taps.length + USUAL_CORRELATION_TAPS),
        0,
        0.9,
    );

    /** Takes out of each value the part that follows from the last, which leaves independent ones. */
    const whiten = (column: Column): Column =>
        column.map((value, at) =>
            at === 0
                ? value * Math.sqrt(1 - correlation ** 2)
                : value - correlation * column[at - 1],
        );
    const whiteResiduals = whiten(residuals);
    const variance = Math.max(
        ROUNDING_VARIANCE,
        (dot(whiteResiduals, whiteResiduals) + borrowedSquares) / freedom,
    );
    const whiteOffsets = whiten(offsetsMs);

    return {
        noiseMs: Math.sqrt((squares + borrowedSquares) / freedom),
        given: (known) => {
            const bases: Column[] = [];
            for (const column of known) bases.push(without(bases, whiten(column)));
            return (column) => {
                const own = without(bases, whiten(column));
                const weight = dot(own, own);
                if (weight < 1e-6) return { sizeMs: 0, errorMs: Infinity, z: 0 };
                const sizeMs = dot(own, whiteOffsets) / weight;
                const errorMs = Math.sqrt(variance / weight);
                return { sizeMs, errorMs, z: zOfT(sizeMs / errorMs, freedom) };
            };
        },
    };
};
