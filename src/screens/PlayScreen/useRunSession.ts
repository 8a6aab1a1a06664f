import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { holdAudioSession } from '@/services/clock/audioSession';
import { createRunSession, type RunSessionState, type SessionRequest } from '@/state/runSession';

/** Starts as the screen opens, if it `canStart`, and is silenced when the screen is left. */
export const useRunSession = (request: SessionRequest, canStart: boolean): RunSessionState => {
    const stores = useStores();
    const [store] = useState(() => createRunSession(stores, request));
    const session = useStore(store);
    const { start, pause } = session;
    const open = useEffectEvent(canStart ? start : pause);
    useFocusEffect(holdAudioSession);
    useEffect(() => open(), []);
    useFocusEffect(useCallback(() => pause, [pause]));
    return session;
};
