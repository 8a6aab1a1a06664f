import isEqual from 'fast-deep-equal';

import type { NoteName } from './noteGroups';

/** From the slowest gap's tempo to the fastest's, in whole BPM. */
export type TempoRange = readonly [number, number];

/** One thing that a run shows. `ms` is a size, never negative: the kind carries the direction. */
export type Finding =
    | { kind: 'too-few' | 'too-many' | 'off-beat' | 'clean' | 'no-habit' }
    | { kind: 'rushing' | 'dragging' | 'uneven'; ms: number }
    | { kind: 'delay' | 'maybe-delay' | 'over-calibrated'; ms: number }
    | { kind: 'note-early' | 'note-late'; ms: number; note: NoteName; isStraight: boolean }
    | { kind: 'note-missed'; note: NoteName; count: number; of: number }
    | { kind: 'doubled' | 'skipping' | 'extra-taps'; count: number; of: number }
    | { kind: 'speeding' | 'slowing'; ms: number; bpm: number; isAlone: boolean }
    /** Too fast in one gap and too slow in another. */
    | { kind: 'wavering'; ms: number; range: TempoRange }
    /** The player waited for the click instead of tapping through the gaps. */
    | { kind: 'stopping' };

type Kind = Finding['kind'];

const UNREADABLE = ['too-few', 'too-many', 'off-beat'] as const;
const OUTPUT_FAULTS = ['delay', 'maybe-delay', 'over-calibrated'] as const;
const NOT_HABITS = [...UNREADABLE, ...OUTPUT_FAULTS, 'clean', 'no-habit'] as const;

/** Gives the test of whether a finding is of one of these kinds. */
export const isOneOf =
    (...kinds: readonly Kind[]) =>
    ({ kind }: Finding): boolean =>
        kinds.includes(kind);

export const isUnreadable = isOneOf(...UNREADABLE);
export const isOutputFault = isOneOf(...OUTPUT_FAULTS);

export type Habit = Finding & { kind: Exclude<Kind, (typeof NOT_HABITS)[number]> };

/** Whether it is something in the playing to work on. */
export const isHabit = (finding: Finding): finding is Habit => !isOneOf(...NOT_HABITS)(finding);

export const isSameFinding = (a: Finding, b: Finding): boolean =>
    a.kind === b.kind && isEqual('note' in a && a.note, 'note' in b && b.note);
