import * as fc from 'fast-check';

import { steadyDelayOf } from '@/core/analysis/delay';
import { innerClockOf } from '@/core/analysis/innerClock';
import { createPhraseReader } from '@/core/analysis/phrases';
import { readTaps } from '@/core/analysis/reading';
import { range } from '@/core/utils/numbers';
import { PATTERN_IDS } from '@/core/patterns/patterns';
import { scheduleBeats } from '@/core/schedule/schedule';

import { between, seededRandom } from '../../bench/support/random';
import { driftingInGaps, wandering } from '../../bench/support/taps';
import { anyTake, CLASSIC, judged } from '../helpers/runs';

const beatsOf = (setup) => scheduleBeats(setup).beatTimesMs;
const late = (timesMs, byMs) => timesMs.map((timeMs) => timeMs + byMs);
const read = (setup, timesMs) =>
    readTaps(scheduleBeats(setup), { ...judged(setup, timesMs), latencyMsUsed: 0 });

it.each([
    ['classic', 120, -130],
    ['classic', 120, 370],
    ['classic', 240, 190],
    ['classic', 240, -60],
    ['gallop', 240, 35],
    ['7-8', 240, 220],
    ['waltz', 40, -280],
])('reads %s at %i BPM, played %i ms off, as that', (patternId, bpm, offsetMs) => {
    const setup = { patternId, bpm, bars: 8 };
    const { offsets, extraTimesMs } = read(setup, late(beatsOf(setup), offsetMs));
    expect(offsets.filter((offset) => offset === null || Math.abs(offset - offsetMs) > 1)).toEqual(
        [],
    );
    expect(extraTimesMs).toEqual([]);
});

it('keeps its place through a reaction to the first click, a skip, a bounce and an extra tap', () => {
    const taps = late(beatsOf(CLASSIC), -60);
    taps[0] = 250;
    const { offsets, extraTimesMs, doubledCount } = read(CLASSIC, [
        ...taps.filter((_, beat) => beat !== 9),
        taps[14] + 30,
        taps[20] + 300,
    ]);
    expect(offsets).toEqual(range(32).map((beat) => (beat === 0 ? 250 : beat === 9 ? null : -60)));
    expect([extraTimesMs, doubledCount]).toEqual([[8370, 12_240], 1]);
});

it('follows a player who gains more than a beat over the run', () => {
    const setup = { ...CLASSIC, bars: 32 };
    expect(
        read(
            setup,
            beatsOf(setup).map((timeMs) => timeMs / 1.02),
        ).offsets.at(-1),
    ).toBe(-1494);
});

it('gives both stories where the first and last taps cannot tell, and one where they can', () => {
    const setup = { ...CLASSIC, bpm: 120 };
    const throughout = range(38).map((beat) => (beat - 3) * 500 - 190);
    const { offsets, rivalOffsetMs } = read(setup, throughout);
    expect([offsets[5], rivalOffsetMs].sort((a, b) => a - b)).toEqual([-190, 310]);
    expect(read(setup, late(beatsOf(setup), -190)).rivalOffsetMs).toBeNull();
});

it('gives any taps at most one beat each, in their own order', () => {
    fc.assert(
        fc.property(anyTake, fc.constantFrom(undefined, 1, 2, 3), ({ setup, taps }, silentBars) => {
            const { offsets, isMashed } = read({ ...setup, silentBars }, taps);
            const timesMs = offsets.flatMap((offset, beat) =>
                offset === null ? [] : [beatsOf(setup)[beat] + offset],
            );
            expect(timesMs.length).toBeLessThanOrEqual(taps.length);
            expect(
                timesMs.filter((timeMs) => !taps.some((tapMs) => Math.abs(tapMs - timeMs) <= 1)),
            ).toEqual([]);
            expect(
                timesMs.filter((timeMs, at) => !isMashed && timeMs < timesMs[at - 1] - 1),
            ).toEqual([]);
        }),
    );
});

describe('silent bars', () => {
    it.each(PATTERN_IDS)(
        'of %s give the held tempo within 1%% in 95%% of runs, from 8%% slow to 8%% fast',
        (patternId) => {
            const setup = { ...CLASSIC, patternId, silentBars: 2 };
            const schedule = scheduleBeats(setup);
            const random = seededRandom(16);
            const close = range(100).filter(() => {
                const share = between(random, 0.92, 1.08);
                const { heldBpm } = innerClockOf(
                    schedule,
                    read(setup, wandering(driftingInGaps(schedule, share), random, 0)),
                );
                return Math.abs(heldBpm / share - 100) <= 1;
            });
            expect(close.length).toBeGreaterThanOrEqual(95);
        },
    );

    it.each([
        [1.08, -933],
        [0.92, 1096],
        [1, 0],
    ])('played at %p of the tempo end %i ms off, live and afterwards', (share, returnMs) => {
        const setup = { ...CLASSIC, patternId: '7-4', silentBars: 3 };
        const schedule = scheduleBeats(setup);
        const taps = driftingInGaps(schedule, share);
        const soFar = taps.filter((timeMs) => timeMs < 4 * schedule.barMs);
        const returnsMs = [
            createPhraseReader(schedule, { latencyMsUsed: 0 })(soFar, 4)[0].gap.returnMs,
            ...read(setup, taps).gaps.map((one) => one.returnMs),
        ];
        expect(returnsMs.map((ms) => Math.round(ms) + 0)).toEqual([returnMs, returnMs, returnMs]);
    });

    it('have no tempo and no return where the player stopped with the click', () => {
        const setup = { ...CLASSIC, silentBars: 2 };
        const reading = read(
            setup,
            beatsOf(setup).filter((_, beat) => beat % 16 < 8),
        );
        expect([innerClockOf(scheduleBeats(setup), reading), reading.gaps[0].returnMs]).toEqual([
            null,
            null,
        ]);
    });
});

describe('the first eight taps', () => {
    const shareWarned = (setup, offsetMs) => {
        const random = seededRandom(15);
        const schedule = scheduleBeats(setup);
        return (
            range(50).filter(
                () =>
                    steadyDelayOf(
                        schedule,
                        judged(
                            setup,
                            wandering(late(schedule.beatTimesMs.slice(0, 8), offsetMs), random),
                        ),
                    ) !== null,
            ).length / 50
        );
    };
    it.each([
        CLASSIC,
        { ...CLASSIC, patternId: 'shuffle' },
        { ...CLASSIC, patternId: 'gallop', bpm: 80 },
        { ...CLASSIC, bpm: 160 },
    ])('of $patternId at $bpm BPM show a delay, and never a lean', (setup) => {
        expect(shareWarned(setup, 195)).toBeGreaterThanOrEqual(0.95);
        expect([-130, -40, 0, 60].map((offsetMs) => shareWarned(setup, offsetMs))).toEqual([
            0, 0, 0, 0,
        ]);
    });
});
