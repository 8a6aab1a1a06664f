import { range } from './numbers';
import type { PatternId } from './patterns';
import type { Limits, RunSetup } from './setup';

export const STEP_LIMITS: Limits = { min: 1, max: 30 };
export const NAME_LIMITS: Limits = { min: 1, max: 40 };

export interface BuiltInRoutine {
    /** Also the key of its translated name. */
    id: 'warmUp' | 'groove' | 'oddMeter';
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
}

export type Routine = BuiltInRoutine | CustomRoutine;

const builtIn = (
    id: BuiltInRoutine['id'],
    pro: boolean,
    steps: [PatternId, number, number][],
): BuiltInRoutine => ({
    id,
    builtIn: true,
    pro,
    steps: steps.map(([patternId, bpm, bars]) => ({ patternId, bpm, bars })),
});

export const BUILT_IN_ROUTINES: readonly BuiltInRoutine[] = [
    builtIn('warmUp', false, [
        ['classic', 70, 4],
        ['classic', 90, 4],
        ['classic', 110, 8],
        ['waltz', 100, 8],
    ]),
    builtIn('groove', false, [
        ['classic', 100, 4],
        ['shuffle', 80, 4],
        ['gallop', 70, 4],
        ['poly', 70, 4],
        ['shuffle', 100, 8],
    ]),
    builtIn('oddMeter', true, [
        ['5-4', 100, 4],
        ['7-4', 100, 4],
        ['6-8', 90, 8],
        ['5-8', 90, 8],
        ['7-8', 90, 8],
        ['9-8', 90, 8],
    ]),
];

/** Up or down from `startBpm`, and always ending on `endBpm`. */
export const ladderTempos = (startBpm: number, endBpm: number, stepBpm: number): number[] => [
    ...range(Math.ceil(Math.abs(endBpm - startBpm) / stepBpm)).map(
        (rung) => startBpm + Math.sign(endBpm - startBpm) * rung * stepBpm,
    ),
    endBpm,
];
