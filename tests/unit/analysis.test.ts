import { adviseOn } from '@/core/analysis/advice';
import { driftWord, histogramOf, offsetsByPosition, spreadWord } from '@/core/analysis/breakdown';
import { range } from '@/core/numbers';
import { PATTERNS } from '@/core/patterns';
import { scheduleBeats } from '@/core/schedule';
import { tendencyOf } from '@/core/scoring/score';

import { gaussian, seededRandom } from '../../bench/support/random';
import { CLASSIC, judged } from '../helpers/runs';

describe('figures', () => {
    it('gives the mean and the sample standard deviation of the matched taps', () => {
        // Deviations from 5 are −3, −1, −1, −1, 0, 0, 2 and 4, whose squares add up to 32.
        expect(tendencyOf([2, 4, 4, null, 4, 5, 5, 7, 9])).toEqual({
            driftMs: 5,
            spreadMs: Math.sqrt(32 / 7),
        });
        expect(tendencyOf([null, -12])).toEqual({ driftMs: -12, spreadMs: null });
        expect(tendencyOf([null, null])).toEqual({ driftMs: null, spreadMs: null });
    });

    it('bins early and late alike, out to the edges of the window', () => {
        const filled = histogramOf([-100, -15, -14, -4, 0, 4, 14, 15, 100, null]).filter(
            ({ count }) => count > 0,
        );
        expect(filled.map(({ centreMs, count }) => `${centreMs}:${count}`).join(' ')).toBe(
            '-100:1 -20:1 -10:1 0:3 10:1 20:1 100:1',
        );
    });

    it('finds the last sixteenth 22 ms early over 768 beats', () => {
        const offsets = range(768).map((beat) => (beat % 12 === 11 ? -22 : 0));
        expect(offsetsByPosition(offsets, 12).map((own) => tendencyOf(own).driftMs)).toEqual([
            ...Array(11).fill(0),
            -22,
        ]);
        expect(
            adviseOn({ patternId: 'gallop', bpm: 90, bars: 64, offsets, strayTimesMs: [] }),
        ).toEqual({ kind: 'weakEarly', ms: 22, position: 11 });
    });

    it('words drift and spread by the figure that is shown', () => {
        expect([-9.5, -9.4, 9.4, 9.5].map(driftWord)).toEqual([
            'early',
            'centred',
            'centred',
            'late',
        ]);
        expect([12.4, 12.5, 25.4, 25.5].map(spreadWord)).toEqual([
            'tight',
            'steady',
            'steady',
            'uneven',
        ]);
    });
});

describe('advice at the edges', () => {
    const beats = scheduleBeats(CLASSIC).beatTimesMs;
    it.each([
        ['no taps', [], { kind: 'tooFew' }],
        ['one tap', [5], { kind: 'tooFew' }],
        [
            'all strays, steadily late',
            beats.map((timeMs) => timeMs + 190),
            { kind: 'delay', ms: 190 },
        ],
        [
            'all strays, scattered',
            beats.map((timeMs, beat) => timeMs + 110 + ((beat * 137) % 380)),
            { kind: 'offBeat' },
        ],
        ['every tap exact', beats, { kind: 'clean', nextBpm: 105 }],
    ])('%s', (_, taps, expected) => {
        expect(adviseOn(judged(CLASSIC, taps))).toEqual(expected);
    });

    it('offers no tempo above 240', () => {
        const exact = (bpm) =>
            adviseOn({ ...CLASSIC, bpm, offsets: Array(32).fill(0), strayTimesMs: [] });
        expect([exact(238), exact(240)]).toEqual([
            { kind: 'clean', nextBpm: 240 },
            { kind: 'cleanAtTop' },
        ]);
    });
});

describe.each([
    CLASSIC,
    { patternId: 'shuffle', bpm: 80, bars: 8 },
    { patternId: 'gallop', bpm: 70, bars: 8 },
])('simulated players of $patternId', (setup) => {
    const RUNS = 300;
    const beats = scheduleBeats(setup).beatTimesMs;
    const perBar = PATTERNS[setup.patternId].beatsPerBar.length;
    const shareTold = (kinds, spreadMs, habit) => {
        const random = seededRandom(7);
        const advice = range(RUNS).map(() =>
            adviseOn(
                judged(
                    setup,
                    beats.map((timeMs, beat) => timeMs + habit(beat) + spreadMs * gaussian(random)),
                ),
            ),
        );
        return (
            advice.filter(
                ({ kind, position = 2 }) =>
                    kinds.includes(kind) && (kinds.length > 1 || position === 2),
            ).length / RUNS
        );
    };

    it.each([
        ['rushing', 20, () => -35],
        ['dragging', 20, () => 35],
        ['weakEarly', 15, (beat) => (beat % perBar === 2 ? -35 : 0)],
        ['weakLate', 15, (beat) => (beat % perBar === 2 ? 35 : 0)],
        ['creepingEarly', 15, (beat) => (-50 * beat) / beats.length],
        ['creepingLate', 15, (beat) => (50 * beat) / beats.length],
        ['uneven', 40, () => 0],
        ['clean', 8, () => 0],
        ['delay', 25, () => 190],
    ])('are told %s in at least 90%% of runs', (kind, spreadMs, habit) => {
        expect(shareTold([kind], spreadMs, habit)).toBeGreaterThanOrEqual(0.9);
    });

    it('who are centred, with a 20 ms spread, hear of a weak beat, a trend or a delay in at most 5%', () => {
        expect(
            shareTold(
                ['weakEarly', 'weakLate', 'creepingEarly', 'creepingLate', 'delay'],
                20,
                () => 0,
            ),
        ).toBeLessThanOrEqual(0.05);
    });
});
