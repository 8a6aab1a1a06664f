import * as fc from 'fast-check';

import { measureDelay } from '@/core/calibration';
import { range } from '@/core/numbers';
import { chooseRoute } from '@/services/route/systemRoute';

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

describe('naming the output', () => {
    it('prefers Bluetooth, then a cable, then the speaker among what older Android lists', () => {
        const outputs = [
            { type: '1', name: 'Pixel' },
            { type: '2', name: 'Pixel' },
            { type: '4', name: 'Pixel' },
            { type: '8', name: 'Buds' },
        ];
        expect([4, 3, 2].map((count) => chooseRoute(outputs.slice(0, count)))).toEqual([
            { id: 'bluetooth:Buds', kind: 'bluetooth', label: 'Buds', reportedLatencyMs: null },
            { id: 'wired:Pixel', kind: 'wired', label: '', reportedLatencyMs: null },
            { id: 'speaker:Pixel', kind: 'speaker', label: '', reportedLatencyMs: null },
        ]);
    });

    it('uses the port’s uid and reported latency on iOS', () => {
        expect(
            chooseRoute([{ type: 'AirPlay', name: 'Kitchen', uid: 'ab', latencyMs: 2000 }]),
        ).toEqual({ id: 'ab', kind: 'other', label: 'Kitchen', reportedLatencyMs: 2000 });
    });
});
