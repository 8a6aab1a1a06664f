import type { BeatSchedule } from '../schedule/schedule';
import { range, roundMs } from '../utils/numbers';
import { MATCH_WINDOW_MS, type Offset } from '../scoring/ratings';
import { matchedOffsets } from '../scoring/score';

const BINS_TO_A_SIDE = 10;
/** A drift under this is called centred. */
export const CENTRED_WITHIN_MS = 10;
const TIGHT_WITHIN_MS = 12;
const STEADY_WITHIN_MS = 25;

export interface OffsetBin {
    centreMs: number;
    count: number;
}

/** How far an axis has to reach, to each side, to hold the offsets: the scoring window, or a round number beyond it. */
export const reachOf = (offsets: readonly Offset[]): number => {
    const furthestMs = Math.max(MATCH_WINDOW_MS, ...matchedOffsets(offsets).map(Math.abs));
    const stepMs = furthestMs > 6 * MATCH_WINDOW_MS ? 5 * MATCH_WINDOW_MS : MATCH_WINDOW_MS;
    return Math.ceil(furthestMs / stepMs) * stepMs;
};

export const binWidthOf = (offsets: readonly Offset[]): number => reachOf(offsets) / BINS_TO_A_SIDE;

/** Bins centred on multiples of their width, early first. An offset on an edge goes to the outer bin. */
export const histogramOf = (offsets: readonly Offset[]): OffsetBin[] => {
    const binMs = binWidthOf(offsets);
    const bins = range(2 * BINS_TO_A_SIDE + 1).map((bin) => ({
        centreMs: (bin - BINS_TO_A_SIDE) * binMs,
        count: 0,
    }));
    for (const offset of matchedOffsets(offsets))
        bins[BINS_TO_A_SIDE + roundMs(offset / binMs)].count++;
    return bins;
};

/** The offsets at each of the pattern's notes that the run reaches, misses included. */
export const offsetsByPosition = (
    { notes }: BeatSchedule,
    offsets: readonly Offset[],
): Offset[][] => {
    const byPosition: Offset[][] = [];
    notes.forEach(({ position }, beat) => (byPosition[position] ??= []).push(offsets[beat]));
    return byPosition;
};

export const driftWord = (driftMs: number): 'early' | 'centred' | 'late' => {
    if (Math.abs(roundMs(driftMs)) < CENTRED_WITHIN_MS) return 'centred';
    return driftMs < 0 ? 'early' : 'late';
};

export const spreadWord = (spreadMs: number): 'tight' | 'steady' | 'uneven' => {
    if (roundMs(spreadMs) <= TIGHT_WITHIN_MS) return 'tight';
    return roundMs(spreadMs) <= STEADY_WITHIN_MS ? 'steady' : 'uneven';
};
