import { useState, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { dot } from '@/components/charts/marks';
import { Plot, type PlotProps } from '@/components/charts/Plot';
import { Scrubber } from '@/components/charts/Scrubber';
import { Card } from '@/components/ui/containers';
import { Typography } from '@/components/ui/Typography';
import { clamp } from '@/core/utils/numbers';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

interface ChartCardProps extends Omit<PlotProps, 'height'> {
    title: string;
    /** The y of each whole x, from 0. */
    values: readonly number[];
    labelOf: (index: number) => string;
    testID: string;
}

/** A chart in a card, which marks the bar or point that is touched and gives its value. */
export const ChartCard = ({
    title,
    values,
    labelOf,
    children,
    ...plot
}: ChartCardProps): ReactElement => {
    const palette = usePalette();
    const { t } = useI18n();
    const [touched, setTouched] = useState<number | null>(null);
    const index = touched === null ? null : clamp(touched, 0, values.length - 1);
    return (
        <Card title={title}>
            <Scrubber
                onScrub={(share) =>
                    setTouched(Math.round(plot.x.from + share * (plot.x.to - plot.x.from)))
                }
            >
                <Plot height={140} {...plot}>
                    {(scales) => (
                        <>
                            {children(scales)}
                            {index !== null && (
                                <Path
                                    d={dot(scales.x(index), scales.y(values[index]), 5)}
                                    fill={palette.text}
                                    stroke={palette.card}
                                    strokeWidth={2}
                                />
                            )}
                        </>
                    )}
                </Plot>
            </Scrubber>
            <Typography
                size="small"
                tone={index === null ? 'secondary' : 'text'}
                testID={`${plot.testID}-reading`}
            >
                {index === null ? t('stats.touchChart') : labelOf(index)}
            </Typography>
        </Card>
    );
};
