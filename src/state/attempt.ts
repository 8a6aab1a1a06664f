import type { Programme } from '@/core/audio/programme';
import { CALIBRATION_LIMITS } from '@/core/calibration/tapAlong';
import { hidesLead } from '@/core/calibration/lead';
import { localDay } from '@/core/progress/practice';
import type { Run } from '@/core/runs/run';
import { isSilentBar } from '@/core/schedule/clickOptions';
import { clicksOf, scheduleBeats, type BeatSchedule } from '@/core/schedule/schedule';
import { matchTaps, scoredSpan } from '@/core/scoring/judge';
import { MATCH_WINDOW_MS } from '@/core/scoring/ratings';
import type { RunSetup } from '@/core/schedule/setup';
import type { HeardTime } from '@/core/utils/time';
import type { StopCause } from '@/services/playback';

import type { AppStores } from './appStores';
import { createLiveRun, type LiveRun } from './liveRun';
import { startTake, type Take } from './take';

/** One play-through of a setup, from its count-in until it ends or is stopped. */
export interface Attempt extends Take {
    setup: RunSetup;
    schedule: BeatSchedule;
    live: LiveRun;
}

export interface AttemptRequest extends Pick<Run, 'routineId' | 'challengeOfRunCode'> {
    setup: RunSetup;
    onEnd: (run: Run) => void;
    onAbandon: (cause: StopCause) => void;
}

/** A tap made in time can reach a busy app this much later. */
const DELIVERY_GRACE_MS = 250;
/** A run that ends in silence stays this long after its closing click, so that the last return can be read. */
const LAST_RETURN_MS = 2500;

/** The run listens on for a last tap made on an uncalibrated output, so that it can be scored again. */
export const programmeOf = (schedule: BeatSchedule): Programme => {
    const clicks = clicksOf(schedule);
    const lastMs = Math.max(
        schedule.beatTimesMs[schedule.beatTimesMs.length - 1],
        clicks[clicks.length - 1].timeMs,
    );
    const lastTapMs = Math.max(
        scoredSpan(schedule).untilMs,
        lastMs + CALIBRATION_LIMITS.max + MATCH_WINDOW_MS,
    );
    const heldMs = isSilentBar(schedule.setup, schedule.bars - 1) ? lastMs + LAST_RETURN_MS : 0;
    return {
        clicks,
        scoredTimesMs: schedule.beatTimesMs,
        measuredFromMs: 0,
        endMs: Math.max(lastTapMs + DELIVERY_GRACE_MS, heldMs),
    };
};

export const soundPathOf = (take: Take): Pick<Run, 'isClickHeard' | 'latencyMsUsed'> => {
    const isClickHeard = take.isClickHeard();
    return { isClickHeard, latencyMsUsed: isClickHeard ? 0 : take.playback.latencyMs };
};

/** Starts the sound. This is the one place where a `Run` is made. */
export const startAttempt = (
    stores: AppStores,
    { setup, onEnd, onAbandon, ...origin }: AttemptRequest,
): Attempt => {
    const schedule = scheduleBeats(setup);
    const live: LiveRun = createLiveRun(schedule, { soundPath: () => soundPathOf(take) });
    const startedAt = Date.now();

    const finish = (timesMs: HeardTime[]): void => {
        // Read now, since iOS names the output rightly only while it plays. A change abandons a run.
        const route = stores.currentRoute();
        const soundPath = soundPathOf(take);
        onEnd({
            ...schedule.setup,
            ...matchTaps(schedule, timesMs),
            ...origin,
            id: stores.services.newId(),
            startedAt,
            day: localDay(startedAt),
            input: take.input,
            ...soundPath,
            clockErrorMs: take.playback.clockErrorMs(),
            routeId: route.id,
            isDriftRelative:
                !soundPath.isClickHeard &&
                hidesLead(stores.profiles.getState().items, route.id, take.input),
        });
    };
    const take = startTake(stores, {
        ...programmeOf(schedule),
        onTap: live.tap,
        onTime: live.advance,
        onEnd: finish,
        onAbandon,
    });
    return { ...take, setup: schedule.setup, schedule, live };
};
