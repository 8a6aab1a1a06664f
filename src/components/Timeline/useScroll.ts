import { useCallback, useRef } from 'react';
import { useAnimatedStyle, useFrameCallback, useSharedValue } from 'react-native-reanimated';

export interface Scroll {
    style: ReturnType<typeof useAnimatedStyle>;
    /** Tells the UI thread what time it is in the playback. */
    sync: (nowMs: number) => void;
}

/** Less than this is the wall clock's rounding, and following it would make the strip tremble. */
const RESYNC_MS = 2;

/** Moves the strip by one transform on the UI thread. It only draws: no score depends on it. */
export const useScroll = (playheadX: number, pixelsPerMs: number): Scroll => {
    // Date.now() is the one time base that the two threads are sure to share.
    const zeroAt = useSharedValue<number | null>(null);
    const sentZeroAt = useRef(0);
    const nowMs = useSharedValue<number | null>(null);

    // A new callback would be registered afresh on every render, and miss a frame each time.
    const onFrame = useCallback(() => {
        'worklet';
        const zero = zeroAt.get();
        if (zero !== null) nowMs.set(Date.now() - zero);
    }, [zeroAt, nowMs]);
    useFrameCallback(onFrame);

    return {
        style: useAnimatedStyle(() => ({
            opacity: nowMs.get() === null ? 0 : 1,
            transform: [{ translateX: playheadX - (nowMs.get() ?? 0) * pixelsPerMs }],
        })),
        sync: (timeMs) => {
            const zero = Date.now() - timeMs;
            if (Math.abs(zero - sentZeroAt.current) < RESYNC_MS) return;
            sentZeroAt.current = zero;
            zeroAt.set(zero);
        },
    };
};
