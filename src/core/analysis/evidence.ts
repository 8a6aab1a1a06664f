import { mean, scatter, sum } from '../numbers';
import type { BeatSchedule } from '../schedule';
import type { Offset } from '../scoring/ratings';
import { matchedOffsets } from '../scoring/score';
import { offsetsByPosition } from './breakdown';

/** A size, and how many standard normal deviations it stands from chance. */
export interface Effect {
    sizeMs: number;
    z: number;
}

/** Offsets are whole milliseconds, so no run is surer than their rounding allows. */
const ROUNDING_VARIANCE = 1 / 12;

/** `weight` is the noise's variance over the estimate's. Student's t becomes z by Wallace's bound. */
const zScore = (estimate: number, weight: number, noise: number, freedom: number): number => {
    if (freedom < 1) return 0;
    const tSquared = (estimate ** 2 * weight) / Math.max(noise / freedom, ROUNDING_VARIANCE);
    return Math.sqrt((freedom - 0.5) * Math.log(1 + tSquared / freedom));
};

export const driftEffect = (matched: readonly number[]): Effect => ({
    sizeMs: mean(matched),
    z: zScore(mean(matched), matched.length, scatter(matched), matched.length - 1),
});

/** How far the least-squares line through the offsets moves from the first tap to the last. */
export const creepEffect = ({ beatTimesMs }: BeatSchedule, offsets: readonly Offset[]): Effect => {
    const times = beatTimesMs.filter((_, beat) => offsets[beat] !== null);
    const matched = matchedOffsets(offsets);
    const middleMs = mean(times);
    const weight = scatter(times);
    const slope = sum(times.map((timeMs, index) => (timeMs - middleMs) * matched[index])) / weight;
    return {
        sizeMs: slope * (times[times.length - 1] - times[0]),
        z: zScore(slope, weight, scatter(matched) - slope ** 2 * weight, matched.length - 2),
    };
};

export interface PositionEffect extends Effect {
    position: number;
    /** The mean offset of all the other positions. */
    othersMs: number;
}

const MIN_POSITION_TAPS = 3;

/** How each position in the bar differs from the others together, the clearest difference first. */
export const positionEffects = (
    { pattern }: BeatSchedule,
    offsets: readonly Offset[],
): PositionEffect[] => {
    const groups = offsetsByPosition(offsets, pattern.beatsPerBar.length);
    return groups
        .flatMap((own, position) => {
            const others = groups.filter((group) => group !== own).flat();
            if (Math.min(own.length, others.length) < MIN_POSITION_TAPS) return [];
            const taps = own.length + others.length;
            const sizeMs = mean(own) - mean(others);
            const z = zScore(
                sizeMs,
                (own.length * others.length) / taps,
                scatter(own) + scatter(others),
                taps - 2,
            );
            return [{ position, sizeMs, z, othersMs: mean(others) }];
        })
        .sort((a, b) => b.z - a.z);
};
