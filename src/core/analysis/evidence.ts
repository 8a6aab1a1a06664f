import { clamp, fitLine, mean, median, SPREAD_PER_WOBBLE, wobble } from '../utils/numbers';
import type { BeatSchedule } from '../schedule/schedule';
import { beatTimesOf, type MeantTap } from './pacedTaps';

/** A size, and how many standard normal deviations it stands from chance. */
export interface Effect {
    sizeMs: number;
    /** The standard error of the size. Infinite where the taps cannot give one. */
    errorMs: number;
    z: number;
}

/** A value for each tap: 1 for the taps that an effect belongs to, say, and 0 for the rest. */
export type Column = readonly number[];

/** Tests for habits in a run's offsets, allowing for the way that each offset follows the last. */
export interface Evidence {
    /** The scatter that is left without the trend and the differences between the bar's positions. */
    noiseMs: number;
    freedom: number;
    /** Gives the test of a column's effect, with the `known` columns' effects taken out. */
    given: (known: readonly Column[]) => (column: Column) => Effect;
}

/** Offsets are whole milliseconds, so no run is surer than their rounding allows. */
const ROUNDING_VARIANCE = 1 / 12;
/** The lag-1 correlation of real people's offsets. One run says little of its own, so it starts from this. */
const USUAL_CORRELATION = 0.45;
const USUAL_CORRELATION_TAPS = 25;
/** A slip counts as at most this many spreads off, so that it neither makes a habit nor hides one. */
const SLIP_SPREADS = 4;
const FEWEST_PER_POSITION = 3;

const dot = (a: Column, b: Column): number => {
    let total = 0;
    for (let at = 0; at < a.length; at++) total += a[at] * b[at];
    return total;
};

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

export const evidenceIn = (
    { notes, pattern }: BeatSchedule,
    taps: readonly MeantTap[],
): Evidence => {
    const isByPosition = taps.length >= FEWEST_PER_POSITION * pattern.notes.length;
    const positions = taps.map(({ beat }) => (isByPosition ? notes[beat].position : 0));
    const rawMs = taps.map(({ offsetMs }) => offsetMs);
    const missesMs = residualsOf(taps, rawMs, positions, median);
    const limitMs = Math.max(30, SLIP_SPREADS * SPREAD_PER_WOBBLE * wobble(missesMs));
    const offsetsMs = rawMs.map(
        (offsetMs, at) => offsetMs - missesMs[at] + clamp(missesMs[at], -limitMs, limitMs),
    );

    const residuals = residualsOf(taps, offsetsMs, positions, mean);
    const freedom = taps.length - (isByPosition ? pattern.notes.length : 1) - 1;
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
    const variance = Math.max(ROUNDING_VARIANCE, dot(whiteResiduals, whiteResiduals) / freedom);
    const whiteOffsets = whiten(offsetsMs);

    return {
        noiseMs: Math.sqrt(squares / freedom),
        freedom,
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
