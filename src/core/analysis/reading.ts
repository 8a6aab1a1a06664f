import { gapsOf } from '../schedule/clickOptions';
import { roundMs } from '../utils/numbers';
import type { BeatSchedule } from '../schedule/schedule';
import { scoredSpan, tapTimesOf, type MatchedTaps } from '../scoring/judge';
import type { Offset } from '../scoring/ratings';
import { DOUBLE_WITHIN_MS } from './alignment';
import { readGap, type GapReading } from './gaps';
import { alignPacedTaps, type MeantTap } from './pacedTaps';

/** Every tap as the player meant it. The score sees only ±100 ms; this has no window. */
export interface Reading {
    /** One for each beat. */
    offsets: Offset[];
    /** Taps in the run that belong to no beat, in ms from the first. */
    extraTimesMs: number[];
    /** How many of those closely followed a beat's own tap. */
    doubledCount: number;
    /** The taps made to the click, without those that were finding it again after a gap. */
    paced: MeantTap[];
    gaps: GapReading[];
    /** Where the taps cannot tell early from whole notes late, the other offset. */
    rivalOffsetMs: number | null;
    /** With this many taps any story would fit, so the offsets are the score's own. */
    isMashed: boolean;
}

/** Two fingers on every note are still a rhythm. */
const MOST_TAPS_PER_BEAT = 2.3;

export const readTaps = (
    schedule: BeatSchedule,
    run: MatchedTaps & { latencyMsUsed: number },
): Reading => {
    const { setup, notes, beatTimesMs } = schedule;
    const scoredCount =
        run.offsets.filter((offset) => offset !== null).length + run.strayTimesMs.length;
    if (scoredCount > MOST_TAPS_PER_BEAT * beatTimesMs.length) {
        return {
            offsets: [...run.offsets],
            extraTimesMs: [...run.strayTimesMs],
            doubledCount: 0,
            paced: [],
            gaps: [],
            rivalOffsetMs: null,
            isMashed: true,
        };
    }

    const timesMs = tapTimesOf(schedule, run);
    const { taps, rivalOffsetMs } = alignPacedTaps(schedule, timesMs, {
        fromBeat: 0,
        endBeat: beatTimesMs.length,
        latencyMsUsed: run.latencyMsUsed,
    });
    const gaps = gapsOf(setup).map((gap) => readGap(schedule, timesMs, gap, taps));
    const aloneTaps = gaps.flatMap((gap) => gap.taps);
    const aloneMs = new Set(aloneTaps.map(({ timeMs }) => timeMs));
    const withClick = taps.filter(({ timeMs }) => !aloneMs.has(timeMs));

    const offsets: Offset[] = beatTimesMs.map(() => null);
    const overrunMs = new Set(gaps.flatMap((gap) => gap.overrunTimesMs));
    const claimedMs = new Set<number>();
    for (const { beat, timeMs, offsetMs } of [...withClick, ...aloneTaps]) {
        offsets[beat] = roundMs(offsetMs);
        claimedMs.add(timeMs);
    }

    const { fromMs, untilMs } = scoredSpan(schedule);
    const extraTimesMs: number[] = [];
    let doubledCount = 0;
    let lastClaimedMs = -Infinity;
    for (const timeMs of timesMs) {
        // Deleted, so that of two fingers with one time stamp only the first is the beat's.
        if (claimedMs.delete(timeMs)) lastClaimedMs = timeMs;
        else if (timeMs >= fromMs && timeMs <= untilMs && !overrunMs.has(timeMs)) {
            extraTimesMs.push(timeMs);
            if (timeMs - lastClaimedMs <= DOUBLE_WITHIN_MS) doubledCount++;
        }
    }

    const returnBars = new Set(gaps.map(({ endBar }) => endBar));
    const isRejoining = ({ beat }: MeantTap): boolean =>
        returnBars.has(notes[beat].bar) && notes[beat].quarters < 1;
    return {
        offsets,
        extraTimesMs,
        doubledCount,
        paced: withClick.filter((tap) => !isRejoining(tap)),
        gaps,
        rivalOffsetMs,
        isMashed: false,
    };
};
