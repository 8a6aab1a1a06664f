import { useState } from 'react';
import { useStore } from 'zustand';

import { useSoundingScreen } from '@/hooks/useSoundingScreen';
import { useStores } from '@/hooks/useStores';
import { createRunSession, type RunSessionState, type SessionRequest } from '@/state/runSession';

/** Starts as the screen opens, if it `canStart`, and is silenced when the screen is left. */
export const useRunSession = (request: SessionRequest, canStart: boolean): RunSessionState => {
    const stores = useStores();
    const [store] = useState(() => createRunSession(stores, request));
    const session = useStore(store);
    const { start, pause } = session;
    useSoundingScreen(canStart ? start : pause, pause);
    return session;
};
