import * as v from 'valibot';

import { wholeSchema } from '@/core/utils/parsing';
import type { Summary } from '@/core/progress/summary';
import { SCORING_FINGERPRINT } from '@/core/scoring/score';
import { setupSchema } from '@/core/schedule/setup';

import manifest from '../../package.json';
import { deserialize, serialize, unchanged, type StoredFormat, type Trouble } from './envelope';
import { keyOf, type KeyValueStore } from './keyValue';

/** What the chunks add up to. Only a cache: it can be rebuilt from them at any time. */
export interface ChunkIndex extends Summary, Trouble {
    chunks: string[];
}

export interface IndexCache {
    read: () => Promise<ChunkIndex | undefined>;
    /** Never rejects: without an index the next start is slower, and nothing is lost. */
    write: (index: ChunkIndex) => Promise<void>;
    drop: () => Promise<void>;
}

const KEY = keyOf('index');

const schema = v.object({
    /** Accuracies worked out by other rules are no use. */
    scoring: v.literal(SCORING_FINGERPRINT),
    /** Another release may not have been able to read the same runs. */
    release: v.literal(manifest.version),
    chunks: v.array(v.string()),
    hasUnreadable: v.boolean(),
    hasNewer: v.boolean(),
    practice: v.record(v.string(), v.object({ runs: wholeSchema, durationMs: wholeSchema })),
    bests: v.record(
        v.string(),
        v.object({ runId: v.string(), accuracyPct: v.number(), setup: setupSchema }),
    ),
});

/** Version 1 named no scoring rules. Passed on as it is, it is refused, and so is rebuilt. */
const INDEX_FORMAT: StoredFormat<v.InferOutput<typeof schema>> = {
    schema,
    migrations: [unchanged],
};

export const createIndexCache = (store: KeyValueStore): IndexCache => {
    // It changes once in dozens of saves, and validating it is the one cost that grows with history.
    let known: { text: string; index: ChunkIndex | undefined } | undefined;
    // Windows of two releases would otherwise answer each other's index with their own for ever.
    let isForeign = false;
    let hasReplacedForeign = false;
    const drop = (): Promise<void> => {
        known = undefined;
        isForeign = false;
        return store.multiRemove([KEY]);
    };
    return {
        read: async () => {
            const text = await store.getItem(KEY);
            if (text !== known?.text) {
                known =
                    text === null ? undefined : { text, index: deserialize(INDEX_FORMAT, text) };
                isForeign = known !== undefined && !known.index;
            }
            return known?.index;
        },
        write: async (index) => {
            if (known && isForeign && hasReplacedForeign) {
                known.index = index;
                return;
            }
            hasReplacedForeign ||= isForeign;
            isForeign = false;
            known = {
                text: serialize(INDEX_FORMAT, {
                    ...index,
                    scoring: SCORING_FINGERPRINT,
                    release: manifest.version,
                }),
                index,
            };
            // In a full store, the old index would only take up room.
            await store
                .setItem(KEY, known.text)
                .catch(drop)
                .catch(() => undefined);
        },
        drop,
    };
};
