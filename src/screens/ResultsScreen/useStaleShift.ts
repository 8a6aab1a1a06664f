import { useMemo } from 'react';

import { sharedShiftOf } from '@/core/analysis/staleness';
import { appliedProfile } from '@/core/calibration/latency';
import type { Run } from '@/core/runs/run';
import { useProfiles } from '@/hooks/useStores';

/** How far the runs on this run's output have moved together since it was calibrated, if they have. */
export const useStaleShift = (run: Run, earlierRuns: readonly Run[]): number | null => {
    const measuredAt = useProfiles(
        (state) => appliedProfile(state.items, run.routeId ?? '', run.input)?.measuredAt,
    );
    return useMemo(() => {
        const since = [run, ...earlierRuns].filter(
            ({ startedAt, input, isClickHeard }) =>
                input === run.input &&
                !isClickHeard &&
                measuredAt &&
                startedAt >= Date.parse(measuredAt),
        );
        return since.includes(run) ? sharedShiftOf(since) : null;
    }, [run, earlierRuns, measuredAt]);
};
