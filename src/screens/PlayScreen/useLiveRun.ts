import { useEffect, useEffectEvent, useState } from 'react';

import type { RunSetup } from '@/core/setup';
import { localDay } from '@/core/progress/practice';
import type { Run } from '@/core/run';
import { setupOf } from '@/core/setup';
import { scheduleBeats, type BeatSchedule } from '@/core/schedule';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import type { Playback, StopCause } from '@/services/playback';
import { createLiveRun, programmeOf, type LiveRun } from '@/state/liveRun';

export type PlayedRun = Omit<Run, 'id' | 'routineId' | 'challengeOfRunCode'>;

export interface RunOutcomes {
    onFinish: (played: PlayedRun) => void;
    onAbandon: (cause: StopCause) => void;
}

const ADVANCE_MS = 15;

/** Plays one run, from when the component mounts until it ends or the component goes. */
export const useLiveRun = (
    setup: RunSetup,
    outcomes: RunOutcomes,
): { schedule: BeatSchedule; live: LiveRun; playback: Playback | null } => {
    const [schedule] = useState(() => scheduleBeats(setup));
    const [live] = useState(() => createLiveRun(schedule));
    const { playback, start } = usePlayback();

    const onAbandon = useEffectEvent(outcomes.onAbandon);
    const onEnd = useEffectEvent((startedAt: number, latencyMsUsed: number) =>
        outcomes.onFinish({
            ...setupOf(setup),
            ...live.getState().matched,
            startedAt,
            day: localDay(startedAt),
            latencyMsUsed,
        }),
    );

    useEffect(() => {
        const startedAt = Date.now();
        const started: Playback = start({
            ...programmeOf(schedule),
            onEnd: () => onEnd(startedAt, started.latencyMs),
            onAbandon: (cause) => onAbandon(cause),
        });
    }, [schedule, start]);

    usePlaybackTicks(playback, ADVANCE_MS, live.advance);

    return { schedule, live, playback };
};
