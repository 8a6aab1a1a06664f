import { useState } from 'react';

import { distinctName, isSameContent, type RoutineContent } from '@/core/routines/routineDraft';
import { datesAfter } from '@/core/routines/routines';
import { useRoutines, useServices } from '@/hooks/useStores';

import type { RoutineDraft } from './useRoutineDraft';

export interface RoutineSaving {
    /** `conflict`: another window has saved the routine since this draft began. */
    status: 'editing' | 'writing' | 'conflict' | 'failed' | 'done';
    save: () => void;
    /** The three ways out of a conflict. */
    saveAsCopy: () => void;
    replace: () => void;
    keepEditing: () => void;
    remove: () => Promise<boolean>;
}

export const useRoutineSaving = (
    routineId: string | undefined,
    draft: RoutineDraft,
): RoutineSaving => {
    const { newId } = useServices();
    const routines = useRoutines((state) => state.items);
    const updateRoutine = useRoutines((state) => state.update);
    const removeRoutine = useRoutines((state) => state.remove);
    // Fixed here, so that a double press makes one routine.
    const [freshId] = useState(newId);
    const id = routineId ?? freshId;
    const [status, setStatus] = useState<RoutineSaving['status']>('editing');
    /** The name under which another window saved the routine. */
    const [theirName, setTheirName] = useState('');

    /** Asks `canReplace` of what is in storage at that moment, which the screen may not have heard of yet. */
    const write = async (
        toId: string,
        canReplace: (stored: RoutineContent) => boolean,
        takenNames: string[] = [],
    ): Promise<void> => {
        const { content } = draft;
        if (!content) return draft.showMistakes();
        setStatus('writing');
        const now = new Date().toISOString();
        let outcome: RoutineSaving['status'] = 'done';
        const isWritten = await updateRoutine(toId, (stored) => {
            if (stored && !canReplace(stored)) {
                outcome = 'conflict';
                setTheirName(stored.name);
                return stored;
            }
            return {
                ...content,
                name: distinctName(content.name, takenNames),
                id: toId,
                builtIn: false,
                pro: true,
                ...datesAfter(stored, now),
            };
        });
        setStatus(isWritten ? outcome : 'failed');
    };
    const isNoNewer = (stored: RoutineContent): boolean =>
        !routineId || isSameContent(stored, draft.origin) || isSameContent(stored, draft.content);
    const otherNames = routines
        .filter((other) => other.id !== id && other.id !== freshId)
        .map(({ name }) => name);

    return {
        status,
        save: () => void write(id, isNoNewer),
        saveAsCopy: () => void write(freshId, () => true, [theirName, ...otherNames]),
        replace: () => void write(id, () => true),
        keepEditing: () => setStatus('editing'),
        remove: async () => {
            setStatus('writing');
            const isRemoved = await removeRoutine(id);
            setStatus(isRemoved ? 'done' : 'editing');
            return isRemoved;
        },
    };
};
