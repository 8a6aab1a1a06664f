import type { ReactElement } from 'react';

import { CrowdedNotes } from '@/components/patterns/CrowdedNotes';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { ErrorText, Hint } from '@/components/ui/Typography';
import { useI18n } from '@/hooks/useI18n';

import type { RhythmEditing } from '../useRhythmEditing';
import { useRhythmLoop } from '../useRhythmLoop';
import type { RhythmSaving } from '../useRhythmSaving';

interface EditorFooterProps {
    editing: RhythmEditing;
    saving: RhythmSaving;
    bpm: number;
}

/** What is wrong with the notes, over Listen and Save. */
export const EditorFooter = ({ editing, saving, bpm }: EditorFooterProps): ReactElement => {
    const { t, format } = useI18n();
    const { patternId, isChecked, isTaken } = editing;
    const loop = useRhythmLoop(patternId, bpm);
    const isLooping = loop.status === 'on';
    // Notes on their way to a new rhythm often pass through a known one.
    const TakenText = isChecked ? ErrorText : Hint;
    return (
        <>
            {patternId === null && (isChecked || isLooping) && (
                <ErrorText testID="rhythm-error">{t('rhythm.noFirstNote')}</ErrorText>
            )}
            {patternId && isTaken && saving.status !== 'writing' && saving.status !== 'done' && (
                <TakenText testID="rhythm-error">
                    {t('rhythm.taken', { name: format.pattern(patternId) })}
                </TakenText>
            )}
            {patternId && <CrowdedNotes patternId={patternId} bpm={bpm} />}
            {loop.status === 'noAudio' && <ErrorText>{t('stopped.noAudio')}</ErrorText>}
            {saving.status === 'failed' && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
            <Wrap>
                <PillButton
                    icon={isLooping ? 'stop' : 'volume-medium-outline'}
                    label={t(isLooping ? 'rhythm.stop' : 'rhythm.listen')}
                    testID="rhythm-listen"
                    onPress={loop.toggle}
                />
                <PillButton
                    look="primary"
                    label={t('common.save')}
                    testID="rhythm-save"
                    onPress={() => void saving.save()}
                />
            </Wrap>
        </>
    );
};
