import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Reading } from '@/core/analysis/reading';
import { replayOf } from '@/core/runs/replay';
import { nearestBeat, type BeatSchedule } from '@/core/schedule/schedule';
import type { MatchedTaps } from '@/core/scoring/judge';
import { rate, type Offset } from '@/core/scoring/ratings';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import { useI18n } from '@/hooks/useI18n';
import type { StopCause } from '@/services/playback';

import { Scrubber } from '../charts/Scrubber';
import { Timeline } from '../Timeline/Timeline';
import { adjustable } from '../ui/adjustable';
import { Typography, Heading, Hint, ErrorText } from '../ui/Typography';
import { Card, Row } from '../ui/containers';
import { RoundButton } from '../ui/RoundButton';
import { countText } from './findingText';
import { OffsetChart } from './OffsetChart';
import { useReportStyles } from './styles';

interface ReplayPanelProps {
    schedule: BeatSchedule;
    matched: MatchedTaps;
    reading: Reading;
    shadow?: readonly Offset[];
}

const FOLLOW_MS = 60;

export const ReplayPanel = ({
    schedule,
    matched,
    reading,
    shadow,
}: ReplayPanelProps): ReactElement => {
    const st = useReportStyles();
    const i18n = useI18n();
    const { t, format } = i18n;
    const [beat, setBeat] = useState<number | null>(null);
    const [cause, setCause] = useState<StopCause | null>(null);
    const { playback, start, stop } = usePlayback();
    usePlaybackTicks(playback, FOLLOW_MS, (nowMs) => setBeat(nearestBeat(schedule, nowMs)));

    const play = (): void => {
        setCause(null);
        const replay = replayOf(schedule, matched, schedule.notes[beat ?? 0].bar);
        if (replay.clicks.length > 0)
            start({ ...replay, onEnd: () => setBeat(null), onAbandon: setCause });
    };

    const resultOf = (offset: Offset): string =>
        `${t(`rating.${rate(offset)}`)}${offset === null ? '' : ` ${format.offset(offset)}`}`;
    const labelOf = (index: number): string => {
        const [scoredMs, meantMs] = [matched.offsets[index], reading.offsets[index]];
        const meant =
            meantMs === null || meantMs === scoredMs
                ? ''
                : ` (${t('chart.meant', { offset: format.offset(meantMs) })})`;
        return t('chart.beatReading', {
            bar: schedule.notes[index].bar + 1,
            note: countText(i18n, schedule.setup, schedule.notes[index].position),
            result: resultOf(scoredMs) + meant,
        });
    };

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
            <Scrubber
                testID="replay-chart"
                onScrub={(share) => setBeat(nearestBeat(schedule, share * schedule.durationMs))}
                cursor={
                    beat === null ? undefined : schedule.beatTimesMs[beat] / schedule.durationMs
                }
                {...adjustable({
                    label: t('chart.replayLabel'),
                    value: beat ?? 0,
                    valueText: labelOf(beat ?? 0),
                    limits: { min: 0, max: matched.offsets.length - 1 },
                    onChange: setBeat,
                })}
            >
                <OffsetChart schedule={schedule} reading={reading} shadow={shadow} />
            </Scrubber>
            <Typography
                size="small"
                tone={beat === null ? 'secondary' : 'text'}
                testID="replay-reading"
            >
                {beat === null ? t('chart.replayHint') : labelOf(beat)}
            </Typography>
            {(reading.offsets.includes(null) || reading.extraTimesMs.length > 0) && (
                <Hint size="caption">{t('chart.legend')}</Hint>
            )}
            {reading.gaps.length > 0 && <Hint size="caption">{t('chart.gapLegend')}</Hint>}
            {shadow && (
                <Hint>{`◇ ${t('challenge.shadow')}${beat === null ? '' : `: ${resultOf(shadow[beat])}`}`}</Hint>
            )}
        </Card>
    );
};
