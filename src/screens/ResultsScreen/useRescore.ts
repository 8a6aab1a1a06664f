import { useState } from 'react';

import { calibrationOf } from '@/core/calibration/latency';
import { hidesLead } from '@/core/calibration/lead';
import { rescored, type Run } from '@/core/runs/run';
import { useOutput } from '@/hooks/useOutput';
import { useProfiles, useProgress } from '@/hooks/useStores';

export interface RescoreOffer {
    delayMs: number;
    /** Resolves to whether the run was replaced. */
    accept: () => Promise<boolean>;
}

/** Offers to score the run again, once its output's delay is no longer the one that it was played with. */
export const useRescore = (run: Run, onReplaced: (run: Run) => void): RescoreOffer | null => {
    const profiles = useProfiles((state) => state.items);
    const replace = useProgress((state) => state.replace);
    const { route, isPickedByHand } = useOutput();
    // The part of the latency that is the clock's own stays as it was.
    const [clockLatencyMs] = useState(
        () =>
            run.latencyMsUsed - (calibrationOf(profiles, run.routeId ?? route.id, run.input) ?? 0),
    );

    // An output that is picked by hand may have been picked wrongly for the run.
    const routeId = isPickedByHand ? route.id : (run.routeId ?? route.id);
    const delayMs = calibrationOf(profiles, routeId, run.input) ?? 0;
    const extraMs = clockLatencyMs + delayMs - run.latencyMsUsed;
    if (extraMs === 0 || run.isClickHeard) return null;

    const accept = async (): Promise<boolean> => {
        const again = {
            ...rescored(run, extraMs),
            routeId,
            isDriftRelative: hidesLead(profiles, routeId, run.input),
        };
        const isReplaced = await replace(again);
        if (isReplaced) onReplaced(again);
        return isReplaced;
    };
    return { delayMs, accept };
};
