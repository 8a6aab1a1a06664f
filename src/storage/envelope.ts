import * as v from 'valibot';

import { parseJsonAs, type Schema } from '@/core/parsing';

const FORMAT_VERSION = 1;

export const serialize = (data: unknown): string => JSON.stringify({ v: FORMAT_VERSION, data });

/** The record in a stored value. Undefined when it is damaged or of another version. */
export const deserialize = <Data>(text: string, schema: Schema<Data>): Data | undefined =>
    parseJsonAs(v.object({ v: v.literal(FORMAT_VERSION), data: schema }), text)?.data;
