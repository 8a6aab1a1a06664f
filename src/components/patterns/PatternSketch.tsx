import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { patternOf, type PatternId } from '@/core/patterns/patterns';
import { range } from '@/core/utils/numbers';

import { BarSketch } from './BarSketch';

const LINE_HEIGHT = 22;

const Drawing = ({ patternId, width }: { patternId: PatternId; width: number }): ReactElement => {
    const pattern = patternOf({ patternId });
    const height = pattern.bars > 1 ? LINE_HEIGHT : undefined;
    return (
        <View testID="sketch">
            {range(pattern.bars).map((bar) => (
                <BarSketch key={bar} pattern={pattern} bar={bar} width={width} height={height} />
            ))}
        </View>
    );
};

/** A whole pattern, with a line for each of its bars. */
export const PatternSketch = memo(Drawing);
