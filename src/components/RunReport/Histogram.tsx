import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { binWidthOf, histogramOf, reachOf } from '@/core/analysis/breakdown';
import { MATCH_WINDOW_MS, rate, type Offset } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';
import type { Tone } from '@/theme/palettes';

import { upright } from '../charts/marks';
import { countAxis, Plot } from '../charts/Plot';
import { Hint } from '../ui/Typography';
import { Card } from '../ui/containers';
import { offsetTicks } from './offsetAxis';

export const Histogram = ({
    offsets,
    driftMs,
}: {
    offsets: readonly Offset[];
    driftMs: number;
}): ReactElement => {
    const palette = usePalette();
    const { t, format } = useI18n();
    const reachMs = reachOf(offsets);
    const binMs = binWidthOf(offsets);
    // A wider bin would span several ratings.
    const toneOf = (centreMs: number): Tone =>
        reachMs > MATCH_WINDOW_MS ? 'accent' : rate(centreMs);
    const bins = histogramOf(offsets).filter(({ count }) => count > 0);
    const counts = countAxis(Math.max(...bins.map(({ count }) => count)));
    const meanText = t('chart.mean', { offset: format.offset(driftMs) });
    const binTexts = bins.map(
        ({ centreMs, count }) => `${format.offset(centreMs)}: ${t('unit.taps', { count })}`,
    );
    return (
        <Card title={t('chart.histogram')}>
            <Plot
                testID="histogram"
                description={[meanText, ...binTexts].join('; ')}
                height={130}
                x={{
                    from: -reachMs - binMs / 2,
                    to: reachMs + binMs / 2,
                    ticks: offsetTicks(reachMs, format),
                    title: `← ${t('common.early')}  ·  ${t('unit.ms')}  ·  ${t('common.late')} →`,
                }}
                y={counts}
            >
                {({ x, y }) => (
                    <>
                        {bins.map(({ centreMs, count }) => (
                            <Rect
                                key={centreMs}
                                x={x(centreMs - binMs / 2) + 1}
                                width={x(binMs) - x(0) - 2}
                                y={y(count)}
                                height={y(0) - y(count)}
                                rx={2}
                                fill={palette[toneOf(centreMs)]}
                            />
                        ))}
                        <Path
                            d={upright(x(driftMs), y(0), 0)}
                            stroke={palette.text}
                            strokeWidth={2}
                            strokeDasharray="4 3"
                        />
                    </>
                )}
            </Plot>
            <Hint>{`┆ ${meanText}`}</Hint>
        </Card>
    );
};
