import { createStore, type StoreApi } from 'zustand/vanilla';

import { localDay } from '@/core/progress/practice';
import { recordKey } from '@/core/progress/records';
import { EMPTY_SUMMARY, extendSummary, isKeptRun, type Summary } from '@/core/progress/summary';
import type { Run } from '@/core/runs/run';
import { askToKeepData } from '@/services/browser/page';
import type { RecentRuns, RunLog } from '@/storage/runLog';

import { succeeds, watchRead, type HealthStore } from './health';

export interface FinishedRun {
    run: Run;
    /** The record before this run: null if there was none, undefined if it could not be read. */
    previousBestPct?: number | null;
}

export interface ProgressState {
    summary: Summary;
    today: string;
    /** Runs whose save failed. They are held here until a later save works. */
    unsaved: Run[];
    load: () => Promise<void>;
    noteDate: () => void;
    /** Resolves once the run is stored, or is held as unsaved. */
    saveRun: (run: Run) => Promise<FinishedRun>;
    saveAgain: () => Promise<void>;
    recent: (count: number, since: number) => Promise<RecentRuns | undefined>;
    /** Puts a run that was scored again in the place of the one with its id. */
    replace: (run: Run) => Promise<boolean>;
    remove: (run: Run) => Promise<boolean>;
    /** The runs to give up when the store is full, oldest first. None of them holds a record. */
    oldest: () => Promise<Run[] | undefined>;
    /** Unlike a run that is deleted, these come back with a backup. */
    makeRoom: (runs: readonly Run[]) => Promise<boolean>;
}

const OLDEST_SHARE = 1 / 4;

export const createProgressStore = (log: RunLog, health: HealthStore): StoreApi<ProgressState> =>
    createStore<ProgressState>((set, get) => {
        const readSummary = async (): Promise<Summary | undefined> =>
            (await watchRead(health, log.overview()))?.summary;

        const load = async (): Promise<void> => {
            set({ summary: (await readSummary()) ?? get().summary, today: localDay(Date.now()) });
        };

        /** Saves the held runs and the new ones, and returns those that are now stored. */
        const saveWithHeld = async (runs: Run[]): Promise<Run[]> => {
            const all = [...get().unsaved, ...runs];
            const outcomes = await Promise.all(all.map((run) => succeeds(log.add(run))));
            const saved = all.filter((_, index) => outcomes[index]);
            // Another run may have come to be held in the meantime.
            set({ unsaved: [...get().unsaved, ...runs].filter((run) => !saved.includes(run)) });
            return saved;
        };

        const removeBy = async (
            remove: RunLog['remove'],
            runs: readonly Run[],
        ): Promise<boolean> => {
            const isRemoved = await succeeds(remove(runs));
            const isHeld = ({ id }: Run): boolean => !runs.some((run) => run.id === id);
            if (isRemoved) set({ unsaved: get().unsaved.filter(isHeld) });
            await load();
            return isRemoved;
        };

        return {
            summary: EMPTY_SUMMARY,
            today: localDay(Date.now()),
            unsaved: [],
            load,
            noteDate: () => {
                const today = localDay(Date.now());
                if (today !== get().today) set({ today });
            },
            saveRun: async (run) => {
                // Read afresh, since another tab may have set a record.
                const stored = await readSummary();
                const bests = stored && extendSummary(stored, get().unsaved).bests;
                const saved = await saveWithHeld([run]);
                set({
                    summary: extendSummary(stored ?? get().summary, saved),
                    today: localDay(Date.now()),
                });
                askToKeepData();
                // If packing fails the runs stay loose, and the next save tries again.
                void succeeds(log.pack());
                return {
                    run,
                    previousBestPct: bests && (bests[recordKey(run)]?.accuracyPct ?? null),
                };
            },
            saveAgain: async () => {
                await saveWithHeld([]);
                await load();
            },
            recent: (count, since) => watchRead(health, log.recent(count, since)),
            replace: async (run) => {
                const isReplaced = await succeeds(log.replace(run));
                if (isReplaced)
                    set({
                        unsaved: get().unsaved.map((held) => (held.id === run.id ? run : held)),
                    });
                await load();
                return isReplaced;
            },
            remove: (run) => removeBy(log.remove, [run]),
            oldest: async () => {
                const stored = await watchRead(health, log.all());
                const bests = (await readSummary())?.bests;
                if (!stored || !bests) return undefined;
                const recordIds = new Set(Object.values(bests).map(({ runId }) => runId));
                const spare = stored.entries
                    .filter(isKeptRun)
                    .filter(({ id }) => !recordIds.has(id));
                return spare.slice(0, Math.ceil(spare.length * OLDEST_SHARE));
            },
            makeRoom: (runs) => removeBy(log.makeRoom, runs),
        };
    });
