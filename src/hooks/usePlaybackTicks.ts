import { useEffect, useEffectEvent } from 'react';

import type { HeardTime } from '@/core/utils/time';
import type { Playback } from '@/services/playback';

/** Calls back with the playback's time at intervals, from when its sound has begun. */
export const usePlaybackTicks = (
    playback: Playback | null,
    intervalMs: number,
    onTick: (nowMs: HeardTime) => void,
): void => {
    const tick = useEffectEvent(onTick);
    useEffect(() => {
        if (!playback) return;
        const timer = setInterval(() => {
            const nowMs = playback.now();
            if (nowMs !== null) tick(nowMs);
        }, intervalMs);
        return () => clearInterval(timer);
    }, [playback, intervalMs]);
};
