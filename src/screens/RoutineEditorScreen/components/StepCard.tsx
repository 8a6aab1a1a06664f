import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { Card, Wrap } from '@/components/ui/containers';
import { RoundButton } from '@/components/ui/RoundButton';
import { BAR_LIMITS, BPM_LIMITS } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';
import { useSinglePress } from '@/hooks/useSinglePress';

import { useEditorStyles } from '../styles';
import type { RoutineDraft } from '../useRoutineDraft';
import { NumberField } from './NumberField';
import { SetupPickers } from './SetupPickers';

interface StepCardProps {
    draft: RoutineDraft;
    index: number;
    onRemove: () => void;
}

export const StepCard = ({ draft, index, onRemove }: StepCardProps): ReactElement => {
    const st = useEditorStyles();
    const { t } = useI18n();
    const step = draft.steps[index];
    const number = { step: index + 1 };
    const duplicate = useSinglePress(() => draft.insert(index + 1, [step]));
    return (
        <Card testID="routine-step" style={st.step}>
            <Wrap style={st.stepHeader}>
                <Typography size="strong" style={st.stepName}>
                    {t('editor.step', number)}
                </Typography>
                <View style={st.stepActions}>
                    <RoundButton
                        icon="arrow-up"
                        label={t('editor.moveUp', number)}
                        isDisabled={index === 0}
                        onPress={() => draft.swapWithNext(index - 1)}
                    />
                    <RoundButton
                        icon="arrow-down"
                        label={t('editor.moveDown', number)}
                        isDisabled={index === draft.steps.length - 1}
                        onPress={() => draft.swapWithNext(index)}
                    />
                    <RoundButton
                        icon="copy-outline"
                        label={t('editor.duplicate', number)}
                        isDisabled={draft.room === 0}
                        onPress={duplicate}
                    />
                    <RoundButton
                        icon="trash-outline"
                        label={t('editor.remove', number)}
                        testID="step-delete"
                        onPress={onRemove}
                    />
                </View>
            </Wrap>
            <SetupPickers
                step={step}
                onChange={(patch) => draft.change(index, patch)}
                idPrefix="step"
            />
            <Wrap>
                <NumberField
                    label={t('unit.bpm')}
                    value={step.bpm}
                    limits={BPM_LIMITS}
                    isChecked={draft.isChecked}
                    onChangeText={(bpm) => draft.change(index, { bpm })}
                    testID="step-bpm"
                />
                <NumberField
                    label={t('editor.bars')}
                    value={step.bars}
                    limits={BAR_LIMITS}
                    isChecked={draft.isChecked}
                    onChangeText={(bars) => draft.change(index, { bars })}
                    testID="step-bars"
                />
            </Wrap>
        </Card>
    );
};
