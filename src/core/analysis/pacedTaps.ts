import { range } from '../utils/numbers';
import { COUNT_IN_BEATS, noteAt, type BeatSchedule } from '../schedule/schedule';
import { alignTaps, largestStepMsAt, usualSpacingMs, type Note } from './alignment';
import { medianOffset, type MeantTap } from './meantTaps';
import { LONGEST_DELAY_MS, looksLikeDelay, offsetCost, type SoundPath } from './steadyOffset';

export interface PacedTaps {
    taps: MeantTap[];
    /** The offset of a second story, whole notes earlier or later, that fits the taps about as well. */
    rivalOffsetMs: number | null;
}

export interface PacedStretch extends SoundPath {
    /** The beats from and up to. */
    fromBeat: number;
    endBeat: number;
    /** Whether the playing goes on, so that its last taps tell nothing. */
    isUnfinished?: boolean;
}

interface Story {
    taps: MeantTap[];
    /** The offset early in the run, before a tempo of the player's own has carried them off. */
    startMs: number;
    cost: number;
}

/** About one note in 30 is skipped. */
export const SKIP_COST = 3.5;
/** Many join in late, and then often by several notes. This is the cost of none, one and so on. */
const JOINING_LATE_COSTS = [0, 2.4, 3, 3.6, 4.2];
/** The first tap is often a reaction to the click, so it says little of the player's offset. */
const FIRST_TAP_COST = 6;
/** Some tap with the count-in, and some do not. */
const COUNT_IN_COST = 1;
const ANY_COUNT_IN_COST = 2;
/** Many stop with the last note, or close on the next downbeat. Those who play on play several more. */
const PLAYING_ON_COSTS = [1.2, 1.5, 0.5, 0.5, 0.5, 0.5];
/** A story that costs less than this more than the best is told too. */
const RIVAL_COST = 2;
/** A delay has to win by more than a late first tap and a closing downbeat would give it. */
const DELAY_RIVAL_COST = 2.5;
const RIVAL_APART_MS = 45;
const ON_THE_BEAT_MS = 50;
const STARTING_TAPS = 12;
/** Over a whole run of close notes, a reading that expects tight taps chases a rough player's and loses its place. */
const CLOSE_MS = 200;
const ROUGH_SCATTER_MS = 30;

/**
 * The likeliest story and its rival. A delay that is in doubt goes second to a story in which the player
 * is on the beat or, with only the first taps to go by, nearer to it.
 */
const chooseStory = (
    stories: readonly Story[],
    path: SoundPath,
    isUnfinished = false,
): PacedTaps => {
    if (stories.length === 0) return { taps: [], rivalOffsetMs: null };
    const [best, ...others] = [...stories].sort((a, b) => a.cost - b.cost);
    const isDelay = ({ startMs }: Story): boolean => looksLikeDelay(startMs, path);
    const rivals = others.filter(
        ({ cost, startMs, taps }) =>
            taps.length > 0 &&
            cost < best.cost + (isDelay(best) ? DELAY_RIVAL_COST : RIVAL_COST) &&
            Math.abs(startMs - best.startMs) > RIVAL_APART_MS,
    );
    const rival = rivals.find((story) => isDelay(story) !== isDelay(best)) ?? rivals.at(0);
    if (!rival) return { taps: best.taps, rivalOffsetMs: null };
    const nearMs = isUnfinished ? best.startMs : ON_THE_BEAT_MS;
    const [first, second] =
        isDelay(best) && Math.abs(rival.startMs) <= nearMs ? [rival, best] : [best, rival];
    return { taps: first.taps, rivalOffsetMs: medianOffset(second.taps) };
};

/**
 * Lines taps up with beats that have a click, when nothing is known of the player's offset. In an even
 * pattern, early is also nearly a whole note late. The count-in and the first and last taps tell which.
 */
export const alignPacedTaps = (
    schedule: BeatSchedule,
    tapTimesMs: readonly number[],
    { fromBeat, endBeat, isUnfinished, ...path }: PacedStretch,
): PacedTaps => {
    const { setup, quarterMs, beatTimesMs } = schedule;
    const spacingMs = usualSpacingMs(schedule);
    const countIn = range(fromBeat === 0 ? COUNT_IN_BEATS : 0).map((click): Note => ({
        timeMs: (click - COUNT_IN_BEATS) * quarterMs,
        tapCost: COUNT_IN_COST,
    }));
    const beatsMs = beatTimesMs.slice(fromBeat, endBeat);
    const notes = [
        ...countIn,
        ...beatsMs.map((timeMs): Note => ({ timeMs, tapCost: -SKIP_COST })),
        ...(endBeat === beatTimesMs.length ? PLAYING_ON_COSTS : []).map((tapCost, index): Note => ({
            timeMs: noteAt(setup, endBeat + index).timeMs,
            tapCost,
        })),
    ];

    const earliestMs = -path.latencyMsUsed - Math.max(300, spacingMs / 2);
    const latestMs = Math.max(LONGEST_DELAY_MS + 100, spacingMs);
    const hasManyExtras = tapTimesMs.length > 1.3 * beatsMs.length + countIn.length;
    const alignments = alignTaps(notes, tapTimesMs, {
        spacingMs,
        scatterMs:
            spacingMs <= CLOSE_MS && !isUnfinished && !hasManyExtras ? ROUGH_SCATTER_MS : undefined,
        tempoDoubt: 0.01,
        // A path that could jump would race through the notes on the extra taps.
        largestStepMs: hasManyExtras ? 0 : largestStepMsAt(spacingMs),
        start: (offsetMs) =>
            offsetMs < earliestMs || offsetMs > latestMs
                ? Infinity
                : FIRST_TAP_COST + Math.abs(offsetMs) / 1000,
    });

    const stories = alignments.map(({ cost, pairs }): Story => {
        const taps = pairs
            .filter(({ note }) => note >= countIn.length && note < countIn.length + beatsMs.length)
            .map(({ note, tap }) => ({
                beat: fromBeat + note - countIn.length,
                timeMs: tapTimesMs[tap],
                offsetMs: tapTimesMs[tap] - notes[note].timeMs,
            }));
        const startMs = medianOffset(taps.slice(0, STARTING_TAPS)) || 0;
        const [firstBeat, lastBeat] = [taps.at(0)?.beat ?? 0, taps.at(-1)?.beat ?? -1];
        const lateBy = fromBeat === 0 ? Math.min(firstBeat, JOINING_LATE_COSTS.length - 1) : 0;
        // A finished run owes all its notes, and those before a late start have been paid for as skips.
        // An unfinished one owes those that its taps span.
        const owedCost = isUnfinished
            ? SKIP_COST * (lastBeat - firstBeat + 1) +
              (pairs[0].note < countIn.length ? ANY_COUNT_IN_COST : 0)
            : -SKIP_COST * lateBy;
        return {
            taps,
            startMs,
            cost:
                cost + owedCost + JOINING_LATE_COSTS[lateBy] + offsetCost(startMs, path, spacingMs),
        };
    });
    return chooseStory(stories, path, isUnfinished);
};
