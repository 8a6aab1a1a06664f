import * as v from 'valibot';

import { wholeSchema, type Schema } from './parsing';
import { PATTERN_IDS, PATTERNS, quartersPerBar, type PatternId } from './patterns';

export interface Limits {
    min: number;
    max: number;
}

export const BPM_LIMITS: Limits = { min: 40, max: 240 };
export const BAR_LIMITS: Limits = { min: 1, max: 64 };

/** What to play. BPM counts quarter notes in every meter. */
export interface RunSetup {
    patternId: PatternId;
    bpm: number;
    bars: number;
}

export const wholeWithin = ({ min, max }: Limits): Schema<number> =>
    v.pipe(wholeSchema, v.minValue(min), v.maxValue(max));

export const setupSchema = v.object({
    patternId: v.picklist(PATTERN_IDS),
    bpm: wholeWithin(BPM_LIMITS),
    bars: wholeWithin(BAR_LIMITS),
});

export const beatCount = ({ patternId, bars }: RunSetup): number =>
    PATTERNS[patternId].beatsPerBar.length * bars;

/** The length of the bars, without the count-in. */
export const setupDurationMs = ({ patternId, bpm, bars }: RunSetup): number =>
    (quartersPerBar(PATTERNS[patternId]) * bars * 60_000) / bpm;
