import isEqual from 'fast-deep-equal';

import { asSounded } from '../schedule/clickOptions';
import {
    BAR_LIMITS,
    BPM_LIMITS,
    DEFAULT_SETUP,
    setupOf,
    type Limits,
    type RunSetup,
} from '../schedule/setup';
import { ladderTempos, NAME_LIMITS, STEP_LIMITS, type CustomRoutine } from './routines';

/** A step as typed. Its text is never rewritten, so a mistake loses nothing. */
export interface StepDraft extends Omit<RunSetup, 'bpm' | 'bars'> {
    bpm: string;
    bars: string;
}

export interface LadderDraft extends Omit<RunSetup, 'bpm' | 'bars'> {
    start: string;
    end: string;
    step: string;
    bars: string;
}

export const LADDER_LIMITS: Record<'start' | 'end' | 'step' | 'bars', Limits> = {
    start: BPM_LIMITS,
    end: BPM_LIMITS,
    step: { min: 1, max: BPM_LIMITS.max - BPM_LIMITS.min },
    bars: BAR_LIMITS,
};

export const isWithin = (value: number, { min, max }: Limits): boolean =>
    value >= min && value <= max;

/** A typed whole number within the limits, or null. Spaces around it and full-width digits are fine. */
export const readWhole = (text: string, limits: Limits): number | null => {
    const digits = text.replace(/\p{Cf}/gu, '').trim();
    if (!/^[0-9０-９]+$/.test(digits)) return null;
    const value = Number(digits.normalize('NFKC'));
    return isWithin(value, limits) ? value : null;
};

/** The name as it is saved, or null when it is empty or too long. An accent or an emoji is not two characters. */
export const readName = (text: string): string | null => {
    const name = text.trim();
    const length = [...name.normalize('NFC').replace(/\p{Cf}|\uFE0F/gu, '')].length;
    return isWithin(length, NAME_LIMITS) ? name : null;
};

/** The name or, where that is taken, "Name (2)", cut to fit. */
export const distinctName = (name: string, taken: readonly string[]): string => {
    let candidate = name;
    for (let number = 2; taken.includes(candidate); number++) {
        const suffix = ` (${number})`;
        const stem = [...name.replace(/ \(\d+\)$/, '')].slice(0, NAME_LIMITS.max - suffix.length);
        candidate = stem.join('').trimEnd() + suffix;
    }
    return candidate;
};

export const draftOfStep = (step: RunSetup): StepDraft => ({
    ...step,
    bpm: String(step.bpm),
    bars: String(step.bars),
});

/** The step as it is saved, or null when a field is bad. */
export const readStep = (draft: StepDraft): RunSetup | null => {
    const bpm = readWhole(draft.bpm, BPM_LIMITS);
    const bars = readWhole(draft.bars, BAR_LIMITS);
    return bpm === null || bars === null ? null : asSounded({ ...draft, bpm, bars });
};

/** The step with its options as they were chosen, and a default for a number that cannot be read yet. */
export const previewOfStep = (draft: StepDraft): RunSetup =>
    setupOf({
        ...draft,
        bpm: readWhole(draft.bpm, BPM_LIMITS) ?? DEFAULT_SETUP.bpm,
        bars: readWhole(draft.bars, BAR_LIMITS) ?? DEFAULT_SETUP.bars,
    });

/** The steps as they are saved, or null when there are too few, too many or a bad one. */
export const readSteps = (drafts: readonly StepDraft[]): RunSetup[] | null => {
    const steps = drafts.flatMap((draft) => readStep(draft) ?? []);
    return steps.length === drafts.length && isWithin(steps.length, STEP_LIMITS) ? steps : null;
};

/** The ladder's steps, however many, or null when a field is bad. */
export const readLadder = (draft: LadderDraft): RunSetup[] | null => {
    const [start, end, step, bars] = (['start', 'end', 'step', 'bars'] as const).map((field) =>
        readWhole(draft[field], LADDER_LIMITS[field]),
    );
    if (start === null || end === null || step === null || bars === null) return null;
    return ladderTempos(start, end, step).map((bpm) => setupOf({ ...draft, bpm, bars }));
};

/** What the player makes of a routine. */
export type RoutineContent = Pick<CustomRoutine, 'name' | 'steps'>;

const contentOf = (routine: RoutineContent | null | undefined): unknown => [
    routine?.name,
    routine?.steps.map(asSounded),
];

export const isSameContent = (
    a: RoutineContent | null | undefined,
    b: RoutineContent | null | undefined,
): boolean => isEqual(contentOf(a), contentOf(b));
