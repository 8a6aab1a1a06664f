import { useEffect, useState } from 'react';

import { dateOfDay, daysEnding } from '@/core/progress/practice';
import { TREND_RUNS } from '@/core/progress/trends';
import { COMPARED_DAYS } from '@/core/progress/weeks';
import type { Run } from '@/core/runs/run';
import { useProgress } from '@/hooks/useStores';
import type { RecentRuns } from '@/storage/runLog';

/** The newest runs: enough for the trends and the two weeks, and more as the list is scrolled. Null while loading. */
export const useHistory = (isWanted: boolean): { runs: Run[] | null; loadMore: () => void } => {
    const summary = useProgress((state) => state.summary);
    const today = useProgress((state) => state.today);
    const recent = useProgress((state) => state.recent);
    const [count, setCount] = useState(TREND_RUNS);
    const [history, setHistory] = useState<RecentRuns>();

    // A save or a delete changes the summary, which reloads the list.
    useEffect(() => {
        if (!isWanted) return;
        // Two days more, for runs whose date was set in another time zone.
        const [firstDay] = daysEnding(today, COMPARED_DAYS + 2);
        void recent(count, dateOfDay(firstDay).getTime()).then((read) => read && setHistory(read));
    }, [isWanted, count, summary, today, recent]);

    return {
        runs: isWanted ? (history?.runs ?? null) : null,
        loadMore: () => history?.hasMore && setCount(history.runs.length * 2),
    };
};
