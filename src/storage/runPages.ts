import { isKeptRun, type LogEntry } from '@/core/progress/summary';

import { serialize, deserialize } from './envelope';
import { keyOf, type KeyValueStore } from './keyValue';
import { fromRow, ROWS_FORMAT, toRow } from './runRows';

/** One stored value of the log: a loose run, or a chunk of runs. */
export interface RunPage {
    key: string;
    /** As stored, unreadable rows included, so that rewriting the page keeps them. */
    rows: unknown[];
    entries: LogEntry[];
    isWhole: boolean;
    /** In characters. */
    size: number;
}

const LOOSE = keyOf('run:');
const CHUNK = keyOf('runs:');

/** Sorts as text in the order of time. */
const timeText = (time: number): string => String(time).padStart(14, '0');

export const looseKey = ({ startedAt, id }: LogEntry): string =>
    `${LOOSE}${timeText(startedAt)}:${id}`;

/** Named for its contents: two tabs can write one key only with the same runs. */
export const chunkKey = (entries: readonly LogEntry[]): string => {
    const fingerprint = entries.reduce(
        (hash, { id }) =>
            [...id].reduce(
                (sum, letter) => (sum * 131 + letter.charCodeAt(0)) % 68_719_476_731,
                hash,
            ),
        0,
    );
    return `${CHUNK}${timeText(entries[entries.length - 1].startedAt)}:${fingerprint.toString(36)}`;
};

/** Whether the chunk's newest run started at or after `time`. */
export const reaches = (key: string, time: number): boolean => key >= CHUNK + timeText(time);

/** Both lists are oldest first. */
export const listPages = async (
    store: KeyValueStore,
): Promise<{ loose: string[]; chunks: string[] }> => {
    const keys = [...(await store.getAllKeys())].sort();
    return {
        loose: keys.filter((key) => key.startsWith(LOOSE)),
        chunks: keys.filter((key) => key.startsWith(CHUNK)),
    };
};

/** With `runId`, only the pages that mention it are parsed. */
export const readPages = async (
    store: KeyValueStore,
    keys: readonly string[],
    runId = '',
): Promise<RunPage[]> =>
    (await store.multiGet(keys)).flatMap(([key, text]) => {
        if (!text?.includes(runId)) return [];
        const rows = deserialize(ROWS_FORMAT, text) ?? [];
        const entries = rows.map(fromRow).filter((entry) => entry !== undefined);
        return [
            {
                key,
                rows,
                entries,
                isWhole: rows.length > 0 && entries.length === rows.length,
                size: text.length,
            },
        ];
    });

export const writeEntries = (
    store: KeyValueStore,
    key: string,
    entries: readonly LogEntry[],
): Promise<void> => store.setItem(key, serialize(ROWS_FORMAT, entries.map(toRow)));

/** A deleted run stays deleted. */
export const replaceEntry = (
    store: KeyValueStore,
    { key, rows }: RunPage,
    entry: LogEntry,
): Promise<void> => {
    const replaced = rows.map((row) => {
        const stored = fromRow(row);
        return stored?.id === entry.id && isKeptRun(stored) ? toRow(entry) : row;
    });
    return store.setItem(key, serialize(ROWS_FORMAT, replaced));
};

/** Oldest first. An interrupted packing can leave a run in two pages; deleted in either is deleted. */
export const distinctEntries = (entries: readonly LogEntry[]): LogEntry[] => {
    const byId = new Map<string, LogEntry>();
    for (const entry of entries) {
        if (!byId.has(entry.id) || !isKeptRun(entry)) byId.set(entry.id, entry);
    }
    return [...byId.values()].sort((a, b) => a.startedAt - b.startedAt);
};

export const entriesOf = (pages: readonly RunPage[]): LogEntry[] =>
    distinctEntries(pages.flatMap(({ entries }) => entries));
