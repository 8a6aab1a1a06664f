import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { TitleBar } from '@/components/layout/TitleBar';
import { TapSurface } from '@/components/TapSurface/TapSurface';
import { Timeline } from '@/components/Timeline/Timeline';
import type { RunSetup } from '@/core/setup';
import type { Offset } from '@/core/scoring/ratings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import type { LiveRun, LiveState } from '@/state/liveRun';

import { usePlayStyles } from '../styles';
import { useLiveRun, type RunOutcomes } from '../useLiveRun';
import { BluetoothSuggestion } from './BluetoothSuggestion';
import { Feedback } from './Feedback';
import { LiveStanding } from './LiveStanding';
import { OffsetMeter } from './OffsetMeter';
import { PauseButton } from './PauseButton';

type LiveTimelineProps = Omit<ComponentProps<typeof Timeline>, 'matched' | 'closedBeats'> & {
    live: LiveRun;
};

/** A beat that closes with a tap looks no different, so only a miss redraws the timeline. */
const beatsToLastMiss = ({ matched, closedBeats }: LiveState): number =>
    matched.offsets.slice(0, closedBeats).lastIndexOf(null) + 1;

const LiveTimeline = ({ live, ...rest }: LiveTimelineProps): ReactElement => (
    <Timeline
        matched={useStore(live, (state) => state.matched)}
        closedBeats={useStore(live, beatsToLastMiss)}
        {...rest}
    />
);

interface RunStageProps extends RunOutcomes {
    setup: RunSetup;
    shadow?: readonly Offset[];
}

/** One attempt. Each part follows the run by itself, so a tap does not render this again. */
export const RunStage = ({ setup, shadow, ...outcomes }: RunStageProps): ReactElement => {
    const st = usePlayStyles();
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const { schedule, live, playback } = useLiveRun(setup, outcomes);
    const pause = (): void => outcomes.onAbandon('paused');
    const calibrate = (): void => {
        pause();
        navigation.navigate('Calibration');
    };
    return (
        <TapSurface playback={playback} onTap={live.tap}>
            <TitleBar
                title={t(`pattern.${setup.patternId}`)}
                action={<PauseButton onPress={pause} />}
            />
            <View style={st.body}>
                <BluetoothSuggestion onCalibrate={calibrate} />
                <LiveStanding live={live} setup={setup} />
                <Feedback live={live} />
                <LiveTimeline live={live} schedule={schedule} playback={playback} shadow={shadow} />
                <OffsetMeter live={live} />
            </View>
        </TapSurface>
    );
};
