import { useState, type Dispatch, type SetStateAction } from 'react';

import { listedRhythms, type OwnRhythm } from '@/core/patterns/ownRhythms';
import { isBuiltIn, patternOf, type PatternId } from '@/core/patterns/patterns';
import {
    BLANK_DRAFT,
    draftOf,
    idOfDraft,
    rhythmOfDraft,
    type RhythmDraft,
} from '@/core/patterns/rhythmDraft';
import { writeRhythm, type RhythmText } from '@/core/patterns/rhythmText';
import { distinctName, readName } from '@/core/routines/routineDraft';
import { useRhythms } from '@/hooks/useStores';

export interface RhythmEditing {
    /** The stored rhythm that is being edited, as it was when the editing began. */
    original: OwnRhythm | undefined;
    /** Whether these notes came from someone else, to be kept. */
    isFromCode: boolean;
    name: string;
    setName: (name: string) => void;
    draft: RhythmDraft;
    setDraft: Dispatch<SetStateAction<RhythmDraft>>;
    /** Null while the first bar has no note. */
    patternId: PatternId | null;
    /** Whether the player already has a pattern with these notes. */
    isTaken: boolean;
    hasChanges: boolean;
    /** Until the first try to save, an unfinished rhythm is no mistake. */
    isChecked: boolean;
    isNameBad: boolean;
    /** Rises each time that the name has to be brought into view. */
    nameRequests: number;
    /** What to store. Where that is null, the mistakes are shown. */
    check: () => Pick<OwnRhythm, 'id' | 'name'> | null;
    /** Goes on with a copy, and leaves the stored rhythm as it is. */
    duplicate: () => void;
}

const notesOf = (draft: RhythmDraft): string => writeRhythm(rhythmOfDraft(draft));

export const useRhythmEditing = (rhythmId: RhythmText | undefined): RhythmEditing => {
    const listed = listedRhythms(useRhythms((state) => state.items));
    const [opened] = useState(() => ({
        stored: listed.find(({ id }) => id === rhythmId),
        draft: rhythmId ? draftOf(patternOf({ patternId: rhythmId })) : BLANK_DRAFT,
    }));
    const [original, setOriginal] = useState(opened.stored);
    const [name, setName] = useState(opened.stored?.name ?? '');
    const [draft, setDraft] = useState(opened.draft);
    const [isChecked, setIsChecked] = useState(false);
    const [nameRequests, setNameRequests] = useState(0);

    const patternId = idOfDraft(draft);
    const isTaken =
        patternId !== null &&
        patternId !== original?.id &&
        (isBuiltIn(patternId) || listed.some(({ id }) => id === patternId));
    const savedName = readName(name);
    return {
        original,
        isFromCode: rhythmId !== undefined && !opened.stored,
        name,
        setName,
        draft,
        setDraft,
        patternId,
        isTaken,
        hasChanges:
            name.trim() !== (opened.stored?.name ?? '') || notesOf(draft) !== notesOf(opened.draft),
        isChecked,
        isNameBad: isChecked && savedName === null,
        nameRequests,
        check: () => {
            setIsChecked(true);
            if (savedName === null) setNameRequests(nameRequests + 1);
            if (savedName === null || patternId === null || isBuiltIn(patternId) || isTaken)
                return null;
            return { id: patternId, name: savedName };
        },
        duplicate: () => {
            setOriginal(undefined);
            setNameRequests(nameRequests + 1);
            setName(
                distinctName(
                    name.trim(),
                    listed.map((rhythm) => rhythm.name),
                ),
            );
        },
    };
};
