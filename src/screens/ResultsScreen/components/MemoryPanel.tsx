import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { dot, polyline, upright } from '@/components/charts/marks';
import { Plot } from '@/components/charts/Plot';
import { noteText } from '@/components/RunReport/findingText';
import { offsetTicks } from '@/components/RunReport/offsetAxis';
import { Card } from '@/components/ui/containers';
import { Hint, Typography } from '@/components/ui/Typography';
import { analysisOf, type Analysis } from '@/core/analysis/analysis';
import { habitChanges } from '@/core/analysis/changes';
import type { Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

const SHOWN_RUNS = 10;
const AXIS_STEP_MS = 50;

/** Drift and spread over the last runs of this pattern, and what has changed. `earlierRuns` are newest first. */
export const MemoryPanel = ({
    analysis,
    earlierRuns,
}: {
    analysis: Analysis;
    earlierRuns: readonly Run[];
}): ReactElement | null => {
    const palette = usePalette();
    const i18n = useI18n();
    const { t, format } = i18n;
    const { setup } = analysis.schedule;
    const earlier = useMemo(
        () =>
            earlierRuns
                .filter(({ patternId }) => patternId === setup.patternId)
                .slice(0, SHOWN_RUNS - 1)
                .map(analysisOf),
        [earlierRuns, setup.patternId],
    );
    // A run that was spoiled by its output's delay says nothing of the player, and would flatten the rest.
    const points = [analysis, ...earlier.filter(({ reflectsPlayer }) => reflectsPlayer)]
        .reverse()
        .flatMap(({ tendency: { driftMs, spreadMs } }) =>
            driftMs === null || spreadMs === null ? [] : [{ driftMs, spreadMs }],
        );
    if (!analysis.reflectsPlayer || points.length < 2) return null;
    const reachMs =
        AXIS_STEP_MS *
        Math.ceil(
            Math.max(1, ...points.map(({ driftMs, spreadMs }) => Math.abs(driftMs) + spreadMs)) /
                AXIS_STEP_MS,
        );

    return (
        <Card title={t('memory.title')}>
            {habitChanges(analysis, earlier).map(({ way, habit }) => (
                <Typography
                    key={way}
                    size="small"
                    tone={way === 'gone' ? 'perfect' : 'text'}
                    testID={`habit-${way}`}
                >
                    {t(`memory.${way}`, {
                        habit: t(`habit.${habit.kind}`, {
                            note: 'note' in habit ? noteText(i18n, setup, habit.note) : '',
                        }),
                    })}
                </Typography>
            ))}
            <Plot
                testID="memory-chart"
                description={points
                    .map(
                        ({ driftMs, spreadMs }) =>
                            `${format.offset(driftMs)} ±${format.ms(spreadMs)}`,
                    )
                    .join('; ')}
                height={120}
                x={{ from: -0.5, to: points.length - 0.5, ticks: [] }}
                y={{ from: -reachMs, to: reachMs, ticks: offsetTicks(reachMs, format) }}
            >
                {({ x, y }) => (
                    <>
                        <Path
                            d={points
                                .map(({ driftMs, spreadMs }, run) =>
                                    upright(x(run), y(driftMs - spreadMs), y(driftMs + spreadMs)),
                                )
                                .join('')}
                            stroke={palette.accent}
                            strokeOpacity={0.35}
                            strokeWidth={8}
                            strokeLinecap="round"
                        />
                        <Path
                            d={polyline(points.map(({ driftMs }, run) => [x(run), y(driftMs)]))}
                            stroke={palette.accent}
                            fill="none"
                        />
                        <Path
                            d={points
                                .map(({ driftMs }, run) =>
                                    dot(x(run), y(driftMs), run === points.length - 1 ? 5 : 3.5),
                                )
                                .join('')}
                            fill={palette.accent}
                        />
                    </>
                )}
            </Plot>
            <Hint size="caption">{t('memory.hint')}</Hint>
        </Card>
    );
};
