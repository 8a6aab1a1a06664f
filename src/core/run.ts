import type { RunSetup } from './setup';
import type { MatchedTaps } from './scoring/judge';
import { accuracyOf } from './scoring/score';

/** A finished run. Ratings, counts, combo, drift, accuracy and grade are derived from it. */
export interface Run extends RunSetup, MatchedTaps {
    id: string;
    /** Ms since 1970. */
    startedAt: number;
    /** The local date on which it started, as YYYY-MM-DD. Travel does not change it. */
    day: string;
    latencyMsUsed: number;
    routineId: string | null;
    challengeOfRunCode: string | null;
}

export const runAccuracy = (run: MatchedTaps): number =>
    accuracyOf(run.offsets, run.strayTimesMs.length);
