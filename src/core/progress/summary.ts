import { setupDurationMs, setupOf } from '../schedule/setup';
import { runAccuracy, type Run } from '../runs/run';
import type { PracticeLog } from './practice';
import { isNewBest, recordKey, type BestRecords } from './records';

/** All that remains of a deleted run: enough for the practice log. */
export interface DeletedRun {
    id: string;
    startedAt: number;
    day: string;
    durationMs: number;
    /** It was only removed to make room, so a backup may bring it back. */
    isForRoom?: true;
}

export type LogEntry = Run | DeletedRun;

export interface Summary {
    practice: PracticeLog;
    bests: BestRecords;
}

export const EMPTY_SUMMARY: Summary = { practice: {}, bests: {} };

export const isKeptRun = (entry: LogEntry): entry is Run => 'offsets' in entry;

const durationOf = (entry: LogEntry): number =>
    isKeptRun(entry) ? Math.round(setupDurationMs(entry)) : entry.durationMs;

export const asDeleted = (entry: LogEntry): DeletedRun => ({
    id: entry.id,
    startedAt: entry.startedAt,
    day: entry.day,
    durationMs: durationOf(entry),
});

/** The summary with more entries counted in. Of two equal runs, the one counted first holds the record. */
export const extendSummary = (summary: Summary, entries: readonly LogEntry[]): Summary => {
    const practice = { ...summary.practice };
    const bests = { ...summary.bests };
    for (const entry of entries) {
        const { runs, durationMs } = practice[entry.day] ?? { runs: 0, durationMs: 0 };
        practice[entry.day] = { runs: runs + 1, durationMs: durationMs + durationOf(entry) };
        if (!isKeptRun(entry)) continue;
        const key = recordKey(entry);
        const accuracyPct = runAccuracy(entry);
        if (isNewBest(accuracyPct, bests[key]?.accuracyPct ?? null))
            bests[key] = { runId: entry.id, accuracyPct, setup: setupOf(entry) };
    }
    return { practice, bests };
};
