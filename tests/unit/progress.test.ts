import { analysisOf } from '@/core/analysis/analysis';
import { PATTERN_IDS } from '@/core/patterns/patterns';
import { isLocked } from '@/core/pro/access';
import { habitsAfter } from '@/core/progress/lastingHabits';
import { daysEnding } from '@/core/progress/practice';
import { readQuickly } from '@/core/progress/quickReading';
import { EMPTY_SUMMARY, extendSummary } from '@/core/progress/summary';
import { CHECK_RUN, planPractice } from '@/core/progress/todaysPractice';
import { trendsOf } from '@/core/progress/trends';
import { scheduleBeats } from '@/core/schedule/schedule';
import { setupDurationMs } from '@/core/schedule/setup';
import { mean, range, sum } from '@/core/utils/numbers';

import { COURSES, LAST_DAY, practise } from '../../bench/support/pupils';
import {
    changingOutput,
    falseCures,
    IMPROVING,
    noteTrial,
    unchanging,
    verdictsOf,
    WORSENING,
} from '../../bench/support/pupilTrials';
import { pick, seededRandom } from '../../bench/support/random';
import { wandering } from '../../bench/support/taps';
import { judged, storedRun } from '../helpers/runs';

const countOf = (outcomes) => outcomes.filter(Boolean).length;

describe('a sample of the simulated pupils', () => {
    const told = (pupilOf) => {
        const random = seededRandom(7);
        return range(12).map(() => verdictsOf(pupilOf(random), COURSES.withCheck, random));
    };

    it.each([
        ['better', IMPROVING, 'worse'],
        ['worse', WORSENING, 'better'],
    ])('who get %s are told so', (verdict, pupil, opposite) => {
        const verdicts = told(() => pupil);
        expect(countOf(verdicts.map((both) => both.includes(verdict)))).toBeGreaterThanOrEqual(11);
        expect(verdicts.flat()).not.toContain(opposite);
    });

    it.each([
        ['do not change', unchanging],
        ['only change output and calibration', changingOutput],
    ])('who %s are told of no change', (_, pupilOf) => {
        const changes = told(pupilOf).map((both) => /better|worse/.test(both.join()));
        expect(countOf(changes)).toBeLessThanOrEqual(1);
    });

    it('with one note 10 ms off have it named within 8 runs, near its true size', () => {
        const random = seededRandom(7);
        const sizesMs = range(12).flatMap(() => noteTrial(-10, 15, random).firstMs ?? []);
        expect(sizesMs.length).toBeGreaterThanOrEqual(11);
        expect(Math.abs(mean(sizesMs) - 10)).toBeLessThan(2);
    });

    it('whose habits stay are seldom told that one has gone', () => {
        const random = seededRandom(7);
        expect(countOf(range(6).flatMap(() => falseCures(20, random)))).toBeLessThanOrEqual(6);
    });
});

/** One run a day up to the last day, newest first. */
const daily = (count, runOn) =>
    daysEnding(LAST_DAY, count)
        .map((day, at) => storedRun(at, { bars: 4, day, ...runOn(at) }))
        .reverse();

describe('the trend of drift', () => {
    const driftOf = (runs) => trendsOf(runs, LAST_DAY).drift;

    it.each([
        ['pattern', { patternId: 'waltz' }],
        ['click', { clickOn: 'bar' }],
        ['input', { input: 'midi' }],
        ['output', { routeId: 'picked:wired' }],
        ['calibration', { latencyMsUsed: 40 }],
    ])('does not read a change of %s as progress', (_, change) => {
        const runs = daily(30, (at) =>
            at < 15 ? { offsetMs: -50 } : { offsetMs: -10, ...change },
        );
        expect(driftOf(runs).verdict).toBe('same');
    });

    it('does not call a drift better for crossing to the other side', () => {
        expect(driftOf(daily(21, (at) => ({ offsetMs: 3 * (at - 10) }))).verdict).toBe('same');
    });

    it('gives no verdict against a calibration that holds the player’s lead', () => {
        const runs = daily(21, (at) => ({ offsetMs: 2 * at, isDriftRelative: true }));
        expect(driftOf(runs)).toEqual({ missingDays: 12 });
    });

    it('asks for as many days as then turn out to be enough', () => {
        const after = (days) => driftOf(daily(days, () => ({ offsetMs: -30 })));
        expect([3, 8, 12].map(after)).toMatchObject([
            { missingDays: 9 },
            { missingDays: 4 },
            { verdict: 'same' },
        ]);
    });

    it('does not call it the same when no pattern was kept long enough to tell', () => {
        const runs = practise(IMPROVING, COURSES.neverBack, seededRandom(7));
        expect(driftOf(runs).missingDays).toBeGreaterThan(0);
    });
});

it('reads a run quickly as the analysis does, and never one that was spoiled by delay', () => {
    const random = seededRandom(7);
    const played = (patternId, lateMs) => {
        const setup = { patternId, bpm: pick(random, [60, 90, 120]), bars: 4 };
        const timesMs = wandering(scheduleBeats(setup).beatTimesMs, random);
        return storedRun(
            0,
            judged(
                setup,
                timesMs.map((timeMs) => timeMs + lateMs),
            ),
        );
    };
    for (const patternId of PATTERN_IDS) {
        const run = played(patternId, -30);
        expect(readQuickly(run).driftMs).toBeCloseTo(analysisOf(run).tendency.driftMs, 0);
        for (const lateMs of [-200, 130, 190, 260, 380])
            expect([patternId, lateMs, readQuickly(played(patternId, lateMs))?.driftMs]).toEqual([
                patternId,
                lateMs,
                undefined,
            ]);
    }
});

it('says that doubled taps have gone only after a stretch without them', () => {
    const doubled = { strayTimesMs: range(16).map((beat) => beat * 600 + 60) };
    const goneAfter = (cleanRuns) => {
        const [run, ...earlier] = daily(7 + cleanRuns, (at) => (at < 7 ? doubled : {}));
        return habitsAfter(run, earlier).gone.map(({ kind }) => kind);
    };
    expect([1, 2, 3].map(goneAfter)).toEqual([[], [], ['doubled']]);
});

describe('today’s practice', () => {
    const planFor = (runs, hasPro = false) =>
        planPractice(runs, extendSummary(EMPTY_SUMMARY, runs).bests, hasPro);

    it('is the check and about five minutes of what is unlocked, whatever was played', () => {
        const random = seededRandom(7);
        for (const patternId of PATTERN_IDS) {
            const [bpm, offsetMs] = [pick(random, [40, 100, 240]), pick(random, [0, -30])];
            const { steps } = planFor(daily(5, () => ({ patternId, bpm, offsetMs })));
            const minutes =
                sum(steps.map((step) => setupDurationMs(step) + 3000 + 240_000 / step.bpm)) /
                60_000;
            expect(steps[0]).toEqual(CHECK_RUN);
            expect(steps.filter((step) => isLocked(step, false))).toEqual([]);
            expect(Math.abs(minutes - 5)).toBeLessThan(1);
        }
    });

    it('takes an odd meter for Pro, and goes one step past its best A', () => {
        const { steps, why } = planFor(
            daily(5, () => ({ patternId: '7-8', bpm: 90 })),
            true,
        );
        expect([why.kind, steps.at(-1)]).toMatchObject([
            'innerClock',
            { patternId: '7-8', bpm: 95 },
        ]);
    });

    it('keeps a slow player’s tempo, however many checks they play', () => {
        let runs = daily(4, () => ({ bpm: 60, offsetMs: -40 }));
        for (let day = 0; day < 12; day++) {
            const played = planFor(runs).steps.map((step, at) =>
                storedRun(at, {
                    ...step,
                    day: LAST_DAY,
                    offsetMs: step === CHECK_RUN ? -70 : -40,
                    routineId: 'today',
                }),
            );
            runs = [...played.reverse(), ...runs];
            expect(planFor(runs).steps[2].bpm).toBe(60);
        }
    });

    it('leaves out one’s own rhythm once Pro has lapsed', () => {
        const runs = daily(5, () => ({ patternId: '4/4:X,xx,x,x' }));
        const hasIt = (hasPro) =>
            planFor(runs, hasPro).steps.some(({ patternId }) => patternId === runs[0].patternId);
        expect([true, false].map(hasIt)).toEqual([true, false]);
    });

    it('does not sink in tempo when its own slower steps are all that is played', () => {
        let runs = daily(4, () => ({ patternId: 'waltz', bpm: 120, offsetMs: -40 }));
        for (let day = 0; day < 8; day++) {
            const played = planFor(runs).steps.map((step, at) =>
                storedRun(at, { ...step, day: LAST_DAY, offsetMs: -40, routineId: 'today' }),
            );
            runs = [...played.reverse(), ...runs];
        }
        expect(planFor(runs).steps[2].bpm).toBeGreaterThanOrEqual(100);
    });
});
