import { decode, encodeURI as encodeBase64Url } from 'js-base64';
import * as v from 'valibot';

import { asSounded } from '../schedule/clickOptions';
import { parseAs, parseJsonAs } from '../utils/parsing';
import {
    beatCount,
    hasOptions,
    optionsOf,
    setupSchema,
    wholeWithin,
    type RunSetup,
} from '../schedule/setup';
import { MATCH_WINDOW_MS, type Offset } from '../scoring/ratings';

export const MAX_PASTE_LENGTH = 20_000;

/** A run as a friend receives it. */
export interface Shadow extends RunSetup {
    offsets: readonly Offset[];
    strayCount: number;
}

export const offsetsSchema = v.array(
    v.nullable(wholeWithin({ min: -MATCH_WINDOW_MS, max: MATCH_WINDOW_MS })),
);

/** The setup's own schema checks `p`, `b`, `n` and the options, which go by their names in it. */
const payloadSchema = v.looseObject({
    v: v.picklist([1, 2]),
    o: offsetsSchema,
    s: v.optional(wholeWithin({ min: 0, max: Infinity })),
});

export const writeShareCode = (shadow: Shadow): string => {
    const { patternId, bpm, bars, offsets, strayCount } = shadow;
    const payload = {
        v: hasOptions(shadow) ? 2 : 1,
        p: patternId,
        b: bpm,
        n: bars,
        o: offsets,
        s: strayCount || undefined,
        ...optionsOf(shadow),
    };
    return `RT1-${encodeBase64Url(JSON.stringify(payload))}`;
};

/** The text up to the brace that closes its first object. */
const leadingObject = (text: string): string => {
    let depth = 0;
    let isInString = false;
    for (let at = 0; at < text.length; at++) {
        if (text[at] === '"') isInString = !isInString;
        else if (isInString) at += text[at] === '\\' ? 1 : 0;
        else if (text[at] === '{') depth++;
        else if (text[at] === '}' && --depth === 0) return text.slice(0, at + 1);
    }
    return '';
};

/** No valid object is this short in base64. A text of thousands of prefixes is thus refused quickly. */
const SHORTEST_BODY = 40;

const readBody = (text: string): Shadow | null => {
    const [base64] = text.split(/[^\w-]/, 1);
    if (base64.length < SHORTEST_BODY) return null;
    // Words after the code make any length possible, and base64 decodes in fours.
    const json = leadingObject(decode(base64.padEnd(Math.ceil(base64.length / 4) * 4, 'A')));
    const data = parseJsonAs(payloadSchema, json);
    if (!data) return null;
    const options = data.v === 2 ? data : {};
    const setup = parseAs(setupSchema, {
        ...options,
        patternId: data.p,
        bpm: data.b,
        bars: data.n,
    });
    if (!setup || data.o.length !== beatCount(setup)) return null;
    // Played without its options, a version 2 run would not be the run that was sent.
    if (data.v === 2 && !hasOptions(setup)) return null;
    return { ...asSounded(setup), offsets: data.o, strayCount: data.s ?? 0 };
};

/**
 * The first valid code in pasted text, or null. What apps add inside a code (line breaks, quote
 * marks of a reply, invisible characters) is dropped; a code then runs from its prefix to the end of
 * its JSON object, so whatever follows it does not matter.
 */
export const readShareCode = (pasted: string): Shadow | null => {
    if (pasted.length > MAX_PASTE_LENGTH) return null;
    const joined = pasted.normalize('NFKC').replace(/[\s>\p{Cf}]/gu, '');
    for (const body of joined.split(/rt1\p{Pd}/iu).slice(1)) {
        const shadow = readBody(body);
        if (shadow) return shadow;
    }
    return null;
};
