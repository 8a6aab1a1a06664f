import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { WrittenNote } from '@/core/patterns/rhythm';
import { barAt, type BeatSchedule } from '@/core/schedule/schedule';
import type { MatchedTaps } from '@/core/scoring/judge';
import { rate, WINDOWS, type Offset } from '@/core/scoring/ratings';
import { usePalette } from '@/theme/paletteContext';

import { cross, diamond, dot, polyline } from '../charts/marks';
import { OVERHANG, xInBar, type Geometry } from './geometry';
import { arrowhead } from './shapes';
import { useTimelineStyles } from './styles';

/** Everything that has happened in one bar. */
export interface BarMarks {
    /** The bar's notes. The lists below have one value for each. */
    notes: readonly WrittenNote[];
    offsets: readonly Offset[];
    /** For each beat, whether it has passed without a tap. */
    misses: readonly boolean[];
    /** In ms from the start of the bar. */
    straysMs: readonly number[];
    shadow: readonly Offset[];
}

export const straysIn = (schedule: BeatSchedule, matched: MatchedTaps, bar: number): number[] =>
    matched.strayTimesMs
        .filter((timeMs) => barAt(schedule, timeMs) === bar)
        .map((timeMs) => timeMs - bar * schedule.barMs);

interface BarTapsProps {
    schedule: BeatSchedule;
    geometry: Geometry;
    marks: BarMarks;
}

/** Only a path that a tap adds to is drawn again. */
const Marks = memo(Path);

const Drawing = ({ schedule: { quarterMs }, geometry, marks }: BarTapsProps): ReactElement => {
    const st = useTimelineStyles();
    const palette = usePalette();
    const { tapY, markRadius: r } = geometry;
    const xOf = (position: number, offsetMs = 0): number =>
        xInBar(geometry, marks.notes[position].quarters + offsetMs / quarterMs);
    const each = (offsets: readonly Offset[], draw: (x: number, position: number) => string) =>
        offsets
            .map((offset, position) =>
                offset === null ? '' : draw(xOf(position, offset), position),
            )
            .join('');

    const outlines = {
        outline: each(marks.offsets, (x, position) =>
            polyline([
                [x, tapY],
                [
                    xOf(position),
                    (marks.notes[position].isAccent ? geometry.accentTop : geometry.plainTop) - 1,
                ],
            ]),
        ),
        miss: marks.misses
            .map((isMiss, position) => (isMiss ? cross(xOf(position), tapY, r - 1) : ''))
            .join(''),
        stray: marks.straysMs
            .map((timeMs) => dot(xInBar(geometry, timeMs / quarterMs), tapY, r - 1))
            .join(''),
        shadow: each(marks.shadow, (x) => diamond(x, geometry.shadowY, r - 0.5)),
    };
    const rated = WINDOWS.map(({ rating }) => ({
        rating,
        path: each(
            marks.offsets.map((offset) => (rate(offset) === rating ? offset : null)),
            (x, position) =>
                rating === 'perfect'
                    ? dot(x, tapY, r)
                    : arrowhead(x, tapY, r, Math.sign(x - xOf(position))),
        ),
    }));
    return (
        <Svg width={geometry.barWidth + 2 * OVERHANG} height={geometry.plainTop} style={st.layer}>
            {(['outline', 'miss', 'stray', 'shadow'] as const)
                .filter((tone) => outlines[tone] !== '')
                .map((tone) => (
                    <Marks
                        key={tone}
                        testID={`${tone}-marks`}
                        d={outlines[tone]}
                        stroke={palette[tone]}
                        strokeWidth={tone === 'miss' ? 2.5 : 1.5}
                        strokeLinecap="round"
                        fill="none"
                    />
                ))}
            {rated.map(
                ({ rating, path }) =>
                    path !== '' && <Marks key={rating} d={path} fill={palette[rating]} />,
            )}
        </Svg>
    );
};

/**
 * Each tap where it landed, tied to its note: a dot when PERFECT, else an arrowhead that points the
 * way it was off. A tap redraws its own bar and no other.
 */
export const BarTaps = memo(
    Drawing,
    (a, b) => a.schedule === b.schedule && a.geometry === b.geometry && isEqual(a.marks, b.marks),
);
