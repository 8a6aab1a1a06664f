import { createContext, memo, use, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { isSilentBar } from '@/core/schedule/clickOptions';
import { range } from '@/core/utils/numbers';
import { barAt, firstBeatOf, inBar, type BeatSchedule } from '@/core/schedule/schedule';
import type { MatchedTaps } from '@/core/scoring/judge';
import type { Offset } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';
import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import type { Playback } from '@/services/playback';

import { Icon } from '../ui/Icon';
import { BarNotes } from './BarNotes';
import { BarTaps, straysIn } from './BarTaps';
import { LEAD_WIDTH, OVERHANG, PLAYHEAD_SHARE, type Geometry } from './geometry';
import { useTimelineStyles } from './styles';
import { TimelineWindow, type Silence } from './TimelineWindow';
import { TimeSignature } from './TimeSignature';
import { playheadAt, travelled } from './travel';
import { useHeardTime } from './useHeardTime';

interface Taps {
    matched: MatchedTaps;
    /** How many beats can no longer be hit. */
    closedBeats: number;
}

interface CardProps {
    schedule: BeatSchedule;
    playback: Playback | null;
    shadow?: readonly Offset[];
    /** Silent bars from this one on are left blank. By default they are all drawn. */
    blankFromBar?: number;
    silence?: Silence;
    caption?: string;
}

const FOLLOW_MS = 100;

/** Carries each tap past the card and its moving parts, which it does not change. */
const TapsContext = createContext<Taps | null>(null);

interface TapsOfBarProps extends Pick<CardProps, 'schedule' | 'shadow'> {
    geometry: Geometry;
    bar: number;
}

const TapsOfBar = ({ schedule, shadow, geometry, bar }: TapsOfBarProps): ReactElement | null => {
    const taps = use(TapsContext);
    if (!taps) return null;
    const first = firstBeatOf(schedule, bar);
    const offsets = inBar(schedule, taps.matched.offsets, bar);
    const marks = {
        notes: inBar(schedule, schedule.notes, bar),
        offsets,
        misses: offsets.map(
            (offset, position) => offset === null && first + position < taps.closedBeats,
        ),
        straysMs: straysIn(schedule, taps.matched, bar),
        shadow: inBar(schedule, shadow ?? [], bar),
    };
    return <BarTaps schedule={schedule} geometry={geometry} marks={marks} />;
};

const Bars = ({
    schedule,
    playback,
    shadow,
    blankFromBar = Infinity,
    geometry,
    width,
}: CardProps & { geometry: Geometry; width: number }): ReactElement => {
    const st = useTimelineStyles();
    const { pattern, setup, quarterMs } = schedule;
    const { quarterWidth, barWidth, barLineGap } = geometry;
    const restX = width * PLAYHEAD_SHARE;

    // One transform on the UI thread moves the bars, and another the line until it is at rest.
    const nowMs = useHeardTime(playback);
    const playheadX = useDerivedValue(() =>
        playheadAt(travelled(nowMs.get(), quarterMs, quarterWidth), restX),
    );
    const playheadStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: playheadX.get() }],
    }));
    const stripStyle = useAnimatedStyle(() => {
        const travelledPx = travelled(nowMs.get(), quarterMs, quarterWidth);
        return { transform: [{ translateX: playheadAt(travelledPx, restX) - travelledPx }] };
    });

    const [currentBar, setCurrentBar] = useState(() => barAt(schedule, playback?.now() ?? 0));
    usePlaybackTicks(playback, FOLLOW_MS, (timeMs) => {
        if (barAt(schedule, timeMs) !== currentBar) setCurrentBar(barAt(schedule, timeMs));
    });
    const barsIn = (pixels: number): number => Math.ceil((pixels + OVERHANG) / barWidth);
    const firstBar = Math.max(0, currentBar - barsIn(restX));
    const aheadPx = width - (firstBar === 0 ? LEAD_WIDTH : restX);
    const endBar = Math.min(schedule.bars, currentBar + barsIn(aheadPx) + 1);

    const drawBar = (bar: number): ReactElement => {
        const isSilent = isSilentBar(setup, bar);
        if (isSilent && bar >= blankFromBar) {
            // A pixel of overlap leaves no seam between two blank bars to count by.
            const place = { left: bar * barWidth - barLineGap, width: barWidth + 1 };
            return (
                <View key={bar} testID="blank-bar" style={[st.blankBar, place]}>
                    {!isSilentBar(setup, bar - 1) && (
                        <Icon name="volume-mute-outline" tone="secondary" size={28} />
                    )}
                </View>
            );
        }
        return (
            <View
                key={bar}
                testID="timeline-bar"
                style={[st.layer, { left: bar * barWidth - OVERHANG }]}
            >
                <BarNotes
                    pattern={pattern}
                    geometry={geometry}
                    clickOn={setup.clickOn}
                    isSilent={isSilent}
                    bar={bar}
                    isNumbered
                />
                <TapsOfBar schedule={schedule} shadow={shadow} geometry={geometry} bar={bar} />
            </View>
        );
    };

    return (
        <>
            <Animated.View testID="timeline-playhead" style={[st.playhead, playheadStyle]} />
            <Animated.View testID="timeline-strip" style={[st.strip, stripStyle]}>
                {firstBar === 0 && (
                    <View style={[st.layer, { left: -LEAD_WIDTH }]}>
                        <TimeSignature pattern={pattern} geometry={geometry} />
                    </View>
                )}
                {range(endBar - firstBar).map((index) => drawBar(firstBar + index))}
            </Animated.View>
            {shadow && (
                <View testID="shadow-track" style={[st.shadowLane, { top: geometry.shadowY }]} />
            )}
        </>
    );
};

const Card = (props: CardProps): ReactElement => {
    const { t } = useI18n();
    const { schedule, shadow, silence, caption } = props;
    return (
        <TimelineWindow
            pattern={schedule.pattern}
            silence={silence}
            hasShadow={shadow !== undefined}
            caption={shadow ? `◇ ${t('challenge.shadow')}` : caption}
        >
            {(geometry, width) => <Bars {...props} geometry={geometry} width={width} />}
        </TimelineWindow>
    );
};
const SteadyCard = memo(Card);

/** Beats come from the right and cross the line as they are heard. Only the bars in sight are drawn. */
export const Timeline = ({ matched, closedBeats, ...card }: CardProps & Taps): ReactElement => (
    <TapsContext value={useMemo(() => ({ matched, closedBeats }), [matched, closedBeats])}>
        <SteadyCard {...card} />
    </TapsContext>
);
