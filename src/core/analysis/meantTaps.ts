import { fitLine, median, SPREAD_PER_WOBBLE, type Line } from '../utils/numbers';

/** A tap, and the beat that it was meant for. */
export interface MeantTap {
    beat: number;
    timeMs: number;
    /** Positive is late. It has no limit. */
    offsetMs: number;
}

export const offsetsOf = (taps: readonly MeantTap[]): number[] =>
    taps.map(({ offsetMs }) => offsetMs);

/** NaN without a tap. */
export const medianOffset = (taps: readonly MeantTap[]): number => median(offsetsOf(taps));

/** When the beats fell that the taps were meant for. */
export const beatTimesOf = (taps: readonly MeantTap[]): number[] =>
    taps.map(({ timeMs, offsetMs }) => timeMs - offsetMs);

/** The offset against the beat's time. */
export const lineThrough = (taps: readonly MeantTap[]): Line =>
    fitLine(beatTimesOf(taps), offsetsOf(taps));

/** How far each tap is from the line through them all. */
export const missesFromLine = (taps: readonly MeantTap[]): number[] => {
    const line = lineThrough(taps);
    return taps.map(({ timeMs, offsetMs }) => offsetMs - line.at(timeMs - offsetMs));
};

/** The scatter from one tap to the next, which a tempo that changes smoothly adds little to. */
export const roughnessOf = (taps: readonly MeantTap[]): number => {
    const missesMs = missesFromLine(taps);
    const stepsMs = missesMs.slice(1).map((missMs, at) => missMs - missesMs[at]);
    return SPREAD_PER_WOBBLE * median(stepsMs.map(Math.abs)) * Math.SQRT1_2;
};
