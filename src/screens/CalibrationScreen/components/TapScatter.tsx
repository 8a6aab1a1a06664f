import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { dot, upright } from '@/components/charts/marks';
import { Plot, ticksAt } from '@/components/charts/Plot';
import { Card } from '@/components/ui/containers';
import { Hint } from '@/components/ui/Typography';
import { spreadWord } from '@/core/analysis/breakdown';
import type { TappedDelay } from '@/core/calibration/tapAlong';
import { clamp, SPREAD_PER_WOBBLE } from '@/core/utils/numbers';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

const REACH_MS = 100;

/** Each counted tap, about the median. */
export const TapScatter = ({
    delay: { medianMs, wobbleMs, deviationsMs },
}: {
    delay: TappedDelay;
}): ReactElement => {
    const palette = usePalette();
    const { t, format } = useI18n();
    return (
        <Card title={t(`results.${spreadWord(wobbleMs * SPREAD_PER_WOBBLE)}`)}>
            <Plot
                description={deviationsMs
                    .map((deviationMs) => format.offset(medianMs + deviationMs))
                    .join('; ')}
                height={110}
                x={{
                    from: -REACH_MS,
                    to: REACH_MS,
                    ticks: ticksAt([-100, -50, 0, 50, 100], (value) =>
                        format.signed(medianMs + value),
                    ),
                    title: t('unit.ms'),
                }}
                y={{ from: deviationsMs.length, to: -1, ticks: [] }}
            >
                {({ x, y }) => (
                    <>
                        <Path
                            d={upright(x(0), y(-1), y(deviationsMs.length))}
                            stroke={palette.text}
                            strokeDasharray="4 3"
                        />
                        <Path
                            d={deviationsMs
                                .map((deviationMs, tap) =>
                                    dot(x(clamp(deviationMs, -REACH_MS, REACH_MS)), y(tap), 4),
                                )
                                .join('')}
                            fill={palette.accent}
                        />
                    </>
                )}
            </Plot>
            <Hint>{t('calibration.steadiness', { wobble: format.ms(wobbleMs) })}</Hint>
        </Card>
    );
};
