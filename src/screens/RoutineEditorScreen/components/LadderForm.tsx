import { useState, type ReactElement } from 'react';

import { ErrorText, Hint } from '@/components/ui/Typography';
import { Card, Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import {
    draftOfStep,
    LADDER_LIMITS,
    readLadder,
    type LadderDraft,
} from '@/core/routines/routineDraft';
import { useI18n } from '@/hooks/useI18n';

import type { RoutineDraft } from '../useRoutineDraft';
import { NumberField } from './NumberField';
import { SetupPickers } from './SetupPickers';

interface LadderFormProps {
    draft: RoutineDraft;
    ladder: LadderDraft;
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

export const LadderForm = ({ draft, ladder }: LadderFormProps): ReactElement => {
    const { t } = useI18n();
    const { room, setLadder } = draft;
    const [wasApplied, setWasApplied] = useState(false);
    const isChecked = wasApplied || draft.isChecked;
    const steps = readLadder(ladder);
    const apply = (): void => {
        if (!steps || steps.length > room) return setWasApplied(true);
        draft.insert(draft.steps.length, steps.map(draftOfStep));
        setLadder(null);
    };
    return (
        <Card title={t('editor.ladder')}>
            <SetupPickers
                step={{ ...ladder, bpm: ladder.start }}
                onChange={(patch) => setLadder({ ...ladder, ...patch })}
                idPrefix="ladder"
            />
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
            <Hint>{t('editor.ladderSaved')}</Hint>
            <Wrap>
                <PillButton
                    label={t('common.cancel')}
                    testID="ladder-cancel"
                    onPress={() => setLadder(null)}
                />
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
