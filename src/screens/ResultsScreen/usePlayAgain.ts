import isEqual from 'fast-deep-equal';

import { asSounded } from '@/core/schedule/clickOptions';
import type { Run } from '@/core/runs/run';
import { setupOf, type RunSetup } from '@/core/schedule/setup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocks } from '@/hooks/useLocks';
import { usePreferences } from '@/hooks/useStores';

/** Plays the run again. In another setup it is another run, so a challenge's shadow stays behind. */
export const usePlayAgain = (run: Run): ((other?: RunSetup) => void) => {
    const navigation = useAppNavigation();
    const { unlessLocked } = useLocks();
    const home = usePreferences((state) => state.setup);
    const changeSetup = usePreferences((state) => state.changeSetup);
    const isHomeChoice =
        !run.challengeOfRunCode && !run.routineId && isEqual(asSounded(home), setupOf(run));

    return (other) =>
        unlessLocked(run, () => {
            // Home moves on with the player only if this run was Home's own choice.
            if (other && isHomeChoice)
                changeSetup({
                    bpm: other.bpm,
                    clickOn: other.clickOn,
                    silentBars: other.silentBars,
                });
            navigation.replace('Play', {
                setup: setupOf(other ?? run),
                shadowCode: other ? null : run.challengeOfRunCode,
            });
        });
};
