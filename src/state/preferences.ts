import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '@/storage/keyValue';
import { DEFAULT_PREFERENCES, SINGLETON_ID, type Preferences } from '@/storage/collections';
import type { Collection } from '@/storage/collection';

import { succeeds, watchRead, type HealthStore } from './health';

export interface PreferenceState extends Preferences {
    didSaveFail: boolean;
    load: () => Promise<void>;
    /** Takes effect at once. Saving follows, along with any earlier change that failed to save. */
    change: (patch: Partial<Preferences>) => void;
}

export const createPreferenceStore = (
    collection: Collection<Preferences>,
    health: HealthStore,
): StoreApi<PreferenceState> =>
    createStore<PreferenceState>((set) => {
        const inTurn = createQueue();
        // Only changed fields are written, so a failed read or another tab loses none of the others.
        let unsaved: Partial<Preferences> | null = null;

        const save = async (): Promise<void> => {
            const patch = unsaved;
            if (!patch) return;
            const isSaved = await succeeds(
                collection.update(SINGLETON_ID, (stored = DEFAULT_PREFERENCES) => ({
                    ...stored,
                    ...patch,
                })),
            );
            if (isSaved && unsaved === patch) unsaved = null;
            set({ didSaveFail: !isSaved });
        };

        return {
            ...DEFAULT_PREFERENCES,
            didSaveFail: false,
            load: () =>
                inTurn(async () => {
                    const listing = await watchRead(health, collection.list());
                    set({ ...listing?.items[0], ...unsaved });
                }),
            change: (patch) => {
                unsaved = { ...unsaved, ...patch };
                set(patch);
                void inTurn(save);
            },
        };
    });
