import { median } from '../utils/numbers';
import type { Run } from '../runs/run';
import { analysisOf } from './analysis';

const MOVED_RUNS = 3;
const EARLIER_RUNS = { min: 2, max: 7 };
const MOVED_BY_MS = 40;

/**
 * How far the latest runs on one output have moved from the player's earlier drift there, if they have
 * all moved one way. `runs` are newest first, and only those under the newest one's calibration count.
 */
export const sharedShiftOf = (runs: readonly Run[]): number | null => {
    const [{ routeId, latencyMsUsed }] = runs;
    const driftsMs = runs
        .filter(
            (run) =>
                run.routeId === routeId && run.latencyMsUsed === latencyMsUsed && !run.silentBars,
        )
        .slice(0, MOVED_RUNS + EARLIER_RUNS.max)
        .map(analysisOf)
        .flatMap(({ lean, tendency }) => (lean === null ? [] : (tendency.driftMs ?? [])));
    if (driftsMs.length < MOVED_RUNS + EARLIER_RUNS.min) return null;
    const usualMs = median(driftsMs.slice(MOVED_RUNS));
    const shiftsMs = driftsMs.slice(0, MOVED_RUNS).map((driftMs) => driftMs - usualMs);
    return Math.min(...shiftsMs) >= MOVED_BY_MS || Math.max(...shiftsMs) <= -MOVED_BY_MS
        ? median(shiftsMs)
        : null;
};
