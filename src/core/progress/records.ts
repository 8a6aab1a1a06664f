import { PATTERN_IDS, type PatternId } from '../patterns';
import type { RunSetup } from '../setup';
import { isClean } from '../scoring/ratings';

export interface BestRecord {
    runId: string;
    accuracyPct: number;
}

/** By `patternId@bpm`. */
export type BestRecords = Record<string, BestRecord>;

export const recordKey = ({ patternId, bpm }: Pick<RunSetup, 'patternId' | 'bpm'>): string =>
    `${patternId}@${bpm}`;

/** `previousPct` is null where there is no record yet. */
export const isNewBest = (accuracyPct: number, previousPct: number | null): boolean =>
    accuracyPct > (previousPct ?? 0);

export interface PatternRecords {
    patternId: PatternId;
    /** Fastest first. */
    tempos: { bpm: number; accuracyPct: number }[];
    /** The highest tempo played at grade A or better. */
    cleanBpm: number | null;
}

export const recordsByPattern = (records: BestRecords): PatternRecords[] => {
    const all = Object.entries(records).map(([key, { accuracyPct }]) => {
        const [patternId, bpm] = key.split('@');
        return { patternId, bpm: Number(bpm), accuracyPct };
    });
    return PATTERN_IDS.flatMap((patternId) => {
        const tempos = all
            .filter((record) => record.patternId === patternId)
            .sort((a, b) => b.bpm - a.bpm);
        const cleanBpm = tempos.find(({ accuracyPct }) => isClean(accuracyPct))?.bpm ?? null;
        return tempos.length > 0 ? [{ patternId, tempos, cleanBpm }] : [];
    });
};
