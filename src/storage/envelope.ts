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

export const isOlder = (format: StoredFormat<unknown>, envelope: Envelope): boolean =>
    envelope.v < versionOf(format);

/** What a read could not make out. Such values stay stored. */
export interface Trouble {
    hasUnreadable: boolean;
    /** Some of it is of a newer version, which a newer release has written. */
    hasNewer: boolean;
}

export const troubleIn = (reads: readonly Trouble[]): Trouble => ({
    hasUnreadable: reads.some(({ hasUnreadable }) => hasUnreadable),
    hasNewer: reads.some(({ hasNewer }) => hasNewer),
});

export const toEnvelope = <Data>(format: StoredFormat<Data>, data: Data): Envelope => ({
    v: versionOf(format),
    data,
});

/** Migrates in memory. Reading writes nothing, so a migration cannot be cut short. */
export const migrated = ({ migrations }: StoredFormat<unknown>, envelope: Envelope): unknown =>
    migrations.slice(envelope.v - 1).reduce((data, migrate) => migrate(data), envelope.data);

/** Undefined when it is damaged or of a newer version. */
export const fromEnvelope = <Data>(
    format: StoredFormat<Data>,
    envelope: Envelope,
): Data | undefined =>
    isNewer(format, envelope) ? undefined : parseAs(format.schema, migrated(format, envelope));

/** A migration for a version whose only news is fields that older releases would drop. */
export const unchanged = (data: unknown): unknown => data;

export const serialize = <Data>(format: StoredFormat<Data>, data: Data): string =>
    JSON.stringify(toEnvelope(format, data));

export const deserialize = <Data>(format: StoredFormat<Data>, text: string): Data | undefined => {
    const envelope = parseJsonAs(envelopeSchema, text);
    return envelope && fromEnvelope(format, envelope);
};
