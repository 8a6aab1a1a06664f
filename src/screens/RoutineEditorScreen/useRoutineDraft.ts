import { useState } from 'react';

import {
    draftOfStep,
    isSameContent,
    readLadder,
    readName,
    readStep,
    readSteps,
    type LadderDraft,
    type RoutineContent,
    type StepDraft,
} from '@/core/routines/routineDraft';
import { STEP_LIMITS } from '@/core/routines/routines';

/** The key keeps a step's fields, and the focus in them, with the step as it moves. */
type KeyedStep = StepDraft & { key: number };

/** A part of the form. A number is a step's key. */
type Part = 'name' | number | 'ladder';

interface Form {
    /** The saved routine that this began as. */
    origin: RoutineContent | undefined;
    name: string;
    steps: KeyedStep[];
    /** Null while the ladder's form is closed. */
    ladder: LadderDraft | null;
    /** Whether mistakes are shown. */
    isChecked: boolean;
    nextKey: number;
}

export interface RoutineDraft extends Omit<Form, 'nextKey'> {
    /** How many more steps there is room for. */
    room: number;
    hasChanges: boolean;
    /** What would be saved, an open ladder included, or null while there is a mistake. */
    content: RoutineContent | null;
    /** For the part's ScrollTarget. */
    scrollRequestOf: (part: Part) => number;
    showMistakes: () => void;
    setName: (name: string) => void;
    setLadder: (ladder: LadderDraft | null) => void;
    insert: (index: number, steps: StepDraft[]) => void;
    change: (index: number, patch: Partial<StepDraft>) => void;
    swapWithNext: (index: number) => void;
    remove: (index: number) => void;
}

const formOf = (origin: RoutineContent | undefined): Form => ({
    origin,
    name: origin?.name ?? '',
    steps: (origin?.steps ?? []).map((step, key) => ({ ...draftOfStep(step), key })),
    ladder: null,
    isChecked: false,
    nextKey: origin?.steps.length ?? 0,
});

const contentOf = ({ name, steps, ladder }: Form): RoutineContent | null => {
    const validName = readName(name);
    const rungs = ladder ? readLadder(ladder) : [];
    const validSteps = rungs && readSteps([...steps, ...rungs.map(draftOfStep)]);
    return validName !== null && validSteps ? { name: validName, steps: validSteps } : null;
};

const spliced = (
    steps: KeyedStep[],
    index: number,
    count: number,
    added: KeyedStep[],
): KeyedStep[] => [...steps.slice(0, index), ...added, ...steps.slice(index + count)];

const firstMistakeIn = ({ name, steps, ladder }: Form): Part => {
    if (readName(name) === null) return 'name';
    return steps.find((step) => !readStep(step))?.key ?? (ladder ? 'ladder' : 'name');
};

/** The routine being edited, apart from the saved one. Until it is changed, it follows the saved one. */
export const useRoutineDraft = (saved: RoutineContent | undefined): RoutineDraft => {
    const [form, setForm] = useState(() => formOf(saved));
    const [scroll, setScroll] = useState<{ part?: Part; request: number }>({ request: 0 });

    const { origin, name, steps, ladder } = form;
    const content = contentOf(form);
    const hasChanges = origin
        ? !isSameContent(content, origin)
        : name.trim() !== '' || steps.length > 0 || ladder !== null;
    if (!hasChanges && saved && !isSameContent(saved, origin)) setForm(formOf(saved));

    const update = (patch: Partial<Form>): void => setForm((current) => ({ ...current, ...patch }));
    const splice = (index: number, count: number, added: KeyedStep[]): void =>
        update({ steps: spliced(steps, index, count, added) });
    const scrollTo = (part: Part): void => setScroll({ part, request: scroll.request + 1 });

    return {
        ...form,
        room: Math.max(0, STEP_LIMITS.max - steps.length),
        hasChanges,
        content,
        scrollRequestOf: (part) => (part === scroll.part ? scroll.request : 0),
        showMistakes: () => {
            update({ isChecked: true });
            scrollTo(firstMistakeIn(form));
        },
        setName: (typed) => update({ name: typed }),
        setLadder: (changed) => {
            update({ ladder: changed });
            if (!ladder) scrollTo('ladder');
        },
        // From the latest form, since an undo inserts several at once.
        insert: (index, added) =>
            setForm((current) => ({
                ...current,
                steps: spliced(
                    current.steps,
                    index,
                    0,
                    added.map((step, place) => ({ ...step, key: current.nextKey + place })),
                ),
                nextKey: current.nextKey + added.length,
            })),
        change: (index, patch) => splice(index, 1, [{ ...steps[index], ...patch }]),
        swapWithNext: (index) => splice(index, 2, [steps[index + 1], steps[index]]),
        remove: (index) => splice(index, 1, []),
    };
};
