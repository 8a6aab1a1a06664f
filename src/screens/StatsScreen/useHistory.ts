import { useEffect, useState } from 'react';

import { dateOfDay, daysEnding } from '@/core/progress/practice';
import { TREND_RUNS } from '@/core/progress/trends';
import { COMPARED_DAYS } from '@/core/progress/weeks';
import type { Run } from '@/core/runs/run';
import { useProgress } from '@/hooks/useStores';
import type { RecentRuns } from '@/storage/runLog';

interface History {
    /** Enough of the newest runs for the trends and the two weeks. Null while loading. */
    recentRuns: Run[] | null;
    /** Those, and more as the list is scrolled. No figure depends on how far that is. */
    runs: Run[] | null;
    loadMore: () => void;
}

export const useHistory = (isWanted: boolean): History => {
    const summary = useProgress((state) => state.summary);
    const today = useProgress((state) => state.today);
    const recent = useProgress((state) => state.recent);
    const [count, setCount] = useState(0);
    const [newest, setNewest] = useState<RecentRuns>();
    const [longer, setLonger] = useState<RecentRuns>();
    const history = longer ?? newest;

    // A save or a delete changes the summary, which reloads both.
    useEffect(() => {
        if (!isWanted) return;
        // Two days more, for runs whose date was set in another time zone.
        const [firstDay] = daysEnding(today, COMPARED_DAYS + 2);
        void recent(TREND_RUNS, dateOfDay(firstDay).getTime()).then(
            (read) => read && setNewest(read),
        );
    }, [isWanted, summary, today, recent]);
    useEffect(() => {
        if (count > 0) void recent(count, Infinity).then((read) => read && setLonger(read));
    }, [count, summary, recent]);

    return {
        recentRuns: isWanted ? (newest?.runs ?? null) : null,
        runs: isWanted ? (history?.runs ?? null) : null,
        loadMore: () => history?.hasMore && setCount(history.runs.length * 2),
    };
};
