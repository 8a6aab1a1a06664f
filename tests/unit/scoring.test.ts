import * as fc from 'fast-check';

import { clamp, range, sum } from '@/core/utils/numbers';
import { PATTERN_IDS, patternOf } from '@/core/patterns/patterns';
import { notesInBar } from '@/core/patterns/rhythm';
import { scheduleBeats } from '@/core/schedule/schedule';
import { nextGrade, rate, RATINGS, shownAccuracy } from '@/core/scoring/ratings';
import { scoreOffsets, standingOf } from '@/core/scoring/score';
import { startPlayback } from '@/services/playback';
import { programmeOf } from '@/state/attempt';
import { createLiveRun } from '@/state/liveRun';

import { cases } from '../fixtures/scoring.json';
import { createFakeClock } from '../helpers/fakeClock';
import { createFakeRoutes } from '../helpers/fakeRoutes';
import { anyTake, CLASSIC, judged } from '../helpers/runs';

/** What Play shows of a live run. */
const shown = (schedule, live) => {
    const { matched, beatsToLastMiss, latest } = live.getState();
    return {
        matched,
        didMiss: latest === 'miss',
        ...standingOf(schedule, matched, beatsToLastMiss),
    };
};

describe('scoring, from time stamp to result', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it.each(cases)('$name', ({ pattern, bpm, bars, latencyMs, taps, expected }) => {
        const schedule = scheduleBeats({ patternId: pattern, bpm, bars });
        const clock = createFakeClock();
        const playback = startPlayback(clock, createFakeRoutes(), {
            ...programmeOf(schedule),
            calibrationMs: latencyMs,
            onEnd: () => {},
        });
        const live = createLiveRun(schedule);
        for (const tapMs of taps) {
            const stampMs = clock.stampOf(clock.options.scoredTimesMs[0] + tapMs);
            jest.advanceTimersByTime(Math.max(0, Math.ceil(stampMs - performance.now())));
            live.tap(playback.timeOfTap(stampMs));
        }
        playback.stop();

        const played = live.getState().matched;
        const score = scoreOffsets(played.offsets, played.strayTimesMs.length);
        expect({
            offsets: played.offsets,
            counts: score.counts,
            maxCombo: standingOf(schedule, played).maxCombo,
            accuracyShown: shownAccuracy(score.accuracyPct),
            grade: score.grade,
            avgDriftMs: score.driftMs === null ? null : Number(score.driftMs.toFixed(3)),
        }).toEqual(expected);
    });
});

describe('for any taps', () => {
    it('accuracy stays within 0 to 100 and the counts add up to the beats', () => {
        fc.assert(
            fc.property(anyTake, ({ setup, taps }) => {
                const { offsets, strayTimesMs } = judged(setup, taps);
                const { accuracyPct, counts } = scoreOffsets(offsets, strayTimesMs.length);
                expect(accuracyPct).toBeGreaterThanOrEqual(0);
                expect(accuracyPct).toBeLessThanOrEqual(100);
                expect(sum(RATINGS.map((rating) => counts[rating]))).toBe(
                    sum(range(setup.bars).map((bar) => notesInBar(patternOf(setup), bar).length)),
                );
            }),
        );
    });

    it('delivery order and delay change nothing, and the live figures end equal to the final ones', () => {
        const anyDelays = fc.array(fc.integer({ min: 0, max: 1500 }), {
            minLength: 60,
            maxLength: 60,
        });
        fc.assert(
            fc.property(anyTake, anyDelays, ({ setup, taps }, delays) => {
                const schedule = scheduleBeats(setup);
                const live = createLiveRun(schedule);
                const deliveries = taps.map((timeMs, index) => ({
                    timeMs,
                    atMs: timeMs + delays[index],
                }));
                for (const { timeMs, atMs } of deliveries.sort((a, b) => a.atMs - b.atMs)) {
                    live.advance(atMs);
                    live.tap(timeMs);
                }
                live.advance(programmeOf(schedule).endMs);

                const { offsets, strayTimesMs } = judged(
                    setup,
                    [...taps].sort((a, b) => a - b),
                );
                expect(shown(schedule, live)).toMatchObject({
                    matched: { offsets, strayTimesMs },
                    accuracyPct: scoreOffsets(offsets, strayTimesMs.length).accuracyPct,
                    maxCombo: standingOf(schedule, { offsets, strayTimesMs }).maxCombo,
                });
            }),
        );
    });
});

it('for a player within 30 ms of every note, one extra or displaced tap changes at most three ratings', () => {
    const anySlip = fc.record({
        setup: fc.record({
            patternId: fc.constantFrom(...PATTERN_IDS),
            bpm: fc.oneof(fc.integer({ min: 40, max: 240 }), fc.integer({ min: 200, max: 240 })),
            bars: fc.constant(4),
        }),
        leanMs: fc.integer({ min: -30, max: 30 }),
        wobblesMs: fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 64, maxLength: 64 }),
        near: fc.nat(),
        slipMs: fc.integer({ min: -200, max: 200 }),
        isExtra: fc.boolean(),
    });
    fc.assert(
        fc.property(anySlip, ({ setup, leanMs, wobblesMs, near, slipMs, isExtra }) => {
            const taps = scheduleBeats(setup).beatTimesMs.map(
                (timeMs, beat) => timeMs + clamp(leanMs + wobblesMs[beat], -30, 30),
            );
            const slipped = near % taps.length;
            const others = taps.filter((_, beat) => isExtra || beat !== slipped);
            const [before, after] = [taps, [...others, taps[slipped] + slipMs]].map((times) =>
                judged(setup, times).offsets.map(rate),
            );
            expect(
                before.filter((rating, beat) => rating !== after[beat]).length,
            ).toBeLessThanOrEqual(3);
        }),
        { numRuns: 1500 },
    );
});

it('keeps the taps made with the count-in and after the end, apart from the score', () => {
    expect(judged({ ...CLASSIC, bars: 1 }, [2400, -600, -301, -300, 2100, 2101])).toMatchObject({
        strayTimesMs: [-300, 2100],
        outsideTimesMs: [-600, -301, 2101, 2400],
    });
});

describe('the live run', () => {
    const schedule = scheduleBeats(CLASSIC);

    it('takes back a miss when its tap arrives late', () => {
        const live = createLiveRun(schedule);
        live.advance(300);
        expect(shown(schedule, live)).toMatchObject({ didMiss: true, accuracyPct: 0 });
        live.tap(5);
        expect(shown(schedule, live)).toMatchObject({ didMiss: false, accuracyPct: 100, combo: 1 });
    });

    it('tells a stray its side and distance, and keeps that on screen as the beat passes', () => {
        const live = createLiveRun(schedule);
        live.tap(0);
        live.tap(460);
        live.advance(750);
        expect(shown(schedule, live)).toMatchObject({ didMiss: false, combo: 0 });
        expect(live.getState().verdicts[0]).toEqual({ rating: 'stray', beat: 1, offsetMs: -140 });
    });
});

it.each([
    [0, { grade: 'D', gapPct: 60 }],
    [63.75, { grade: 'C', gapPct: 6.3 }],
    [94.96, { grade: 'A+', gapPct: 0.1 }],
    [95, null],
])('the next grade after %p is %j', (accuracyPct, expected) => {
    expect(nextGrade(accuracyPct)).toEqual(expected);
});
