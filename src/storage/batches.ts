import { range } from '@/core/utils/numbers';

/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export const groupsOf = <Item>(items: readonly Item[], size: number): Item[][] =>
    range(Math.ceil(items.length / size)).map((group) =>
        items.slice(group * size, (group + 1) * size),
    );

/** Pages of runs. This many are about a thousand runs. */
const BATCH_PAGES = 25;

/** Works through pages a batch at a time, and lets the screen draw between batches. */
export const inBatches = async <Page, Result>(
    pages: readonly Page[],
    work: (batch: Page[]) => Result | Promise<Result>,
    onProgress?: OnProgress,
): Promise<Result[]> => {
    const batches = groupsOf(pages, BATCH_PAGES);
    const results: Result[] = [];
    for (const batch of batches) {
        if (results.length > 0 && onProgress) {
            onProgress(results.length / batches.length);
            await new Promise((resume) => setTimeout(resume));
        }
        results.push(await work(batch));
    }
    return results;
};
