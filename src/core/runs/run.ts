import type { Input } from '../input/inputs';
import type { RunSetup } from '../schedule/setup';
import { scheduleBeats } from '../schedule/schedule';
import { matchTaps, tapTimesOf, type MatchedTaps } from '../scoring/judge';
import { accuracyOf } from '../scoring/score';
import { heardTime } from '../utils/time';

/** A finished run. Ratings, counts, combo, drift, accuracy and grade are derived from it. */
export interface Run extends RunSetup, MatchedTaps {
    id: string;
    /** Ms since 1970. */
    startedAt: number;
    /** The local date on which it started, as YYYY-MM-DD. Travel does not change it. */
    day: string;
    input: Input;
    /** Whether a microphone timed the taps against the click itself, so that no delay is in them. */
    isClickHeard: boolean;
    latencyMsUsed: number;
    /** How far the clock may have been off. Null where that was not kept. */
    clockErrorMs: number | null;
    /** The output that it was played on. Null where that was not kept. */
    routeId: string | null;
    /** Whether the delay taken off held the player's own habit, so that drift is against that. */
    isDriftRelative: boolean;
    routineId: string | null;
    challengeOfRunCode: string | null;
}

export const runAccuracy = (run: MatchedTaps): number =>
    accuracyOf(run.offsets, run.strayTimesMs.length);

/** The same taps, scored as if `extraMs` more had been taken off. */
export const rescored = (run: Run, extraMs: number): Run => {
    const schedule = scheduleBeats(run);
    const timesMs = tapTimesOf(schedule, run).map((timeMs) => heardTime(timeMs - extraMs));
    return { ...run, ...matchTaps(schedule, timesMs), latencyMsUsed: run.latencyMsUsed + extraMs };
};
