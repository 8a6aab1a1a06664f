import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { rate, WINDOWS } from '@/core/scoring/ratings';
import { usePalette } from '@/theme/paletteContext';

interface RatedDotsProps {
    offsets: readonly (number | null)[];
    /** The path of one tap's mark. */
    markOf: (offsetMs: number, index: number) => string;
}

/** A mark for each matched tap, in its rating's colour. */
export const RatedDots = ({ offsets, markOf }: RatedDotsProps): ReactElement => {
    const palette = usePalette();
    return (
        <>
            {WINDOWS.map(({ rating }) => {
                const path = offsets
                    .map((offset, index) =>
                        offset !== null && rate(offset) === rating ? markOf(offset, index) : '',
                    )
                    .join('');
                return path === '' ? null : <Path key={rating} d={path} fill={palette[rating]} />;
            })}
        </>
    );
};
