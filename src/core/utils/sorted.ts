/** How many of the ascending values are at or below the limit. */
export const countUpTo = (values: readonly number[], limit: number): number => {
    let low = 0;
    let high = values.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (values[middle] <= limit) low = middle + 1;
        else high = middle;
    }
    return low;
};
