import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Playback, PlayRequest } from '@/services/playback';

import { useStores } from './useStores';

export interface PlaybackControl {
    /** Null while nothing plays. */
    playback: Playback | null;
    /** Replaces whatever this control was playing. */
    start: (request: Pick<PlayRequest, 'clicks' | 'endMs'> & Partial<PlayRequest>) => Playback;
    stop: () => void;
}

/** Sound that belongs to a screen: leaving the screen silences it. */
export const usePlayback = (): PlaybackControl => {
    const stores = useStores();
    const current = useRef<Playback | null>(null);
    const [playback, setPlayback] = useState<Playback | null>(null);

    const stop = useCallback(() => {
        current.current?.stop();
        current.current = null;
        setPlayback(null);
    }, []);

    const start = useCallback<PlaybackControl['start']>(
        (request) => {
            current.current?.stop();
            const started = stores.play({
                ...request,
                onEnd: () => {
                    stop();
                    request.onEnd?.();
                },
                onAbandon: (cause) => {
                    stop();
                    request.onAbandon?.(cause);
                },
            });
            current.current = started;
            setPlayback(started);
            return started;
        },
        [stores, stop],
    );

    useFocusEffect(useCallback(() => stop, [stop]));

    return { playback, start, stop };
};
