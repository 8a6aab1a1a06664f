import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { quartersPerBar } from '@/core/patterns';
import type { BeatSchedule } from '@/core/schedule';
import type { Offset } from '@/core/scoring/ratings';
import { usePalette } from '@/theme/paletteContext';

import { cross, diamond, dot, upright } from '../charts/marks';
import { RatedDots } from '../charts/RatedDots';
import {
    ACCENT_TOP,
    BEAT_BASE,
    OVERHANG,
    OWN_HEIGHT,
    PLAIN_TOP,
    QUARTER_WIDTH,
    SHADOW_HEIGHT,
    TAP_LANE,
} from './geometry';
import { useTimelineStyles } from './styles';

/** Everything that has happened in one bar. */
export interface BarMarks {
    offsets: readonly Offset[];
    /** For each beat, whether it has passed without a tap. */
    misses: readonly boolean[];
    /** In ms from the start of the bar. */
    straysMs: readonly number[];
    shadow: readonly Offset[];
}

interface BarSliceProps {
    schedule: BeatSchedule;
    bar: number;
    marks: BarMarks;
}

const Drawing = ({ schedule: { pattern, quarterMs }, bar, marks }: BarSliceProps): ReactElement => {
    const st = useTimelineStyles();
    const palette = usePalette();
    const width = quartersPerBar(pattern) * QUARTER_WIDTH;
    const xOf = (position: number, offsetMs = 0): number =>
        OVERHANG + (pattern.beatsPerBar[position] + offsetMs / quarterMs) * QUARTER_WIDTH;
    const beats = (isAccent: boolean, top: number): string =>
        pattern.accents
            .map((accent, position) =>
                accent === isAccent ? upright(xOf(position), BEAT_BASE, top) : '',
            )
            .join('');
    const misses = marks.misses
        .map((isMiss, position) => (isMiss ? cross(xOf(position), TAP_LANE, 4) : ''))
        .join('');
    const strays = marks.straysMs.map((timeMs) => dot(xOf(0, timeMs), TAP_LANE, 4)).join('');
    const shadow = marks.shadow
        .map((offset, position) =>
            offset === null
                ? ''
                : diamond(xOf(position, offset), OWN_HEIGHT + SHADOW_HEIGHT / 2, 6),
        )
        .join('');
    return (
        <View style={[st.slice, { left: bar * width - OVERHANG }]}>
            <Svg width={width + 2 * OVERHANG} height={OWN_HEIGHT + SHADOW_HEIGHT}>
                <Path d={upright(OVERHANG, 0, OWN_HEIGHT)} stroke={palette.outline} />
                <Path
                    d={beats(false, PLAIN_TOP)}
                    stroke={palette.secondary}
                    strokeWidth={4}
                    strokeLinecap="round"
                />
                <Path
                    d={beats(true, ACCENT_TOP)}
                    stroke={palette.text}
                    strokeWidth={6}
                    strokeLinecap="round"
                />
                {misses !== '' && (
                    <Path
                        d={misses}
                        stroke={palette.miss}
                        strokeWidth={2.5}
                        strokeLinecap="round"
                    />
                )}
                {strays !== '' && (
                    <Path d={strays} stroke={palette.stray} strokeWidth={1.5} fill="none" />
                )}
                {shadow !== '' && (
                    <Path d={shadow} stroke={palette.shadow} strokeWidth={1.5} fill="none" />
                )}
                <RatedDots
                    offsets={marks.offsets}
                    markOf={(offsetMs, position) => dot(xOf(position, offsetMs), TAP_LANE, 6)}
                />
            </Svg>
        </View>
    );
};

/** A tap redraws its own bar and no other. */
export const BarSlice = memo(
    Drawing,
    (a, b) => a.schedule === b.schedule && JSON.stringify(a.marks) === JSON.stringify(b.marks),
);
