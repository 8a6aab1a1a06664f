import { memo, type ReactElement } from 'react';
import Svg, { Text } from 'react-native-svg';

import type { Pattern } from '@/core/patterns/patterns';
import { DISPLAY_FONT } from '@/theme/metrics';
import { usePalette } from '@/theme/paletteContext';

import { LEAD_WIDTH, type Geometry } from './geometry';
import { useTimelineStyles } from './styles';

const METER_X = 18;
const METER_SIZE = 18;

const Drawing = ({ pattern, geometry }: { pattern: Pattern; geometry: Geometry }): ReactElement => {
    const st = useTimelineStyles();
    const palette = usePalette();
    return (
        <Svg width={LEAD_WIDTH} height={geometry.height} style={st.layer}>
            {[pattern.meterDen, pattern.meterNum].map((figure, row) => (
                <Text
                    key={row}
                    x={METER_X}
                    y={geometry.base - row * (METER_SIZE + 1)}
                    textAnchor="middle"
                    fontSize={METER_SIZE}
                    fontFamily={DISPLAY_FONT}
                    fill={palette.secondary}
                >
                    {figure}
                </Text>
            ))}
        </Svg>
    );
};

/** Stands ahead of the first bar. */
export const TimeSignature = memo(Drawing);
