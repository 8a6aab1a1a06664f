import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { CARD_INSET, CHART_FONT } from '@/theme/metrics';
import { usePalette } from '@/theme/paletteContext';

import { Typography } from '../ui/Typography';
import { level } from './marks';
import { useChartStyles } from './styles';

export interface Axis {
    /** The values at the left and right, or at the bottom and top. */
    from: number;
    to: number;
    ticks: readonly { value: number; label: string }[];
    title?: string;
}

export interface Scales {
    x: (value: number) => number;
    y: (value: number) => number;
}

export interface PlotProps {
    /** The chart in words, for screen readers. Left out where a control around it speaks for it. */
    description?: string;
    height: number;
    x: Axis;
    y: Axis;
    testID?: string;
    children: (scales: Scales) => ReactNode;
}

export const PLOT_MARGIN = { left: 36, right: 16, top: 8, bottom: 20 };
/** A plot usually sits in a card on a screen. */
export const PLOT_INSET = CARD_INSET;
const LABEL = { fontFamily: CHART_FONT, fontSize: 11 };

const scale =
    ({ from, to }: Axis, start: number, end: number) =>
    (value: number): number =>
        start + ((value - from) / (to - from)) * (end - start);

export const ticksAt = (
    values: readonly number[],
    labelOf: (value: number) => string = String,
): Axis['ticks'] => values.map((value) => ({ value, label: labelOf(value) }));

/** An axis from 0 to a round number that is at least `largest`. */
export const countAxis = (largest: number, title?: string): Axis => {
    const half = Math.max(1, largest / 2);
    const unit = 10 ** Math.floor(Math.log10(half));
    const step = Math.ceil(half / unit) * unit;
    return { from: 0, to: 2 * step, ticks: ticksAt([0, step, 2 * step]), title };
};

/** Labelled axes around a drawing. */
export const Plot = ({ description, height, x, y, testID, children }: PlotProps): ReactElement => {
    const st = useChartStyles();
    const palette = usePalette();
    const [width, onLayout] = useMeasuredWidth(PLOT_INSET);
    const { left, right, top, bottom } = PLOT_MARGIN;
    const scales = { x: scale(x, left, width - right), y: scale(y, height - bottom, top) };
    const access =
        description === undefined
            ? {}
            : ({ accessible: true, role: 'img', 'aria-label': description } as const);
    return (
        <View testID={testID} onLayout={onLayout} style={st.plot} {...access}>
            {y.title !== undefined && (
                <Typography size="caption" tone="secondary">
                    {y.title}
                </Typography>
            )}
            <Svg width={width} height={height}>
                <Path
                    d={y.ticks
                        .map(({ value }) => level(scales.y(value), left, width - right))
                        .join('')}
                    stroke={palette.outline}
                    strokeOpacity={0.35}
                />
                {y.ticks.map(({ value, label }) => (
                    <Text
                        key={value}
                        x={left - 5}
                        y={scales.y(value) + 4}
                        textAnchor="end"
                        fill={palette.secondary}
                        {...LABEL}
                    >
                        {label}
                    </Text>
                ))}
                {x.ticks.map(({ value, label }) => (
                    <Text
                        key={value}
                        x={scales.x(value)}
                        y={height - 4}
                        textAnchor="middle"
                        fill={palette.secondary}
                        {...LABEL}
                    >
                        {label}
                    </Text>
                ))}
                {children(scales)}
            </Svg>
            {x.title !== undefined && (
                <Typography size="caption" tone="secondary" isCentred>
                    {x.title}
                </Typography>
            )}
        </View>
    );
};
