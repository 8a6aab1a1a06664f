import { isSilentBar } from '../schedule/clickOptions';
import { median, range } from '../utils/numbers';
import { COUNT_IN_BEATS, noteAt, type BeatSchedule } from '../schedule/schedule';
import { alignTaps, largestStepMsAt, missCost, type Note } from './alignment';

/** A tap, and the beat that it was meant for. */
export interface MeantTap {
    beat: number;
    timeMs: number;
    /** Positive is late. It has no limit. */
    offsetMs: number;
}

export interface PacedTaps {
    taps: MeantTap[];
    /** The offset of a second story, whole notes earlier or later, that fits the taps about as well. */
    rivalOffsetMs: number | null;
}

export interface PacedStretch {
    /** The beats from and up to. */
    fromBeat: number;
    endBeat: number;
    latencyMsUsed: number;
    /** Whether the run is still going on, so that its last taps tell nothing. */
    isUnfinished?: boolean;
}

/** About one note in 30 is skipped. */
export const SKIP_COST = 3.5;
/** Many join in late, and then often by several notes. This is the cost of none, one and so on. */
const JOINING_LATE_COSTS = [0, 2.4, 3, 3.6, 4.2];
/** The first tap is often a reaction to the click, so it says little of the player's offset. */

const FIRST_TAP_COST = 6;
/** Some tap with the count-in, and some do not. */
const COUNT_IN_COST = 1;
/** Many stop with the last note. Those who play on play several more. */
const PLAYING_ON_COSTS = [1.7, 1, 0.5, 0.5, 0.5, 0.5];
/** A story that costs less than this more than the best is told too. */
const RIVAL_COST = 2;
const RIVAL_APART_MS = 45;
const STARTING_TAPS = 12;

/** Most people tap a little ahead of what they hear. */
const USUAL_OFFSET_MS = -25;
const USUAL_DELAY_MS = 200;
const DELAY_SPREAD_MS = 110;
export const LONGEST_DELAY_MS = 480;

/** A steady offset is the player's own, or an output's delay, or a calibration for a delay that has gone. */
const offsetCost = (offsetMs: number, latencyMsUsed: number, spacingMs: number): number => {
    const variance = 40 ** 2 + (0.05 * spacingMs) ** 2;
    const asPlayed = (ms: number): number => Math.exp(-missCost(ms - USUAL_OFFSET_MS, variance));
    const asDelayed =
        Math.exp(-(((offsetMs - USUAL_DELAY_MS) / DELAY_SPREAD_MS) ** 2) / 2) /
        (2.5 * DELAY_SPREAD_MS);
    return -Math.log(
        0.8 * asPlayed(offsetMs) + 0.12 * asDelayed + 0.08 * asPlayed(offsetMs + latencyMsUsed),
    );
};

/**
 * Lines taps up with the beats of the bars that have a click. In an even pattern, early is also nearly
 * a whole note late. The count-in and the first and last taps tell which.
 */
export const alignPacedTaps = (
    schedule: BeatSchedule,
    tapTimesMs: readonly number[],
    { fromBeat, endBeat, latencyMsUsed, isUnfinished }: PacedStretch,
): PacedTaps => {
    const { setup, quarterMs, barMs, spacingMs, beatTimesMs } = schedule;
    const countIn = range(fromBeat === 0 ? COUNT_IN_BEATS : 0).map((click): Note => ({
        timeMs: (click - COUNT_IN_BEATS) * quarterMs,
        tapCost: COUNT_IN_COST,
    }));
    const beats = range(endBeat - fromBeat)
        .map((index) => fromBeat + index)
        .filter((beat) => !isSilentBar(setup, schedule.notes[beat].bar));
    const isEndHeard = beats.at(-1) === beatTimesMs.length - 1;
    const notes = [
        ...countIn,
        ...beats.map((beat): Note => ({ timeMs: beatTimesMs[beat], tapCost: -SKIP_COST })),
        ...(isEndHeard ? PLAYING_ON_COSTS : []).map((tapCost, index): Note => ({
            timeMs: noteAt(setup, endBeat + index).timeMs,
            tapCost,
        })),
    ];

    const earliestMs = -latencyMsUsed - Math.max(300, spacingMs / 2);
    const latestMs = Math.max(LONGEST_DELAY_MS + 100, spacingMs);
    const hasManyExtras = tapTimesMs.length > 1.3 * (endBeat - fromBeat) + countIn.length;
    const alignments = alignTaps(notes, tapTimesMs, {
        spacingMs,
        tempoDoubt: 0.01,
        // A path that could jump would race through the notes on the extra taps.
        largestStepMs: hasManyExtras ? 0 : largestStepMsAt(spacingMs),

        startCost: (offsetMs) =>
            offsetMs < earliestMs || offsetMs > latestMs
                ? Infinity
                : FIRST_TAP_COST + Math.abs(offsetMs) / 1000,
        isExcused:
            setup.silentBars &&
            ((timeMs) =>
                timeMs > 0 &&
                isSilentBar(
                    setup,
                    Math.min(setup.bars - 1, Math.floor((timeMs + spacingMs / 4) / barMs)),
                )),
    });

    const [best, ...others] = alignments
        .map(({ cost, pairs }) => {
            const taps = pairs
                .filter(
                    ({ note }) => note >= countIn.length && note < countIn.length + beats.length,
                )
                .map(({ note, tap }) => ({
                    beat: beats[note - countIn.length],
                    timeMs: tapTimesMs[tap],
                    offsetMs: tapTimesMs[tap] - notes[note].timeMs,
                }));
            // Early in the run, before a tempo of the player's own has carried them off.
            const startMs = medianOffset(taps.slice(0, STARTING_TAPS)) || 0;
            const lateBy =
                fromBeat === 0 ? Math.min(taps.at(0)?.beat ?? 0, JOINING_LATE_COSTS.length - 1) : 0;
            // In a finished run, the notes that were skipped at the start have been paid for as ordinary skips.
            const joiningCost =
                JOINING_LATE_COSTS[lateBy] - (isUnfinished ? 0 : lateBy * SKIP_COST);
            return {
                taps,
                startMs,
                cost: cost + joiningCost + offsetCost(startMs, latencyMsUsed, spacingMs),
            };
        })
        .sort((a, b) => a.cost - b.cost);
    if (alignments.length === 0) return { taps: [], rivalOffsetMs: null };
    const rival = others.find(
        ({ cost, startMs }) =>
            cost < best.cost + RIVAL_COST && Math.abs(startMs - best.startMs) > RIVAL_APART_MS,
    );
    return { taps: best.taps, rivalOffsetMs: rival ? medianOffset(rival.taps) : null };
};

/** NaN without a tap. */
export const medianOffset = (taps: readonly MeantTap[]): number =>
    median(taps.map(({ offsetMs }) => offsetMs));

/** When the beats fell that the taps were meant for. */
export const beatTimesOf = (taps: readonly MeantTap[]): number[] =>
    taps.map(({ timeMs, offsetMs }) => timeMs - offsetMs);
