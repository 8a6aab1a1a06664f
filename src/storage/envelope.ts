import * as v from 'valibot';

import { parseAs, parseJsonAs, wholeSchema, type Schema } from '@/core/parsing';

/** How one kind of value is stored. Each kind has its own version, so each changes by itself. */
export interface StoredFormat<Data> {
    /** The latest version's shape. A field with a default can be added without a new version. */
    schema: Schema<Data>;
    /** The first turns version 1 into version 2, and so on. What one cannot read, it passes on. */
    migrations: readonly ((data: unknown) => unknown)[];
}

const envelopeSchema = v.object({ v: v.pipe(wholeSchema, v.minValue(1)), data: v.unknown() });

const versionOf = ({ migrations }: StoredFormat<unknown>): number => migrations.length + 1;

export const serialize = <Data>(format: StoredFormat<Data>, data: Data): string =>
    JSON.stringify({ v: versionOf(format), data });

/**
 * The data in a stored value, migrated in memory. Reading writes nothing, so a migration cannot be
 * cut short. Undefined when the value is damaged or of a newer version.
 */
export const deserialize = <Data>(format: StoredFormat<Data>, text: string): Data | undefined => {
    const envelope = parseJsonAs(envelopeSchema, text);
    if (!envelope || envelope.v > versionOf(format)) return undefined;
    let { data } = envelope;
    for (const migrate of format.migrations.slice(envelope.v - 1)) data = migrate(data);
    return parseAs(format.schema, data);
};
