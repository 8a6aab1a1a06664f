import * as fc from 'fast-check';

import { sum } from '@/core/numbers';
import { PATTERN_IDS, PATTERNS, positionLabel } from '@/core/patterns';
import { scheduleBeats } from '@/core/schedule';
import { nextGrade, RATINGS, shownAccuracy } from '@/core/scoring/ratings';
import { scoreOffsets, standingOf } from '@/core/scoring/score';
import { startPlayback } from '@/services/playback';
import { createLiveRun, programmeOf } from '@/state/liveRun';

import { cases } from '../fixtures/scoring.json';
import { createFakeClock } from '../helpers/fakeClock';
import { createFakeRoutes } from '../helpers/fakeRoutes';
import { anyTake, CLASSIC, judged } from '../helpers/runs';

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
                    PATTERNS[setup.patternId].beatsPerBar.length * setup.bars,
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
                expect(live.getState()).toMatchObject({
                    matched: { offsets, strayTimesMs },
                    accuracyPct: scoreOffsets(offsets, strayTimesMs.length).accuracyPct,
                    maxCombo: standingOf(schedule, { offsets, strayTimesMs }).maxCombo,
                });
            }),
        );
    });
});

describe('the live run', () => {
    it('takes back a miss when its tap arrives late', () => {
        const live = createLiveRun(scheduleBeats(CLASSIC));
        live.advance(300);
        expect(live.getState()).toMatchObject({ didMiss: true, accuracyPct: 0 });
        live.tap(5);
        expect(live.getState()).toMatchObject({ didMiss: false, accuracyPct: 100, combo: 1 });
    });

    it('tells a stray its side and distance, and keeps that on screen as the beat passes', () => {
        const live = createLiveRun(scheduleBeats(CLASSIC));
        live.tap(0);
        live.tap(460);
        live.advance(750);
        expect(live.getState()).toMatchObject({ didMiss: false, combo: 0 });
        expect(live.getState().verdicts[0]).toEqual({ rating: 'stray', offsetMs: -140 });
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

it('the patterns have the positions and accents that share codes rely on', () => {
    const counted = (id) =>
        PATTERNS[id].accents
            .map((isAccent, at) => (isAccent ? '>' : '') + positionLabel(PATTERNS[id], at))
            .join(' ');
    expect(
        Object.fromEntries(
            PATTERN_IDS.map((id) => [
                id,
                `${PATTERNS[id].meterNum}/${PATTERNS[id].meterDen} ${counted(id)}`,
            ]),
        ),
    ).toEqual({
        classic: '4/4 >1 2 3 4',
        waltz: '3/4 >1 2 3',
        shuffle: '4/4 >1 1⅔ 2 >2⅔ 3⅔ 4 4⅔',
        poly: '4/4 >1 2 >2⅓ 3 >3⅔ 4',
        gallop: '4/4 >1 1½ 1¾ >2 2½ 2¾ >3 3½ 3¾ >4 4½ 4¾',
        '5-4': '5/4 >1 2 3 >4 5',
        '7-4': '7/4 >1 2 3 4 >5 6 7',
        '5-8': '5/8 >1 2 >3 4 5',
        '6-8': '6/8 >1 2 3 >4 5 6',
        '7-8': '7/8 >1 2 >3 4 >5 6 7',
        '9-8': '9/8 >1 2 >3 4 >5 6 >7 8 9',
    });
});
