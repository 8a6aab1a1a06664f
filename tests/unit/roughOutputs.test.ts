import { rootMeanSquare } from '@/core/audio/clockError';
import { clamp, range } from '@/core/utils/numbers';

import { simulate } from '../../bench/support/simulation';
import { android, chromium, firefox } from '../../bench/support/standIns';

const LAST_BEAT_MS = 3500 + 31 * 600;
const BROWSERS = Object.entries({ chromium, firefox });
const OUTPUTS = [...BROWSERS, ['android', android(0)]];

const trials = (trial, count = 4) =>
    Promise.all(range(count).map((seed) => simulate({ seed, ...trial })));
const outcomesOf = (results) => [...new Set(results.map(({ outcome }) => outcome))];
const tapsOf = (results) => results.flatMap(({ taps }) => taps);
const worst = (taps, field = 'errorMs') => Math.max(...taps.map((tap) => Math.abs(tap[field])));

describe('a healthy run', () => {
    it.each([
        ['Chromium', 1, { output: chromium }],
        ['Chromium, blocked for up to 400 ms', 1, { output: chromium, blocksMs: 400 }],
        ['Firefox', 1.5, { output: firefox }],
        ['Firefox, blocked for up to 400 ms', 1.5, { output: firefox, blocksMs: 400 }],
        ['Android, starting 80 ms ahead', 3, { output: android(0, 80) }],
        ['Android, starting 80 ms behind', 3, { output: android(0, -80) }],
    ])('on %s ends with every tap within %p ms', async (_, limitMs, trial) => {
        const results = await trials(trial);
        expect(outcomesOf(results)).toEqual(['end']);
        expect(tapsOf(results)).toHaveLength(4 * 32);
        expect(worst(tapsOf(results))).toBeLessThanOrEqual(limitMs);
        expect(worst(tapsOf(results), 'liveErrorMs')).toBeLessThanOrEqual(limitMs + 1);
        for (const { claimedErrorMs } of results) expect(claimedErrorMs).toBeLessThan(2);
    });

    it.each([
        [1.5, 8, 30],
        [9, 8, 30],
        [1.5, 64, 4],
        [9, 64, 4],
    ])(
        'on Android with stamps %p ms off, over %i bars, ends and knows its error',
        async (noiseMs, bars, count) => {
            const results = await trials({ output: android(noiseMs), bars }, count);
            expect(outcomesOf(results)).toEqual(['end']);
            const ratio =
                rootMeanSquare(results.map(({ claimedErrorMs }) => claimedErrorMs)) /
                rootMeanSquare(tapsOf(results).map(({ errorMs }) => errorMs));
            expect(ratio).toBeGreaterThan(0.7);
            expect(ratio).toBeLessThan(1.3);
        },
    );

    it('that is over before Android’s second stamp claims no figure', async () => {
        const [{ outcome, claimedErrorMs }] = await trials({ output: android(9), bars: 2 }, 1);
        expect([outcome, claimedErrorMs]).toEqual(['end', null]);
    });

    it('reads Android’s position, which blocks JavaScript, under 25 times a second', async () => {
        const [{ polls, stoppedAtMs }] = await trials({ output: android(1.5) }, 1);
        expect(polls / stoppedAtMs).toBeLessThan(25 / 1000);
    });
});

describe.each(BROWSERS)('in %s', (_, output) => {
    describe.each([3750, 9150, LAST_BEAT_MS - 250])('a slip %i ms into the track', (atMs) => {
        it.each([10, 30, 40])('of %i ms is followed, and mis-scores no tap', async (forMs) => {
            const results = await trials({ output, slip: { atMs, forMs } }, 2);
            expect(outcomesOf(results)).toEqual(['end']);
            expect(worst(tapsOf(results))).toBeLessThanOrEqual(1.5);
            for (const { claimedErrorMs } of results) expect(claimedErrorMs).toBeLessThan(1.5);
        });

        it.each([
            [50, 'jumped'],
            [70, 'jumped'],
            [400, 'stalled'],
            [1e6, 'stalled'],
        ])('of %i ms stops the run as %s', async (forMs, cause) => {
            const results = await trials({ output, slip: { atMs, forMs } }, 2);
            expect(outcomesOf(results)).toEqual([cause]);
        });
    });

    it('the live figure follows a slip within a second', async () => {
        const taps = tapsOf(await trials({ output, slip: { atMs: 9150, forMs: 30 } }));
        const later = taps.filter(({ beatMs }) => beatMs > 10_150);
        expect(worst(later, 'liveErrorMs')).toBeLessThanOrEqual(3);
    });

    it('a slip in the lead-in, before any tap counts, does no harm', async () => {
        const results = await trials({ output, slip: { atMs: 500, forMs: 200 } });
        expect(outcomesOf(results)).toEqual(['end']);
        expect(worst(tapsOf(results))).toBeLessThanOrEqual(1.5);
    });
});

describe('a position that wanders for 12 s after a slip, as PulseAudio’s does', () => {
    const slip = { atMs: 6250, forMs: 20 };
    const wandering = (byMs) => (random) => ({
        ...chromium(random),
        positionAt: (timeMs, heardAt) => {
            const share = clamp((timeMs - slip.atMs) / 12_000, 0, 1);
            return heardAt(timeMs - 5 * random()) + byMs * Math.sin(Math.PI * share);
        },
    });

    it.each([-10, 6])('by %i ms misleads the live figure, but not the saved one', async (byMs) => {
        const results = await trials({ output: wandering(byMs), slip });
        expect(worst(tapsOf(results), 'liveErrorMs')).toBeGreaterThan(5);
        expect(worst(tapsOf(results))).toBeLessThanOrEqual(1.5);
    });

    it('leaves the clock less sure', async () => {
        const [{ claimedErrorMs }] = await trials({ output: wandering(-10), slip }, 1);
        expect(claimedErrorMs).toBeGreaterThan(3);
    });
});

it.each([200e-6, -200e-6])(
    'an output whose clock is off by %p is not taken to wander',
    async (rate) => {
        const [{ taps }] = await trials({ output: chromium, driftRate: rate }, 1);
        expect(worst(taps)).toBeLessThanOrEqual(1);
    },
);

describe('on Android, a slip of 60 ms', () => {
    const slipping = (atMs) => trials({ output: android(1.5), slip: { atMs, forMs: 60 } });

    it('stops the run at the next hardware stamp', async () => {
        const results = await slipping(6000);
        expect(outcomesOf(results)).toEqual(['jumped']);
        for (const { stoppedAtMs } of results) expect(stoppedAtMs).toBeGreaterThan(10_000);
    });

    it('stays unseen after the run’s last stamp', async () => {
        expect(outcomesOf(await slipping(21_000))).toEqual(['end']);
    });
});

it.each(OUTPUTS)('a replay on %s plays on through a skip', async (_, output) => {
    const slip = { atMs: 6000, forMs: 300 };
    expect(outcomesOf(await trials({ output, slip, isUnscored: true }, 1))).toEqual(['end']);
});

describe('a blurred timer', () => {
    const inSteps = (timerStepMs) => (random) => ({ ...chromium(random), timerStepMs });

    it.each([8, 16.67, 100])(
        'with %p ms steps stops a run before its first beat',
        async (stepMs) => {
            const results = await trials({ output: inSteps(stepMs), blocksMs: 60 });
            expect(outcomesOf(results)).toEqual(['blurredTimer']);
            expect(tapsOf(results)).toEqual([]);
        },
    );

    it.each([1, 2, 5])('is not what a timer with %i ms steps is', async (stepMs) => {
        expect(outcomesOf(await trials({ output: inSteps(stepMs) }))).toEqual(['end']);
    });

    it('does not stop a replay', async () => {
        const results = await trials({ output: inSteps(100), isUnscored: true });
        expect(outcomesOf(results)).toEqual(['end']);
    });
});
