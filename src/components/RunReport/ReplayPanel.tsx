import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { positionLabel } from '@/core/patterns';
import { nearestBeat, type BeatSchedule } from '@/core/schedule';
import type { MatchedTaps } from '@/core/scoring/judge';
import { rate, type Offset } from '@/core/scoring/ratings';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import { useI18n } from '@/hooks/useI18n';
import type { StopCause } from '@/services/playback';
import { programmeOf } from '@/state/attempt';

import { PLOT_INSET, PLOT_MARGIN } from '../charts/Plot';
import { Timeline } from '../Timeline/Timeline';
import { adjustable } from '../ui/adjustable';
import { Typography, Heading, Hint, ErrorText } from '../ui/Typography';
import { Card, Row } from '../ui/containers';
import { RoundButton } from '../ui/RoundButton';
import { OffsetChart } from './OffsetChart';
import { useReportStyles } from './styles';

interface ReplayPanelProps {
    schedule: BeatSchedule;
    matched: MatchedTaps;
    shadow?: readonly Offset[];
}

const FOLLOW_MS = 60;

export const ReplayPanel = ({ schedule, matched, shadow }: ReplayPanelProps): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const [beat, setBeat] = useState<number | null>(null);
    const [cause, setCause] = useState<StopCause | null>(null);
    const { playback, start, stop } = usePlayback();
    usePlaybackTicks(playback, FOLLOW_MS, (nowMs) => setBeat(nearestBeat(schedule, nowMs)));

    const play = (): void => {
        setCause(null);
        start({ ...programmeOf(schedule), measuredFromMs: undefined, onAbandon: setCause });
    };

    const [width, onLayout] = useMeasuredWidth(PLOT_INSET);
    const chooseAt = ({ x }: { x: number }): void => {
        const share = (x - PLOT_MARGIN.left) / (width - PLOT_MARGIN.left - PLOT_MARGIN.right);
        setBeat(nearestBeat(schedule, share * schedule.durationMs));
    };
    const scrub = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .failOffsetY([-12, 12])
        .onBegin(chooseAt)
        .onUpdate(chooseAt);

    const resultOf = (offset: Offset): string =>
        `${t(`rating.${rate(offset)}`)}${offset === null ? '' : ` ${format.offset(offset)}`}`;
    const perBar = schedule.pattern.beatsPerBar.length;
    const readingOf = (index: number): string =>
        t('chart.beatReading', {
            bar: Math.floor(index / perBar) + 1,
            position: positionLabel(schedule.pattern, index % perBar),
            result: resultOf(matched.offsets[index]),
        });

    return (
        <Card>
            <Row>
                <View style={st.grow}>
                    <Heading>{t('chart.replay')}</Heading>
                </View>
                <RoundButton
                    isFilled
                    icon={playback ? 'stop' : 'play'}
                    label={t(playback ? 'chart.stop' : 'chart.play')}
                    testID="replay-toggle"
                    onPress={playback ? stop : play}
                />
            </Row>
            {cause === 'noAudio' && <ErrorText>{t('stopped.noAudio')}</ErrorText>}
            {playback && (
                <Timeline
                    schedule={schedule}
                    playback={playback}
                    matched={matched}
                    closedBeats={Infinity}
                    shadow={shadow}
                />
            )}
            <GestureDetector gesture={scrub} touchAction="pan-y">
                <View
                    testID="replay-chart"
                    collapsable={false}
                    onLayout={onLayout}
                    {...adjustable({
                        label: t('chart.replayLabel'),
                        value: beat ?? 0,
                        valueText: readingOf(beat ?? 0),
                        limits: { min: 0, max: matched.offsets.length - 1 },
                        onChange: setBeat,
                    })}
                >
                    <OffsetChart
                        schedule={schedule}
                        offsets={matched.offsets}
                        shadow={shadow}
                        chosenBeat={beat}
                    />
                </View>
            </GestureDetector>
            <Typography
                size="small"
                tone={beat === null ? 'secondary' : 'text'}
                testID="replay-reading"
            >
                {beat === null ? t('chart.replayHint') : readingOf(beat)}
            </Typography>
            {shadow && (
                <Hint>{`◇ ${t('challenge.shadow')}${beat === null ? '' : `: ${resultOf(shadow[beat])}`}`}</Hint>
            )}
        </Card>
    );
};
