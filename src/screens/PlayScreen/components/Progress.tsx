import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Untouchable } from '@/components/TapSurface/Untouchable';
import { noteRates, QUARTER_NOTE } from '@/components/tempo/noteRates';
import { Hint, Typography } from '@/components/ui/Typography';
import { isSilentBar } from '@/core/schedule/clickOptions';
import { range } from '@/core/utils/numbers';
import type { Grade } from '@/core/scoring/ratings';
import type { RunSetup } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';

import { usePlayStyles } from '../styles';

/** How far a routine has come. */
export interface StepPlace {
    label: string;
    lastGrade?: Grade;
}

interface ProgressProps {
    setup: RunSetup;
    step?: StepPlace;
    label: string;
    barsBegun: number;
}

const ROOMY_BARS = 16;

/** Where the run stands, with a segment for each bar. A silent bar's is hollow. */
export const Progress = ({ setup, step, label, barsBegun }: ProgressProps): ReactElement => {
    const st = usePlayStyles();
    const { t, format } = useI18n();
    return (
        <Untouchable style={st.progress}>
            {step && (
                <View style={st.line}>
                    <Hint size="caption" testID="routine-step-count">
                        {step.label}
                    </Hint>
                    {step.lastGrade && (
                        <Hint size="caption" testID="last-grade">
                            {t('play.lastStep', { grade: step.lastGrade })}
                        </Hint>
                    )}
                </View>
            )}
            <View style={st.line}>
                <Typography size="small" testID="run-progress">
                    {label}
                </Typography>
                <Hint testID="note-rates">
                    {`${QUARTER_NOTE} = `}
                    <Hint testID="run-tempo">{format.tempo(setup.bpm)}</Hint>
                    {noteRates(setup)
                        .slice(1)
                        .map((rate) => ` · ${rate}`)}
                </Hint>
            </View>
            <View
                role="progressbar"
                aria-label={label}
                aria-valuenow={Math.round((100 * barsBegun) / setup.bars)}
                style={[st.segments, setup.bars > ROOMY_BARS && st.manySegments]}
            >
                {range(setup.bars).map((bar) => (
                    <View
                        key={bar}
                        style={[
                            st.segment,
                            bar < barsBegun ? st.begun : isSilentBar(setup, bar) && st.silent,
                        ]}
                    />
                ))}
            </View>
        </Untouchable>
    );
};
