import { gapsOf } from '../schedule/clickOptions';
import { range, roundMs } from '../utils/numbers';
import { firstBeatOf, type BeatSchedule } from '../schedule/schedule';
import { scoredSpan, tapTimesOf, type MatchedTaps } from '../scoring/judge';
import type { Offset } from '../scoring/ratings';
import { matchedOffsets } from '../scoring/score';
import { DOUBLE_WITHIN_MS } from './alignment';
import type { GapReading } from './gaps';
import type { MeantTap } from './meantTaps';
import { alignPacedTaps } from './pacedTaps';
import { createPhraseReader } from './phrases';
import type { SoundPath } from './steadyOffset';

/** Every tap as the player meant it. The score sees only ±100 ms; this has no window. */
export interface Reading {
    /** One for each beat. */
    offsets: Offset[];
    /** The beats that count as skipped without a tap. Not all do, where there are gaps. */
    owedBeats: number[];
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

type LinedUp = Pick<Reading, 'owedBeats' | 'paced' | 'gaps' | 'rivalOffsetMs'> & {
    /** In the order of both their times and their beats. */
    taps: MeantTap[];
};

/** A bounce on every note is still a rhythm. */
const MOST_TAPS_PER_BEAT = 2.3;

const beatsFrom = (fromBeat: number, endBeat: number): number[] =>
    range(Math.max(0, endBeat - fromBeat)).map((index) => fromBeat + index);

const lineUpWhole = (schedule: BeatSchedule, timesMs: number[], path: SoundPath): LinedUp => {
    const endBeat = schedule.notes.length;
    const story = alignPacedTaps(schedule, timesMs, { ...path, fromBeat: 0, endBeat });
    return { ...story, paced: story.taps, owedBeats: range(endBeat), gaps: [] };
};

const lineUpPhrases = (schedule: BeatSchedule, timesMs: number[], path: SoundPath): LinedUp => {
    const { bars, notes } = schedule;
    const phrases = createPhraseReader(schedule, path)(timesMs, bars);
    return {
        taps: phrases.flatMap(({ taps, gap }, index) => {
            const nextBeat = phrases.at(index + 1)?.taps.at(0)?.beat ?? notes.length;
            const ahead = gap?.overrun.filter(({ beat }) => beat < nextBeat) ?? [];
            return [...taps, ...(gap?.taps ?? []), ...ahead];
        }),
        paced: phrases.flatMap(({ settled }) => settled),
        owedBeats: phrases.flatMap(({ settledBeat, gap }) =>
            beatsFrom(settledBeat, gap?.owedEndBeat ?? firstBeatOf(schedule, bars)),
        ),
        gaps: phrases.flatMap(({ gap }) => gap ?? []),
        rivalOffsetMs: phrases[phrases.length - 1].rivalOffsetMs,
    };
};

export const readTaps = (schedule: BeatSchedule, run: MatchedTaps & SoundPath): Reading => {
    const { setup, notes } = schedule;
    const scoredCount = matchedOffsets(run.offsets).length + run.strayTimesMs.length;
    if (scoredCount > MOST_TAPS_PER_BEAT * notes.length) {
        return {
            offsets: [...run.offsets],
            owedBeats: range(notes.length),
            extraTimesMs: [...run.strayTimesMs],
            doubledCount: 0,
            paced: [],
            gaps: [],
            rivalOffsetMs: null,
            isMashed: true,
        };
    }

    const timesMs = tapTimesOf(schedule, run);
    const path = { latencyMsUsed: run.latencyMsUsed, isClickHeard: run.isClickHeard };
    const lineUp = gapsOf(setup).length > 0 ? lineUpPhrases : lineUpWhole;
    const { taps, ...linedUp } = lineUp(schedule, timesMs, path);

    const offsets: Offset[] = notes.map(() => null);
    for (const { beat, offsetMs } of taps) offsets[beat] = roundMs(offsetMs);

    const overrun = linedUp.gaps.flatMap((gap) => gap.overrun);
    const claimedMs = new Set([...taps, ...overrun].map(({ timeMs }) => timeMs));
    const { fromMs, untilMs } = scoredSpan(schedule);
    const extraTimesMs: number[] = [];
    let doubledCount = 0;
    let lastClaimedMs = -Infinity;
    for (const timeMs of timesMs) {
        // Deleted, so that of two fingers with one time stamp only the first is the beat's.
        if (claimedMs.delete(timeMs)) lastClaimedMs = timeMs;
        else if (timeMs >= fromMs && timeMs <= untilMs) {
            extraTimesMs.push(timeMs);
            if (timeMs - lastClaimedMs <= DOUBLE_WITHIN_MS) doubledCount++;
        }
    }
    return { ...linedUp, offsets, extraTimesMs, doubledCount, isMashed: false };
};
