import { CALIBRATION_LIMITS } from '../calibration';
import { mean, range } from '../numbers';
import { nearestBeat, type BeatSchedule } from '../schedule';
import type { MatchedTaps } from '../scoring/judge';
import { MATCH_WINDOW_MS } from '../scoring/ratings';

const STEP_MS = 10;
/** Players drag by up to this. Later than that, and steadily, is the sound arriving late. */
const HUMAN_LATE_MS = 80;
/** A slip counts as at most this far off, so that a few do not hide the rest. */
const SLIP_MS = 80;
const STEADY_MISFIT_MS = 40;
/** A steady shift fits at least this much better than an arbitrary one. */
const CHANCE_SHARE = 0.65;
/** In a fast, even pattern a late tap is also an early one. Unless delay fits better, it is playing. */
const CLEAR_LEAD_MS = 3;
const SAMPLE_TAPS = 96;

/** The delay, to 10 ms, that explains taps which are steady but far late. Null if none does. */
export const hiddenDelayOf = (
    schedule: BeatSchedule,
    { offsets, strayTimesMs }: MatchedTaps,
): number | null => {
    const beats = schedule.beatTimesMs;
    const all = offsets
        .flatMap((offset, beat) => (offset === null ? [] : [beats[beat] + offset]))
        .concat(strayTimesMs);
    if (all.length < beats.length / 2 || all.length > beats.length * 1.5) return null;
    const taps = all.sort((a, b) => a - b).slice(0, SAMPLE_TAPS);

    const distance = (timeMs: number): number =>
        Math.min(SLIP_MS, Math.abs(timeMs - beats[nearestBeat(schedule, timeMs)]));
    const fits = range((MATCH_WINDOW_MS + CALIBRATION_LIMITS.max) / STEP_MS + 1)
        .map((step) => step * STEP_MS - MATCH_WINDOW_MS)
        .map((shiftMs) => ({
            shiftMs,
            misfitMs: mean(taps.map((timeMs) => distance(timeMs - shiftMs))),
        }))
        .sort((a, b) => a.misfitMs - b.misfitMs);

    const [best] = fits;
    const [asPlaying] = fits.filter(({ shiftMs }) => shiftMs <= HUMAN_LATE_MS);
    const byChanceMs = mean(fits.map(({ misfitMs }) => misfitMs));
    const isSteady = best.misfitMs <= Math.min(STEADY_MISFIT_MS, CHANCE_SHARE * byChanceMs);
    return isSteady && asPlaying.misfitMs - best.misfitMs > CLEAR_LEAD_MS ? best.shiftMs : null;
};
