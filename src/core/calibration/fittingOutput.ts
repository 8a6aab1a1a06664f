import { HUMAN_LATE_MS } from '../analysis/steadyOffset';
import type { Input } from '../input/inputs';
import {
    calibrationOf,
    PICKED_KINDS,
    pickedRoute,
    type LatencyProfile,
    type PickedKind,
} from './latency';
import { leadOf } from './lead';

/**
 * The output to pick for taps that fell `lateMs` after the click, with no calibration taken off: the one
 * that leaves them nearest to the player's usual lead. Null where none leaves a drift that a player has.
 */
export const fittingOutput = (
    profiles: readonly LatencyProfile[],
    input: Input,
    lateMs: number,
): PickedKind | null => {
    const heardMs = lateMs + (leadOf(profiles, input) ?? 0);
    const fits = PICKED_KINDS.flatMap((kind) => {
        // Only of the speaker is it a fair guess that it has no delay.
        const delayMs =
            calibrationOf(profiles, pickedRoute(kind).id, input) ?? (kind === 'speaker' ? 0 : null);
        return delayMs === null ? [] : { kind, missMs: Math.abs(heardMs - delayMs) };
    });
    const [best] = fits.sort((a, b) => a.missMs - b.missMs);
    return best.missMs <= HUMAN_LATE_MS ? best.kind : null;
};
