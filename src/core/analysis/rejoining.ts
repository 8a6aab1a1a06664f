import { firstBeatOf, noteAt, type BeatSchedule } from '../schedule/schedule';
import { range } from '../utils/numbers';
import { alignTaps, scatterMsAt, usualSpacingMs } from './alignment';
import type { MeantTap } from './meantTaps';
import { SKIP_COST } from './pacedTaps';

/** The bars with a click that follow a gap. */
export interface Rejoining {
    firstBar: number;
    /** The beats from and up to. */
    fromBeat: number;
    endBeat: number;
    /** The player's offset with the click so far. */
    usualMs: number;
    /** Their offset when the click came back. */
    returnMs: number | null;
}

/** Taps may stray into the next gap's first notes, which are there to take them. */
export const SPARE_NOTES = 2;
/** Within this many scatters of their usual offset, the player has found the click again. */
const FOUND_WITHIN = 2;

/**
 * Lines up the taps of a player who goes back to their usual offset, at once or over a bar. The offset is
 * not followed from tap to tap, so a muddle on the way cannot leave the reading a whole note out.
 * `settled` leaves out the taps that were still finding the click.
 */
export const alignRejoining = (
    schedule: BeatSchedule,
    timesMs: readonly number[],
    { firstBar, fromBeat, endBeat, usualMs, returnMs }: Rejoining,
): { taps: MeantTap[]; settled: MeantTap[]; settledBeat: number } => {
    const { setup, barMs, notes } = schedule;
    const spacingMs = usualSpacingMs(schedule);
    const foundWithinMs = FOUND_WITHIN * scatterMsAt(spacingMs);
    const clickMs = firstBar * barMs;
    const notesMs = range(Math.max(0, endBeat - fromBeat) + SPARE_NOTES).map(
        (index) => noteAt(setup, fromBeat + index).timeMs,
    );
    const awayMs = (returnMs ?? usualMs) - usualMs;

    const glidingFrom = (fromMs: number): { fromMs: number; cost: number; taps: MeantTap[] } => {
        const [{ cost, pairs }] = alignTaps(
            notesMs.map((timeMs) => ({
                timeMs: timeMs + fromMs * Math.max(0, 1 - (timeMs - clickMs) / barMs),
                tapCost: -SKIP_COST,
            })),
            timesMs,
            {
                start: { timeMs: clickMs - barMs, offsetMs: usualMs, doubtMs: 0 },
                spacingMs,
                tempoDoubt: 0,
                largestStepMs: 0,
                isPinned: true,
            },
        );
        const taps = pairs.map(({ note, tap }) => ({
            beat: fromBeat + note,
            timeMs: timesMs[tap],
            offsetMs: timesMs[tap] - notesMs[note],
        }));
        return { fromMs, cost, taps: taps.filter(({ beat }) => beat < endBeat) };
    };
    const [{ fromMs, taps }] = (Math.abs(awayMs) > foundWithinMs ? [0, awayMs] : [0])
        .map(glidingFrom)
        .sort((a, b) => a.cost - b.cost);

    const nextBarBeat = firstBeatOf(schedule, firstBar + 1);
    const hasFound = ({ beat, offsetMs }: MeantTap): boolean =>
        fromMs === 0 && notes[beat].quarters >= 1 && Math.abs(offsetMs - usualMs) <= foundWithinMs;
    const settledBeat = Math.min(nextBarBeat, taps.find(hasFound)?.beat ?? Infinity);
    return { taps, settled: taps.filter(({ beat }) => beat >= settledBeat), settledBeat };
};
