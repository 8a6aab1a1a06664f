import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { asChoice, type Lockable } from '@/core/pro/access';
import { asSounded } from '@/core/schedule/clickOptions';
import { atTempo, type RunSetup } from '@/core/schedule/setup';
import { usePreferences } from '@/hooks/useStores';

interface LoopedSetup {
    setup: RunSetup;
    lock: Lockable;
    /** Left out where the tempo is Home's. */
    nudgeTempo?: (byBpm: number) => void;
}

/** Home's setup, whose tempo then follows. One from a challenge or a routine leaves Home's choices alone. */
export const useLoopedSetup = (given: RunSetup | undefined): LoopedSetup => {
    const home = usePreferences((state) => state.setup);
    const [own, setOwn] = useState(given && !isEqual(given, asSounded(home)) ? given : null);
    if (!own) return { setup: home, lock: given ?? asChoice(home) };
    return {
        setup: own,
        lock: own,
        nudgeTempo: (byBpm) => setOwn((was) => was && atTempo(was, was.bpm + byBpm)),
    };
};
