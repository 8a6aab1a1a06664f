import { asDeleted, isKeptRun, type LogEntry } from '@/core/progress/summary';

import type { IndexCache } from './chunkIndex';
import type { KeyValueStore } from './keyValue';
import {
    entriesOf,
    isLoose,
    noteKey,
    pagesWith,
    readPages,
    rewritePage,
    timeOfNote,
    writeRows,
    type RunPage,
} from './runPages';
import { toRow } from './runRows';

/**
 * Changes to runs that are stored. Another window may be packing a run as it is deleted, and write
 * its old copy back. So each deletion leaves a note, by which any reader deletes the run again.
 */
export interface RunChanges {
    replace: (entry: LogEntry) => Promise<void>;
    remove: (entries: readonly LogEntry[]) => Promise<void>;
    /** Deletes again whatever the notes name, and then clears the old ones. */
    enforce: (notes: readonly string[]) => Promise<void>;
}

/** Far longer than a packing takes. */
const NOTE_LIFE_MS = 60_000;

export const createRunChanges = (store: KeyValueStore, cache: IndexCache): RunChanges => {
    /** Gives the pages that held them. */
    const overwrite = async (entries: readonly LogEntry[]): Promise<RunPage[]> => {
        const byId = new Map(entries.map((entry) => [entry.id, entry]));
        const pages = await pagesWith(store, entries);
        const packedIds = new Set(
            entriesOf(pages.filter((page) => !isLoose(page))).map(({ id }) => id),
        );
        const records = Object.values((await cache.read())?.bests ?? {});
        const canMoveRecord =
            records.some(({ runId }) => byId.has(runId)) ||
            entries.some((entry) => isKeptRun(entry) && packedIds.has(entry.id));
        const isCopy = (page: RunPage): boolean =>
            isLoose(page) && packedIds.has(page.entries[0].id);
        // The next read rebuilds the index, which finds the best runs afresh and removes loose copies.
        if (canMoveRecord || pages.some(isCopy)) await cache.drop();
        for (const page of pages) await rewritePage(store, page, byId);
        return pages;
    };

    return {
        replace: async (entry) => void (await overwrite([entry])),
        remove: async (entries) => {
            const deleted = entries.map(asDeleted);
            const pages = await overwrite(deleted);
            // Many go at once to make room, which a note of them all would take up again.
            const noted =
                deleted.length === 1 ? deleted : entriesOf(pages.filter(isLoose)).map(asDeleted);
            if (noted.length === 0) return;
            // Without its note, the deletion is still done.
            await writeRows(store, noteKey(Date.now(), noted[0]), noted.map(toRow)).catch(
                () => undefined,
            );
        },
        enforce: async (notes) => {
            if (notes.length === 0) return;
            const old = notes.filter(
                (key) => Math.abs(Date.now() - timeOfNote(key)) > NOTE_LIFE_MS,
            );
            await overwrite(entriesOf(await readPages(store, notes)));
            if (old.length > 0) await store.multiRemove(old);
        },
    };
};
