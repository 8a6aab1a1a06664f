import { useEffect, useState } from 'react';

import type { Run } from '@/core/runs/run';
import { useProgress, useStores } from '@/hooks/useStores';
import { runsWithLeadAdded, type LeadAddition } from '@/state/calibrations';

export interface RescoreOffer {
    waitingCount: number;
    doneCount: number;
    isBusy: boolean;
    didFail: boolean;
    accept: () => Promise<void>;
}

/** Offers to score again the runs that were made while their output's delay still lacked the lead. */
export const useRescoreOffer = (additions: readonly LeadAddition[]): RescoreOffer => {
    const stores = useStores();
    const replace = useProgress((state) => state.replace);
    const [runs, setRuns] = useState<Run[]>([]);
    const [doneCount, setDoneCount] = useState(0);
    const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
    useEffect(() => {
        void runsWithLeadAdded(stores, additions).then(setRuns);
    }, [stores, additions]);

    return {
        waitingCount: runs.length - doneCount,
        doneCount,
        isBusy: state === 'busy',
        didFail: state === 'failed',
        accept: async () => {
            setState('busy');
            for (const run of runs.slice(doneCount)) {
                if (!(await replace(run))) return setState('failed');
                setDoneCount((count) => count + 1);
            }
            setState('idle');
        },
    };
};
