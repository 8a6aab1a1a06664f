import { FEWEST_TAPS } from '../analysis/analysis';
import { HUMAN_LATE_MS } from '../analysis/steadyOffset';
import type { MeantTap } from '../analysis/meantTaps';
import type { Run } from '../runs/run';
import { isSilentBar } from '../schedule/clickOptions';
import { nearestBeat, scheduleBeats, type BeatSchedule, type Note } from '../schedule/schedule';
import { MATCH_WINDOW_MS } from '../scoring/ratings';
import { tendencyOf } from '../scoring/score';

/** The taps that a run made to the click. */
export interface PacedRun {
    run: Run;
    schedule: BeatSchedule;
    taps: readonly MeantTap[];
}

export interface QuickReading extends PacedRun {
    driftMs: number;
    spreadMs: number;
}

/** Of the beats: how many may lack a tap, and how many taps may be left over. */
const LOOSE_SHARE = 0.25;
/** A stray this near an untapped beat was meant for it. Without those, a wide spread would read too narrow. */
const MEANT_WITHIN_MS = 150;
/** Of the time between notes. Taps at random scatter by 0.29 of it. */
const WIDEST_SHARE = 0.24;

/** Taps that are all whole notes late, or early, leave one end of the run bare and overhang the other. */
const isShifted = ({ beatTimesMs }: BeatSchedule, run: Run): boolean => {
    const looseMs = [...run.strayTimesMs, ...run.outsideTimesMs];
    const [firstMs, lastMs] = [beatTimesMs[0], beatTimesMs[beatTimesMs.length - 1]];
    return (
        (run.offsets[0] === null && looseMs.some((timeMs) => timeMs > lastMs)) ||
        (run.offsets.at(-1) === null &&
            looseMs.some((timeMs) => timeMs < firstMs - MATCH_WINDOW_MS))
    );
};

/**
 * A run's drift and spread from its score, without lining the taps up afresh, so that hundreds of runs
 * can be read at once. Null wherever the score may mislead: a delay, a lost pulse or a mashed pad.
 */
export const readQuickly = (run: Run): QuickReading | null => {
    const schedule = scheduleBeats(run);
    const { notes, spacingMs } = schedule;
    // The first beat after a gap is still finding the click.
    const isPaced = ({ bar, quarters }: Note): boolean =>
        !isSilentBar(run, bar) && !(quarters < 1 && isSilentBar(run, bar - 1));

    const offsets = [...run.offsets];
    let extraCount = 0;
    for (const timeMs of run.strayTimesMs) {
        const beat = nearestBeat(schedule, timeMs);
        const offsetMs = timeMs - notes[beat].timeMs;
        if (offsets[beat] === null && Math.abs(offsetMs) <= MEANT_WITHIN_MS)
            offsets[beat] = offsetMs;
        else if (isPaced(notes[beat])) extraCount++;
    }
    const taps: MeantTap[] = [];
    let pacedCount = 0;
    notes.forEach((note, beat) => {
        if (!isPaced(note)) return;
        pacedCount++;
        const offsetMs = offsets[beat];
        if (offsetMs !== null) taps.push({ beat, offsetMs, timeMs: note.timeMs + offsetMs });
    });
    const { driftMs, spreadMs } = tendencyOf(taps.map(({ offsetMs }) => offsetMs));
    if (driftMs === null || spreadMs === null) return null;
    const isPlain =
        taps.length >= FEWEST_TAPS &&
        Math.max(pacedCount - taps.length, extraCount) <= LOOSE_SHARE * pacedCount &&
        Math.abs(driftMs) <= HUMAN_LATE_MS &&
        spreadMs <= WIDEST_SHARE * spacingMs &&
        !isShifted(schedule, run);
    return isPlain ? { run, schedule, taps, driftMs, spreadMs } : null;
};
