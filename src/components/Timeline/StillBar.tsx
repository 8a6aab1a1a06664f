import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { notesInBar } from '@/core/patterns/rhythm';
import type { BeatSchedule } from '@/core/schedule/schedule';
import { useI18n } from '@/hooks/useI18n';
import type { Playback } from '@/services/playback';

import { BarNotes } from './BarNotes';
import { BarTaps, type BarMarks } from './BarTaps';
import { LEAD_WIDTH, OVERHANG, type Geometry } from './geometry';
import { useTimelineStyles } from './styles';
import { TimelineWindow, type Silence } from './TimelineWindow';
import { TimeSignature } from './TimeSignature';
import { travelled } from './travel';
import { useHeardTime } from './useHeardTime';

interface StillBarProps {
    schedule: BeatSchedule;
    /** Of the run, from 0. */
    bar?: number;
    /** With one, a line crosses the bar and lights each note as it is heard. */
    playback?: Playback | null;
    marks?: BarMarks;
    silence?: Silence;
}

interface FollowerProps {
    schedule: BeatSchedule;
    bar: number;
    playback: Playback;
    geometry: Geometry;
}

/** Beat 1 lights up the most. */
const OTHER_NOTES_LIGHT = 0.45;

const Following = ({ schedule, bar, playback, geometry }: FollowerProps): ReactElement => {
    const st = useTimelineStyles();
    const { quarterMs, barMs } = schedule;
    const { quarterWidth, noteWidth, accentTop, countY, fontSize } = geometry;
    const notesPx = notesInBar(schedule.pattern, bar).map(
        ({ quarters }) => quarters * quarterWidth,
    );

    const nowMs = useHeardTime(playback);
    const intoBarPx = useDerivedValue(() => {
        const timeMs = nowMs.get();
        return travelled(timeMs < 0 ? timeMs : timeMs % barMs, quarterMs, quarterWidth);
    });
    const litPx = useDerivedValue(() =>
        notesPx.reduce((lit, at) => (at <= intoBarPx.get() ? at : lit), -1),
    );
    const playheadStyle = useAnimatedStyle(() => ({
        opacity: nowMs.get() === -Infinity ? 0 : 1,
        transform: [{ translateX: LEAD_WIDTH + intoBarPx.get() }],
    }));
    const lightStyle = useAnimatedStyle(() => ({
        opacity: litPx.get() < 0 ? 0 : litPx.get() === 0 ? 1 : OTHER_NOTES_LIGHT,
        transform: [{ translateX: LEAD_WIDTH + litPx.get() }],
    }));

    const width = 2.6 * noteWidth;
    const top = accentTop - 6;
    const place = { left: -width / 2, width, top, height: countY + fontSize - top - 2 };
    return (
        <>
            <Animated.View testID="lit-note" style={[st.light, place, lightStyle]} />
            <Animated.View
                testID="timeline-playhead"
                style={[st.playhead, st.underCaption, playheadStyle]}
            />
        </>
    );
};

const Follower = memo(Following);

/** One bar that stays where it is, with what the pattern is in words, or which of its bars this is. */
export const StillBar = ({
    schedule,
    bar = 0,
    playback,
    marks,
    silence,
}: StillBarProps): ReactElement => {
    const st = useTimelineStyles();
    const { t, format } = useI18n();
    const { pattern, setup } = schedule;
    const patternBar = bar % pattern.bars;
    return (
        <TimelineWindow
            isStill
            pattern={pattern}
            silence={silence}
            caption={
                pattern.bars > 1
                    ? t('play.bar', { bar: patternBar + 1, bars: pattern.bars })
                    : format.patternFeel(setup.patternId)
            }
        >
            {(geometry) => (
                <>
                    {playback && (
                        <Follower
                            bar={patternBar}
                            schedule={schedule}
                            playback={playback}
                            geometry={geometry}
                        />
                    )}
                    <TimeSignature pattern={pattern} geometry={geometry} />
                    <View testID="timeline-bar" style={[st.layer, { left: LEAD_WIDTH - OVERHANG }]}>
                        <BarNotes
                            bar={patternBar}
                            pattern={pattern}
                            geometry={geometry}
                            clickOn={setup.clickOn}
                        />
                        {marks && <BarTaps schedule={schedule} geometry={geometry} marks={marks} />}
                    </View>
                </>
            )}
        </TimelineWindow>
    );
};
