import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { holdAudioSession } from '@/services/clock/audioSession';

/** Calls `open` as the screen opens and `pause` when it is left, and keeps other apps' sound paused in between. */
export const useSoundingScreen = (open: () => void, pause: () => void): void => {
    const openOnce = useEffectEvent(open);
    useFocusEffect(holdAudioSession);
    useEffect(() => openOnce(), []);
    useFocusEffect(useCallback(() => pause, [pause]));
};
