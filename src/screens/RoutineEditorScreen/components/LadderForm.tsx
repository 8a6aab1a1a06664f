import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PatternPicker } from '@/components/patterns/PatternPicker';
import { ErrorText } from '@/components/ui/Typography';
import { Card, Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import {
    draftOfStep,
    LADDER_LIMITS,
    readLadder,
    type LadderDraft,
    type StepDraft,
} from '@/core/routineDraft';
import { useI18n } from '@/hooks/useI18n';

import { useEditorStyles } from '../styles';
import { NumberField } from './NumberField';

interface LadderFormProps {
    /** How many more steps the routine can take. */
    room: number;
    onApply: (steps: StepDraft[]) => void;
    onClose: () => void;
}

const LABELS = {
    start: 'editor.ladderStart',
    end: 'editor.ladderEnd',
    step: 'editor.ladderStep',
    bars: 'editor.ladderBars',
} as const;
const FIELD_ROWS = [
    ['start', 'end'],
    ['step', 'bars'],
] as const;
const FIRST_LADDER: LadderDraft = {
    patternId: 'classic',
    start: '80',
    end: '120',
    step: '10',
    bars: '4',
};

export const LadderForm = ({ room, onApply, onClose }: LadderFormProps): ReactElement => {
    const st = useEditorStyles();
    const { t } = useI18n();
    const [ladder, setLadder] = useState(FIRST_LADDER);
    const [isChecked, setIsChecked] = useState(false);
    const steps = readLadder(ladder);
    const apply = (): void =>
        steps && steps.length <= room ? onApply(steps.map(draftOfStep)) : setIsChecked(true);
    return (
        <Card title={t('editor.ladder')}>
            <View style={st.picker}>
                <PatternPicker
                    chosen={ladder.patternId}
                    onChoose={(patternId) => setLadder({ ...ladder, patternId })}
                    testID="ladder-pattern"
                />
            </View>
            {FIELD_ROWS.map((fields) => (
                <Wrap key={fields[0]}>
                    {fields.map((field) => (
                        <NumberField
                            key={field}
                            label={t(LABELS[field])}
                            value={ladder[field]}
                            limits={LADDER_LIMITS[field]}
                            isChecked={isChecked}
                            onChangeText={(text) => setLadder({ ...ladder, [field]: text })}
                            testID={`ladder-${field}`}
                        />
                    ))}
                </Wrap>
            ))}
            {isChecked && steps && steps.length > room && (
                <ErrorText testID="ladder-error">
                    {t('editor.longLadder', { steps: steps.length, room })}
                </ErrorText>
            )}
            <Wrap>
                <PillButton label={t('common.cancel')} onPress={onClose} />
                <PillButton
                    look="primary"
                    label={t('editor.ladderApply')}
                    testID="ladder-apply"
                    onPress={apply}
                />
            </Wrap>
        </Card>
    );
};
