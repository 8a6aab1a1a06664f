import { patternOf } from '@/core/patterns/patterns';
import type { RunSetup } from '@/core/schedule/setup';

/** The sign of the note that BPM counts in every meter. */
export const QUARTER_NOTE = '♩';
export const EIGHTH_NOTE = '♪';

/** Null outside x/8. */
export const eighthsPerMinute = ({ patternId, bpm }: RunSetup): number | null =>
    patternOf({ patternId }).meterDen === 8 ? 2 * bpm : null;

/** "♩ = 100", and in x/8 "♩ = 100 · ♪ = 200". */
export const noteRates = (setup: RunSetup): string[] => {
    const eighths = eighthsPerMinute(setup);
    return [`${QUARTER_NOTE} = ${setup.bpm}`, ...(eighths ? [`${EIGHTH_NOTE} = ${eighths}`] : [])];
};
