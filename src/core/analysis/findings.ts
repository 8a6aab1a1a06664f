import isEqual from 'fast-deep-equal';

import type { NoteName } from './noteGroups';

/** One thing that a run shows. `ms` is a size, never negative: the kind carries the direction. */
export type Finding =
    | { kind: 'too-few' | 'too-many' | 'off-beat' | 'clean' | 'no-habit' }
    | { kind: 'rushing' | 'dragging' | 'delay' | 'over-calibrated' | 'uneven'; ms: number }
    | { kind: 'note-early' | 'note-late'; ms: number; note: NoteName; isStraight: boolean }
    | { kind: 'note-missed'; note: NoteName; count: number; of: number }
    | { kind: 'doubled' | 'skipping' | 'extra-taps'; count: number; of: number }
    | { kind: 'speeding' | 'slowing'; ms: number; bpm: number; isAlone: boolean };

export const isUnreadable = ({ kind }: Finding): boolean =>
    kind === 'too-few' || kind === 'too-many' || kind === 'off-beat';

export const isOutputFault = ({ kind }: Finding): boolean =>
    kind === 'delay' || kind === 'over-calibrated';

export type Habit = Finding & {
    kind: Exclude<
        Finding['kind'],
        'too-few' | 'too-many' | 'off-beat' | 'delay' | 'over-calibrated' | 'clean' | 'no-habit'
    >;
};

/** Whether it is something in the playing to work on. */
export const isHabit = (finding: Finding): finding is Habit =>
    !isUnreadable(finding) &&
    !isOutputFault(finding) &&
    finding.kind !== 'clean' &&
    finding.kind !== 'no-habit';

export const isSameFinding = (a: Finding, b: Finding): boolean =>
    a.kind === b.kind && isEqual('note' in a && a.note, 'note' in b && b.note);
