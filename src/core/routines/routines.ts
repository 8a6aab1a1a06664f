import { patternOf } from '../patterns/patterns';
import { range } from '../utils/numbers';

import type { Limits, RunSetup } from '../schedule/setup';

export const STEP_LIMITS: Limits = { min: 1, max: 30 };
export const NAME_LIMITS: Limits = { min: 1, max: 40 };

/** Between two steps. */
export const BREAK_SECONDS = 3;

/** The `routineId` of the runs of today's practice. */
export const PRACTICE_ID = 'today';

export interface BuiltInRoutine {
    /** Also the key of its translated name. */
    id: 'warmUp' | 'groove' | 'innerClock' | 'oddMeter' | typeof PRACTICE_ID;
    builtIn: true;
    pro: boolean;
    steps: RunSetup[];
}

export interface CustomRoutine {
    id: string;
    builtIn: false;
    pro: true;
    name: string;
    steps: RunSetup[];
    createdAt: string;
    updatedAt: string;
    /** The `updatedAt` of the versions that it was edited from, by which an import knows the newest. */
    earlierVersions?: string[];
    /** An import brought it without `earlierVersions`, and it has not been edited since. */
    isImported?: true;
}

const VERSIONS_NOTED = 100;

/** The dates of a routine that is saved `now` in the place of `stored`. */
export const datesAfter = (
    stored: CustomRoutine | undefined,
    now: string,
): Pick<CustomRoutine, 'createdAt' | 'updatedAt' | 'earlierVersions'> => ({
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
    earlierVersions:
        stored && [...(stored.earlierVersions ?? []), stored.updatedAt].slice(-VERSIONS_NOTED),
});

export type Routine = BuiltInRoutine | CustomRoutine;

const builtIn = (id: BuiltInRoutine['id'], pro: boolean, steps: RunSetup[]): BuiltInRoutine => ({
    id,
    builtIn: true,
    pro,
    steps,
});

export const BUILT_IN_ROUTINES: readonly BuiltInRoutine[] = [
    builtIn('warmUp', false, [
        { patternId: 'classic', bpm: 70, bars: 4 },
        { patternId: 'classic', bpm: 90, bars: 4 },
        { patternId: 'classic', bpm: 110, bars: 8 },
        { patternId: 'waltz', bpm: 100, bars: 8 },
    ]),
    builtIn('groove', false, [
        { patternId: 'classic', bpm: 100, bars: 4 },
        { patternId: 'shuffle', bpm: 80, bars: 4 },
        { patternId: 'gallop', bpm: 70, bars: 4 },
        { patternId: 'poly', bpm: 70, bars: 4 },
        { patternId: 'shuffle', bpm: 100, bars: 8 },
    ]),
    builtIn('innerClock', false, [
        { patternId: 'classic', bpm: 100, bars: 4 },
        { patternId: 'classic', bpm: 100, bars: 4, clickOn: 'backbeat' },
        { patternId: 'classic', bpm: 100, bars: 4, clickOn: 'bar' },
        { patternId: 'classic', bpm: 100, bars: 8, silentBars: 1 },
        { patternId: 'classic', bpm: 100, bars: 8, silentBars: 2 },
        { patternId: 'classic', bpm: 100, bars: 8, silentBars: 3 },
    ]),
    builtIn('oddMeter', true, [
        { patternId: '5-4', bpm: 100, bars: 4 },
        { patternId: '7-4', bpm: 100, bars: 4 },
        { patternId: '6-8', bpm: 90, bars: 8 },
        { patternId: '5-8', bpm: 90, bars: 8 },
        { patternId: '7-8', bpm: 90, bars: 8 },
        { patternId: '9-8', bpm: 90, bars: 8 },
    ]),
];

/** Today's practice, whose steps are planned afresh each time. */
export const practiceRoutine = (steps: RunSetup[]): BuiltInRoutine =>
    builtIn(
        PRACTICE_ID,
        steps.some((step) => patternOf(step).pro),
        steps,
    );

/** Up or down from `startBpm`, and always ending on `endBpm`. */
export const ladderTempos = (startBpm: number, endBpm: number, stepBpm: number): number[] => [
    ...range(Math.ceil(Math.abs(endBpm - startBpm) / stepBpm)).map(
        (rung) => startBpm + Math.sign(endBpm - startBpm) * rung * stepBpm,
    ),
    endBpm,
];
