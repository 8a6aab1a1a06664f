import * as fc from 'fast-check';

import { beatCount } from '@/core/schedule/setup';
import { readShareCode, writeShareCode } from '@/core/runs/shareCode';

import { cases } from '../fixtures/pasted-codes.json';
import { anyTake, judged } from '../helpers/runs';

const shadowOf = ({ p, b, n, o, s = 0 }) => ({
    patternId: p,
    bpm: b,
    bars: n,
    offsets: o,
    strayCount: s,
});
const codeOf = (payload) => `RT1-${Buffer.from(JSON.stringify(payload)).toString('base64url')}`;
const [{ text: CODE, expected: PAYLOAD }] = cases;

it.each(cases)('pasted: $name', ({ text, expected }) => {
    expect(readShareCode(text)).toEqual(expected && shadowOf(expected));
});

it.each([
    ['quoted in a reply', `> ${CODE.slice(0, 40)}\n> ${CODE.slice(40)}`],
    [
        'with soft hyphens and zero-width spaces',
        `${CODE.slice(0, 20)}\u00AD${CODE.slice(20, 50)}\u200B${CODE.slice(50)}`,
    ],
    ['with its hyphen made a dash', CODE.replace('-', '–')],
    ['with a full-width prefix', CODE.replace('RT1-', 'ＲＴ１－')],
    ['after a mention of the prefix', `Codes start with RT1- like ${CODE}`],
    ['with braces in an unknown key', codeOf({ note: { text: '}"\\{é' }, ...PAYLOAD })],
])('reads a code %s', (_, text) => {
    expect(readShareCode(text)).toEqual(shadowOf(PAYLOAD));
});

it('writes the spec’s format, with s only when there are strays', () => {
    expect(writeShareCode(shadowOf(PAYLOAD))).toBe(CODE);
    expect(writeShareCode(shadowOf({ ...PAYLOAD, s: 2 }))).toBe(codeOf({ ...PAYLOAD, s: 2 }));
});

it('writes version 2 for a run with click options, and reads it only with them', () => {
    const shadow = { ...shadowOf(PAYLOAD), clickOn: 'bar' };
    expect(writeShareCode(shadow)).toBe(codeOf({ ...PAYLOAD, v: 2, clickOn: 'bar' }));
    expect(readShareCode(writeShareCode(shadow))).toEqual(shadow);
    for (const options of [{}, { clickOn: 'offbeat' }, { silentBars: 4 }, { silentBars: '2' }])
        expect(readShareCode(codeOf({ ...PAYLOAD, v: 2, ...options }))).toBeNull();
    expect(readShareCode(codeOf({ ...PAYLOAD, clickOn: 'bar' }))).toEqual(shadowOf(PAYLOAD));
});

it('reads 20,000 characters and refuses one more', () => {
    expect(readShareCode(CODE.padStart(20_000))).not.toBeNull();
    expect(readShareCode(CODE.padStart(20_001))).toBeNull();
});

it('carries any run whole, whatever is written after the code', () => {
    fc.assert(
        fc.property(anyTake, fc.string({ unit: 'grapheme' }), ({ setup, taps }, after) => {
            const { offsets, strayTimesMs } = judged(setup, taps);
            const shadow = { ...setup, offsets, strayCount: strayTimesMs.length };
            expect(readShareCode(`${writeShareCode(shadow)} ${after}`)).toEqual(shadow);
        }),
    );
});

it('answers any text, and any damage to a code, with a playable run or with null', () => {
    const damaged = fc
        .tuple(fc.nat(CODE.length), fc.nat(6), fc.string({ maxLength: 6 }))
        .map(([at, cut, added]) => CODE.slice(0, at) + added + CODE.slice(at + cut));
    const anyText = fc.oneof(
        damaged,
        fc.string({ unit: 'binary' }).map((text) => `RT1-${text}`),
        fc.jsonValue().map(codeOf),
        fc.constant('RT1-'.repeat(5000)),
    );
    fc.assert(
        fc.property(anyText, (text) => {
            const shadow = readShareCode(text);
            expect(shadow === null || shadow.offsets.length === beatCount(shadow)).toBe(true);
        }),
        { numRuns: 600 },
    );
});
