import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { dot, polyline } from '@/components/charts/marks';
import { ticksAt } from '@/components/charts/Plot';
import { dateOfDay } from '@/core/progress/practice';
import { runAccuracy, type Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { ChartCard } from './ChartCard';

/** `runs` are oldest first. */
export const TrendChart = ({ runs }: { runs: Run[] }): ReactElement => {
    const palette = usePalette();
    const { t, format } = useI18n();
    const accuracies = runs.map(runAccuracy);
    const last = runs.length - 1;
    const margin = Math.max(1, last) * 0.07;
    const labelOf = (index: number): string =>
        `${format.dateTime(new Date(runs[index].startedAt))}: ${format.accuracy(accuracies[index])}\n${format.setup(runs[index])}`;
    return (
        <ChartCard
            title={t('stats.trend')}
            values={accuracies}
            labelOf={labelOf}
            testID="trend-chart"
            description={`${t('stats.trendAxis')}: ${accuracies.map(format.accuracy).join('; ')}`}
            x={{
                from: -margin,
                to: last + margin,
                ticks: ticksAt([...new Set([0, last])], (index) =>
                    format.shortDate(dateOfDay(runs[index].day)),
                ),
                title: t('stats.trendAxis'),
            }}
            y={{
                from: 0,
                to: 100,
                ticks: ticksAt([0, 50, 100]),
                title: `${t('common.accuracy')} (%)`,
            }}
        >
            {({ x, y }) => (
                <>
                    <Path
                        d={polyline(accuracies.map((value, index) => [x(index), y(value)]))}
                        stroke={palette.accent}
                        strokeWidth={2}
                        strokeLinejoin="round"
                        fill="none"
                    />
                    <Path
                        d={accuracies.map((value, index) => dot(x(index), y(value), 2.5)).join('')}
                        fill={palette.accent}
                    />
                </>
            )}
        </ChartCard>
    );
};
