import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PatternPicker } from '@/components/patterns/PatternPicker';
import { Copy } from '@/components/ui/Copy';
import { Panel, Wrap } from '@/components/ui/Groups';
import { RoundButton } from '@/components/ui/RoundButton';
import { BAR_LIMITS, BPM_LIMITS } from '@/core/plan';
import { useWords } from '@/hooks/useWords';

import { useEditorStyles } from '../styles';
import type { RoutineDraft } from '../useRoutineDraft';
import { NumberField } from './NumberField';

export const StepCard = ({
    draft,
    index,
}: {
    draft: RoutineDraft;
    index: number;
}): ReactElement => {
    const st = useEditorStyles();
    const { t } = useWords();
    const step = draft.steps[index];
    const number = { step: index + 1 };
    return (
        <Panel testID="routine-step" style={st.step}>
            <Wrap style={st.stepHeader}>
                <Copy size="strong" style={st.stepName}>
                    {t('editor.step', number)}
                </Copy>
                <View style={st.stepActions}>
                    <RoundButton
                        glyph="arrow-up"
                        label={t('editor.moveUp', number)}
                        isDisabled={index === 0}
                        onPress={() => draft.swapWithNext(index - 1)}
                    />
                    <RoundButton
                        glyph="arrow-down"
                        label={t('editor.moveDown', number)}
                        isDisabled={index === draft.steps.length - 1}
                        onPress={() => draft.swapWithNext(index)}
                    />
                    <RoundButton
                        glyph="copy-outline"
                        label={t('editor.duplicate', number)}
                        isDisabled={draft.room === 0}
                        onPress={() => draft.insert(index + 1, [step])}
                    />
                    <RoundButton
                        glyph="trash-outline"
                        label={t('editor.remove', number)}
                        onPress={() => draft.remove(index)}
                    />
                </View>
            </Wrap>
            <View style={st.picker}>
                <PatternPicker
                    chosen={step.patternId}
                    onChoose={(patternId) => draft.change(index, { patternId })}
                    testID="step-pattern"
                />
            </View>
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
        </Panel>
    );
};
