import { missCost } from './alignment';

/** A steady offset is the player's own, or an output's delay, or a calibration for a delay that has gone. */

/** What is known of the way from the click to a tap's time. */
export interface SoundPath {
    latencyMsUsed: number;
    /** A microphone that timed the taps against the click itself leaves no delay to blame. */
    isClickHeard?: boolean;
}

/** Players drag by up to this. Later than that, and steadily, is the sound arriving late. */
export const HUMAN_LATE_MS = 85;
export const LONGEST_DELAY_MS = 480;

/** Most people tap a little ahead of what they hear. */
const USUAL_OFFSET_MS = -25;
const USUAL_DELAY_MS = 200;
const DELAY_SPREAD_MS = 110;

export const looksLikeDelay = (offsetMs: number, { isClickHeard }: SoundPath): boolean =>
    !isClickHeard && offsetMs > HUMAN_LATE_MS && offsetMs < LONGEST_DELAY_MS;

export const looksOverCalibrated = (
    offsetMs: number,
    { latencyMsUsed, isClickHeard }: SoundPath,
): boolean =>
    !isClickHeard &&
    Math.min(-offsetMs, latencyMsUsed) > HUMAN_LATE_MS &&
    -offsetMs < latencyMsUsed + 1.5 * HUMAN_LATE_MS;

/** Minus the logarithm of the offset's chance, from any of the three causes. */
export const offsetCost = (
    offsetMs: number,
    { latencyMsUsed, isClickHeard }: SoundPath,
    spacingMs: number,
): number => {
    const variance = 40 ** 2 + (0.05 * spacingMs) ** 2;
    const asPlayed = (ms: number): number => Math.exp(-missCost(ms - USUAL_OFFSET_MS, variance));
    if (isClickHeard) return -Math.log(asPlayed(offsetMs));
    const asDelayed =
        Math.exp(-(((offsetMs - USUAL_DELAY_MS) / DELAY_SPREAD_MS) ** 2) / 2) /
        (2.5 * DELAY_SPREAD_MS);
    return -Math.log(
        0.8 * asPlayed(offsetMs) + 0.12 * asDelayed + 0.08 * asPlayed(offsetMs + latencyMsUsed),
    );
};
