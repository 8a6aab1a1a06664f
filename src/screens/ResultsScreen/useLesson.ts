import { useMemo } from 'react';

import { analysisOf } from '@/core/analysis/analysis';
import { isHabit, type Habit } from '@/core/analysis/findings';
import { habitsAfter, tipTurnOf, type PooledHabits } from '@/core/progress/lastingHabits';
import { nextStepAfter, type NextStep } from '@/core/progress/nextStep';
import { practiceOn } from '@/core/progress/practice';
import type { Run } from '@/core/runs/run';
import { useProgress } from '@/hooks/useStores';

interface Lesson {
    habits: PooledHabits;
    /** The run's first finding, if its usual tip has been given often and has not helped. */
    stubborn: Habit | undefined;
    step: NextStep;
}

/** What the run teaches in the light of the earlier ones, which are newest first. */
export const useLesson = (run: Run, earlierRuns: readonly Run[]): Lesson => {
    const practice = useProgress((state) => state.summary.practice);
    return useMemo(() => {
        const analysis = analysisOf(run);
        const [finding] = analysis.findings;
        const habits = habitsAfter(run, earlierRuns);
        const turn = tipTurnOf(run, earlierRuns, practiceOn(practice).runs);
        const toWorkOn = isHabit(finding) ? finding : (habits.lasting.at(0) ?? finding);
        return {
            habits,
            stubborn: turn > 0 && isHabit(finding) ? finding : undefined,
            step: nextStepAfter(run, analysis, toWorkOn, turn),
        };
    }, [run, earlierRuns, practice]);
};
