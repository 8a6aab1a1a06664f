import type { ReactElement } from 'react';

import { ScrollTarget } from '@/components/layout/ScrollTarget';
import { Hint, ErrorText } from '@/components/ui/Typography';
import { Field } from '@/components/ui/Field';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { readName, type LadderDraft, type StepDraft } from '@/core/routines/routineDraft';
import { NAME_LIMITS, STEP_LIMITS } from '@/core/routines/routines';
import { useI18n } from '@/hooks/useI18n';

import type { RoutineDraft } from '../useRoutineDraft';
import { useUndoableRemove } from '../useUndoableRemove';
import { LadderForm } from './LadderForm';
import { StepCard } from './StepCard';

const FIRST_STEP: StepDraft = { patternId: 'classic', bpm: '100', bars: '4' };
const FIRST_LADDER: LadderDraft = {
    patternId: 'classic',
    start: '80',
    end: '120',
    step: '10',
    bars: '4',
};

export const DraftForm = ({ draft }: { draft: RoutineDraft }): ReactElement => {
    const { t } = useI18n();
    const { name, steps, ladder, room, isChecked, scrollRequestOf } = draft;
    const remove = useUndoableRemove(draft);
    const stepCountRule = t('editor.badStepCount', { ...STEP_LIMITS });
    return (
        <>
            <ScrollTarget request={scrollRequestOf('name')}>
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
            </ScrollTarget>
            {steps.map(({ key }, index) => (
                <ScrollTarget key={key} request={scrollRequestOf(key)}>
                    <StepCard draft={draft} index={index} onRemove={() => remove(index)} />
                </ScrollTarget>
            ))}
            {steps.length === 0 &&
                !ladder &&
                (isChecked ? (
                    <ErrorText>{stepCountRule}</ErrorText>
                ) : (
                    <Hint>{t('editor.noSteps')}</Hint>
                ))}
            {room === 0 && <Hint>{stepCountRule}</Hint>}
            {ladder ? (
                <ScrollTarget request={scrollRequestOf('ladder')}>
                    <LadderForm draft={draft} ladder={ladder} />
                </ScrollTarget>
            ) : (
                <Wrap>
                    <PillButton
                        icon="add"
                        label={t('editor.add')}
                        isDisabled={room === 0}
                        testID="step-add"
                        onPress={() => draft.insert(steps.length, [steps.at(-1) ?? FIRST_STEP])}
                    />
                    <PillButton
                        icon="trending-up"
                        label={t('editor.ladder')}
                        isDisabled={room === 0}
                        testID="ladder-open"
                        onPress={() => draft.setLadder(FIRST_LADDER)}
                    />
                </Wrap>
            )}
        </>
    );
};
