/** The items that share a key, in the order in which the keys first come. Hermes has no Map.groupBy. */
export const groupsOf = <Item>(
    items: readonly Item[],
    keyOf: (item: Item) => unknown,
): Item[][] => {
    const groups = new Map<unknown, Item[]>();
    for (const item of items) {
        const key = keyOf(item);
        if (!groups.get(key)?.push(item)) groups.set(key, [item]);
    }
    return [...groups.values()];
};

/** The first of the items with the highest score. */
export const bestOf = <Item>(
    items: readonly Item[],
    scoreOf: (item: Item) => number,
): Item | undefined => [...items].sort((a, b) => scoreOf(b) - scoreOf(a)).at(0);
