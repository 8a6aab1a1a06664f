import * as v from 'valibot';

import { parseAs, parseJsonAs, wholeSchema, type Schema } from '@/core/utils/parsing';

/** How one kind of value is stored. Each kind has its own version, so each changes by itself. */
export interface StoredFormat<Data> {
    /** The latest version's shape. A field with a default can be added without a new version. */
    schema: Schema<Data>;
    /** The first turns version 1 into version 2, and so on. What one cannot read, it passes on. */
    migrations: readonly ((data: unknown) => unknown)[];
}

export const envelopeSchema = v.object({
    v: v.pipe(wholeSchema, v.minValue(1)),
    data: v.unknown(),
});

/** Data with the version of its format. */
export type Envelope = v.InferOutput<typeof envelopeSchema>;

const versionOf = ({ migrations }: StoredFormat<unknown>): number => migrations.length + 1;

export const isNewer = (format: StoredFormat<unknown>, envelope: Envelope): boolean =>
    envelope.v > versionOf(format);

export const toEnvelope = <Data>(format: StoredFormat<Data>, data: Data): Envelope => ({
    v: versionOf(format),
    data,
});

/**
 * The data, migrated in memory. Reading writes nothing, so a migration cannot be cut short.
 * Undefined when it is damaged or of a newer version.
 */
export const fromEnvelope = <Data>(
    format: StoredFormat<Data>,
    envelope: Envelope,
): Data | undefined => {
    if (isNewer(format, envelope)) return undefined;
    let { data } = envelope;
    for (const migrate of format.migrations.slice(envelope.v - 1)) data = migrate(data);
    return parseAs(format.schema, data);
};

export const serialize = <Data>(format: StoredFormat<Data>, data: Data): string =>
    JSON.stringify(toEnvelope(format, data));

export const deserialize = <Data>(format: StoredFormat<Data>, text: string): Data | undefined => {
    const envelope = parseJsonAs(envelopeSchema, text);
    return envelope && fromEnvelope(format, envelope);
};
