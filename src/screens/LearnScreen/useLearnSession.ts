import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { RunSetup } from '@/core/schedule/setup';
import { useSoundingScreen } from '@/hooks/useSoundingScreen';
import { useStores } from '@/hooks/useStores';
import { createLearnSession, type LearnSessionState } from '@/state/learnSession';

/** Starts as the screen opens, if it `canStart`, and follows the setup's tempo. */
export const useLearnSession = (setup: RunSetup, canStart: boolean): LearnSessionState => {
    const stores = useStores();
    const [store] = useState(() => createLearnSession(stores));
    const session = useStore(store);
    const { start, changeTempo, pause } = session;
    useSoundingScreen(canStart ? () => start(setup) : pause, pause);
    useEffect(() => changeTempo(setup.bpm), [changeTempo, setup.bpm]);
    return session;
};
