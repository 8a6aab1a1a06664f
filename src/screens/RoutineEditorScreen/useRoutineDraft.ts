import { useState } from 'react';

import { draftOfStep, readName, readSteps, type StepDraft } from '@/core/routineDraft';
import { STEP_LIMITS, type CustomRoutine } from '@/core/routines';

/** The key keeps a step's fields, and the focus in them, with the step as it moves. */
type KeyedStep = StepDraft & { key: number };

export interface RoutineDraft {
    name: string;
    steps: KeyedStep[];
    /** How many more steps there is room for. */
    room: number;
    hasChanges: boolean;
    /** Whether mistakes are shown. */
    isChecked: boolean;
    /** What would be saved, or null while there is a mistake. */
    content: Pick<CustomRoutine, 'name' | 'steps'> | null;
    showMistakes: () => void;
    setName: (name: string) => void;
    insert: (index: number, steps: StepDraft[]) => void;
    change: (index: number, patch: Partial<StepDraft>) => void;
    swapWithNext: (index: number) => void;
    remove: (index: number) => void;
}

/** The routine being edited, apart from the saved one. */
export const useRoutineDraft = (saved: CustomRoutine | undefined): RoutineDraft => {
    const [name, setName] = useState(saved?.name ?? '');
    const [steps, setSteps] = useState(() =>
        (saved?.steps ?? []).map((step, key) => ({ ...draftOfStep(step), key })),
    );
    const [isChecked, setIsChecked] = useState(false);

    const splice = (index: number, count: number, added: KeyedStep[]): void =>
        setSteps([...steps.slice(0, index), ...added, ...steps.slice(index + count)]);
    const freeKey = Math.max(-1, ...steps.map(({ key }) => key)) + 1;
    const validName = readName(name);
    const validSteps = readSteps(steps);
    const areStepsAsSaved = saved
        ? JSON.stringify(validSteps) === JSON.stringify(saved.steps)
        : steps.length === 0;

    return {
        name,
        steps,
        room: STEP_LIMITS.max - steps.length,
        hasChanges: name.trim() !== (saved?.name ?? '') || !areStepsAsSaved,
        isChecked,
        content: validName !== null && validSteps ? { name: validName, steps: validSteps } : null,
        showMistakes: () => setIsChecked(true),
        setName,
        insert: (index, added) =>
            splice(
                index,
                0,
                added.map((step, place) => ({ ...step, key: freeKey + place })),
            ),
        change: (index, patch) => splice(index, 1, [{ ...steps[index], ...patch }]),
        swapWithNext: (index) => splice(index, 2, [steps[index + 1], steps[index]]),
        remove: (index) => splice(index, 1, []),
    };
};
