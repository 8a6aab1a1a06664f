import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { dot, polyline, upright } from '@/components/charts/marks';
import { Plot } from '@/components/charts/Plot';
import { offsetTicks } from '@/components/RunReport/offsetAxis';
import { Card } from '@/components/ui/containers';
import { Hint } from '@/components/ui/Typography';
import { analysisOf } from '@/core/analysis/analysis';
import { likeRunsOf } from '@/core/progress/lastingHabits';
import type { Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

const AXIS_STEP_MS = 50;

/** Drift and spread over the last runs like this one. `earlierRuns` are newest first. */
export const LastRunsChart = ({
    run,
    earlierRuns,
}: {
    run: Run;
    earlierRuns: readonly Run[];
}): ReactElement | null => {
    const palette = usePalette();
    const { t, format } = useI18n();
    // A run that was spoiled by its output's delay says nothing of the player, and would flatten the rest.
    const points = likeRunsOf(run, earlierRuns)
        .map(analysisOf)
        .filter(({ reflectsPlayer }) => reflectsPlayer)
        .reverse()
        .flatMap(({ tendency: { driftMs, spreadMs } }) =>
            driftMs === null || spreadMs === null ? [] : [{ driftMs, spreadMs }],
        );
    if (!analysisOf(run).reflectsPlayer || points.length < 2) return null;
    const reachMs =
        AXIS_STEP_MS *
        Math.ceil(
            Math.max(1, ...points.map(({ driftMs, spreadMs }) => Math.abs(driftMs) + spreadMs)) /
                AXIS_STEP_MS,
        );

    return (
        <Card title={t('lastRuns.title')}>
            <Plot
                testID="last-runs-chart"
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
                                .map(({ driftMs, spreadMs }, at) =>
                                    upright(x(at), y(driftMs - spreadMs), y(driftMs + spreadMs)),
                                )
                                .join('')}
                            stroke={palette.accent}
                            strokeOpacity={0.35}
                            strokeWidth={8}
                            strokeLinecap="round"
                        />
                        <Path
                            d={polyline(points.map(({ driftMs }, at) => [x(at), y(driftMs)]))}
                            stroke={palette.accent}
                            fill="none"
                        />
                        <Path
                            d={points
                                .map(({ driftMs }, at) =>
                                    dot(x(at), y(driftMs), at === points.length - 1 ? 5 : 3.5),
                                )
                                .join('')}
                            fill={palette.accent}
                        />
                    </>
                )}
            </Plot>
            <Hint size="caption">{t('lastRuns.hint')}</Hint>
        </Card>
    );
};
