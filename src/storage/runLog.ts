import {
    EMPTY_SUMMARY,
    extendSummary,
    isKeptRun,
    type LogEntry,
    type Summary,
} from '@/core/progress/summary';
import type { Run } from '@/core/runs/run';

import { inBatches, type OnProgress } from './batches';
import { createIndexCache, type ChunkIndex } from './chunkIndex';
import { troubleIn, type Trouble } from './envelope';
import { createQueue, type KeyValueStore } from './keyValue';
import { createRunChanges } from './runChanges';
import {
    asChunks,
    CHUNK_RUNS,
    chunkKey,
    distinctEntries,
    entriesOf,
    listPages,
    looseKey,
    pagesWith,
    reaches,
    readPages,
    standsOver,
    writeRows,
    type RunPage,
} from './runPages';
import { toRow } from './runRows';

export interface LogOverview extends Trouble {
    summary: Summary;
}

export interface RecentRuns extends Trouble {
    /** Newest first, with none left out between them. */
    runs: Run[];
    hasMore: boolean;
}

export interface WholeLog extends Trouble {
    /** Oldest first. */
    entries: LogEntry[];
}

/**
 * Every finished run. Saving writes one new key, so neither a crash nor another window can cost a run.
 * Loose runs are later packed into chunks, which an index sums up. docs/storage.md has the format.
 */
export interface RunLog {
    /** Reads the index and the loose runs, never the whole history unless the index is lost. */
    overview: () => Promise<LogOverview>;
    /** Changes nothing if the run is there already, or was there and has been deleted. */
    add: (run: Run) => Promise<void>;
    /**
     * The same for many, written as chunks, newest first. Runs that were removed for room return to
     * their places. What was added before a failure stays.
     */
    addAll: (entries: readonly LogEntry[], onProgress?: OnProgress) => Promise<void>;
    /** Packs loose runs into a chunk, if enough have gathered. */
    pack: () => Promise<void>;
    /** At least `count` of the newest runs, and all that started at or after `since`. */
    recent: (count: number, since: number) => Promise<RecentRuns>;
    all: (onProgress?: OnProgress) => Promise<WholeLog>;
    /** Stores a run that was scored again in the place of the one with its id. */
    replace: (run: Run) => Promise<void>;
    /** The practice log keeps them. */
    remove: (runs: readonly Run[]) => Promise<void>;
    /** The same, but `addAll` brings them back. */
    makeRoom: (runs: readonly Run[]) => Promise<void>;
}

/** The entries, each once, that `known` lacks, and the runs that it has only removed for room. */
export const entriesNotIn = (
    known: readonly LogEntry[],
    entries: readonly LogEntry[],
): LogEntry[] => {
    const byId = new Map(known.map((entry) => [entry.id, entry]));
    return distinctEntries(entries).filter((entry) => {
        const own = byId.get(entry.id);
        return !own || (isKeptRun(entry) && standsOver(entry, own));
    });
};

export const createRunLog = (store: KeyValueStore): RunLog => {
    const inTurn = createQueue();
    const cache = createIndexCache(store);
    const changes = createRunChanges(store, cache);

    /** Every read begins here. */
    const settle = async (): Promise<void> => changes.enforce((await listPages(store)).notes);

    /** The loose runs, and then the chunks that there are. */
    const readLoose = async (): Promise<{ loose: RunPage[]; chunks: string[] }> => {
        const keys = await listPages(store);
        const loose = await readPages(store, keys.loose);
        // A run that has gone since it was listed is in a chunk that another window has just written.
        const { chunks } = loose.length < keys.loose.length ? await listPages(store) : keys;
        return { loose, chunks };
    };

    /** Also finishes an interrupted packing, by removing the loose copies of runs in chunks. */
    const rebuildIndex = async (
        chunks: string[],
        loose: RunPage[],
    ): Promise<{ index: ChunkIndex; loose: RunPage[] }> => {
        const pages = await readPages(store, chunks);
        const entries = entriesOf(pages);
        const packedIds = new Set(entries.map(({ id }) => id));
        const copies = loose.filter(
            (page) => !page.hasUnreadable && packedIds.has(page.entries[0].id),
        );
        const index = {
            ...extendSummary(EMPTY_SUMMARY, entries),
            chunks,
            ...troubleIn(pages),
        };
        if (copies.length > 0) await store.multiRemove(copies.map(({ key }) => key));
        if (chunks.length > 0) await cache.write(index);
        return { index, loose: loose.filter((page) => !copies.includes(page)) };
    };

    const open = async (): Promise<{ index: ChunkIndex; loose: RunPage[] }> => {
        await settle();
        // The index comes first: once it names a chunk, that chunk's loose copies are gone.
        const index = await cache.read();
        const { loose, chunks } = await readLoose();
        return index?.chunks.join() === chunks.join()
            ? { index, loose }
            : rebuildIndex(chunks, loose);
    };

    const readAll = async (onProgress?: OnProgress): Promise<WholeLog> => {
        await settle();
        const { loose, chunks } = await readLoose();
        const packed = await inBatches(chunks, (keys) => readPages(store, keys), onProgress);
        const pages = [...packed.flat(), ...loose];
        return { entries: entriesOf(pages), ...troubleIn(pages) };
    };

    const writeChunks = async (chunks: readonly LogEntry[][]): Promise<void> => {
        for (const entries of chunks) await writeRows(store, chunkKey(entries), entries.map(toRow));
    };

    return {
        overview: () =>
            inTurn(async () => {
                const { index, loose } = await open();
                return {
                    summary: extendSummary(index, entriesOf(loose)),
                    ...troubleIn([index, ...loose]),
                };
            }),

        add: (run) =>
            inTurn(async () => {
                const pages = await pagesWith(store, [run]).catch(() => null);
                if (pages?.length) return;
                // A run is saved even when it cannot be looked for. Rebuilding the index removes any copy.
                if (!pages) await cache.drop();
                await writeRows(store, looseKey(run), [toRow(run)]);
            }),

        // The index does not name the new chunks, so the next read rebuilds it.
        addAll: (entries, onProgress) =>
            inTurn(async () => {
                const known = (await readAll()).entries;
                const knownIds = new Set(known.map(({ id }) => id));
                const missing = entriesNotIn(known, entries);
                const unseen = missing.filter(({ id }) => !knownIds.has(id));
                await inBatches(asChunks(unseen).reverse(), writeChunks, onProgress);
                await changes.replace(missing.filter(({ id }) => knownIds.has(id)));
            }),

        pack: () =>
            inTurn(async () => {
                if ((await listPages(store)).loose.length < CHUNK_RUNS) return;
                const { index, loose } = await open();
                const whole = loose.filter(({ hasUnreadable }) => !hasUnreadable);
                if (whole.length < CHUNK_RUNS) return;
                const pages = whole.slice(0, asChunks(whole.map(({ rows }) => rows))[0].length);
                const entries = entriesOf(pages);
                const key = chunkKey(entries);
                // In this order: while the index lacks the chunk, the next read rebuilds and tidies.
                await writeRows(
                    store,
                    key,
                    pages.flatMap(({ rows }) => rows),
                );
                await store.multiRemove(pages.map((page) => page.key));
                await cache.write({
                    ...index,
                    ...extendSummary(index, entries),
                    chunks: [...index.chunks, key].sort(),
                });
            }),

        recent: (count, since) =>
            inTurn(async () => {
                await settle();
                const { loose: pages, chunks } = await readLoose();
                const keptRuns = (): Run[] => entriesOf(pages).filter(isKeptRun).reverse();
                let runs = keptRuns();
                // A changed clock or an import can put an old run in a new page, so the next chunk's name decides.
                const isWanted = (key: string): boolean =>
                    runs.length < count || reaches(key, Math.min(since, runs[count - 1].startedAt));
                while (chunks.length > 0 && isWanted(chunks[chunks.length - 1])) {
                    const batch = Math.max(1, Math.ceil((count - runs.length) / CHUNK_RUNS));
                    pages.push(...(await readPages(store, chunks.splice(-batch))));
                    runs = keptRuns();
                }
                const next = chunks.at(-1);
                return {
                    runs: runs.filter(({ startedAt }) => !next || !reaches(next, startedAt)),
                    hasMore: next !== undefined,
                    ...troubleIn(pages),
                };
            }),

        all: (onProgress) => inTurn(() => readAll(onProgress)),

        replace: (run) => inTurn(() => changes.replace([run])),

        remove: (runs) => inTurn(() => changes.remove(runs)),

        makeRoom: (runs) => inTurn(() => changes.makeRoom(runs)),
    };
};
