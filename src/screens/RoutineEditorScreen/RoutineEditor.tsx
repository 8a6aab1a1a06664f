import { useEffect, useState, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Typography, Heading, Hint, ErrorText } from '@/components/ui/Typography';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Card, Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useRoutines, useServices } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { DiscardGuard } from './components/DiscardGuard';
import { DraftForm } from './components/DraftForm';
import { useRoutineDraft } from './useRoutineDraft';

export const RoutineEditor = ({
    navigation,
    route,
}: ScreenProps<'RoutineEditor'>): ReactElement => {
    const { t, format } = useI18n();
    const { newId } = useServices();
    const updateRoutine = useRoutines((state) => state.update);
    const removeRoutine = useRoutines((state) => state.remove);
    const { isLocked, openPaywall } = useLocks();
    const saved = useRoutines((state) =>
        state.items.find((one) => one.id === route.params.routineId),
    );
    // Fixed here, so that a double press on Save makes one routine.
    const [id] = useState(() => saved?.id ?? newId());
    const draft = useRoutineDraft(saved);
    const [status, setStatus] = useState<'editing' | 'failed' | 'done'>('editing');

    // Leaving waits a render, for the guard to stand down.
    useEffect(() => {
        if (status === 'done') navigation.goBack();
    }, [status, navigation]);

    const save = async (): Promise<void> => {
        const { content } = draft;
        if (!content) return draft.showMistakes();
        const now = new Date().toISOString();
        const isSaved = await updateRoutine(id, (stored) => ({
            ...content,
            id,
            builtIn: false,
            pro: true,
            createdAt: stored?.createdAt ?? now,
            updatedAt: now,
        }));
        setStatus(isSaved ? 'done' : 'failed');
    };
    const remove = async (): Promise<boolean> => {
        const isRemoved = await removeRoutine(id);
        if (isRemoved) setStatus('done');
        return isRemoved;
    };

    const canEdit = !isLocked('editor');
    return (
        <ScreenLayout
            title={t(saved ? 'editor.title' : 'routines.new')}
            footer={
                <>
                    {status === 'failed' && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
                    {draft.isChecked && !draft.content && (
                        <ErrorText>{t('editor.fixFields')}</ErrorText>
                    )}
                    <Wrap>
                        {saved && (
                            <DeleteButton
                                question={t('editor.deleteTitle')}
                                consequence={t('editor.deleteBody')}
                                testID="routine-delete"
                                onDelete={remove}
                            />
                        )}
                        {canEdit ? (
                            <PillButton
                                look="primary"
                                label={t('common.save')}
                                testID="routine-save"
                                onPress={() => void save()}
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
                <>
                    {saved && <Heading>{saved.name}</Heading>}
                    <Hint>{t('editor.readOnly')}</Hint>
                    {saved?.steps.map((step, index) => (
                        <Card key={index} testID="routine-step">
                            <Typography>{format.setup(step)}</Typography>
                        </Card>
                    ))}
                </>
            )}
            <DiscardGuard isOn={draft.hasChanges && status !== 'done'} />
        </ScreenLayout>
    );
};
