import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { dot, polyline } from '@/components/charts/marks';
import { Plot, ticksAt } from '@/components/charts/Plot';
import { Card, Column } from '@/components/ui/containers';
import { Hint, Typography } from '@/components/ui/Typography';
import { dateOfDay, daysBetween } from '@/core/progress/practice';
import { changeMsOf, trendsOf, type Trend, type Trends } from '@/core/progress/trends';
import type { Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';
import { useProgress } from '@/hooks/useStores';
import { usePalette } from '@/theme/paletteContext';

import { useStatsStyles } from '../styles';

const AXIS_STEP_MS = 20;
const TONES = { better: 'perfect', same: 'text', worse: 'danger' } as const;

const TrendView = ({ name, trend }: { name: keyof Trends; trend: Trend }): ReactElement => {
    const palette = usePalette();
    const { t, format } = useI18n();
    const { verdict, fromMs, toMs, days } = trend;
    const textOf = name === 'drift' ? format.offset : format.ms;
    const dateOf = (day: string): string => format.shortDate(dateOfDay(day));
    const [first, last] = [days[0].day, days[days.length - 1].day];
    const span = daysBetween(first, last);
    const steps = [0, fromMs, toMs, ...days.map(({ ms }) => ms)].map((ms) => ms / AXIS_STEP_MS);
    const low = AXIS_STEP_MS * Math.floor(Math.min(...steps));
    const high = Math.max(low + AXIS_STEP_MS, AXIS_STEP_MS * Math.ceil(Math.max(...steps)));
    return (
        <>
            <Typography tone={TONES[verdict]} testID={`progress-${name}-${verdict}`}>
                {t(`progress.${verdict}`, {
                    change: format.ms(changeMsOf(trend)),
                    from: textOf(fromMs),
                    to: textOf(toMs),
                    usual: textOf((fromMs + toMs) / 2),
                })}
            </Typography>
            <Plot
                testID={`${name}-by-day`}
                description={days.map(({ day, ms }) => `${dateOf(day)}: ${textOf(ms)}`).join('; ')}
                height={96}
                x={{
                    from: -0.07 * span,
                    to: 1.07 * span,
                    ticks: ticksAt([0, span], (at) => dateOf(at === 0 ? first : last)),
                }}
                y={{
                    from: low,
                    to: high,
                    ticks: ticksAt(
                        [...new Set([low, 0, high])],
                        name === 'drift' ? format.signed : String,
                    ),
                }}
            >
                {({ x, y }) => (
                    <>
                        <Path
                            d={days
                                .map(({ day, ms }) => dot(x(daysBetween(first, day)), y(ms), 2.5))
                                .join('')}
                            fill={palette.accent}
                        />
                        {verdict !== 'same' && (
                            <Path
                                d={polyline([
                                    [x(0), y(fromMs)],
                                    [x(span), y(toMs)],
                                ])}
                                stroke={palette[TONES[verdict]]}
                                strokeWidth={2}
                                strokeLinecap="round"
                            />
                        )}
                    </>
                )}
            </Plot>
        </>
    );
};

/** Whether drift and spread have changed, like for like. `runs` are newest first. */
export const ProgressPanel = ({ runs }: { runs: readonly Run[] }): ReactElement => {
    const st = useStatsStyles();
    const { t } = useI18n();
    const today = useProgress((state) => state.today);
    const trends = useMemo(() => trendsOf(runs, today), [runs, today]);
    return (
        <Card title={t('progress.title')} testID="stats-progress">
            {(['drift', 'spread'] as const).map((name) => {
                const trend = trends[name];
                const isRelative = name === 'drift' && runs.at(0)?.isDriftRelative;
                return (
                    <Column key={name} style={st.trend}>
                        <Typography size="strong">{t(`results.${name}`)}</Typography>
                        {'verdict' in trend ? (
                            <TrendView name={name} trend={trend} />
                        ) : (
                            <Hint testID={`${name}-too-little`}>
                                {isRelative
                                    ? t('results.relativeDrift')
                                    : t('progress.tooLittle', { days: trend.missingDays })}
                            </Hint>
                        )}
                    </Column>
                );
            })}
            <Hint size="caption">{t('progress.method')}</Hint>
        </Card>
    );
};
