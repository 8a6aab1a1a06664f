import { createStore, type StoreApi } from 'zustand/vanilla';

import { BREAK_SECONDS } from '@/core/routines/routines';
import type { Run } from '@/core/runs/run';
import type { RunSetup } from '@/core/schedule/setup';
import { watchSurroundings, type StopCause } from '@/services/playback';

import type { AppStores } from './appStores';
import { startAttempt, type Attempt } from './attempt';
import type { FinishedRun } from './progress';

export interface SessionRequest extends Pick<Run, 'routineId' | 'challengeOfRunCode'> {
    /** One for a single run. */
    steps: readonly RunSetup[];
}

export type Stage =
    | { name: 'ready' }
    | { name: 'break'; secondsLeft: number }
    /** Paused in a break. */
    | { name: 'resting' }
    | { name: 'playing'; attempt: Attempt }
    | { name: 'stopped'; cause: StopCause }
    | { name: 'finished'; last: FinishedRun };

type AfterSave = 'break' | 'resting' | 'finished';

export interface RunSessionState {
    stage: Stage;
    /** The finished steps. */
    runs: Run[];
    /** Plays the first step that is not finished. */
    start: () => void;
    /** Silences it, and abandons the step in progress. */
    pause: () => void;
    /** The same, and finishes with the steps played so far. There has to be one. */
    end: () => void;
}

/** A single run, a challenge or a routine: plays each step, saves it, and counts it towards an ad. */
export const createRunSession = (
    stores: AppStores,
    { steps, ...origin }: SessionRequest,
): StoreApi<RunSessionState> =>
    createStore<RunSessionState>((set, get) => {
        let last: FinishedRun | undefined;
        /** While a step is being saved, what the player has asked to follow it. */
        let afterSave: AfterSave | null = null;
        let endBreak = (): void => undefined;

        const stop = (cause: StopCause): void => {
            endBreak();
            set({ stage: { name: 'stopped', cause } });
        };

        const takeBreak = (runs: Run[]): void => {
            let secondsLeft = BREAK_SECONDS;
            const timer = setInterval(() => {
                if (--secondsLeft === 0) get().start();
                else set({ stage: { name: 'break', secondsLeft } });
            }, 1000);
            // The next step would else play with the last output's calibration and sound check, or unseen.
            const surroundings = watchSurroundings(stores.services.routes, (cause) => {
                stores.output.getState().refresh();
                stop(cause);
            });
            endBreak = () => {
                endBreak = () => undefined;
                clearInterval(timer);
                surroundings.stop();
            };
            set({ runs, stage: { name: 'break', secondsLeft } });
        };

        const save = async (run: Run): Promise<void> => {
            afterSave = 'break';
            last = await stores.progress.getState().saveRun(run);
            const name = afterSave as AfterSave;
            afterSave = null;
            const { runsSinceInterstitial, change } = stores.preferences.getState();
            if (!stores.pro.getState().hasPro)
                change({ runsSinceInterstitial: runsSinceInterstitial + 1 });
            const runs = [...get().runs, run];
            if (runs.length === steps.length || name === 'finished')
                set({ runs, stage: { name: 'finished', last } });
            else if (name === 'resting') set({ runs, stage: { name } });
            else takeBreak(runs);
        };

        return {
            stage: { name: 'ready' },
            runs: [],
            start: () => {
                const { stage, runs } = get();
                if (stage.name === 'playing' || stage.name === 'finished') return;
                endBreak();
                const attempt = startAttempt(stores, {
                    ...origin,
                    setup: steps[runs.length],
                    onEnd: (run) => void save(run),
                    onAbandon: stop,
                });
                set({ stage: { name: 'playing', attempt } });
            },
            pause: () => {
                const { stage } = get();
                endBreak();
                if (afterSave) afterSave = 'resting';
                else if (stage.name === 'break') set({ stage: { name: 'resting' } });
                else if (stage.name === 'playing' || stage.name === 'ready') {
                    if (stage.name === 'playing') stage.attempt.stop();
                    stop('paused');
                }
            },
            end: () => {
                get().pause();
                if (afterSave) afterSave = 'finished';
                else if (last) set({ stage: { name: 'finished', last } });
            },
        };
    });
