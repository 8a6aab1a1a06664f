import { createStore, type StoreApi } from 'zustand/vanilla';

import { atTempo, type RunSetup } from '@/core/schedule/setup';
import { createQueue } from '@/storage/keyValue';
import { SINGLETON_ID } from '@/storage/collections';
import {
    DEFAULT_PREFERENCES,
    patched,
    type PreferencePatch,
    type Preferences,
} from '@/storage/preferencesFormat';
import type { Collection } from '@/storage/collection';

import { watchRead, watchWrite, type HealthStore } from './health';

export interface PreferenceState extends Preferences {
    didSaveFail: boolean;
    load: () => Promise<void>;
    /** Takes effect at once. Saving follows, along with any earlier change that failed to save. */
    change: (patch: Partial<Preferences>) => void;
    changeSetup: (patch: Partial<RunSetup>) => void;
    /** From the stored tempo, not a rendered one, so that two presses within a frame both count. */
    nudgeTempo: (byBpm: number) => void;
    saveAgain: () => void;
}

export const createPreferenceStore = (
    collection: Collection<Preferences>,
    health: HealthStore,
): StoreApi<PreferenceState> =>
    createStore<PreferenceState>((set, get) => {
        const inTurn = createQueue();
        // Only changed fields are written, so a failed read or another tab loses none of the others.
        let unsaved: PreferencePatch | null = null;

        const save = async (): Promise<void> => {
            const patch = unsaved;
            if (!patch) return;
            const isSaved = await watchWrite(
                health,
                collection.update(SINGLETON_ID, (stored = DEFAULT_PREFERENCES) =>
                    patched(stored, patch),
                ),
            );
            if (isSaved && unsaved === patch) unsaved = null;
            set({ didSaveFail: !isSaved });
        };

        const change = (patch: PreferencePatch): void => {
            unsaved = { ...unsaved, ...patch, setup: { ...unsaved?.setup, ...patch.setup } };
            set(patched(get(), patch));
            void inTurn(save);
        };

        return {
            ...DEFAULT_PREFERENCES,
            didSaveFail: false,
            load: () =>
                inTurn(async () => {
                    const listing = await watchRead(health, collection.list());
                    const stored = listing?.items.at(0);
                    if (stored) set(patched(stored, unsaved));
                }),
            change,
            changeSetup: (setup) => change({ setup }),
            nudgeTempo: (byBpm) =>
                change({
                    setup: { bpm: atTempo(get().setup, get().setup.bpm + byBpm).bpm },
                }),
            saveAgain: () => void inTurn(save),
        };
    });
