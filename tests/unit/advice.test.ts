import { analysisOf } from '@/core/analysis/analysis';
import { range } from '@/core/utils/numbers';
import { PATTERN_IDS, patternOf } from '@/core/patterns/patterns';
import { scheduleBeats } from '@/core/schedule/schedule';

import { analysisOfTaps, simulate, WITH_HABITS, withoutHabit } from '../../bench/support/players';
import { seededRandom } from '../../bench/support/random';
import { driftingInGaps, wandering } from '../../bench/support/taps';
import { CLASSIC, storedRun } from '../helpers/runs';

const beats = scheduleBeats(CLASSIC).beatTimesMs;
const near = (value) => expect.closeTo(value, 0);

it.each([
    ['no taps', [], [{ kind: 'too-few' }]],
    ['one tap', [5], [{ kind: 'too-few' }]],
    [
        'all strays, steadily late',
        beats.map((timeMs) => timeMs + 190),
        [{ kind: 'delay', ms: 190 }],
    ],
    [
        'all strays, scattered',
        beats.map((timeMs, beat) => timeMs + 110 + ((beat * 137) % 380)),
        [{ kind: 'off-beat' }],
    ],
    ['a mashed pad', range(576).map((tap) => tap * 33), [{ kind: 'too-many' }]],
    [
        'eighths over quarters',
        beats.flatMap((timeMs) => [timeMs, timeMs + 300]),
        [{ kind: 'extra-taps', count: 32 }],
    ],
    ['half of the run', beats.slice(0, 16), [{ kind: 'skipping', count: 16, of: 32 }]],
    [
        '1% fast',
        beats.map((timeMs) => timeMs / 1.01),
        [{ kind: 'speeding', bpm: expect.closeTo(101, 1), ms: near(184) }],
    ],
    ['every tap exact', beats, [{ kind: 'clean' }]],
])('%s', (_, taps, findings) => {
    expect(analysisOfTaps(CLASSIC, taps).findings).toMatchObject(findings);
});

it('finds the last sixteenth 22 ms early over 768 beats', () => {
    const offsets = range(768).map((beat) => (beat % 12 === 11 ? -22 : 0));
    expect(
        analysisOf(storedRun(0, { patternId: 'gallop', bpm: 90, bars: 64, offsets })).findings,
    ).toMatchObject([{ kind: 'note-early', ms: near(22), note: { position: 11 } }]);
});

it('names no effect smaller than the clock’s error', () => {
    const kindsAt = (clockErrorMs) =>
        analysisOf(storedRun(0, { bars: 8, offsetMs: -12, clockErrorMs })).findings.map(
            ({ kind }) => kind,
        );
    expect([11, 13].map(kindsAt)).toEqual([['rushing'], ['clean']]);
});

it('praises a tight player who is early', () => {
    const { findings, praise, lean } = analysisOfTaps(
        CLASSIC,
        wandering(beats, seededRandom(1), 0.45, 7).map((timeMs) => timeMs - 25),
    );
    expect([findings[0].kind, praise.kind, lean]).toEqual(['rushing', 'tight', 'early']);
});

it('never calls a clean run rushing or dragging', () => {
    const random = seededRandom(2);
    const leans = range(300)
        .map((run) =>
            analysisOfTaps(
                CLASSIC,
                wandering(beats, random, 0.6, 8).map((timeMs) => timeMs + (run % 25) - 12),
            ),
        )
        .filter(({ findings }) => findings[0].kind === 'clean')
        .map(({ lean }) => lean);
    expect(leans.length).toBeGreaterThan(100);
    expect(leans.filter((lean) => lean !== 'centred' && lean !== 'unclear')).toEqual([]);
});

it('tells of a tempo of one’s own in the silent bars, and of nothing else', () => {
    const setup = { ...CLASSIC, silentBars: 2 };
    expect(
        analysisOfTaps(setup, driftingInGaps(scheduleBeats(setup), 1.05)).findings,
    ).toMatchObject([{ kind: 'speeding', isAlone: true, bpm: expect.closeTo(105, 1) }]);
});

describe('in every pattern, from 40 to 240 BPM', () => {
    const outcomes = (player) => {
        const random = seededRandom(14);
        const schedules = PATTERN_IDS.flatMap((patternId) =>
            [40, 70, 100, 160, 240].map((bpm) => scheduleBeats({ patternId, bpm, bars: 8 })),
        ).filter(player.fits ?? Boolean);
        const runs = range(330).map((run) => {
            const schedule = schedules[run % schedules.length];
            const findings = simulate(player, schedule.setup, random);
            return {
                isNamed: player.isNamed(findings, schedule),
                isOpposed: findings.some(({ kind }) => player.opposites.includes(kind)),
            };
        });
        const shareOf = (key) => runs.filter((run) => run[key]).length / runs.length;
        return { named: shareOf('isNamed'), opposed: shareOf('isOpposed') };
    };

    it.each(WITH_HABITS)(
        '$name: told so in 90% of runs, and the opposite in at most 1%',
        (player) => {
            const { named, opposed } = outcomes(player);
            expect(named).toBeGreaterThanOrEqual(0.9);
            expect(opposed).toBeLessThanOrEqual(0.01);
        },
    );

    it.each([
        [0.45, 0.05],
        [0.6, 0.1],
    ])(
        'with no habit and a correlation of %p, at most %p of runs are given one',
        (correlation, most) => {
            expect(outcomes(withoutHabit(correlation)).named).toBeLessThanOrEqual(most);
        },
    );
});

describe.each([
    CLASSIC,
    { patternId: 'shuffle', bpm: 80, bars: 8 },
    { patternId: 'gallop', bpm: 70, bars: 8 },
])('players of $patternId whose taps are independent', (setup) => {
    const RUNS = 300;
    const timesMs = scheduleBeats(setup).beatTimesMs;
    const perBar = patternOf(setup).notes.length;
    const shareTold = (kinds, spreadMs, habit) => {
        const random = seededRandom(7);
        const told = range(RUNS).map(
            () =>
                analysisOfTaps(
                    setup,
                    wandering(timesMs, random, 0, spreadMs).map(
                        (timeMs, beat) => timeMs + habit(beat),
                    ),
                ).findings[0],
        );
        return (
            told.filter(
                ({ kind, note = { position: 2 } }) =>
                    kinds.includes(kind) && (kinds.length > 1 || note.position === 2),
            ).length / RUNS
        );
    };

    it.each([
        ['rushing', 20, () => -35],
        ['dragging', 20, () => 35],
        ['note-early', 15, (beat) => (beat % perBar === 2 ? -35 : 0)],
        ['note-late', 15, (beat) => (beat % perBar === 2 ? 35 : 0)],
        ['speeding', 15, (beat) => (-50 * beat) / timesMs.length],
        ['slowing', 15, (beat) => (50 * beat) / timesMs.length],
        ['uneven', 40, () => 0],
        ['clean', 8, () => 0],
        ['delay', 25, () => 190],
    ])('are told %s first in at least 90%% of runs', (kind, spreadMs, habit) => {
        expect(shareTold([kind], spreadMs, habit)).toBeGreaterThanOrEqual(0.9);
    });

    it('and centred, with a 20 ms spread, hear of a weak beat, a trend or a delay in at most 5%', () => {
        expect(
            shareTold(['note-early', 'note-late', 'speeding', 'slowing', 'delay'], 20, () => 0),
        ).toBeLessThanOrEqual(0.05);
    });
});
