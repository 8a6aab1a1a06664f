import { memoryStore } from '../../bench/support/memoryStore';

/** A store in memory that can fail. Two of them over the same `values` are two tabs, or a restart. */
export const createFaultyStore = (values = new Map()) => {
    const real = memoryStore(values);
    const store = {
        values,
        canRead: true,
        writesLeft: Infinity,
        capacity: Infinity,
        readKeys: [],
        pause: async () => {},
    };
    const read = (work) => async (keys) => {
        await store.pause();
        if (!store.canRead) throw new Error('read failed');
        store.readKeys.push(...[keys ?? []].flat());
        return work(keys);
    };
    const write = async (work) => {
        await store.pause();
        if (store.writesLeft-- <= 0) throw new Error('write failed');
        return work();
    };
    const sizeWith = (key, value) => [...new Map(values).set(key, value).values()].join('').length;
    return Object.assign(store, {
        getItem: read(real.getItem),
        getAllKeys: read(real.getAllKeys),
        multiGet: read(real.multiGet),
        setItem: (key, value) =>
            write(() => {
                if (store.capacity < Infinity && sizeWith(key, value) > store.capacity)
                    throw new Error('store is full');
                return real.setItem(key, value);
            }),
        // One key at a time, as in a browser, so that a crash can come between two.
        multiRemove: async (keys) => {
            for (const key of keys) await write(() => real.multiRemove([key]));
        },
    });
};
