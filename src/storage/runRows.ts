import * as z from 'zod/mini';

import { beatCount, planSchema } from '@/core/plan';
import { isKeptRun, type LogEntry } from '@/core/progress/summary';
import { offsetsSchema } from '@/core/shareCode';

const { patternId, bpm, bars } = planSchema.shape;
const head = [z.string(), z.int(), z.iso.date()] as const;
const optionalText = z.nullable(z.string());

const runRowSchema = z.tuple([
    ...head,
    patternId,
    bpm,
    bars,
    z.number(),
    offsetsSchema,
    z.array(z.int()),
    optionalText,
    optionalText,
]);
const deletedRowSchema = z.tuple([...head, z.int()]);

/** A run is an array, not an object: the names would be a third of what is stored. */
export const toRow = (entry: LogEntry): unknown[] => {
    const { id, startedAt, day } = entry;
    if (!isKeptRun(entry)) return [id, startedAt, day, entry.durationMs];
    const plan = [entry.patternId, entry.bpm, entry.bars];
    const played = [entry.latencyMsUsed, entry.offsets, entry.strayTimesMs];
    return [id, startedAt, day, ...plan, ...played, entry.routineId, entry.challengeOfRunCode];
};

export const fromRow = (row: unknown): LogEntry | undefined => {
    const kept = runRowSchema.safeParse(row).data;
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
    const deleted = deletedRowSchema.safeParse(row).data;
    if (!deleted) return undefined;
    const [id, startedAt, day, durationMs] = deleted;
    return { id, startedAt, day, durationMs };
};
