import { useEffect, type ReactElement } from 'react';

import { DiscardGuard } from '@/components/layout/DiscardGuard';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { PatternSketch } from '@/components/patterns/PatternSketch';
import { Wrap } from '@/components/ui/containers';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { PillButton } from '@/components/ui/PillButton';
import { ErrorText, Heading, Hint } from '@/components/ui/Typography';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useLocks } from '@/hooks/useLocks';
import { usePreferences } from '@/hooks/useStores';

import { EditorFooter } from './components/EditorFooter';
import { RhythmForm } from './components/RhythmForm';
import { useRhythmEditing } from './useRhythmEditing';
import { useRhythmSaving } from './useRhythmSaving';

export const RhythmEditor = ({ navigation, route }: ScreenProps<'RhythmEditor'>): ReactElement => {
    const { t } = useI18n();
    const { isLocked, openPaywall } = useLocks();
    const bpm = usePreferences((state) => state.setup.bpm);
    const editing = useRhythmEditing(route.params.rhythmId);
    const saving = useRhythmSaving(editing);
    const { original, name, patternId, hasChanges } = editing;
    const canEdit = !isLocked('editor');

    // Leaving waits a render, for the guard to stand down.
    useEffect(() => {
        if (saving.status === 'done') navigation.goBack();
    }, [saving.status, navigation]);

    return (
        <ScreenLayout
            title={t(original ? 'rhythm.title' : 'rhythm.new')}
            footer={
                canEdit ? (
                    <EditorFooter editing={editing} saving={saving} bpm={bpm} />
                ) : (
                    <PillButton
                        look="primary"
                        icon="lock-closed"
                        label={t('home.getPro')}
                        onPress={openPaywall}
                    />
                )
            }
        >
            {canEdit ? (
                <RhythmForm editing={editing} bpm={bpm} />
            ) : (
                <>
                    {name.trim() !== '' && <Heading>{name}</Heading>}
                    {patternId && <PatternSketch patternId={patternId} width={220} />}
                    {original && !hasChanges ? (
                        <Hint testID="rhythm-locked">{t('rhythm.readOnly')}</Hint>
                    ) : (
                        <ErrorText testID="rhythm-unsaved">{t('editor.lockedUnsaved')}</ErrorText>
                    )}
                </>
            )}
            {original && (
                <Wrap>
                    {canEdit && (
                        <PillButton
                            icon="copy-outline"
                            label={t('rhythm.duplicate')}
                            testID="rhythm-duplicate"
                            onPress={editing.duplicate}
                        />
                    )}
                    <DeleteButton
                        question={t('rhythm.deleteTitle')}
                        consequence={t('rhythm.deleteBody')}
                        testID="rhythm-delete"
                        onDelete={() => saving.remove(original)}
                    />
                </Wrap>
            )}
            <DiscardGuard
                consequence={t('rhythm.discardBody')}
                isOn={hasChanges && saving.status !== 'done'}
            />
        </ScreenLayout>
    );
};
