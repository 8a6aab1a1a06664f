import * as v from 'valibot';

import { clamp } from '../utils/numbers';
import { wholeSchema, type Schema } from '../utils/parsing';
import { patternOf, readPatternId } from '../patterns/patterns';
import { notesBeforeBar, quartersPerBar } from '../patterns/rhythm';

export interface Limits {
    min: number;
    max: number;
}

export const BPM_LIMITS: Limits = { min: 40, max: 240 };
export const BAR_LIMITS: Limits = { min: 1, max: 64 };

export const wholeWithin = ({ min, max }: Limits): Schema<number> =>
    v.pipe(wholeSchema, v.minValue(min), v.maxValue(max));

export const patternIdSchema = v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
        const id = readPatternId(dataset.value);
        if (id === null) addIssue();
        return id ?? NEVER;
    }),
);

/** The one list of a setup's fields. Storage, routines, records and share codes all follow it. */
export const setupSchema = v.object({
    patternId: patternIdSchema,
    /** Counts quarter notes in every meter. */
    bpm: wholeWithin(BPM_LIMITS),
    bars: wholeWithin(BAR_LIMITS),
    /** What clicks, where that is not every note. */
    clickOn: v.optional(v.picklist(['pulse', 'backbeat', 'bar'])),
    /** How many bars at the end of every four are silent. */
    silentBars: v.optional(v.picklist([1, 2, 3])),
});

/** What to play. An optional field is left out when it has its default. */
export type RunSetup = v.InferOutput<typeof setupSchema>;

export type SetupOptions = Omit<RunSetup, 'patternId' | 'bpm' | 'bars'>;

export const DEFAULT_SETUP: RunSetup = { patternId: 'classic', bpm: 100, bars: 8 };

/** The setup alone, from anything that has one. */
export const setupOf = (source: RunSetup): RunSetup => {
    const fields = Object.keys(setupSchema.entries) as (keyof RunSetup)[];
    return Object.fromEntries(
        fields
            .filter((field) => source[field] !== undefined)
            .map((field) => [field, source[field]]),
    ) as RunSetup;
};

export const atTempo = (setup: RunSetup, bpm: number): RunSetup => ({
    ...setup,
    bpm: clamp(bpm, BPM_LIMITS.min, BPM_LIMITS.max),
});

export const optionsOf = (source: RunSetup): SetupOptions => {
    const { patternId, bpm, bars, ...options } = setupOf(source);
    return options;
};

export const hasOptions = (setup: RunSetup): boolean => Object.keys(optionsOf(setup)).length > 0;

export const beatCount = (setup: RunSetup): number => notesBeforeBar(patternOf(setup), setup.bars);

/** The length of the bars, without the count-in. */
export const setupDurationMs = (setup: RunSetup): number =>
    (quartersPerBar(patternOf(setup)) * setup.bars * 60_000) / setup.bpm;
