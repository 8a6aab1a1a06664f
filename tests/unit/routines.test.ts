import * as fc from 'fast-check';

import { grantsPro } from '@/core/pro/access';
import { BPM_LIMITS } from '@/core/schedule/setup';
import { distinctName, readName, readWhole } from '@/core/routines/routineDraft';
import { ladderTempos } from '@/core/routines/routines';

it.each([
    [80, 105, 10, [80, 90, 100, 105]],
    [120, 95, 10, [120, 110, 100, 95]],
    [90, 90, 5, [90]],
])('a ladder from %i to %i by %i is %j', (start, end, step, tempos) => {
    expect(ladderTempos(start, end, step)).toEqual(tempos);
});

it('any ladder runs from its start to its end, in steps no larger than asked', () => {
    const anyBpm = fc.integer(BPM_LIMITS);
    fc.assert(
        fc.property(anyBpm, anyBpm, fc.integer({ min: 1, max: 200 }), (start, end, step) => {
            const tempos = ladderTempos(start, end, step);
            const rises = tempos
                .slice(1)
                .map((bpm, index) => (bpm - tempos[index]) * Math.sign(end - start));
            expect([tempos[0], tempos.at(-1)]).toEqual([start, end]);
            expect(rises.filter((rise) => rise < 1 || rise > step)).toEqual([]);
        }),
    );
});

it.each([' 120 ', '１２０', '\u3000120\u00A0', '0120', '\u200E120'])('reads %j as 120', (text) => {
    expect(readWhole(text, BPM_LIMITS)).toBe(120);
});

it.each(['', ' ', 'abc', '12 0', '120.5', '120,5', '1e2', '0x78', '-120', '10²', '39', '241'])(
    'refuses %j as a tempo',
    (text) => {
        expect(readWhole(text, BPM_LIMITS)).toBeNull();
    },
);

it('keeps a name as typed, and counts its characters as a person would', () => {
    for (const name of [
        '<b>{{x}} $t(a)</b>',
        'ウォームアップ',
        '🥁'.repeat(40),
        'e\u0301'.repeat(40),
    ])
        expect(readName(` ${name} `)).toBe(name);
    for (const name of ['', '   ', '\u200B', 'a'.repeat(41)]) expect(readName(name)).toBeNull();
});

it('trusts a cached subscription until exactly three days after it expires', () => {
    const subscription = { pro: true, expiresAt: '2027-02-01T00:00:00.000Z' };
    const lastMs = Date.parse('2027-02-04T00:00:00.000Z');
    expect([grantsPro(subscription, lastMs), grantsPro(subscription, lastMs + 1)]).toEqual([
        true,
        false,
    ]);
    expect([
        grantsPro({ pro: true, expiresAt: null }, Infinity),
        grantsPro({ pro: false, expiresAt: null }, 0),
        grantsPro(null, 0),
    ]).toEqual([true, false, false]);
});

it.each([
    ['Up', ['Down'], 'Up'],
    ['Up', ['Up', 'Up (2)'], 'Up (3)'],
    ['Up (2)', ['Up (2)'], 'Up (3)'],
    ['🥁'.repeat(40), ['🥁'.repeat(40)], `${'🥁'.repeat(36)} (2)`],
])('a copy of %s beside %j is called %s', (name, taken, copy) => {
    expect(distinctName(name, taken)).toBe(copy);
});
