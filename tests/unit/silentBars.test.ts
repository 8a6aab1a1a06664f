import { PATTERN_IDS } from '@/core/patterns/patterns';
import { scheduleBeats } from '@/core/schedule/schedule';
import { mean, range } from '@/core/utils/numbers';

import { anyGapSetup, isRight, playThroughGaps, tryGaps } from '../../bench/support/gapPlayers';
import { analysisOfTaps } from '../../bench/support/players';
import { seededRandom } from '../../bench/support/random';
import { wandering } from '../../bench/support/taps';
import { CLASSIC } from '../helpers/runs';

const TWO_SILENT = { ...CLASSIC, silentBars: 2 };

const play = (setup, tempoShares, rejoin = 'atOnce') =>
    playThroughGaps(scheduleBeats(setup), { tempoShares, rejoin }).timesMs;
const kindsOf = ({ findings }) => findings.map(({ kind }) => kind);
const returnsOf = ({ reading }) =>
    reading.gaps.map(({ returnMs }) => returnMs && Math.round(returnMs));
const shareOf = (outcomes) => mean(outcomes.map(Number));

describe.each(['atOnce', 'overABar', 'onTheDownbeat'])('a player who rejoins %s', (rejoin) => {
    it.each([
        [100, 16, 1.04, -208, 'speeding'],
        [100, 16, 0.96, 225, 'slowing'],
        [160, 8, 0.96, 141, 'slowing'],
        [100, 8, 1.04, -208, 'speeding'],
    ])(
        'at %i BPM over %i bars, at %p of the tempo alone, came back %i ms off',
        (bpm, bars, share, returnMs, kind) => {
            const setup = { ...TWO_SILENT, bpm, bars };
            const analysis = analysisOfTaps(setup, play(setup, [share], rejoin));
            expect(returnsOf(analysis)).toEqual(Array(bars / 4).fill(returnMs));
            expect(analysis.findings).toMatchObject([
                { kind, isAlone: true, bpm: expect.closeTo(bpm * share, 1) },
            ]);
            expect(analysis.lean).toBe('centred');
        },
    );
});

it.each([
    [200, 'delay'],
    [-50, 'rushing'],
])('names taps that are all %i ms off with three silent bars as %s', (offsetMs, kind) => {
    const setup = { ...CLASSIC, silentBars: 3 };
    const timesMs = scheduleBeats(setup).beatTimesMs.map((timeMs) => timeMs + offsetMs);
    const exact = analysisOfTaps(setup, timesMs);
    expect([exact.findings, returnsOf(exact)]).toEqual([
        [{ kind, ms: Math.abs(offsetMs) }],
        [offsetMs, offsetMs],
    ]);
    const random = seededRandom(3);
    const told = range(100).map(() => kindsOf(analysisOfTaps(setup, wandering(timesMs, random))));
    expect(shareOf(told.map((kinds) => kinds.includes(kind)))).toBeGreaterThanOrEqual(0.9);
});

it('tells a delay from the drift that follows it in the gaps', () => {
    const timesMs = play(TWO_SILENT, [1.04]).map((timeMs) => timeMs + 250);
    const analysis = analysisOfTaps(TWO_SILENT, timesMs);
    expect([kindsOf(analysis), returnsOf(analysis)]).toEqual([
        ['delay', 'speeding'],
        [42, 42],
    ]);
});

it.each([0, 2])(
    'asks one who taps %i notes of each gap to keep tapping, and gives no figure',
    (count) => {
        const timesMs = scheduleBeats(TWO_SILENT).beatTimesMs.flatMap((timeMs, beat) =>
            beat % 16 < 8 + count ? timeMs - (beat % 16 === 9 ? 50 : 0) : [],
        );
        const analysis = analysisOfTaps(TWO_SILENT, timesMs);
        expect([kindsOf(analysis), returnsOf(analysis), analysis.innerClock]).toEqual([
            ['stopping'],
            [null, null],
            null,
        ]);
    },
);

it('does not blame the gaps for a player who gave up altogether', () => {
    const setup = { ...TWO_SILENT, bars: 16 };
    expect(kindsOf(analysisOfTaps(setup, scheduleBeats(setup).beatTimesMs.slice(0, 16)))).toEqual([
        'skipping',
    ]);
});

it('says that the tempo was not held where one gap is fast and another slow', () => {
    const timesMs = play(TWO_SILENT, [1.04, 0.96]);
    expect(analysisOfTaps(TWO_SILENT, timesMs).findings).toMatchObject([
        { kind: 'wavering', range: [96, 104] },
    ]);
    const random = seededRandom(4);
    const told = range(100).map(() =>
        kindsOf(analysisOfTaps(TWO_SILENT, wandering(timesMs, random))),
    );
    expect(shareOf(told.map((kinds) => kinds.includes('wavering')))).toBeGreaterThanOrEqual(0.95);
});

it('keeps its place through a late start, a skip and a bounce in the gap', () => {
    const timesMs = play(TWO_SILENT, [1.04]);
    const rough = [...timesMs.filter((_, tap) => tap > 1 && tap !== 11), timesMs[13] + 45];
    expect(returnsOf(analysisOfTaps(TWO_SILENT, rough))).toEqual([-208, -208]);
});

it('asks nothing of a player whose silent bars have no notes', () => {
    const setup = { patternId: '4/4:X,x,x,x|-,-,-,-', bpm: 100, bars: 8, silentBars: 1 };
    const analysis = analysisOfTaps(setup, scheduleBeats(setup).beatTimesMs);
    expect([kindsOf(analysis), analysis.reading.gaps.map(({ outcome }) => outcome)]).toEqual([
        ['clean'],
        ['sparse', 'sparse'],
    ]);
});

it('gives the true return in Play and on Results, over every pattern, tempo, length and drift', () => {
    const random = seededRandom(22);
    const trials = range(630).map((run) =>
        tryGaps(
            anyGapSetup(PATTERN_IDS[run % PATTERN_IDS.length], random),
            ['atOnce', 'overABar'],
            random,
        ),
    );
    const gaps = trials.flatMap((trial) => trial.gaps);
    const [near, far] = [true, false].map((isNear) => gaps.filter((gap) => gap.isNear === isNear));
    expect(gaps.filter(({ playMs, resultsMs }) => playMs !== resultsMs)).toEqual([]);
    expect(shareOf(near.map((gap) => isRight(gap.resultsMs, gap)))).toBeGreaterThanOrEqual(0.99);
    expect(shareOf(far.map((gap) => isRight(gap.resultsMs, gap)))).toBeGreaterThanOrEqual(0.95);
    expect(shareOf(trials.map(({ isMisled }) => isMisled))).toBeLessThanOrEqual(0.01);
});
