import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { RunSetup } from '@/core/schedule/setup';
import { useStores } from '@/hooks/useStores';
import { holdAudioSession } from '@/services/clock/audioSession';
import { createLearnSession, type LearnSessionState } from '@/state/learnSession';

/** A held button changes the tempo many times a second. */
const SETTLE_MS = 400;

/** Starts as the screen opens, if it `canStart`, and again once a new tempo has settled. */
export const useLearnSession = (setup: RunSetup, canStart: boolean): LearnSessionState => {
    const stores = useStores();
    const [store] = useState(() => createLearnSession(stores));
    const session = useStore(store);
    const { loop, start, pause } = session;
    const open = useEffectEvent(() => (canStart ? start(setup) : pause()));
    useFocusEffect(holdAudioSession);
    useEffect(() => open(), []);
    useFocusEffect(useCallback(() => pause, [pause]));

    const newBpm = loop && loop.setup.bpm !== setup.bpm ? setup.bpm : null;
    useEffect(() => {
        if (newBpm === null) return;
        const timer = setTimeout(() => open(), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [newBpm]);
    return session;
};
