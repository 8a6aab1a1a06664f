import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollTarget } from '@/components/layout/ScrollTarget';
import { BarSketch } from '@/components/patterns/BarSketch';
import { TempoStepper } from '@/components/tempo/TempoStepper';
import { Row } from '@/components/ui/containers';
import { Field } from '@/components/ui/Field';
import { Heading, Hint, Typography } from '@/components/ui/Typography';
import { cellsOfCount, rhythmOfDraft } from '@/core/patterns/rhythmDraft';
import { RHYTHM_BAR_LIMITS } from '@/core/patterns/rhythmText';
import { NAME_LIMITS } from '@/core/routines/routines';
import { range } from '@/core/utils/numbers';
import { useI18n } from '@/hooks/useI18n';

import { useRhythmStyles } from '../styles';
import type { RhythmEditing } from '../useRhythmEditing';
import { CountRow } from './CountRow';
import { MeterPicker } from './MeterPicker';
import { Stepper } from './Stepper';

export const RhythmForm = ({
    editing,
    bpm,
}: {
    editing: RhythmEditing;
    bpm: number;
}): ReactElement => {
    const st = useRhythmStyles();
    const { t, format } = useI18n();
    const { draft, setDraft } = editing;
    const rhythm = rhythmOfDraft(draft);
    return (
        <>
            <ScrollTarget request={editing.nameRequests}>
                <Field
                    label={t('editor.name')}
                    value={editing.name}
                    onChangeText={editing.setName}
                    problem={editing.isNameBad ? t('editor.badName', { ...NAME_LIMITS }) : null}
                    problemTestID="rhythm-name-error"
                    testID="rhythm-name"
                />
            </ScrollTarget>
            <MeterPicker meter={draft.meter} onChange={(meter) => setDraft({ ...draft, meter })} />
            <Stepper
                value={draft.bars}
                limits={RHYTHM_BAR_LIMITS}
                labels={{ fewer: t('rhythm.fewerBars'), more: t('rhythm.moreBars') }}
                onChange={(bars) => setDraft({ ...draft, bars })}
                testID="rhythm-bars"
            >
                <Typography size="strong" aria-live="polite">
                    {t('unit.bars', { count: draft.bars })}
                </Typography>
            </Stepper>
            <Hint>{t('rhythm.hint')}</Hint>
            {range(draft.bars).map((bar) => (
                <View key={bar} style={st.bar}>
                    <Row style={st.barHeader}>
                        <Heading>{t('rhythm.bar', { bar: bar + 1 })}</Heading>
                        <BarSketch pattern={rhythm} bar={bar} width={170} />
                    </Row>
                    {range(draft.meter.meterNum).map((index) => (
                        <CountRow
                            key={index}
                            meter={draft.meter}
                            cells={cellsOfCount(draft, { bar, count: index + 1 })}
                            onChange={setDraft}
                        />
                    ))}
                </View>
            ))}
            <Heading>{t('common.tempo')}</Heading>
            <Row>
                <TempoStepper>
                    <Typography size="strong" style={st.fill} isCentred>
                        {format.tempo(bpm)}
                    </Typography>
                </TempoStepper>
            </Row>
        </>
    );
};
