import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { INPUTS } from '@/core/input/inputs';
import { parseAs, wholeSchema } from '@/core/utils/parsing';
import { isKeptRun, type LogEntry } from '@/core/progress/summary';
import { beatCount, setupSchema } from '@/core/schedule/setup';
import { offsetsSchema } from '@/core/runs/shareCode';

import { unchanged, type StoredFormat } from './envelope';
import { keepingUnknown } from './unknownValues';

const optionalText = v.optional(v.nullable(v.string()), null);
const optionalTimes = v.optional(v.array(wholeSchema), []);

/** A field that has its default is not stored, and one with a default can be added at any time. */
const detailsSchema = v.object({
    ...setupSchema.entries,
    strayTimesMs: optionalTimes,
    outsideTimesMs: optionalTimes,
    input: v.fallback(v.optional(v.picklist(INPUTS), 'touch'), 'touch'),
    isClickHeard: v.optional(v.boolean(), false),
    latencyMsUsed: v.optional(v.number(), 0),
    clockErrorMs: v.optional(v.nullable(v.number()), null),
    routeId: optionalText,
    isDriftRelative: v.optional(v.boolean(), false),
    routineId: optionalText,
    challengeOfRunCode: optionalText,
});

const DEFAULTS: Record<string, unknown> = v.getDefaults(detailsSchema);

const withoutDefaults = (details: object): object =>
    Object.fromEntries(
        Object.entries(details).filter(([field, value]) => !isEqual(value, DEFAULTS[field])),
    );

const head = [v.string(), wholeSchema, v.pipe(v.string(), v.isoDate())] as const;
const runRowSchema = v.strictTuple([...head, offsetsSchema, detailsSchema]);
const FOR_ROOM = 1;
const deletedRowSchema = v.strictTuple([...head, wholeSchema, v.optional(v.literal(FOR_ROOM))]);

/** What every run has goes by position, which saves a tenth of the store. The rest goes by name. */
export const toRow = (entry: LogEntry): unknown[] => {
    if (!isKeptRun(entry)) {
        const { id, startedAt, day, durationMs, isForRoom } = entry;
        return [id, startedAt, day, durationMs, ...(isForRoom ? [FOR_ROOM] : [])];
    }
    const { id, startedAt, day, offsets, ...details } = entry;
    return [id, startedAt, day, offsets, withoutDefaults(details)];
};

/** The row that takes the place of `stored`. A run keeps the details that this release does not know. */
export const changedRow = (stored: unknown, before: LogEntry, after: LogEntry): unknown[] =>
    toRow(after).map((cell, index) =>
        isKeptRun(before) && isKeptRun(after)
            ? keepingUnknown((stored as unknown[])[index], toRow(before)[index], cell)
            : cell,
    );

export const fromRow = (row: unknown): LogEntry | undefined => {
    const kept = parseAs(runRowSchema, row);
    if (kept) {
        const [id, startedAt, day, offsets, details] = kept;
        const isWhole = offsets.length === beatCount(details);
        return isWhole ? { id, startedAt, day, offsets, ...details } : undefined;
    }
    const deleted = parseAs(deletedRowSchema, row);
    if (!deleted) return undefined;
    const [id, startedAt, day, durationMs, isForRoom] = deleted;
    return { id, startedAt, day, durationMs, ...(isForRoom && { isForRoom: true }) };
};

const VERSION_1_FIELDS = [
    'id',
    'startedAt',
    'day',
    'patternId',
    'bpm',
    'bars',
    'latencyMsUsed',
    'offsets',
    'strayTimesMs',
    'routineId',
    'challengeOfRunCode',
];

/** Version 1 stored every field of a kept run by position. */
const nameDetails = (row: unknown): unknown => {
    if (!Array.isArray(row) || row.length !== VERSION_1_FIELDS.length) return row;
    const { id, startedAt, day, offsets, ...details } = Object.fromEntries<unknown>(
        VERSION_1_FIELDS.map((field, index) => [field, row[index]]),
    );
    return [id, startedAt, day, offsets, withoutDefaults(details)];
};

/** Rows are checked one by one, by `fromRow`, so that a damaged one costs none of the others. */
export const ROWS_FORMAT: StoredFormat<unknown[]> = {
    schema: v.array(v.unknown()),
    migrations: [
        (rows: unknown): unknown => (Array.isArray(rows) ? rows.map(nameDetails) : rows),
        unchanged,
    ],
};
