import { useCallback, useRef, useState } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import type { Playback } from '@/services/playback';

const SYNC_MS = 50;
/** Less than this is the wall clock's rounding, and following it would make the picture tremble. */
const RESYNC_MS = 2;

/** The playback's time on the UI thread, each frame: −Infinity until it sounds. No score depends on it. */
export const useHeardTime = (playback: Playback | null): SharedValue<number> => {
    // Date.now() is the one time base that the two threads are sure to share.
    const [start] = useState(() => {
        const timeMs = playback?.now() ?? -Infinity;
        return { timeMs, zeroAt: Date.now() - timeMs };
    });
    const zeroAt = useSharedValue(start.zeroAt);
    const sentZeroAt = useRef(start.zeroAt);
    const nowMs = useSharedValue<number>(start.timeMs);

    usePlaybackTicks(playback, SYNC_MS, (timeMs) => {
        const zero = Date.now() - timeMs;
        if (Math.abs(zero - sentZeroAt.current) < RESYNC_MS) return;
        sentZeroAt.current = zero;
        zeroAt.set(zero);
    });

    // A new callback would be registered afresh on every render, and miss a frame each time.
    const onFrame = useCallback(() => {
        'worklet';
        nowMs.set(Date.now() - zeroAt.get());
    }, [zeroAt, nowMs]);
    useFrameCallback(onFrame);
    return nowMs;
};
