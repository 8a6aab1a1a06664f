import { useMemo } from 'react';

import { gapReturnMs } from '@/core/analysis/gaps';
import type { BeatSchedule } from '@/core/schedule/schedule';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import type { LiveRun } from '@/state/liveRun';

/** How far off the player came back, for a while after the click returns. Positive is late. */
export const useGapReturn = (live: LiveRun, schedule: BeatSchedule): number | null => {
    const comeback = useDeferredStore(live, (state) => state.comeback);
    return useMemo(
        () => comeback && gapReturnMs(schedule, comeback.matched, comeback.gap),
        [schedule, comeback],
    );
};
