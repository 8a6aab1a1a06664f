import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { notesInBar, quartersPerBar, stepsInQuarters, type Rhythm } from '@/core/patterns/rhythm';
import type { BarClick } from '@/core/schedule/clickOptions';
import { usePalette } from '@/theme/paletteContext';

import { dot, level, upright } from '../charts/marks';
import { restSigns } from './restSigns';

interface BarSketchProps {
    pattern: Rhythm;
    /** From 0. */
    bar: number;
    width: number;
    /** Of the notes. */
    height?: number;
    /** Drawn as dots over the notes. */
    clicks?: readonly BarClick[];
}

const CLICKS_HEIGHT = 12;
const EDGE = 4;
const ACCENT_WIDTH = 3.5;
const DOT_RADII = { strong: 3.5, plain: 2.5, tick: 1.25 };

/** A stroke for each note of a bar, taller where it is accented, and a sign for each rest. */
export const BarSketch = ({
    pattern,
    bar,
    width,
    height = 30,
    clicks,
}: BarSketchProps): ReactElement => {
    const palette = usePalette();
    const top = clicks ? CLICKS_HEIGHT : 0;
    const base = top + height - EDGE;
    const tallest = height - 2 * EDGE;
    const quarterWidth = (width - EDGE) / quartersPerBar(pattern);
    const xOf = (quarters: number): number => EDGE + quarters * quarterWidth;
    // Thinner where the strokes would run together.
    const accentWidth = Math.min(
        ACCENT_WIDTH,
        0.75 * Math.min(...stepsInQuarters(pattern)) * quarterWidth,
    );
    const strokes = (isAccent: boolean): ReactElement => (
        <Path
            d={notesInBar(pattern, bar)
                .filter((note) => note.isAccent === isAccent)
                .map(({ quarters }) =>
                    upright(xOf(quarters), base, base - tallest / (isAccent ? 1 : 2)),
                )
                .join('')}
            stroke={isAccent && !clicks ? palette.accent : palette.secondary}
            strokeWidth={accentWidth * (isAccent ? 1 : 0.7)}
            strokeLinecap="round"
        />
    );
    const rests = restSigns(pattern, bar, { xOf, y: base - 7, reach: 5 });
    const dots = (clicks ?? [])
        .map(({ quarters, accent }) => dot(xOf(quarters), CLICKS_HEIGHT / 2, DOT_RADII[accent]))
        .join('');
    return (
        <Svg width={width} height={top + height} aria-hidden>
            <Path d={level(base + 1, 0, width)} stroke={palette.outline} strokeOpacity={0.5} />
            {strokes(false)}
            {strokes(true)}
            {rests !== '' && (
                <Path
                    testID="rests"
                    d={rests}
                    stroke={palette.secondary}
                    strokeLinejoin="round"
                    fill="none"
                />
            )}
            {dots !== '' && <Path testID="click-dots" d={dots} fill={palette.accent} />}
        </Svg>
    );
};
