import type { ReactElement } from 'react';

import { habitText } from '@/components/RunReport/habitText';
import { Typography } from '@/components/ui/Typography';
import { TOLD_FINDINGS } from '@/core/analysis/analysis';
import type { HabitName } from '@/core/progress/habitSeries';
import type { PooledHabits } from '@/core/progress/lastingHabits';
import type { Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';

/** What this run and the last ones like it show together. */
export const HabitsOverRuns = ({
    run,
    habits,
}: {
    run: Run;
    habits: PooledHabits;
}): ReactElement => {
    const i18n = useI18n();
    const listOf = (names: readonly HabitName[]): string =>
        names
            .slice(0, TOLD_FINDINGS)
            .map((habit) => habitText(i18n, run, habit))
            .join(' · ');
    return (
        <>
            {(['gone', 'back', 'lasting'] as const)
                .filter((way) => habits[way].length > 0)
                .map((way) => (
                    <Typography
                        key={way}
                        size="small"
                        tone={way === 'gone' ? 'perfect' : 'text'}
                        testID={`habit-${way}`}
                    >
                        {i18n.t(`lastRuns.${way}`, { habit: listOf(habits[way]) })}
                    </Typography>
                ))}
        </>
    );
};
