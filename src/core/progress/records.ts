import { PATTERN_IDS, type PatternId } from '../patterns/patterns';
import { isClean } from '../scoring/ratings';
import { hasOptions, optionsOf, type RunSetup } from '../schedule/setup';

export interface BestRecord {
    runId: string;
    accuracyPct: number;
    /** As the best run played it. */
    setup: RunSetup;
}

/** By `recordKey`. */
export type BestRecords = Record<string, BestRecord>;

/** Runs with one key compete for one record. Their length plays no part. A key is never parsed. */
export const recordKey = (setup: RunSetup): string =>
    [`${setup.patternId}@${setup.bpm}`, ...Object.entries(optionsOf(setup)).flat()].join('-');

/** `previousPct` is null where there is no record yet. */
export const isNewBest = (accuracyPct: number, previousPct: number | null): boolean =>
    accuracyPct > (previousPct ?? 0);

export interface PatternRecords {
    patternId: PatternId;
    /** Fastest first. */
    records: BestRecord[];
    /** The highest tempo played at grade A or better, with no options. */
    cleanBpm: number | null;
}

/** The built-in patterns, and then any other rhythm that holds a record. */
const patternsOf = (bests: BestRecords): PatternId[] => [
    ...new Set([...PATTERN_IDS, ...Object.values(bests).map(({ setup }) => setup.patternId)]),
];

export const recordsByPattern = (bests: BestRecords): PatternRecords[] =>
    patternsOf(bests).flatMap((patternId) => {
        const records = Object.values(bests)
            .filter(({ setup }) => setup.patternId === patternId)
            .sort((a, b) => b.setup.bpm - a.setup.bpm);
        const clean = records.find(
            ({ setup, accuracyPct }) => isClean(accuracyPct) && !hasOptions(setup),
        );
        return records.length > 0
            ? [{ patternId, records, cleanBpm: clean?.setup.bpm ?? null }]
            : [];
    });
