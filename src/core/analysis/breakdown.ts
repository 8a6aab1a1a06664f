import { range, roundMs } from '../numbers';
import { MATCH_WINDOW_MS, type Offset } from '../scoring/ratings';
import { matchedOffsets } from '../scoring/score';

export const BIN_MS = 10;
/** A drift under this is called centred. */
export const CENTRED_WITHIN_MS = 10;
const TIGHT_WITHIN_MS = 12;
const STEADY_WITHIN_MS = 25;

export interface OffsetBin {
    centreMs: number;
    count: number;
}

/** Bins centred on multiples of 10 ms, early first. An offset on an edge goes to the outer bin. */
export const histogramOf = (offsets: readonly Offset[]): OffsetBin[] => {
    const middle = MATCH_WINDOW_MS / BIN_MS;
    const bins = range(2 * middle + 1).map((bin) => ({
        centreMs: (bin - middle) * BIN_MS,
        count: 0,
    }));
    for (const offset of matchedOffsets(offsets)) bins[middle + roundMs(offset / BIN_MS)].count++;
    return bins;
};

/** The matched offsets at each position in the bar. */
export const offsetsByPosition = (offsets: readonly Offset[], positions: number): number[][] =>
    range(positions).map((position) =>
        matchedOffsets(offsets.filter((_, beat) => beat % positions === position)),
    );

export const driftWord = (driftMs: number): 'early' | 'centred' | 'late' => {
    if (Math.abs(roundMs(driftMs)) < CENTRED_WITHIN_MS) return 'centred';
    return driftMs < 0 ? 'early' : 'late';
};

export const spreadWord = (spreadMs: number): 'tight' | 'steady' | 'uneven' => {
    if (roundMs(spreadMs) <= TIGHT_WITHIN_MS) return 'tight';
    return roundMs(spreadMs) <= STEADY_WITHIN_MS ? 'steady' : 'uneven';
};
