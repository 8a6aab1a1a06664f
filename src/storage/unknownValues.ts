// A later release may store a field, or a value of a field, that this one does not know.

import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { sum } from '@/core/utils/numbers';
import { parseAs, type Schema } from '@/core/utils/parsing';

const isRecord = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null && !Array.isArray(value);

/** The same fields, each of which reads as its default when its value is unknown. */
export const eachOrDefault = <Entries extends v.ObjectEntries>(
    entries: Entries,
    defaults: Record<string, unknown> = {},
): Entries =>
    Object.fromEntries(
        Object.entries(entries).map(([field, schema]) => [
            field,
            v.fallback(schema, defaults[field] ?? v.getDefault(schema)),
        ]),
    ) as unknown as Entries;

/** A list without the items that are unknown. */
export const knownItems = <Item>(schema: Schema<Item>): Schema<Item[]> =>
    v.pipe(
        v.array(v.unknown()),
        v.transform((items) => items.flatMap((item) => parseAs(schema, item) ?? [])),
    );

/** How many of the stored values were not read as they are. A field that is unknown is none. */
export const countUnknown = (stored: unknown, read: unknown): number => {
    if (Array.isArray(stored) && Array.isArray(read)) return stored.length - read.length;
    if (!isRecord(stored) || !isRecord(read))
        return Number(stored !== undefined && stored !== read);
    return sum(Object.keys(read).map((field) => countUnknown(stored[field], read[field])));
};

/** What to store when `read` has become `next`: all that did not change stays as it was stored. */
export const keepingUnknown = (stored: unknown, read: unknown, next: unknown): unknown => {
    if (!isRecord(stored) || !isRecord(read) || !isRecord(next))
        return stored !== undefined && isEqual(read, next) ? stored : next;
    return Object.fromEntries(
        Object.keys({ ...stored, ...next }).map((field) => [
            field,
            keepingUnknown(stored[field], read[field], next[field]),
        ]),
    );
};
