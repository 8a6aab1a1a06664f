import { useEffect, useState } from 'react';

import type { Run } from '@/core/runs/run';
import { useProgress } from '@/hooks/useStores';

/** Results looks this far back, so that a long history does not slow it. */
const SEARCHED_RUNS = 200;

/** The runs before this one, newest first. Empty while they load. */
export const useEarlierRuns = ({ id, startedAt }: Run): Run[] => {
    const recent = useProgress((state) => state.recent);
    const [runs, setRuns] = useState<Run[]>([]);
    useEffect(() => {
        void recent(SEARCHED_RUNS, Infinity).then((read) =>
            setRuns(read?.runs.filter((run) => run.id !== id && run.startedAt <= startedAt) ?? []),
        );
    }, [recent, id, startedAt]);
    return runs;
};
