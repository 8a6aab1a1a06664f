import { useEffect, useEffectEvent, useState } from 'react';

import type { StepDraft } from '@/core/routines/routineDraft';
import { useI18n } from '@/hooks/useI18n';
import { useSnackbar } from '@/hooks/useSnackbar';

import type { RoutineDraft } from './useRoutineDraft';

interface Removal {
    index: number;
    step: StepDraft;
}

/** Deletes a step and offers it back, until the form is left or has no room for it. */
export const useUndoableRemove = (draft: RoutineDraft): ((index: number) => void) => {
    const { t } = useI18n();
    const showSnackbar = useSnackbar();
    const [removal, setRemoval] = useState<Removal | null>(null);
    if (removal && draft.room === 0) setRemoval(null);

    const putBack = useEffectEvent(({ index, step }: Removal) => draft.insert(index, [step]));
    useEffect(() => {
        if (!removal) return;
        return showSnackbar({
            text: t('editor.removed', { step: removal.index + 1 }),
            action: {
                label: t('editor.undo'),
                onPress: () => putBack(removal),
                testID: 'step-undo',
            },
            testID: 'step-deleted',
        });
    }, [removal, showSnackbar, t]);

    return (index) => {
        setRemoval({ index, step: draft.steps[index] });
        draft.remove(index);
    };
};
