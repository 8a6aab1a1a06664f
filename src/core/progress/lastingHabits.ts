import isEqual from 'fast-deep-equal';

import { analysisOf, TOLD_FINDINGS } from '../analysis/analysis';
import { isHabit, isSameFinding, type Finding } from '../analysis/findings';
import type { Run } from '../runs/run';
import { habitSeriesOf, type HabitName, type HabitSeries, type ReadRun } from './habitSeries';
import { likenessOf } from './likeness';
import { daysBetween } from './practice';
import { hasGone, isBack, pool, showsHabit } from './pooling';

export interface PooledHabit extends HabitName {
    /** From all the runs. Left out for a habit that has no size. */
    ms?: number;
    runCount: number;
}

export interface PooledHabits {
    /** A single note first, since one run is least likely to show it, and then the larger. */
    lasting: PooledHabit[];
    gone: HabitName[];
    back: HabitName[];
}

export const POOLED_RUNS = 10;
const POOLED_DAYS = 28;
/** A note that stands out in fewer runs than this has mostly had the luck to, and would be called too large. */
const NOTE_RUNS = 6;
const BEYOND_LUCK_Z = 5;

/** The run, and the latest like it. `earlier` is newest first. */
export const likeRunsOf = (run: Run, earlier: readonly Run[]): Run[] => {
    const likeness = likenessOf(run);
    const isLike = (other: Run): boolean =>
        likenessOf(other) === likeness && daysBetween(other.day, run.day) < POOLED_DAYS;
    return [run, ...earlier.filter(isLike)].slice(0, POOLED_RUNS);
};

const lastingIn = (series: HabitSeries): PooledHabit[] => {
    const { habit, samples, hasSize } = series;
    if (!showsHabit(series, samples)) return [];
    const { size, z } = pool(series, samples);
    if (hasSize && habit.note && samples.length < NOTE_RUNS && z < BEYOND_LUCK_Z) return [];
    return [{ ...habit, ms: hasSize ? size : undefined, runCount: samples.length }];
};

/** What like runs show together. They are newest first. */
export const poolHabits = (runs: readonly ReadRun[]): PooledHabits => {
    const all = habitSeriesOf(runs);
    const [gone, back] = [all.filter(hasGone), all.filter(isBack)];
    return {
        lasting: all
            .filter((series) => !gone.includes(series) && !back.includes(series))
            .flatMap(lastingIn)
            .sort((a, b) => Number(!a.note) - Number(!b.note) || (b.ms ?? 0) - (a.ms ?? 0)),
        gone: gone.map(({ habit }) => habit),
        back: back.map(({ habit }) => habit),
    };
};

const OPPOSITES: Partial<Record<Finding['kind'], Finding['kind']>> = {
    rushing: 'dragging',
    dragging: 'rushing',
    'note-early': 'note-late',
    'note-late': 'note-early',
    speeding: 'slowing',
    slowing: 'speeding',
};

/** What Results adds from earlier runs: nothing after a spoiled run, and nothing that this run gainsays. */
export const habitsAfter = (run: Run, earlier: readonly Run[]): PooledHabits => {
    const { findings, reflectsPlayer, evenness } = analysisOf(run);
    const runs = reflectsPlayer && earlier.length > 0 ? likeRunsOf(run, earlier) : [];
    const { lasting, gone, back } = poolHabits(
        runs.flatMap((one) => {
            const { reading, ...analysis } = analysisOf(one);
            return analysis.reflectsPlayer ? { ...analysis, run: one, taps: reading.paced } : [];
        }),
    );
    const isFound = (kind: Finding['kind'] | undefined, { note }: HabitName): boolean =>
        findings.some(
            (one) => one.kind === kind && isEqual('note' in one && one.note, note ?? false),
        );
    const stands = (habit: HabitName): boolean =>
        habit.kind === 'uneven' ? evenness === 'uneven' : !isFound(OPPOSITES[habit.kind], habit);
    return {
        lasting: lasting.filter(stands),
        gone: gone.filter((habit) => !isFound(habit.kind, habit)),
        back: back.filter(stands),
    };
};

const TIP_RUNS = 3;
/** A habit that is down to this share of its size is yielding to its tip. */
const YIELDING_SHARE = 0.6;

/**
 * Whose turn it is among the tips for the run's first finding: 0 until that has been told in three of
 * the last six runs and is no smaller. From then on the count of all runs moves it along.
 */
export const tipTurnOf = (run: Run, earlier: readonly Run[], runCount: number): number => {
    const [finding] = analysisOf(run).findings;
    // Tapping through the silence has no other cure.
    if (!isHabit(finding) || finding.kind === 'stopping') return 0;
    const isUnhelped = (told: Finding): boolean =>
        isSameFinding(told, finding) &&
        !('ms' in told && 'ms' in finding && finding.ms <= YIELDING_SHARE * told.ms);
    const toldCount = earlier
        .slice(0, 2 * TIP_RUNS)
        .filter((one) => analysisOf(one).findings.slice(0, TOLD_FINDINGS).some(isUnhelped)).length;
    if (toldCount < TIP_RUNS) return 0;
    return toldCount < 2 * TIP_RUNS - 1 ? 1 : Math.max(1, Math.floor((runCount - 1) / TIP_RUNS));
};
