import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PatternId } from '@/core/patterns/patterns';
import { looped } from '@/core/schedule/loop';
import { clicksOf, scheduleBeats } from '@/core/schedule/schedule';
import { usePlayback } from '@/hooks/usePlayback';

export interface RhythmLoop {
    status: 'off' | 'on' | 'noAudio';
    toggle: () => void;
}

/** Each edit needs a new track, so a track is short, and another follows it. */
const TRACK_MS = 60_000;
/** A held tempo button, or two presses for an accent, make one new track. */
const SETTLE_MS = 200;
/** A track's first moments can be faded in. */
const LEAD_MS = 30;

/** Plays the rhythm round and round, and takes up each edit at the same place. Null is silence. */
export const useRhythmLoop = (patternId: PatternId | null, bpm: number): RhythmLoop => {
    const { playback, start, stop } = usePlayback();
    const [status, setStatus] = useState<RhythmLoop['status']>('off');
    const playingBpm = useRef(bpm);

    const playFrom = (fromMs?: number): void => {
        if (patternId === null) return stop();
        const schedule = scheduleBeats(looped({ patternId, bpm, bars: 1 }, TRACK_MS));
        const startMs =
            fromMs === undefined ? undefined : fromMs % (schedule.pattern.bars * schedule.barMs);
        playingBpm.current = bpm;
        start({
            clicks: clicksOf(schedule).filter(({ timeMs }) => timeMs >= Math.max(0, startMs ?? 0)),
            startMs,
            endMs: schedule.durationMs - LEAD_MS,
            onEnd: () => playFrom(-LEAD_MS),
            onAbandon: (cause) => setStatus(cause === 'noAudio' ? cause : 'off'),
        });
    };

    const takeUpEdit = useEffectEvent(() => {
        if (status !== 'on') return;
        const nowMs = playback?.now() ?? null;
        playFrom(nowMs === null ? undefined : (nowMs * playingBpm.current) / bpm);
    });
    useEffect(() => {
        const timer = setTimeout(() => takeUpEdit(), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [patternId, bpm]);
    useFocusEffect(useCallback(() => () => setStatus('off'), []));

    return {
        status,
        toggle: () => {
            setStatus(status === 'on' ? 'off' : 'on');
            if (status === 'on') stop();
            else playFrom();
        },
    };
};
