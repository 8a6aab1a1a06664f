import isEqual from 'fast-deep-equal';

import { profilesToImport } from '@/core/calibration/profiles';
import { listedRhythms, rhythmsToImport } from '@/core/patterns/ownRhythms';
import { isKeptRun } from '@/core/progress/summary';
import type { RunSetup } from '@/core/schedule/setup';

import { DEFAULT_PREFERENCES, type Choices } from '../preferencesFormat';
import { entriesNotIn } from '../runLog';
import type { PlayerData } from './backupFile';
import { mergeRoutines, type RoutineAdditions } from './routineMerge';

/** What a backup has that the device lacks. An import takes nothing away. */
export interface Additions extends Omit<PlayerData, 'choices' | 'routines'> {
    choices: Partial<Omit<Choices, 'setup'>>;
    setup: Partial<RunSetup>;
    routines: RoutineAdditions;
}

export const ADDITION_KINDS = [
    'runs',
    'deletedRuns',
    'routines',
    'editedRoutines',
    'rhythms',
    'calibrations',
    'settings',
] as const;
export type AdditionCounts = Record<(typeof ADDITION_KINDS)[number], number>;

/** The backup's values for the fields that the player has never set on this device. */
const whereNeverSet = <Fields extends object>(
    theirs: Fields,
    ours: Fields,
    defaults: Fields,
    chosenFields: readonly string[],
): Partial<Fields> =>
    Object.fromEntries(
        Object.entries(theirs).filter(([name, value]) => {
            const field = name as keyof Fields;
            // Releases up to 1.1.0 noted no choice, so a value that is not the default counts as one.
            const isSet = chosenFields.includes(name) || !isEqual(ours[field], defaults[field]);
            return !isSet && !isEqual(ours[field], value);
        }),
    ) as Partial<Fields>;

export const additionsFrom = (
    backup: PlayerData,
    device: PlayerData,
    chosenFields: readonly string[],
): Additions => {
    const { setup, ...choices } = backup.choices;
    const isInUse = device.entries.length > 0 || device.calibrations.length > 0;
    // Switching the output of a device in use would score its next run against another delay.
    if (isInUse) choices.pickedOutput = device.choices.pickedOutput;
    return {
        choices: whereNeverSet(choices, device.choices, DEFAULT_PREFERENCES, chosenFields),
        setup: whereNeverSet(setup, device.choices.setup, DEFAULT_PREFERENCES.setup, chosenFields),
        calibrations: profilesToImport(backup.calibrations, device.calibrations),
        routines: mergeRoutines(backup.routines, device.routines),
        rhythms: rhythmsToImport(backup.rhythms, device.rhythms),
        entries: entriesNotIn(device.entries, backup.entries),
    };
};

export const countAdditions = ({
    choices,
    setup,
    calibrations,
    routines,
    rhythms,
    entries,
}: Additions): AdditionCounts => {
    const runs = entries.filter(isKeptRun).length;
    return {
        runs,
        deletedRuns: entries.length - runs,
        routines: routines.new.length + routines.forked.length,
        editedRoutines: routines.edited.length,
        rhythms: listedRhythms(rhythms).length,
        calibrations: calibrations.length,
        settings: Object.keys({ ...choices, ...setup }).length,
    };
};
