import { COUNT_IN_BEATS } from '@/core/schedule/schedule';

import { LEAD_WIDTH } from './geometry';

/** How far the line is from beat 1 of the first bar. The count-in crosses the little room there is before it. */
export const travelled = (nowMs: number, quarterMs: number, quarterWidth: number): number => {
    'worklet';
    const quarters = nowMs / quarterMs;
    return quarters >= 0
        ? quarters * quarterWidth
        : Math.max(-1.1, quarters / COUNT_IN_BEATS) * LEAD_WIDTH;
};

/**
 * Where the line stands in the window. The first bar keeps still and whole through the count-in; then
 * the line slows to rest at `restX` as the bars gather speed, so that together they keep the tempo.
 */
export const playheadAt = (travelledPx: number, restX: number): number => {
    'worklet';
    if (travelledPx <= 0) return LEAD_WIDTH + travelledPx;
    const slowingPx = 2 * (restX - LEAD_WIDTH);
    if (travelledPx >= slowingPx) return restX;
    return LEAD_WIDTH + travelledPx - travelledPx ** 2 / (2 * slowingPx);
};
