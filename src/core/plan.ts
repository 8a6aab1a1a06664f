import * as z from 'zod/mini';

import { PATTERN_IDS, PATTERNS, quartersPerBar, type PatternId } from './patterns';

export interface Limits {
    min: number;
    max: number;
}

export const BPM_LIMITS: Limits = { min: 40, max: 240 };
export const BAR_LIMITS: Limits = { min: 1, max: 64 };

/** What to play. BPM counts quarter notes in every meter. */
export interface RunPlan {
    patternId: PatternId;
    bpm: number;
    bars: number;
}

export const wholeWithin = ({ min, max }: Limits): z.ZodMiniInt =>
    z.int().check(z.gte(min), z.lte(max));

export const planSchema = z.object({
    patternId: z.enum(PATTERN_IDS),
    bpm: wholeWithin(BPM_LIMITS),
    bars: wholeWithin(BAR_LIMITS),
});

export const beatCount = ({ patternId, bars }: RunPlan): number =>
    PATTERNS[patternId].beatsPerBar.length * bars;

/** The length of the bars, without the count-in. */
export const planDurationMs = ({ patternId, bpm, bars }: RunPlan): number =>
    (quartersPerBar(PATTERNS[patternId]) * bars * 60_000) / bpm;
