import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { BarClick } from '@/core/schedule/clickOptions';
import { patternOf, type PatternId } from '@/core/patterns/patterns';
import { notesInBar, quartersPerBar } from '@/core/patterns/rhythm';
import { usePalette } from '@/theme/paletteContext';

import { dot, level, upright } from '../charts/marks';

interface PatternSketchProps {
    patternId: PatternId;
    /** From 0. */
    bar?: number;
    width?: number;
    /** Drawn as dots over the notes. */
    clicks?: readonly BarClick[];
}

const NOTES_HEIGHT = 30;
const CLICKS_HEIGHT = 12;
const EDGE = 4;
const DOT_RADII = { strong: 3.5, plain: 2.5, tick: 1.25 };

/** One bar of a pattern: a stroke for each beat, taller where it is accented. */
export const PatternSketch = ({
    patternId,
    bar = 0,
    width = 84,
    clicks,
}: PatternSketchProps): ReactElement => {
    const palette = usePalette();
    const pattern = patternOf({ patternId });
    const top = clicks ? CLICKS_HEIGHT : 0;
    const base = top + NOTES_HEIGHT - EDGE;
    const xOf = (quarters: number): number =>
        EDGE + (quarters / quartersPerBar(pattern)) * (width - EDGE);
    const beats = (isAccent: boolean, height: number): string =>
        notesInBar(pattern, bar)
            .filter((note) => note.isAccent === isAccent)
            .map(({ quarters }) => upright(xOf(quarters), base, base - height))
            .join('');
    const dots = (clicks ?? [])
        .map(({ quarters, accent }) => dot(xOf(quarters), CLICKS_HEIGHT / 2, DOT_RADII[accent]))
        .join('');
    return (
        <Svg width={width} height={top + NOTES_HEIGHT} aria-hidden>
            <Path d={level(base + 1, 0, width)} stroke={palette.outline} strokeOpacity={0.5} />
            <Path
                d={beats(false, 11)}
                stroke={palette.secondary}
                strokeWidth={2.5}
                strokeLinecap="round"
            />
            <Path
                d={beats(true, 22)}
                stroke={clicks ? palette.secondary : palette.accent}
                strokeWidth={3.5}
                strokeLinecap="round"
            />
            {dots !== '' && <Path testID="click-dots" d={dots} fill={palette.accent} />}
        </Svg>
    );
};
