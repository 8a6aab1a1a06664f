import * as fc from 'fast-check';

import { measureDelay } from '@/core/calibration';
import { range } from '@/core/numbers';

import { cases } from '../fixtures/calibration.json';

const REFUSALS = { 'too few taps': 'tooFew', 'too uneven': 'tooUneven' };

it.each(cases)('$name', ({ taps, expected }) => {
    expect(measureDelay(taps)).toMatchObject(
        expected.refused ? { outcome: REFUSALS[expected.refused] } : expected,
    );
});

it('recovers any delay from 0 to 400 ms to within the wobble of the taps', () => {
    const anyWobble = fc.array(fc.integer({ min: -25, max: 25 }), { minLength: 16, maxLength: 16 });
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 400 }), anyWobble, (delayMs, wobble) => {
            const { medianMs } = measureDelay(
                range(16).map((click) => click * 600 + delayMs + wobble[click]),
            );
            expect(medianMs - delayMs).toBeGreaterThanOrEqual(Math.min(...wobble));
            expect(medianMs - delayMs).toBeLessThanOrEqual(Math.max(...wobble));
        }),
    );
});
