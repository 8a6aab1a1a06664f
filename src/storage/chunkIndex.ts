import * as v from 'valibot';

import { wholeSchema } from '@/core/parsing';
import type { Summary } from '@/core/progress/summary';

import { serialize, deserialize } from './envelope';
import { keyOf, type KeyValueStore } from './keyValue';

/** What the chunks add up to. Only a cache: it can be rebuilt from them at any time. */
export interface ChunkIndex extends Summary {
    chunks: string[];
    hasUnreadable: boolean;
}

export interface IndexCache {
    read: () => Promise<ChunkIndex | undefined>;
    /** Never rejects: without an index the next start is slower, and nothing is lost. */
    write: (index: ChunkIndex) => Promise<void>;
    drop: () => Promise<void>;
}

const KEY = keyOf('index');

const indexSchema = v.object({
    chunks: v.array(v.string()),
    hasUnreadable: v.boolean(),
    practice: v.record(v.string(), v.object({ runs: wholeSchema, durationMs: wholeSchema })),
    bests: v.record(v.string(), v.object({ runId: v.string(), accuracyPct: v.number() })),
});

export const createIndexCache = (store: KeyValueStore): IndexCache => {
    // It changes once in dozens of saves, and validating it is the one cost that grows with history.
    let known: { text: string; index: ChunkIndex | undefined } | undefined;
    return {
        read: async () => {
            const text = await store.getItem(KEY);
            if (text === null) return undefined;
            if (known?.text !== text) known = { text, index: deserialize(text, indexSchema) };
            return known.index;
        },
        write: async (index) => {
            known = { text: serialize(index), index };
            await store.setItem(KEY, known.text).catch(() => undefined);
        },
        drop: () => store.multiRemove([KEY]),
    };
};
