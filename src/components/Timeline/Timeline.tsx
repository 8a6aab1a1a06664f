import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { range } from '@/core/numbers';
import { barAt, COUNT_IN_BEATS, type BeatSchedule } from '@/core/schedule';
import type { MatchedTaps } from '@/core/scoring/judge';
import type { Offset } from '@/core/scoring/ratings';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import { useI18n } from '@/hooks/useI18n';
import type { Playback } from '@/services/playback';
import { GUTTER } from '@/theme/metrics';
import { usePalette } from '@/theme/paletteContext';

import { dot } from '../charts/marks';
import { Typography } from '../ui/Typography';
import { BarSlice, type BarMarks } from './BarSlice';
import {
    BEAT_BASE,
    OVERHANG,
    OWN_HEIGHT,
    PLAYHEAD_SHARE,
    QUARTER_WIDTH,
    SHADOW_HEIGHT,
} from './geometry';
import { useTimelineStyles } from './styles';
import { useScroll } from './useScroll';

interface TimelineProps {
    schedule: BeatSchedule;
    playback: Playback | null;
    matched: MatchedTaps;
    /** How many beats can no longer be hit. */
    closedBeats: number;
    shadow?: readonly Offset[];
}

const SYNC_MS = 50;
const COUNT_IN_WIDTH = COUNT_IN_BEATS * QUARTER_WIDTH;
const COUNT_IN_PATH = range(COUNT_IN_BEATS)
    .map((beat) => dot(OVERHANG + beat * QUARTER_WIDTH, BEAT_BASE - 8, 4))
    .join('');

/** Beats come from the right and cross the fixed line as they are heard. Only the bars in sight are drawn. */
export const Timeline = ({
    schedule,
    playback,
    matched,
    closedBeats,
    shadow,
}: TimelineProps): ReactElement => {
    const st = useTimelineStyles();
    const palette = usePalette();
    const { t } = useI18n();
    const [width, onLayout] = useMeasuredWidth(GUTTER);
    const playheadX = width * PLAYHEAD_SHARE;
    const pixelsPerMs = QUARTER_WIDTH / schedule.quarterMs;
    const scroll = useScroll(playheadX, pixelsPerMs);

    const [currentBar, setCurrentBar] = useState(0);
    usePlaybackTicks(playback, SYNC_MS, (nowMs) => {
        scroll.sync(nowMs);
        const bar = Math.floor(nowMs / schedule.barMs);
        if (bar > currentBar) setCurrentBar(bar);
    });

    const barsIn = (pixels: number): number =>
        Math.ceil((pixels + OVERHANG) / (schedule.barMs * pixelsPerMs));
    const firstBar = Math.max(0, currentBar - barsIn(playheadX));
    const endBar = Math.min(schedule.bars, currentBar + barsIn(width - playheadX) + 1);

    const marksOf = (bar: number): BarMarks => {
        const perBar = schedule.pattern.beatsPerBar.length;
        const first = bar * perBar;
        const offsets = matched.offsets.slice(first, first + perBar);
        return {
            offsets,
            misses: offsets.map(
                (offset, position) => offset === null && first + position < closedBeats,
            ),
            straysMs: matched.strayTimesMs
                .filter((timeMs) => barAt(schedule, timeMs) === bar)
                .map((timeMs) => timeMs - bar * schedule.barMs),
            shadow: shadow?.slice(first, first + perBar) ?? [],
        };
    };

    return (
        <View
            accessible
            role="img"
            aria-label={t('play.timeline')}
            testID="timeline"
            onLayout={onLayout}
            style={[st.window, { height: OWN_HEIGHT + (shadow ? SHADOW_HEIGHT : 0) }]}
        >
            <View testID="timeline-playhead" style={[st.playhead, { left: playheadX }]} />
            <Animated.View testID="timeline-strip" style={[st.strip, scroll.style]}>
                {firstBar === 0 && (
                    <View style={[st.slice, { left: -COUNT_IN_WIDTH - OVERHANG }]}>
                        <Svg width={COUNT_IN_WIDTH} height={OWN_HEIGHT}>
                            <Path d={COUNT_IN_PATH} fill={palette.outline} />
                        </Svg>
                    </View>
                )}
                {range(endBar - firstBar).map((index) => (
                    <BarSlice
                        key={firstBar + index}
                        schedule={schedule}
                        bar={firstBar + index}
                        marks={marksOf(firstBar + index)}
                    />
                ))}
            </Animated.View>
            {shadow && (
                <View testID="shadow-track" style={[st.shadowLane, { height: SHADOW_HEIGHT }]}>
                    <Typography
                        size="caption"
                        tone="secondary"
                        allowFontScaling={false}
                        style={st.laneName}
                    >
                        {t('challenge.shadow')}
                    </Typography>
                </View>
            )}
        </View>
    );
};
