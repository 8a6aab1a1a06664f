import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Typography, Hint } from '@/components/ui/Typography';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { RunSetup } from '@/core/setup';
import { useI18n } from '@/hooks/useI18n';
import type { LiveRun } from '@/state/liveRun';

import { usePlayStyles } from '../styles';

export const LiveStanding = ({
    live,
    setup: { bpm, bars },
}: {
    live: LiveRun;
    setup: RunSetup;
}): ReactElement => {
    const st = usePlayStyles();
    const { t, format } = useI18n();
    const combo = useStore(live, (state) => state.combo);
    const accuracyPct = useStore(live, (state) => state.accuracyPct);
    const barsBegun = useStore(live, (state) => (state.phase === 'playing' ? state.bar + 1 : 0));
    const progress = t('play.bar', { bar: Math.max(1, barsBegun), bars });
    return (
        <>
            <View style={st.standing}>
                <View accessible style={st.leftSide}>
                    <Hint size="caption">{t('play.combo')}</Hint>
                    <Typography size="figure" testID="combo-value">
                        {combo}
                    </Typography>
                </View>
                <View accessible style={st.middle}>
                    <Hint size="caption" testID="run-tempo">
                        {format.tempo(bpm)}
                    </Hint>
                    <Typography size="small" isCentred>
                        {progress}
                    </Typography>
                </View>
                <View accessible style={st.rightSide}>
                    <Hint size="caption">{t('common.accuracy')}</Hint>
                    <Typography size="figure" testID="live-accuracy">
                        {format.accuracy(accuracyPct)}
                    </Typography>
                </View>
            </View>
            <ProgressBar label={progress} share={barsBegun / bars} />
        </>
    );
};
