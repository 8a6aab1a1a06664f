import * as v from 'valibot';

export type Schema<Data> = v.GenericSchema<unknown, Data>;

export const wholeSchema = v.pipe(v.number(), v.safeInteger());
export const isoTimeSchema = v.pipe(v.string(), v.isoTimestamp());

/** The value as the schema reads it, or undefined where it does not fit. */
export const parseAs = <Data>(schema: Schema<Data>, value: unknown): Data | undefined => {
    const result = v.safeParse(schema, value, { abortEarly: true });
    return result.success ? result.output : undefined;
};

/** The same for JSON text. */
export const parseJsonAs = <Data>(schema: Schema<Data>, text: string): Data | undefined =>
    parseAs(v.pipe(v.string(), v.parseJson(), schema), text);
