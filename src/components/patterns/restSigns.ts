import { countsOf } from '@/core/patterns/counting';
import { notesInBar, type Rhythm } from '@/core/patterns/rhythm';

import { dot, polyline } from '../charts/marks';

/** Within −1 to 1, across and down. */
const QUARTER_REST = [
    [-0.2, -1],
    [0.3, -0.45],
    [-0.2, 0],
    [0.3, 0.5],
    [-0.25, 0.5],
    [0, 1],
];
const EIGHTH_REST = [
    [-0.3, -0.45],
    [0, -0.35],
    [0.4, -0.6],
    [-0.05, 0.9],
];

interface Place {
    xOf: (quarters: number) => number;
    y: number;
    /** How far a sign reaches above and below `y`. */
    reach: number;
}

/**
 * One path, to be stroked, with a sign on each count of the bar that begins with no note: a quarter
 * rest where a whole quarter is silent, and else an eighth rest.
 */
export const restSigns = (pattern: Rhythm, bar: number, { xOf, y, reach }: Place): string => {
    const notes = notesInBar(pattern, bar);
    return countsOf(pattern, bar)
        .filter(({ isRest }) => isRest)
        .map(({ quarters }) => {
            const x = xOf(quarters);
            const stroke = (points: number[][]): string =>
                polyline(points.map(([across, down]) => [x + across * reach, y + down * reach]));
            const isWholeQuarter =
                pattern.meterDen === 4 && !notes.some(({ count }) => count === quarters + 1);
            return isWholeQuarter
                ? stroke(QUARTER_REST)
                : stroke(EIGHTH_REST) + dot(x - 0.3 * reach, y - 0.5 * reach, 0.1 * reach);
        })
        .join('');
};
