import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Shelf } from '@/storage/shelf';

import { succeeds, watchRead, type HealthStore } from './health';

export interface ShelfState<Item> {
    items: Item[];
    load: () => Promise<void>;
    /** Resolves to whether it was saved. The list changes only if it was. */
    update: (id: string, change: (stored: Item | undefined) => Item) => Promise<boolean>;
    remove: (id: string) => Promise<boolean>;
}

/** Mirrors a shelf for the screens. */
export const createShelfStore = <Item>(
    shelf: Shelf<Item>,
    health: HealthStore,
): StoreApi<ShelfState<Item>> =>
    createStore<ShelfState<Item>>((set) => {
        const load = async (): Promise<void> => {
            const listing = await watchRead(health, shelf.list());
            if (listing) set({ items: listing.items });
        };
        const write = async (pending: Promise<void>): Promise<boolean> => {
            const isSaved = await succeeds(pending);
            if (isSaved) await load();
            return isSaved;
        };
        return {
            items: [],
            load,
            update: (id, change) => write(shelf.update(id, change)),
            remove: (id) => write(shelf.remove(id)),
        };
    });
