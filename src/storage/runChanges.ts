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
    replace: (entries: readonly LogEntry[]) => Promise<void>;
    remove: (entries: readonly LogEntry[]) => Promise<void>;
    /** Leaves no note: that would take up the room again, and a run that comes back does no harm. */
    makeRoom: (entries: readonly LogEntry[]) => Promise<void>;
    /** Deletes again whatever the notes name, and then clears the old ones. */
    enforce: (notes: readonly string[]) => Promise<void>;
}

/** Far longer than a packing takes. */
const NOTE_LIFE_MS = 60_000;

export const createRunChanges = (store: KeyValueStore, cache: IndexCache): RunChanges => {
    const overwrite = async (entries: readonly LogEntry[]): Promise<void> => {
        if (entries.length === 0) return;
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
    };

    return {
        replace: overwrite,
        makeRoom: (entries) =>
            overwrite(entries.map((entry) => ({ ...asDeleted(entry), isForRoom: true }))),
        remove: async (entries) => {
            const deleted = entries.map(asDeleted);
            await overwrite(deleted);
            // Without its note, the deletion is still done.
            await writeRows(store, noteKey(Date.now(), deleted[0]), deleted.map(toRow)).catch(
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
