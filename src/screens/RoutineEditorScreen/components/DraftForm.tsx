import { useState, type ReactElement } from 'react';

import { Hint, ErrorText } from '@/components/ui/Typography';
import { Field } from '@/components/ui/Field';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { readName, type StepDraft } from '@/core/routineDraft';
import { NAME_LIMITS, STEP_LIMITS } from '@/core/routines';
import { useI18n } from '@/hooks/useI18n';

import type { RoutineDraft } from '../useRoutineDraft';
import { LadderForm } from './LadderForm';
import { StepCard } from './StepCard';

const FIRST_STEP: StepDraft = { patternId: 'classic', bpm: '100', bars: '4' };

export const DraftForm = ({ draft }: { draft: RoutineDraft }): ReactElement => {
    const { t } = useI18n();
    const [isLadderOpen, setIsLadderOpen] = useState(false);
    const { name, steps, room, isChecked } = draft;
    const append = (added: StepDraft[]): void => {
        draft.insert(steps.length, added);
        setIsLadderOpen(false);
    };
    const stepCountRule = t('editor.badStepCount', { ...STEP_LIMITS });
    return (
        <>
            <Field
                label={t('editor.name')}
                value={name}
                onChangeText={draft.setName}
                problem={
                    isChecked && readName(name) === null
                        ? t('editor.badName', { ...NAME_LIMITS })
                        : null
                }
                testID="routine-name"
            />
            {steps.map(({ key }, index) => (
                <StepCard key={key} draft={draft} index={index} />
            ))}
            {steps.length === 0 &&
                (isChecked ? (
                    <ErrorText>{stepCountRule}</ErrorText>
                ) : (
                    <Hint>{t('editor.noSteps')}</Hint>
                ))}
            {room === 0 && <Hint>{stepCountRule}</Hint>}
            {isLadderOpen ? (
                <LadderForm room={room} onApply={append} onClose={() => setIsLadderOpen(false)} />
            ) : (
                <Wrap>
                    <PillButton
                        icon="add"
                        label={t('editor.add')}
                        isDisabled={room === 0}
                        testID="step-add"
                        onPress={() => append([steps.at(-1) ?? FIRST_STEP])}
                    />
                    <PillButton
                        icon="trending-up"
                        label={t('editor.ladder')}
                        isDisabled={room === 0}
                        testID="ladder-open"
                        onPress={() => setIsLadderOpen(true)}
                    />
                </Wrap>
            )}
        </>
    );
};
