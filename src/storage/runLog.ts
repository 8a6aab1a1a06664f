import { recordKey } from '@/core/progress/records';
import {
    asDeleted,
    EMPTY_SUMMARY,
    extendSummary,
    isKeptRun,
    type LogEntry,
    type Summary,
} from '@/core/progress/summary';
import type { Run } from '@/core/run';

import { createIndexCache, type ChunkIndex } from './chunkIndex';
import { createQueue, type KeyValueStore } from './keyValue';
import {
    chunkKey,
    entriesOf,
    listPages,
    looseKey,
    reaches,
    readPages,
    replaceEntry,
    writeEntries,
    type RunPage,
} from './runPages';

export interface LogOverview {
    summary: Summary;
    hasUnreadable: boolean;
}

export interface RecentRuns {
    /** Newest first. */
    runs: Run[];
    hasMore: boolean;
    hasUnreadable: boolean;
}

/**
 * Every finished run. Saving writes one new key, so neither a crash nor another tab can cost a run.
 * Loose runs are later packed into chunks, which an index sums up. docs/storage.md has the format.
 */
export interface RunLog {
    /** Reads the index and the loose runs, never the whole history unless the index is lost. */
    overview: () => Promise<LogOverview>;
    /** Changes nothing if the run is there already, or was there and has been deleted. */
    add: (run: Run) => Promise<void>;
    /** Packs loose runs into a chunk, if enough have gathered. */
    pack: () => Promise<void>;
    /** At least `count` of the newest runs, and all that started at or after `since`. */
    recent: (count: number, since: number) => Promise<RecentRuns>;
    /** Stores a run that was scored again in the place of the one with its id. */
    replace: (run: Run) => Promise<void>;
    remove: (run: Run) => Promise<void>;
}

const CHUNK_RUNS = 40;
/** A chunk ends once it is this long. Android cannot read a value over 2 MB. */
const CHUNK_CHARACTERS = 200_000;

const hasDamage = (pages: readonly RunPage[]): boolean => pages.some(({ isWhole }) => !isWhole);

/** The first pages, as many as fill one chunk. */
const firstChunkOf = (pages: readonly RunPage[]): RunPage[] => {
    const chunk: RunPage[] = [];
    let characters = 0;
    for (const page of pages) {
        if (chunk.length === CHUNK_RUNS || characters >= CHUNK_CHARACTERS) break;
        chunk.push(page);
        characters += page.size;
    }
    return chunk;
};

export const createRunLog = (store: KeyValueStore): RunLog => {
    const inTurn = createQueue();
    const cache = createIndexCache(store);

    /** Also finishes an interrupted packing, by removing the loose copies of runs in chunks. */
    const rebuildIndex = async (
        chunks: string[],
        loose: RunPage[],
    ): Promise<{ index: ChunkIndex; loose: RunPage[] }> => {
        const pages = await readPages(store, chunks);
        const entries = entriesOf(pages);
        const packedIds = new Set(entries.map(({ id }) => id));
        const copies = loose.filter((page) => page.isWhole && packedIds.has(page.entries[0].id));
        const index = {
            ...extendSummary(EMPTY_SUMMARY, entries),
            chunks,
            hasUnreadable: hasDamage(pages),
        };
        if (copies.length > 0) await store.multiRemove(copies.map(({ key }) => key));
        if (chunks.length > 0) await cache.write(index);
        return { index, loose: loose.filter((page) => !copies.includes(page)) };
    };

    const open = async (): Promise<{ index: ChunkIndex; loose: RunPage[] }> => {
        // The index comes first: once it names a chunk, that chunk's loose copies are gone.
        const index = await cache.read();
        const keys = await listPages(store);
        const loose = await readPages(store, keys.loose);
        // A run that has gone since it was listed is in a chunk that another tab has just written.
        const { chunks } = loose.length < keys.loose.length ? await listPages(store) : keys;
        return index?.chunks.join() === chunks.join()
            ? { index, loose }
            : rebuildIndex(chunks, loose);
    };

    /** The pages that hold the entry. For a new run there is no chunk to read. */
    const pagesWith = async (entry: LogEntry): Promise<RunPage[]> => {
        const { chunks } = await listPages(store);
        const keys = [looseKey(entry), ...chunks.filter((key) => reaches(key, entry.startedAt))];
        const pages = await readPages(store, keys, entry.id);
        return pages.filter(({ entries }) => entries.some(({ id }) => id === entry.id));
    };

    const overwrite = async (run: Run, entry: LogEntry): Promise<void> => {
        const { index } = await open();
        const pages = await pagesWith(run);
        const isPacked = pages.some(({ key }) => key !== looseKey(run));
        const canMoveRecord = isKeptRun(entry) || index.bests[recordKey(run)]?.runId === run.id;
        // The next read rebuilds the index, which finds the best run afresh.
        if (isPacked && canMoveRecord) await cache.drop();
        for (const page of pages) await replaceEntry(store, page, entry);
    };

    return {
        overview: () =>
            inTurn(async () => {
                const { index, loose } = await open();
                return {
                    summary: extendSummary(index, entriesOf(loose)),
                    hasUnreadable: index.hasUnreadable || hasDamage(loose),
                };
            }),

        add: (run) =>
            inTurn(async () => {
                const pages = await pagesWith(run).catch(() => null);
                if (pages?.length) return;
                // A run is saved even when it cannot be looked for. Rebuilding the index removes any copy.
                if (!pages) await cache.drop();
                await writeEntries(store, looseKey(run), [run]);
            }),

        pack: () =>
            inTurn(async () => {
                if ((await listPages(store)).loose.length < CHUNK_RUNS) return;
                const { index, loose } = await open();
                const whole = loose.filter(({ isWhole }) => isWhole);
                if (whole.length < CHUNK_RUNS) return;
                const pages = firstChunkOf(whole);
                const entries = entriesOf(pages);
                const key = chunkKey(entries);
                // In this order: while the index lacks the chunk, the next read rebuilds and tidies.
                await writeEntries(store, key, entries);
                await store.multiRemove(pages.map((page) => page.key));
                await cache.write({
                    ...index,
                    ...extendSummary(index, entries),
                    chunks: [...index.chunks, key].sort(),
                });
            }),

        recent: (count, since) =>
            inTurn(async () => {
                const { loose, chunks } = await listPages(store);
                const pages = await readPages(store, loose);
                const keptRuns = (): Run[] => entriesOf(pages).filter(isKeptRun).reverse();
                let runs = keptRuns();
                // A changed clock can put an old run in a new page, so the next chunk's name decides.
                const isWanted = (key: string): boolean =>
                    runs.length < count || reaches(key, Math.min(since, runs[count - 1].startedAt));
                while (chunks.length > 0 && isWanted(chunks[chunks.length - 1])) {
                    const batch = Math.max(1, Math.ceil((count - runs.length) / CHUNK_RUNS));
                    pages.push(...(await readPages(store, chunks.splice(-batch))));
                    runs = keptRuns();
                }
                return { runs, hasMore: chunks.length > 0, hasUnreadable: hasDamage(pages) };
            }),

        replace: (run) => inTurn(() => overwrite(run, run)),

        remove: (run) => inTurn(() => overwrite(run, asDeleted(run))),
    };
};
