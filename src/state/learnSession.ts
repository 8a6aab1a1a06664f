import { createStore, type StoreApi } from 'zustand/vanilla';

import { TRUSTED_FROM_MS } from '@/core/audio/programme';
import { loopClicks, looped, resumeAtMs } from '@/core/schedule/loop';
import { scheduleBeats } from '@/core/schedule/schedule';
import type { RunSetup } from '@/core/schedule/setup';
import type { StopCause } from '@/services/playback';

import type { AppStores } from './appStores';
import { programmeOf, soundPathOf, type Attempt } from './attempt';
import { createLiveRun, type LiveRun } from './liveRun';
import { startTake } from './take';

/** One playback at one tempo. */
export interface Loop extends Attempt {
    id: number;
    /** Where it took over from another tempo. Undefined after a count-in. */
    startMs?: number;
}

export interface LearnSessionState {
    /** Null while nothing plays. */
    loop: Loop | null;
    cause: StopCause | 'timeUp' | null;
    /** Counts in, in place of whatever was playing. */
    start: (setup: RunSetup) => void;
    /** Goes on from the same place in the bar, with no count-in. */
    changeTempo: (bpm: number) => void;
    pause: () => void;
}

/** Ten minutes, less the longest lead-in, count-in and tail. */
const LONGEST_MS = 590_000;
/** A held button changes the tempo many times a second, and each change needs a new track. */
const CHANGE_EVERY_MS = 250;
/** The tracks in between hold little more than the slowest phrase, since a phone is slow to write ten minutes. */
const PASSING_MS = 45_000;

/** Plays a setup round and round and rates the taps, but saves nothing and counts no ad. */
export const createLearnSession = (stores: AppStores): StoreApi<LearnSessionState> =>
    createStore<LearnSessionState>((set, get) => {
        let loops = 0;
        let wantedBpm = 0;
        let changeTimer: ReturnType<typeof setTimeout> | undefined;

        const silence = (): void => {
            get().loop?.stop();
            clearTimeout(changeTimer);
            changeTimer = undefined;
        };
        const halt = (cause: LearnSessionState['cause']): void => {
            silence();
            set({ loop: null, cause });
        };

        const play = (setup: RunSetup, lengthMs: number, startMs?: number): void => {
            silence();
            const schedule = scheduleBeats(looped(setup, lengthMs));
            const ratedFromMs = startMs === undefined ? undefined : startMs + TRUSTED_FROM_MS;
            const live: LiveRun = createLiveRun(schedule, {
                waitsForPlayer: true,
                ratedFromMs,
                soundPath: () => soundPathOf(take),
            });
            const id = ++loops;
            // Before the take, which may fail at once.
            set({ cause: null });
            const take = startTake(stores, {
                ...programmeOf(schedule),
                clicks: loopClicks(schedule, startMs),
                startMs,
                onTap: live.tap,
                onTime: live.advance,
                onEnd: () => halt('timeUp'),
                onAbandon: halt,
            });
            if (get().cause === null)
                set({ loop: { ...take, id, startMs, setup, schedule, live } });
        };

        const takeOver = (isPassing: boolean): void => {
            const { loop } = get();
            if (!loop) return;
            const { setup, schedule, playback, startMs } = loop;
            const nowMs = playback.now();
            // What is heard is behind what has been sent to the output.
            const sentMs = nowMs === null ? startMs : nowMs + playback.latencyMs;
            const resumeMs =
                sentMs === undefined ? undefined : resumeAtMs(schedule, sentMs, wantedBpm);
            play(
                { ...setup, bpm: wantedBpm },
                isPassing ? Math.max(0, resumeMs ?? 0) + PASSING_MS : LONGEST_MS,
                resumeMs,
            );
            changeTimer = setTimeout(() => {
                changeTimer = undefined;
                const hasChanged = get().loop?.setup.bpm !== wantedBpm;
                if (hasChanged || isPassing) takeOver(hasChanged);
            }, CHANGE_EVERY_MS);
        };

        return {
            loop: null,
            cause: null,
            start: (setup) => {
                wantedBpm = setup.bpm;
                play(setup, LONGEST_MS);
            },
            changeTempo: (bpm) => {
                if (bpm === wantedBpm) return;
                wantedBpm = bpm;
                if (changeTimer === undefined) takeOver(false);
            },
            pause: () => halt(get().cause ?? 'paused'),
        };
    });
