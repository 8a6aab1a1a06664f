import { useEffect, type ReactElement } from 'react';

import { DiscardGuard } from '@/components/layout/DiscardGuard';
import { Message } from '@/components/layout/Message';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Typography, ErrorText } from '@/components/ui/Typography';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useRoutines } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { ConflictDialog } from './components/ConflictDialog';
import { DraftForm } from './components/DraftForm';
import { LockedDraft } from './components/LockedDraft';
import { useRoutineDraft } from './useRoutineDraft';
import { useRoutineSaving } from './useRoutineSaving';

export const RoutineEditor = ({
    navigation,
    route: {
        params: { routineId },
    },
}: ScreenProps<'RoutineEditor'>): ReactElement => {
    const { t } = useI18n();
    const { isLocked, openPaywall } = useLocks();
    const saved = useRoutines((state) => state.items.find(({ id }) => id === routineId));
    const draft = useRoutineDraft(saved);
    const saving = useRoutineSaving(routineId, draft);
    const { status } = saving;

    // Leaving waits a render, for the guard to stand down.
    useEffect(() => {
        if (status === 'done') navigation.goBack();
    }, [status, navigation]);

    const wasDeletedElsewhere =
        routineId !== undefined && !saved && status !== 'writing' && status !== 'done';
    if (wasDeletedElsewhere && !draft.hasChanges) {
        return (
            <ScreenLayout title={t('editor.title')}>
                <Message icon="trash-outline">
                    <Typography size="heading" role="alert" testID="routine-gone" isCentred>
                        {t('editor.gone')}
                    </Typography>
                </Message>
            </ScreenLayout>
        );
    }

    const canEdit = !isLocked('editor');
    return (
        <ScreenLayout
            title={t(routineId ? 'editor.title' : 'routines.new')}
            footer={
                <>
                    {wasDeletedElsewhere && canEdit && (
                        <ErrorText testID="routine-gone">{t('editor.goneWithChanges')}</ErrorText>
                    )}
                    {status === 'failed' && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
                    {canEdit && draft.isChecked && !draft.content && (
                        <ErrorText>{t('editor.fixFields')}</ErrorText>
                    )}
                    <Wrap>
                        {saved && (
                            <DeleteButton
                                question={t('editor.deleteTitle')}
                                consequence={t('editor.deleteBody')}
                                testID="routine-delete"
                                onDelete={saving.remove}
                            />
                        )}
                        {canEdit ? (
                            <PillButton
                                look="primary"
                                label={t('common.save')}
                                testID="routine-save"
                                onPress={saving.save}
                            />
                        ) : (
                            <PillButton
                                look="primary"
                                icon="lock-closed"
                                label={t('home.getPro')}
                                onPress={openPaywall}
                            />
                        )}
                    </Wrap>
                </>
            }
        >
            {canEdit ? (
                <DraftForm draft={draft} />
            ) : (
                <LockedDraft draft={draft} isSaved={saved !== undefined && !draft.hasChanges} />
            )}
            {status === 'conflict' && <ConflictDialog saving={saving} />}
            <DiscardGuard
                consequence={t('editor.discardBody')}
                isOn={draft.hasChanges && status !== 'done'}
            />
        </ScreenLayout>
    );
};
