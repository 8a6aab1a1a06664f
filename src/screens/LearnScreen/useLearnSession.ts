import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { RunSetup } from '@/core/schedule/setup';
import { useStores } from '@/hooks/useStores';
import { holdAudioSession } from '@/services/clock/audioSession';
import { createLearnSession, type LearnSessionState } from '@/state/learnSession';

/** Starts as the screen opens, if it `canStart`, and follows the setup's tempo. */
export const useLearnSession = (setup: RunSetup, canStart: boolean): LearnSessionState => {
    const stores = useStores();
    const [store] = useState(() => createLearnSession(stores));
    const session = useStore(store);
    const { start, changeTempo, pause } = session;
    const open = useEffectEvent(() => (canStart ? start(setup) : pause()));
    useFocusEffect(holdAudioSession);
    useEffect(() => open(), []);
    useFocusEffect(useCallback(() => pause, [pause]));
    useEffect(() => changeTempo(setup.bpm), [changeTempo, setup.bpm]);
    return session;
};
