import type { ReactElement } from 'react';

import { RoutineSteps } from '@/components/RoutineSteps';
import { ErrorText, Heading, Hint } from '@/components/ui/Typography';
import { readStep } from '@/core/routines/routineDraft';
import { useI18n } from '@/hooks/useI18n';

import type { RoutineDraft } from '../useRoutineDraft';

/** The routine without Pro. What was typed is kept, and comes back with a purchase. */
export const LockedDraft = ({
    draft,
    isSaved,
}: {
    draft: RoutineDraft;
    isSaved: boolean;
}): ReactElement => {
    const { t } = useI18n();
    return (
        <>
            {draft.name.trim() !== '' && <Heading>{draft.name}</Heading>}
            {isSaved ? (
                <Hint>{t('editor.readOnly')}</Hint>
            ) : (
                <ErrorText testID="routine-unsaved">{t('editor.lockedUnsaved')}</ErrorText>
            )}
            <RoutineSteps steps={draft.steps.flatMap((step) => readStep(step) ?? [])} />
        </>
    );
};
