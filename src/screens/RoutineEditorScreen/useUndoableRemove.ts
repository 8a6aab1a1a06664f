import { useEffect, useEffectEvent, useState } from 'react';

import type { StepDraft } from '@/core/routines/routineDraft';
import { useI18n } from '@/hooks/useI18n';
import { useSnackbar } from '@/hooks/useSnackbar';

import type { RoutineDraft } from './useRoutineDraft';

interface Removal {
    index: number;
    step: StepDraft;
}

/** Deletes a step and offers it back, with those deleted while the offer stood, as far as there is room. */
export const useUndoableRemove = (draft: RoutineDraft): ((index: number) => void) => {
    const { t } = useI18n();
    const showSnackbar = useSnackbar();
    // The latest first, which is the order that puts each back in its place.
    const [removals, setRemovals] = useState<Removal[]>([]);
    if (removals.length > draft.room) setRemovals(removals.slice(0, draft.room));

    const putBack = useEffectEvent(({ index, step }: Removal) => draft.insert(index, [step]));
    useEffect(() => {
        if (removals.length === 0) return;
        return showSnackbar({
            text:
                removals.length === 1
                    ? t('editor.removed', { step: removals[0].index + 1 })
                    : t('editor.removedSeveral', { steps: removals.length }),
            action: {
                label: t('editor.undo'),
                onPress: () => removals.forEach((removal) => putBack(removal)),
                testID: 'step-undo',
            },
            onEnd: () => setRemovals((current) => (current === removals ? [] : current)),
            testID: 'step-deleted',
        });
    }, [removals, showSnackbar, t]);

    return (index) => {
        setRemovals([{ index, step: draft.steps[index] }, ...removals]);
        draft.remove(index);
    };
};
