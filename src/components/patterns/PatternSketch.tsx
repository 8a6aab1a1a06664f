import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { PATTERNS, quartersPerBar, type PatternId } from '@/core/patterns';
import { usePalette } from '@/theme/paletteContext';

import { level, upright } from '../charts/marks';

const WIDTH = 84;
const HEIGHT = 30;
const EDGE = 3;

/** One bar of a pattern: a stroke for each beat, taller where it is accented. */
export const PatternSketch = ({ patternId }: { patternId: PatternId }): ReactElement => {
    const palette = usePalette();
    const pattern = PATTERNS[patternId];
    const base = HEIGHT - EDGE;
    const beats = (isAccent: boolean, top: number): string =>
        pattern.beatsPerBar
            .filter((_, position) => pattern.accents[position] === isAccent)
            .map((quarters) =>
                upright(EDGE + (quarters / quartersPerBar(pattern)) * (WIDTH - EDGE), base, top),
            )
            .join('');
    return (
        <Svg width={WIDTH} height={HEIGHT} aria-hidden>
            <Path d={level(base + 1, 0, WIDTH)} stroke={palette.outline} strokeOpacity={0.5} />
            <Path
                d={beats(false, 16)}
                stroke={palette.secondary}
                strokeWidth={2.5}
                strokeLinecap="round"
            />
            <Path
                d={beats(true, EDGE)}
                stroke={palette.accent}
                strokeWidth={3.5}
                strokeLinecap="round"
            />
        </Svg>
    );
};
