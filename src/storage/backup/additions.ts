import isEqual from 'fast-deep-equal';

import { profilesToImport } from '@/core/calibration/profiles';
import { isKeptRun } from '@/core/progress/summary';
import type { CustomRoutine } from '@/core/routines/routines';
import type { RunSetup } from '@/core/schedule/setup';

import { DEFAULT_PREFERENCES, type Choices } from '../preferencesFormat';
import { entriesNotIn } from '../runLog';
import type { PlayerData } from './backupFile';

/** What a backup has that the device lacks. An import takes nothing away. */
export interface Additions extends Omit<PlayerData, 'choices' | 'routines'> {
    choices: Partial<Omit<Choices, 'setup'>>;
    setup: Partial<RunSetup>;
    routines: Record<RoutineOutcome, CustomRoutine[]>;
}

/** `edited` takes the place of the device's routine, and `forked` stands beside it. */
type RoutineOutcome = 'new' | 'edited' | 'forked';

export const ADDITION_KINDS = [
    'runs',
    'deletedRuns',
    'routines',
    'editedRoutines',
    'calibrations',
    'settings',
] as const;
export type AdditionCounts = Record<(typeof ADDITION_KINDS)[number], number>;

/** The backup's fields where the device still has the default. The app stores defaults by itself. */
const unchosen = <Fields extends object>(
    theirs: Fields,
    ours: Fields,
    defaults: Fields,
): Partial<Fields> =>
    Object.fromEntries(
        Object.entries(theirs).filter(([name, value]) => {
            const field = name as keyof Fields;
            return isEqual(ours[field], defaults[field]) && !isEqual(ours[field], value);
        }),
    ) as Partial<Fields>;

const wasEdited = ({ createdAt, updatedAt }: CustomRoutine): boolean => updatedAt !== createdAt;

/** Where only one side has edited a routine, the edit holds. Where both have, neither is lost. */
const mergeRoutines = (
    theirs: readonly CustomRoutine[],
    ours: readonly CustomRoutine[],
): Additions['routines'] => {
    const merged: Additions['routines'] = { new: [], edited: [], forked: [] };
    for (const routine of theirs) {
        const own = ours.find(({ id }) => id === routine.id);
        // The same id at each import, so that a second one finds it.
        const forkId = `${routine.id}@${routine.updatedAt}`;
        const isHere = ours.some(
            ({ id, name, steps }) =>
                id === forkId || (name === routine.name && isEqual(steps, routine.steps)),
        );
        if (!own) merged.new.push(routine);
        else if (isHere || !wasEdited(routine)) continue;
        else if (wasEdited(own)) merged.forked.push({ ...routine, id: forkId });
        else merged.edited.push(routine);
    }
    return merged;
};

export const additionsFrom = (backup: PlayerData, device: PlayerData): Additions => {
    const { setup, ...choices } = backup.choices;
    const isInUse = device.entries.length > 0 || device.calibrations.length > 0;
    // Switching the output of a device in use would score its next run against another delay.
    if (isInUse) choices.pickedOutput = device.choices.pickedOutput;
    return {
        choices: unchosen(choices, device.choices, DEFAULT_PREFERENCES),
        setup: unchosen(setup, device.choices.setup, DEFAULT_PREFERENCES.setup),
        calibrations: profilesToImport(backup.calibrations, device.calibrations),
        routines: mergeRoutines(backup.routines, device.routines),
        entries: entriesNotIn(device.entries, backup.entries),
    };
};

export const countAdditions = ({
    choices,
    setup,
    calibrations,
    routines,
    entries,
}: Additions): AdditionCounts => {
    const runs = entries.filter(isKeptRun).length;
    return {
        runs,
        deletedRuns: entries.length - runs,
        routines: routines.new.length + routines.forked.length,
        editedRoutines: routines.edited.length,
        calibrations: calibrations.length,
        settings: Object.keys({ ...choices, ...setup }).length,
    };
};
