import { parseJsonAs } from '@/core/utils/parsing';
import { isKeptRun, type LogEntry } from '@/core/progress/summary';

import {
    envelopeSchema,
    fromEnvelope,
    isNewer,
    serialize,
    toEnvelope,
    type Envelope,
    type Trouble,
} from './envelope';
import { keyOf, type KeyValueStore } from './keyValue';
import { changedRow, fromRow, ROWS_FORMAT } from './runRows';

/** One stored value of the log: a loose run, a chunk of runs, or a note of a deletion. */
export interface RunPage extends Trouble {
    key: string;
    stored: Envelope | undefined;
    /** In the latest version, unreadable rows included, so that rewriting the page keeps them. */
    rows: unknown[];
    entries: LogEntry[];
}

export const CHUNK_RUNS = 40;
/** A chunk ends once it is this long. Android cannot read a value over 2 MB. */
const CHUNK_CHARACTERS = 200_000;

const LOOSE = keyOf('run:');
const CHUNK = keyOf('runs:');
const NOTE = keyOf('deleted:');

/** Sorts as text in the order of time. */
const timeText = (time: number): string => String(time).padStart(14, '0');

export const looseKey = ({ startedAt, id }: LogEntry): string =>
    `${LOOSE}${timeText(startedAt)}:${id}`;

/** Named for its contents, oldest first: two windows can write one key only with the same runs. */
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

export const noteKey = (deletedAt: number, { id }: LogEntry): string =>
    `${NOTE}${timeText(deletedAt)}:${id}`;

export const timeOfNote = (key: string): number => parseInt(key.slice(NOTE.length), 10);

export const isLoose = ({ key }: RunPage): boolean => key.startsWith(LOOSE);

/** Whether the chunk's newest run started at or after `time`. */
export const reaches = (key: string, time: number): boolean => key >= CHUNK + timeText(time);

/** Each list is oldest first. */
export type PageKeys = Record<'loose' | 'chunks' | 'notes', string[]>;

export const listPages = async (store: KeyValueStore): Promise<PageKeys> => {
    const keys = [...(await store.getAllKeys())].sort();
    const under = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));
    return { loose: under(LOOSE), chunks: under(CHUNK), notes: under(NOTE) };
};

export const readPages = async (
    store: KeyValueStore,
    keys: readonly string[],
    isWorthParsing: (text: string) => boolean = () => true,
): Promise<RunPage[]> =>
    (await store.multiGet(keys)).flatMap(([key, text]) => {
        if (text === null || !isWorthParsing(text)) return [];
        const stored = parseJsonAs(envelopeSchema, text);
        const rows = (stored && fromEnvelope(ROWS_FORMAT, stored)) ?? [];
        const entries = rows.map(fromRow).filter((entry) => entry !== undefined);
        return [
            {
                key,
                stored,
                rows,
                entries,
                hasUnreadable: rows.length === 0 || entries.length < rows.length,
                hasNewer: stored !== undefined && isNewer(ROWS_FORMAT, stored),
            },
        ];
    });

/** The pages that hold any of the entries. For a new run there is no chunk to read. */
export const pagesWith = async (
    store: KeyValueStore,
    entries: readonly LogEntry[],
): Promise<RunPage[]> => {
    const ids = new Set(entries.map(({ id }) => id));
    const earliest = entries.reduce((time, { startedAt }) => Math.min(time, startedAt), Infinity);
    const quotedIds = [...ids].map((id) => JSON.stringify(id));
    // Searching the text is quicker than parsing it, unless there are many ids to search for.
    const mayHold = (text: string): boolean =>
        ids.size > CHUNK_RUNS || quotedIds.some((id) => text.includes(id));
    const { loose, chunks } = await listPages(store);
    const ownKeys = new Set(entries.map(looseKey));
    const keys = [
        ...loose.filter((key) => ownKeys.has(key)),
        ...chunks.filter((key) => reaches(key, earliest)),
    ];
    const pages = await readPages(store, keys, mayHold);
    return pages.filter((page) => page.entries.some(({ id }) => ids.has(id)));
};

export const writeRows = (store: KeyValueStore, key: string, rows: unknown[]): Promise<void> =>
    store.setItem(key, serialize(ROWS_FORMAT, rows));

const isDeleted = (entry: LogEntry): boolean => !isKeptRun(entry) && !entry.isForRoom;

/** Of two entries for one run, a deletion stands over the run, and the run over its removal for room. */
export const standsOver = (entry: LogEntry, other: LogEntry): boolean =>
    isDeleted(entry)
        ? !isDeleted(other)
        : isKeptRun(entry) && !isKeptRun(other) && !isDeleted(other);

/** Puts the entries in the places of the runs with their ids. A deleted run stays deleted. */
export const rewritePage = async (
    store: KeyValueStore,
    { key, stored, rows }: RunPage,
    entries: ReadonlyMap<string, LogEntry>,
): Promise<void> => {
    const before = rows.map(fromRow);
    const changes = before.map((run) => (run && !isDeleted(run) ? entries.get(run.id) : undefined));
    if (!stored || changes.every((entry) => !entry)) return;
    // A deleted run's row is the same in every version. So deleting leaves a page in its own version,
    // where it can only shrink, and works in a full store.
    const page = changes.some((entry) => entry && isKeptRun(entry))
        ? toEnvelope(ROWS_FORMAT, rows)
        : stored;
    const data = (page.data as unknown[]).map((row, index) => {
        const [run, entry] = [before[index], changes[index]];
        return run && entry ? changedRow(row, run, entry) : row;
    });
    await store.setItem(key, JSON.stringify({ ...page, data }));
};

/** Splits items, in order, into groups that each fill one chunk. The last may fall short. */
export const asChunks = <Item>(items: readonly Item[]): Item[][] => {
    const chunks: Item[][] = [];
    let characters = Infinity;
    for (const item of items) {
        if (characters >= CHUNK_CHARACTERS || chunks[chunks.length - 1].length === CHUNK_RUNS) {
            chunks.push([]);
            characters = 0;
        }
        chunks[chunks.length - 1].push(item);
        characters += JSON.stringify(item).length;
    }
    return chunks;
};

/** Oldest first. An interrupted packing can leave a run in two pages. */
export const distinctEntries = (entries: readonly LogEntry[]): LogEntry[] => {
    const byId = new Map<string, LogEntry>();
    for (const entry of entries) {
        const other = byId.get(entry.id);
        if (!other || standsOver(entry, other)) byId.set(entry.id, entry);
    }
    return [...byId.values()].sort((a, b) => a.startedAt - b.startedAt);
};

export const entriesOf = (pages: readonly RunPage[]): LogEntry[] =>
    distinctEntries(pages.flatMap(({ entries }) => entries));
