import { deserialize, serialize, type StoredFormat } from './envelope';
import { createQueue, keyOf, type KeyValueStore } from './keyValue';

export interface Listing<Item> {
    items: Item[];
    hasUnreadable: boolean;
}

/**
 * Items of one kind, each under its own key, so that one damaged value or one other tab costs none
 * of the rest. Every call rejects when the store fails: a failed read is never an empty collection.
 */
export interface Collection<Item> {
    list: () => Promise<Listing<Item>>;
    /** `change` gets what is stored now: undefined when that is nothing or is unreadable. */
    update: (id: string, change: (stored: Item | undefined) => Item) => Promise<void>;
    remove: (id: string) => Promise<void>;
}

export const createCollection = <Item>(
    store: KeyValueStore,
    name: string,
    format: StoredFormat<Item>,
): Collection<Item> => {
    const prefix = keyOf(`${name}:`);
    const inTurn = createQueue();
    return {
        list: () =>
            inTurn(async () => {
                const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
                const read = (await store.multiGet(keys)).flatMap(([, text]) =>
                    text === null ? [] : [deserialize(format, text)],
                );
                return {
                    items: read.filter((item) => item !== undefined),
                    hasUnreadable: read.includes(undefined),
                };
            }),
        update: (id, change) =>
            inTurn(async () => {
                const text = await store.getItem(prefix + id);
                const stored = text === null ? undefined : deserialize(format, text);
                if (text !== null && stored === undefined) {
                    await store.setItem(keyOf(`aside:${Date.now()}:${name}:${id}`), text);
                }
                await store.setItem(prefix + id, serialize(format, change(stored)));
            }),
        remove: (id) => inTurn(() => store.multiRemove([prefix + id])),
    };
};
