import { roundMs, wobble } from '../utils/numbers';
import { beatsUpTo, type BeatSchedule } from '../schedule/schedule';
import { tapTimesOf, type MatchedTaps } from '../scoring/judge';
import { alignPacedTaps, LONGEST_DELAY_MS, medianOffset } from './pacedTaps';

/** Players drag by up to this. Later than that, and steadily, is the sound arriving late. */
export const HUMAN_LATE_MS = 85;

const FEWEST_TAPS = 7;
const MOST_TAPS = 16;
/** Further than Results asks, since a few taps are less sure than a run. */
const FAR_LATE_MS = 110;
const STEADY_WOBBLE_MS = 35;

/** How late the first taps of a run in progress are, if they are steadily far late. */
export const steadyDelayOf = (schedule: BeatSchedule, matched: MatchedTaps): number | null => {
    const timesMs = tapTimesOf(schedule, matched).slice(0, MOST_TAPS);
    if (timesMs.length <= FEWEST_TAPS) return null;
    const { taps, rivalOffsetMs } = alignPacedTaps(schedule, timesMs, {
        fromBeat: 0,
        endBeat: beatsUpTo(schedule, timesMs[timesMs.length - 1] + LONGEST_DELAY_MS),
        latencyMsUsed: 0,
        isUnfinished: true,
    });
    const delayMs = medianOffset(taps);
    const isFarLate =
        Math.min(delayMs, rivalOffsetMs ?? Infinity) >= FAR_LATE_MS && delayMs <= LONGEST_DELAY_MS;
    const isSteady =
        taps.length >= FEWEST_TAPS &&
        wobble(taps.map(({ offsetMs }) => offsetMs)) <= STEADY_WOBBLE_MS;
    return isFarLate && isSteady ? roundMs(delayMs) : null;
};
