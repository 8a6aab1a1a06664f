import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClickOptionsPicker } from '@/components/patterns/ClickOptionsPicker';
import { PatternPicker } from '@/components/patterns/PatternPicker';
import { previewOfStep, type StepDraft } from '@/core/routines/routineDraft';
import type { RunSetup } from '@/core/schedule/setup';

import { useEditorStyles } from '../styles';

interface SetupPickersProps {
    step: StepDraft;
    onChange: (patch: Partial<Omit<RunSetup, 'bpm' | 'bars'>>) => void;
    idPrefix: string;
}

/** The parts of a step that are chosen and not typed. */
export const SetupPickers = ({ step, onChange, idPrefix }: SetupPickersProps): ReactElement => {
    const setup = previewOfStep(step);
    return (
        <View style={useEditorStyles().picker}>
            <PatternPicker
                chosen={setup.patternId}
                bpm={setup.bpm}
                onChoose={(patternId) => onChange({ patternId })}
                testID={`${idPrefix}-pattern`}
            />
            <ClickOptionsPicker
                setup={setup}
                onChange={onChange}
                testID={`${idPrefix}-click-options`}
            />
        </View>
    );
};
