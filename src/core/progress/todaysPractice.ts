import isEqual from 'fast-deep-equal';

import { asChoice, isLocked } from '../pro/access';
import { PRACTICE_ID } from '../routines/routines';
import type { Run } from '../runs/run';
import { PHRASE_BARS } from '../schedule/clickOptions';
import {
    atTempo,
    BAR_LIMITS,
    hasOptions,
    setupDurationMs,
    setupOf,
    type RunSetup,
} from '../schedule/setup';
import { bestOf, groupsOf } from '../utils/groups';
import { clamp } from '../utils/numbers';
import { likeRunsOf, poolHabits, type PooledHabit } from './lastingHabits';
import { likenessOf } from './likeness';
import { firstStepOf, stepUpFrom } from './nextStep';
import { readQuickly } from './quickReading';
import { recordsByPattern, type BestRecords } from './records';

export interface PracticePlan {
    steps: RunSetup[];
    why: { kind: 'gentle' | 'innerClock' } | { kind: 'habit'; habit: PooledHabit; in: RunSetup };
}

/** It never changes, so that the weeks can be compared. */
export const CHECK_RUN: RunSetup = { patternId: 'classic', bpm: 100, bars: 8 };

/** A plan looks at this many runs, and pools the most played of their patterns. */
export const PLANNED_FROM_RUNS = 40;
const POOLED_PATTERNS = 3;
const FEWEST_RUNS = 3;
/** Four steps of this length follow the check. With count-ins and breaks that makes five minutes. */
const STEP_MS = 62_000;

const filled = (setup: RunSetup): RunSetup => {
    const phrases = Math.round(STEP_MS / setupDurationMs({ ...setup, bars: PHRASE_BARS }));
    return { ...setup, bars: clamp(phrases * PHRASE_BARS, PHRASE_BARS, BAR_LIMITS.max) };
};

const plain = (patternId: RunSetup['patternId'], bpm: number): RunSetup => ({
    patternId,
    bpm,
    bars: PHRASE_BARS,
});

const GENTLE_STEPS = [plain('classic', 80), plain('waltz', 90), plain('eighths', 60)];

/**
 * The tempo that the player chose last, or else the fastest that a plan has worked at since. Its slower
 * steps would pull the tempo down day by day, and the check would lift a slow player's.
 */
const usualSetupOf = (runs: readonly Run[]): RunSetup => {
    const chosen = runs.find(({ routineId }) => routineId !== PRACTICE_ID);
    const worked = runs.filter((run) => !isEqual(setupOf(run), CHECK_RUN));
    return plain(runs[0].patternId, (chosen ?? bestOf(worked, ({ bpm }) => bpm) ?? CHECK_RUN).bpm);
};

const workOn = (habit: PooledHabit | undefined, usual: RunSetup): RunSetup[] => {
    const slower = (byBpm: number): RunSetup => atTempo(usual, usual.bpm - byBpm);
    const sparser = firstStepOf(usual, ['sparser']).setup;
    if (!habit) return [usual, sparser, firstStepOf(usual, ['silent']).setup];
    return habit.kind === 'rushing' || habit.kind === 'dragging'
        ? [slower(10), usual, sparser]
        : [slower(20), slower(10), usual];
};

/** Just past the best A, in the day's pattern if that has one. With no A yet, the nearest to one. */
const stretchOf = (bests: BestRecords, hasPro: boolean, { patternId }: RunSetup): RunSetup => {
    const open = recordsByPattern(bests).filter((records) => !isLocked(asChoice(records), hasPro));
    const clean = open.flatMap((one) => (one.cleanBpm ? plain(one.patternId, one.cleanBpm) : []));
    const bestA =
        clean.find((one) => one.patternId === patternId) ?? bestOf(clean, ({ bpm }) => bpm);
    if (bestA) return stepUpFrom(bestA).setup;
    const records = open.flatMap((one) => one.records).filter(({ setup }) => !hasOptions(setup));
    return bestOf(records, ({ accuracyPct }) => accuracyPct)?.setup ?? CHECK_RUN;
};

/** About five minutes, from the player's own runs and only from what is unlocked. `runs` are newest first. */
export const planPractice = (
    runs: readonly Run[],
    bests: BestRecords,
    hasPro: boolean,
): PracticePlan => {
    const open = runs.slice(0, PLANNED_FROM_RUNS).filter((run) => !isLocked(asChoice(run), hasPro));
    const played = groupsOf(open, likenessOf)
        .sort((a, b) => b.length - a.length)
        .slice(0, POOLED_PATTERNS)
        .map((group) => ({
            usual: usualSetupOf(group),
            readings: likeRunsOf(group[0], group.slice(1)).flatMap((run) => readQuickly(run) ?? []),
        }))
        .filter(({ readings }) => readings.length >= FEWEST_RUNS)
        .map(({ usual, readings }) => ({ usual, habits: poolHabits(readings).lasting }));
    const planOf = (work: RunSetup[], why: PracticePlan['why']): PracticePlan => ({
        steps: [CHECK_RUN, ...[...work, stretchOf(bests, hasPro, work[0])].map(filled)],
        why,
    });
    if (played.length === 0) return planOf(GENTLE_STEPS, { kind: 'gentle' });

    // The one that has lasted the most runs, and of those the largest.
    const lasting = played
        .flatMap(({ usual, habits }) => habits.map((habit) => ({ habit, in: usual })))
        .sort(({ habit: a }, { habit: b }) => b.runCount - a.runCount || (b.ms ?? 0) - (a.ms ?? 0))
        .at(0);
    return planOf(
        workOn(lasting?.habit, lasting?.in ?? played[0].usual),
        lasting ? { kind: 'habit', ...lasting } : { kind: 'innerClock' },
    );
};
