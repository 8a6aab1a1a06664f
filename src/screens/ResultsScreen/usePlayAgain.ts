import isEqual from 'fast-deep-equal';

import { asSounded } from '@/core/schedule/clickOptions';
import type { Run } from '@/core/runs/run';
import { setupOf, type RunSetup } from '@/core/schedule/setup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocks } from '@/hooks/useLocks';
import { usePreferences } from '@/hooks/useStores';

/** Plays the run again. With a change it is another run, so a challenge's shadow stays behind. */
export const usePlayAgain = (run: Run): ((change?: Partial<RunSetup>) => void) => {
    const navigation = useAppNavigation();
    const { unlessLocked } = useLocks();
    const home = usePreferences((state) => state.setup);
    const changeSetup = usePreferences((state) => state.changeSetup);
    const isHomeChoice =
        !run.challengeOfRunCode && !run.routineId && isEqual(asSounded(home), setupOf(run));

    return (change) =>
        unlessLocked(run, () => {
            // Home moves on with the player only if this run was Home's own choice.
            if (change && isHomeChoice) changeSetup(change);
            navigation.replace('Play', {
                setup: setupOf({ ...run, ...change }),
                shadowCode: change ? null : run.challengeOfRunCode,
            });
        });
};
