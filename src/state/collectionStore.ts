import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Collection } from '@/storage/collection';

import { watchRead, watchWrite, type HealthStore } from './health';

export interface CollectionState<Item> {
    items: Item[];
    load: () => Promise<void>;
    /** Resolves to whether it was saved. The list changes only if it was. */
    update: (id: string, change: (stored: Item | undefined) => Item) => Promise<boolean>;
    remove: (id: string) => Promise<boolean>;
}

/** Mirrors a collection for the screens. */
export const createCollectionStore = <Item>(
    collection: Collection<Item>,
    health: HealthStore,
): StoreApi<CollectionState<Item>> =>
    createStore<CollectionState<Item>>((set) => {
        const load = async (): Promise<void> => {
            const listing = await watchRead(health, collection.list());
            if (listing) set({ items: listing.items });
        };
        const write = async (pending: Promise<void>): Promise<boolean> => {
            const isSaved = await watchWrite(health, pending);
            health.setState({ didWriteFail: !isSaved });
            if (isSaved) await load();
            return isSaved;
        };
        return {
            items: [],
            load,
            update: (id, change) => write(collection.update(id, change)),
            remove: (id) => write(collection.remove(id)),
        };
    });
