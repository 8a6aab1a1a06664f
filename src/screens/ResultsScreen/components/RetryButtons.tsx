import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { clamp } from '@/core/utils/numbers';
import type { Run } from '@/core/runs/run';
import { BPM_LIMITS } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';

import { useResultsStyles } from '../styles';
import { usePlayAgain } from '../usePlayAgain';

const TEMPO_STEP_BPM = 5;

/** Retry, between a step slower and a step faster. */
export const RetryButtons = ({ run, isMain }: { run: Run; isMain: boolean }): ReactElement => {
    const st = useResultsStyles();
    const { t, format } = useI18n();
    const playAgain = usePlayAgain(run);

    const stepButton = (byBpm: number, testID: string): ReactElement | null => {
        const bpm = clamp(run.bpm + byBpm, BPM_LIMITS.min, BPM_LIMITS.max);
        if (bpm === run.bpm) return null;
        const step = format.signed(bpm - run.bpm);
        return (
            <View>
                <PillButton
                    label={step}
                    aria-label={`${step}: ${t('results.retryAt', { tempo: format.tempo(bpm) })}`}
                    testID={testID}
                    onPress={() => playAgain({ bpm })}
                />
            </View>
        );
    };

    return (
        <View style={st.retry}>
            {stepButton(-TEMPO_STEP_BPM, 'result-slower')}
            <View style={st.retryMain}>
                <PillButton
                    look={isMain ? 'primary' : 'plain'}
                    label={t('common.retry')}
                    testID="result-retry"
                    onPress={() => playAgain()}
                />
            </View>
            {stepButton(TEMPO_STEP_BPM, 'result-faster')}
        </View>
    );
};
