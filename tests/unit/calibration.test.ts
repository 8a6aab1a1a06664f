import * as fc from 'fast-check';

import { PICKED_KINDS, pickedRoute } from '@/core/calibration/latency';
import { tappedProfile } from '@/core/calibration/profiles';
import { delayFromTaps } from '@/core/calibration/tapAlong';
import { range } from '@/core/utils/numbers';

import { gaussian, seededRandom } from '../../bench/support/random';
import { cases } from '../fixtures/calibration.json';

const REFUSALS = { 'too few taps': 'tooFew', 'too uneven': 'tooUneven' };

it.each(cases)('$name', ({ taps, expected }) => {
    const result = delayFromTaps(taps);
    if (expected.refused) return expect(result.outcome).toBe(REFUSALS[expected.refused]);
    for (const kind of PICKED_KINDS) {
        const saved = tappedProfile(
            [],
            { route: pickedRoute(kind), input: 'touch' },
            result.medianMs,
        );
        expect({ medianMs: result.medianMs, savedMs: saved.offsetMs }).toEqual(expected);
    }
});

it('recovers any delay from 0 to 400 ms to within the wobble of the taps', () => {
    const anyWobble = fc.array(fc.integer({ min: -25, max: 25 }), { minLength: 16, maxLength: 16 });
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 400 }), anyWobble, (delayMs, wobble) => {
            const { medianMs } = delayFromTaps(
                range(16).map((click) => click * 600 + delayMs + wobble[click]),
            );
            expect(medianMs - delayMs).toBeGreaterThanOrEqual(Math.min(...wobble));
            expect(medianMs - delayMs).toBeLessThanOrEqual(Math.max(...wobble));
        }),
    );
});

describe('near the ends of the range', () => {
    const tapped = (offsetMs, from, until) =>
        delayFromTaps(range(until - from).map((tap) => (from + tap) * 600 + offsetMs));

    it.each([
        ['on every click', -170, 0, 16],
        ['joining late', -170, 3, 16],
        ['once too often', -170, 0, 17],
        ['on every click', -130, 0, 16],
        ['on every click', 430, 0, 16],
        ['joining late', 400, 3, 16],
        ['joining late, and once too often', -110, 3, 17],
    ])('reads taps made %s, %i ms off, as that', (_, offsetMs, from, until) => {
        expect(tapped(offsetMs, from, until).medianMs).toBe(offsetMs);
    });

    it.each([
        [430, 3, 16],
        [430, 1, 13],
        [470, 0, 16],
    ])(
        'refuses %i ms from click %i until %i, which could as well be early',
        (lateMs, from, until) => {
            expect(tapped(lateMs, from, until)).toEqual({
                outcome: 'twoWays',
                earlyMs: lateMs - 600,
                lateMs,
            });
        },
    );
});

it.each([0, 0.5])(
    'gives a doubt that holds the truth 19 times in 20, where each tap follows %p of the last',
    (follows) => {
        const random = seededRandom(3);
        const held = range(400).filter(() => {
            let offsetMs = 25 * gaussian(random);
            const next = () =>
                (offsetMs =
                    follows * offsetMs + 25 * Math.sqrt(1 - follows ** 2) * gaussian(random));
            const { medianMs, doubtMs } = delayFromTaps(
                range(16).map((click) => click * 600 + 200 + next()),
            );
            return Math.abs(medianMs - 200) <= doubtMs;
        });
        expect(held.length / 400).toBeGreaterThanOrEqual(0.95);
    },
);
