import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { upright } from '@/components/charts/marks';
import { countAxis, ticksAt } from '@/components/charts/Plot';
import { dateOfDay, daysEnding, practiceOn, type PracticeLog } from '@/core/progress/practice';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { ChartCard } from './ChartCard';

const DAYS = 30;

export const MinutesChart = ({
    practice,
    today,
}: {
    practice: PracticeLog;
    today: string;
}): ReactElement => {
    const palette = usePalette();
    const { t, format } = useI18n();
    const days = daysEnding(today, DAYS);
    const minutes = days.map((day) => practiceOn(practice, [day]).durationMs / 60_000);
    const nameOf = (index: number): string => format.shortDate(dateOfDay(days[index]));
    const labelOf = (index: number): string =>
        `${nameOf(index)}: ${format.duration(minutes[index] * 60_000)}`;
    const readings = minutes.flatMap((value, index) => (value > 0 ? [labelOf(index)] : []));
    return (
        <ChartCard
            title={t('stats.minutes')}
            values={minutes}
            labelOf={labelOf}
            testID="minutes-chart"
            description={[t('stats.minutes'), ...readings].join('; ')}
            x={{ from: -1, to: DAYS + 1, ticks: ticksAt([1, 15, DAYS - 1], nameOf) }}
            y={countAxis(Math.max(...minutes), t('unit.minutes', { value: '' }).trim())}
        >
            {({ x, y }) => (
                <Path
                    d={minutes.map((value, index) => upright(x(index), y(0), y(value))).join('')}
                    stroke={palette.accent}
                    strokeWidth={(x(1) - x(0)) * 0.7}
                />
            )}
        </ChartCard>
    );
};
