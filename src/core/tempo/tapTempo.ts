import { BPM_LIMITS } from '../schedule/setup';
import { clamp, sum } from '../utils/numbers';

/** Longer than a beat of the slowest tempo, however roughly it is tapped. */
const PAUSE_MS = 2200;
/** Half a beat of the fastest tempo. */
const BOUNCE_MS = 125;
const KEPT_TAPS = 9;

/** The latest taps with one more. A pause begins afresh, and a finger's bounce is no tap. */
export const withTap = (timesMs: readonly number[], timeMs: number): readonly number[] => {
    const sinceMs = timeMs - (timesMs.at(-1) ?? -Infinity);
    if (sinceMs > PAUSE_MS) return [timeMs];
    return sinceMs < BOUNCE_MS ? timesMs : [...timesMs, timeMs].slice(-KEPT_TAPS);
};

/** Null before the second tap. A skipped beat does not slow it down. */
export const tappedBpm = (timesMs: readonly number[]): number | null => {
    const stepsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    if (stepsMs.length === 0) return null;
    const usualMs = [...stepsMs].sort((a, b) => a - b)[Math.floor((stepsMs.length - 1) / 2)];
    const beats = sum(stepsMs.map((stepMs) => Math.max(1, Math.round(stepMs / usualMs))));
    return clamp(Math.round((60_000 * beats) / sum(stepsMs)), BPM_LIMITS.min, BPM_LIMITS.max);
};
