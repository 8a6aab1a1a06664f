import * as z from 'zod/mini';

import { parseJson } from '@/core/json';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ v: z.literal(FORMAT_VERSION), data: z.unknown() });

export const seal = (data: unknown): string => JSON.stringify({ v: FORMAT_VERSION, data });

/** The record in a stored value. Undefined when it is damaged or of another version. */
export const unseal = <Data>(text: string, schema: z.ZodMiniType<Data>): Data | undefined =>
    schema.safeParse(envelopeSchema.safeParse(parseJson(text)).data?.data).data;
