import type { ReactElement } from 'react';

import { useReportStyles } from '@/components/RunReport/styles';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { TEMPO_STEP_BPM } from '@/core/progress/nextStep';
import { atTempo } from '@/core/schedule/setup';
import type { Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';

import { usePlayAgain } from '../usePlayAgain';

/** Retry a step slower, or a step faster. */
export const TempoButtons = ({ run }: { run: Run }): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const playAgain = usePlayAgain(run);

    const stepButton = (byBpm: number, testID: string): ReactElement | null => {
        const setup = atTempo(run, run.bpm + byBpm);
        const { bpm } = setup;
        if (bpm === run.bpm) return null;
        const step = `${format.signed(bpm - run.bpm)} ${t('unit.bpm')}`;
        return (
            <PillButton
                label={step}
                aria-label={`${step}: ${t('results.retryAt', { tempo: format.tempo(bpm) })}`}
                testID={testID}
                onPress={() => playAgain(setup)}
            />
        );
    };

    return (
        <Wrap style={st.pair}>
            {stepButton(-TEMPO_STEP_BPM, 'result-slower')}
            {stepButton(TEMPO_STEP_BPM, 'result-faster')}
        </Wrap>
    );
};
