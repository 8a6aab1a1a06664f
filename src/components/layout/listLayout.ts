export interface ListLayout<Item> {
    /** For what comes before the first item. */
    noteHeader: (size: number) => void;
    noteItem: (item: Item, size: number) => void;
    /** As FlatList's `getItemLayout`. */
    placeOf: (
        items: ArrayLike<Item> | null | undefined,
        index: number,
    ) => { index: number; offset: number; length: number };
}

const FIRST_GUESS = 90;

/** Where a list's items lie, from their sizes alone. One that was never drawn is taken to be like the first that was. */
export const createListLayout = <Item>(keyOf: (item: Item) => string): ListLayout<Item> => {
    const sizes = new Map<string, number>();
    let headerSize = 0;
    let guess: number | undefined;
    let summed: { items: unknown; edges: number[] } | null = null;

    const edgesOf = (items: ArrayLike<Item>): number[] => {
        const edges = [0];
        for (const item of Array.from(items))
            edges.push(edges[edges.length - 1] + (sizes.get(keyOf(item)) ?? guess ?? FIRST_GUESS));
        return edges;
    };

    // A screen that is hidden under another measures 0.
    return {
        noteHeader: (size) => {
            headerSize = size || headerSize;
        },
        noteItem: (item, size) => {
            if (size === 0 || size === sizes.get(keyOf(item))) return;
            sizes.set(keyOf(item), size);
            guess ??= size;
            summed = null;
        },
        placeOf: (items, index) => {
            if (!summed || summed.items !== items) summed = { items, edges: edgesOf(items ?? []) };
            const [start, end] = summed.edges.slice(index, index + 2);
            return { index, offset: headerSize + start, length: end - start };
        },
    };
};
