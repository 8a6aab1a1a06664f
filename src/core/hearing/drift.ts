import { countUpTo } from '../utils/sorted';

/** Where a track's time 0 lies in the stream. It creeps, since the speaker and the microphone each have a clock. */
export interface Drift {
    /** What the click at a position of the track says, with its standard error. Earliest first. */
    add: (inTrack: number, zero: number, error: number) => void;
    /** By the clicks on either side of a position of the track. */
    at: (inTrack: number) => { zero: number; error: number };
}

const NEIGHBOURS = 24;
/** Clocks differ by about this share. */
const USUAL_DRIFT = 60e-6;

/** All in samples. `firstError` says how well the search has placed the track. */
export const createDrift = (firstClick: number, firstZero: number, firstError: number): Drift => {
    const positions = [firstClick];
    const shifts = [0];
    const weights = [firstError ** -2];
    return {
        add: (inTrack, zero, error) => {
            positions.push(inTrack);
            shifts.push(zero - firstZero);
            weights.push(error ** -2);
        },
        // A weighted line, whose slope is drawn towards 0 until the clicks show one.
        at: (inTrack) => {
            const next = countUpTo(positions, inTrack);
            const end = Math.min(positions.length, next + NEIGHBOURS);
            let [total, sumX, sumY, sumXX, sumXY] = [0, 0, 0, USUAL_DRIFT ** -2, 0];
            for (let index = Math.max(0, end - 2 * NEIGHBOURS); index < end; index++) {
                const x = positions[index] - inTrack;
                const weight = weights[index];
                total += weight;
                sumX += weight * x;
                sumY += weight * shifts[index];
                sumXX += weight * x * x;
                sumXY += weight * x * shifts[index];
            }
            const determinant = total * sumXX - sumX * sumX;
            return {
                zero: firstZero + (sumXX * sumY - sumX * sumXY) / determinant,
                error: Math.sqrt(sumXX / determinant),
            };
        },
    };
};
