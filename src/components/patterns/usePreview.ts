import { useState } from 'react';

import { patternOf, type PatternId } from '@/core/patterns/patterns';
import { clicksOf, scheduleBeats } from '@/core/schedule/schedule';
import { usePlayback } from '@/hooks/usePlayback';

export interface Preview {
    playing: PatternId | null;
    /** The pattern whose sound did not start. */
    failed: PatternId | null;
    toggle: (patternId: PatternId) => void;
}

const PREVIEW_BARS = 2;

/** Plays a whole pattern, and at least two bars, with no count-in. */
export const usePreview = (bpm: number): Preview => {
    const { playback, start, stop } = usePlayback();
    const [latest, setLatest] = useState<PatternId | null>(null);
    const [failed, setFailed] = useState<PatternId | null>(null);
    const playing = playback && latest;

    const toggle = (patternId: PatternId): void => {
        if (patternId === playing) return stop();
        const bars = Math.max(PREVIEW_BARS, patternOf({ patternId }).bars);
        const schedule = scheduleBeats({ patternId, bpm, bars });
        setLatest(patternId);
        setFailed(null);
        start({
            clicks: clicksOf(schedule).filter(({ accent }) => accent !== 'countIn'),
            endMs: schedule.durationMs,
            onAbandon: (cause) => setFailed(cause === 'noAudio' ? patternId : null),
        });
    };
    return { playing, failed, toggle };
};
