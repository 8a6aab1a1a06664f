import * as v from 'valibot';

import { parseAs, wholeSchema } from '@/core/parsing';
import { beatCount, setupSchema } from '@/core/setup';
import { isKeptRun, type LogEntry } from '@/core/progress/summary';
import { offsetsSchema } from '@/core/shareCode';

const { patternId, bpm, bars } = setupSchema.entries;
const head = [v.string(), wholeSchema, v.pipe(v.string(), v.isoDate())] as const;
const optionalText = v.nullable(v.string());

const runRowSchema = v.strictTuple([
    ...head,
    patternId,
    bpm,
    bars,
    v.number(),
    offsetsSchema,
    v.array(wholeSchema),
    optionalText,
    optionalText,
]);
const deletedRowSchema = v.strictTuple([...head, wholeSchema]);

/** A run is an array, not an object: the names would be a third of what is stored. */
export const toRow = (entry: LogEntry): unknown[] => {
    const { id, startedAt, day } = entry;
    if (!isKeptRun(entry)) return [id, startedAt, day, entry.durationMs];
    const setup = [entry.patternId, entry.bpm, entry.bars];
    const played = [entry.latencyMsUsed, entry.offsets, entry.strayTimesMs];
    return [id, startedAt, day, ...setup, ...played, entry.routineId, entry.challengeOfRunCode];
};

export const fromRow = (row: unknown): LogEntry | undefined => {
    const kept = parseAs(runRowSchema, row);
    if (kept) {
        const [
            id,
            startedAt,
            day,
            patternId,
            bpm,
            bars,
            latencyMsUsed,
            offsets,
            strayTimesMs,
            routineId,
            challengeOfRunCode,
        ] = kept;
        const run = {
            id,
            startedAt,
            day,
            patternId,
            bpm,
            bars,
            latencyMsUsed,
            offsets,
            strayTimesMs,
            routineId,
            challengeOfRunCode,
        };
        return offsets.length === beatCount(run) ? run : undefined;
    }
    const deleted = parseAs(deletedRowSchema, row);
    if (!deleted) return undefined;
    const [id, startedAt, day, durationMs] = deleted;
    return { id, startedAt, day, durationMs };
};
