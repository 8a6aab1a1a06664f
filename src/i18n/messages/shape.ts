import type { english } from './english';

type Stem<Key> = Key extends `${infer Name}_other` ? Name : never;

/** Which plural forms a language needs depends on the language; a test checks each one's. */
type Section<Source> = Record<Exclude<keyof Source, `${string}_one`>, string> &
    Partial<Record<`${Stem<keyof Source>}_${'one' | 'few' | 'many'}`, string>>;

/** The keys that every language has. */
export type Messages = { [Name in keyof typeof english]: Section<(typeof english)[Name]> };
