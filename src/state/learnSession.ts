import { createStore, type StoreApi } from 'zustand/vanilla';

import { PHRASE_BARS } from '@/core/schedule/clickOptions';
import { scheduleBeats } from '@/core/schedule/schedule';
import { setupDurationMs, type RunSetup } from '@/core/schedule/setup';
import type { StopCause } from '@/services/playback';

import type { AppStores } from './appStores';
import { programmeOf, type Attempt } from './attempt';
import { createLiveRun } from './liveRun';
import { startTake } from './take';

/** One play-through, from its count-in. */
export interface Loop extends Attempt {
    id: number;
}

export interface LearnSessionState {
    /** Null while nothing plays. */
    loop: Loop | null;
    cause: StopCause | 'timeUp' | null;
    /** Counts in, in place of whatever was playing. */
    start: (setup: RunSetup) => void;
    pause: () => void;
}

/** Ten minutes, less the longest lead-in, count-in and tail. */
const LONGEST_MS = 590_000;

/** Whole phrases of the setup, for as long as Learn may play. */
const looped = (setup: RunSetup): RunSetup => ({
    ...setup,
    bars: PHRASE_BARS * Math.floor(LONGEST_MS / setupDurationMs({ ...setup, bars: PHRASE_BARS })),
});

/** Plays a setup round and round and rates the taps, but saves nothing and counts no ad. */
export const createLearnSession = (stores: AppStores): StoreApi<LearnSessionState> =>
    createStore<LearnSessionState>((set, get) => {
        let loops = 0;
        const halt = (cause: LearnSessionState['cause']): void => set({ loop: null, cause });
        return {
            loop: null,
            cause: null,
            start: (setup) => {
                get().loop?.stop();
                const schedule = scheduleBeats(looped(setup));
                const live = createLiveRun(schedule, { waitsForPlayer: true });
                const take = startTake(stores, {
                    ...programmeOf(schedule),
                    onTap: live.tap,
                    onTime: live.advance,
                    onEnd: () => halt('timeUp'),
                    onAbandon: halt,
                });
                set({ loop: { ...take, id: ++loops, setup, schedule, live }, cause: null });
            },
            pause: () => {
                get().loop?.stop();
                halt(get().cause ?? 'paused');
            },
        };
    });
