import { roundMs, wobble } from '../utils/numbers';
import { gapsOf } from '../schedule/clickOptions';
import { beatsUpTo, type BeatSchedule } from '../schedule/schedule';
import { tapTimesOf, type MatchedTaps } from '../scoring/judge';
import { medianOffset, offsetsOf } from './meantTaps';
import { alignPacedTaps } from './pacedTaps';
import { LONGEST_DELAY_MS } from './steadyOffset';

const FEWEST_TAPS = 7;
const MOST_TAPS = 16;
/** Further than Results asks, since a few taps are less sure than a run. */
const FAR_LATE_MS = 110;
const STEADY_WOBBLE_MS = 35;

const isFarLate = (offsetMs: number): boolean =>
    offsetMs >= FAR_LATE_MS && offsetMs <= LONGEST_DELAY_MS;

/** Up to the next gap, where drift is no delay, and timed as if the player had joined in the pattern's first round. */
const firstTapsOf = (schedule: BeatSchedule, matched: MatchedTaps): number[] => {
    const { setup, pattern, barMs, spacingMs } = schedule;
    const timesMs = tapTimesOf(schedule, matched).slice(0, MOST_TAPS);
    const joinedMs = Math.max(0, (timesMs.at(0) ?? 0) + spacingMs / 2);
    const passedMs = joinedMs - (joinedMs % (pattern.bars * barMs));
    const gap = gapsOf(setup).find(({ endBar }) => endBar * barMs > joinedMs);
    return timesMs
        .filter((timeMs) => timeMs < (gap?.firstBar ?? Infinity) * barMs + LONGEST_DELAY_MS)
        .map((timeMs) => timeMs - passedMs);
};

/**
 * How late the first taps of a run or a loop in progress are, if they are steadily far late. Where they
 * could as well be early for the next note, that takes an output on which delay `isLikely`.
 */
export const steadyDelayOf = (
    schedule: BeatSchedule,
    matched: MatchedTaps,
    isLikely = false,
): number | null => {
    const timesMs = firstTapsOf(schedule, matched);
    if (timesMs.length <= FEWEST_TAPS) return null;
    const { taps, rivalOffsetMs } = alignPacedTaps(schedule, timesMs, {
        fromBeat: 0,
        endBeat: beatsUpTo(schedule, timesMs[timesMs.length - 1] + LONGEST_DELAY_MS),
        latencyMsUsed: 0,
        isUnfinished: true,
    });
    const storiesMs = [medianOffset(taps), rivalOffsetMs ?? medianOffset(taps)];
    const delayMs = isLikely ? (storiesMs.find(isFarLate) ?? NaN) : storiesMs[0];
    const isLate = isFarLate(delayMs) && (isLikely || storiesMs[1] >= FAR_LATE_MS);
    const isSteady = taps.length >= FEWEST_TAPS && wobble(offsetsOf(taps)) <= STEADY_WOBBLE_MS;
    return isLate && isSteady ? roundMs(delayMs) : null;
};
