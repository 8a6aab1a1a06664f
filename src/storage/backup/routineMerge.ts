import isEqual from 'fast-deep-equal';

import { distinctName } from '@/core/routines/routineDraft';
import type { CustomRoutine } from '@/core/routines/routines';

/** `edited` takes the place of the device's routine, and `forked` stands beside it. */
export type RoutineAdditions = Record<'new' | 'edited' | 'forked', CustomRoutine[]>;

/** A fork's id is that of the routine which it came from, this mark and a time. */
const FORK_MARK = '@';

const originOf = ({ id }: CustomRoutine): string => id.split(FORK_MARK)[0];

const wasEdited = ({ createdAt, updatedAt }: CustomRoutine): boolean => updatedAt !== createdAt;

/** Releases up to 1.1.0 did not note which versions an edit came from. */
const isUntraced = (routine: CustomRoutine): boolean =>
    wasEdited(routine) && !routine.earlierVersions;

/** Whether `routine` is `other`, or was made by editing it. */
const comesFrom = (routine: CustomRoutine, other: CustomRoutine): boolean =>
    !wasEdited(other) ||
    [routine.updatedAt, ...(routine.earlierVersions ?? [])].includes(other.updatedAt);

/** Of untraced versions that all came by import, the later is taken for an edit of the earlier. */
const areBothImported = (theirs: CustomRoutine, ours: CustomRoutine): boolean =>
    isUntraced(theirs) && ours.isImported === true;

const isCoveredBy = (theirs: CustomRoutine, ours: CustomRoutine): boolean =>
    comesFrom(ours, theirs) ||
    (theirs.name === ours.name && isEqual(theirs.steps, ours.steps)) ||
    (areBothImported(theirs, ours) && theirs.updatedAt < ours.updatedAt);

/** An edit takes the place of the version that it came from. Where both sides have edited, neither is lost. */
export const mergeRoutines = (
    theirs: readonly CustomRoutine[],
    ours: readonly CustomRoutine[],
): RoutineAdditions => {
    const merged: RoutineAdditions = { new: [], edited: [], forked: [] };
    const isTaken = (id: string): boolean => ours.some((own) => own.id === id);
    for (const { isImported, ...routine } of theirs) {
        const versions = ours.filter((own) => originOf(own) === originOf(routine));
        if (versions.some((own) => isCoveredBy(routine, own))) continue;
        const replaced = versions
            .filter((own) => !merged.edited.some(({ id }) => id === own.id))
            .find((own) => comesFrom(routine, own) || areBothImported(routine, own));
        const forkId = originOf(routine) + FORK_MARK + routine.updatedAt;
        const otherNames = versions.filter((own) => own !== replaced).map(({ name }) => name);
        const outcome = replaced ? 'edited' : versions.length > 0 ? 'forked' : 'new';
        merged[outcome].push({
            ...routine,
            id: replaced?.id ?? (isTaken(routine.id) ? forkId : routine.id),
            name: distinctName(routine.name, otherNames),
            ...(isUntraced(routine) && { isImported: true }),
        });
    }
    return merged;
};
