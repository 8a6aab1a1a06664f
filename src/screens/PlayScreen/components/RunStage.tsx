import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { TitleBar } from '@/components/layout/TitleBar';
import { TapSurface } from '@/components/TapSurface/TapSurface';
import { Timeline } from '@/components/Timeline/Timeline';

import type { Offset } from '@/core/scoring/ratings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import type { Attempt } from '@/state/attempt';
import type { LiveRun, LiveState } from '@/state/liveRun';

import { usePlayStyles } from '../styles';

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

const ADVANCE_MS = 15;

interface RunStageProps {
    attempt: Attempt;
    onPause: () => void;
    shadow?: readonly Offset[];
}

/** One attempt. Each part follows the run by itself, so a tap does not render this again. */
export const RunStage = ({ attempt, shadow, onPause }: RunStageProps): ReactElement => {
    const st = usePlayStyles();
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const { setup, schedule, live, playback, tap } = attempt;
    usePlaybackTicks(playback, ADVANCE_MS, live.advance);
    const calibrate = (): void => {
        onPause();
        navigation.navigate('Calibration');
    };
    return (
        <TapSurface onTap={tap}>
            <TitleBar
                title={t(`pattern.${setup.patternId}`)}
                action={<PauseButton onPress={onPause} />}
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
