import * as fc from 'fast-check';

import { createStreamClock } from '@/core/input/streamClock';

const ORIGIN_MS = 5000;

/** Ten seconds of blocks. `arrive` says when a block that is ready at some moment is taken. */
const run = (blockMs, arrive) => {
    const clock = createStreamClock();
    const arrivals = [];
    for (let streamMs = blockMs; streamMs <= 10_000; streamMs += blockMs)
        arrivals.push(clock.add(streamMs, arrive(ORIGIN_MS + streamMs)));
    return { clock, hasGap: arrivals.includes('gap'), last: arrivals.at(-1) };
};

it('dates a stream by its earliest arrivals, however the app stalls', () => {
    const stalls = fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 8, maxLength: 8 });
    fc.assert(
        fc.property(stalls, (stallsMs) => {
            const { clock, hasGap } = run(10, (readyMs) => {
                const turn = Math.floor(readyMs / 420);
                return Math.max(readyMs, turn * 420 + stallsMs[turn % stallsMs.length]);
            });
            expect([hasGap, clock.stampOf(9000), clock.streamMsAt(6000)]).toEqual([
                false,
                14_000,
                1000,
            ]);
        }),
    );
});

it('takes one long freeze for no gap', () => {
    const { clock, hasGap } = run(100, (ms) => (ms > 8000 && ms < 13_000 ? 13_000 : ms));
    expect([hasGap, clock.stampOf(0)]).toEqual([false, ORIGIN_MS]);
});

it('follows a stream that runs 200 ppm slow', () => {
    const { clock } = run(100, (ms) => ms + (ms - ORIGIN_MS) * 2e-4);
    expect(clock.stampOf(10_000)).toBeCloseTo(15_002, -0.3);
});

it.each([
    [30, 8000, false, 'onTime'],
    [50, 8000, true, 'onTime'],
    [100, 14_500, false, 'late'],
])(
    'after %i ms are lost at %i, finds a gap: %s, and the last block %s',
    (lostMs, atMs, ...seen) => {
        const { hasGap, last } = run(10, (ms) => ms + (ms > atMs ? lostMs : 0));
        expect([hasGap, last]).toEqual(seen);
    },
);
