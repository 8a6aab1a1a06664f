import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { dot, upright } from '@/components/charts/marks';
import { Plot, ticksAt } from '@/components/charts/Plot';
import { Typography, Hint } from '@/components/ui/Typography';
import { Card } from '@/components/ui/containers';
import { spreadWord } from '@/core/analysis/breakdown';
import { isUnsure, type Measurement } from '@/core/calibration';
import { clamp, SPREAD_PER_WOBBLE } from '@/core/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { useCalibrationStyles } from '../styles';

const REACH_MS = 100;

export const MeasuredDelay = ({
    outputName,
    measurement,
}: {
    outputName: string;
    measurement: Measurement;
}): ReactElement => {
    const st = useCalibrationStyles();
    const palette = usePalette();
    const { t, format } = useI18n();
    const { medianMs, savedMs, wobbleMs, deviationsMs } = measurement;
    const limitNote = medianMs < savedMs ? 'calibration.negative' : 'calibration.overRange';
    const figure = medianMs < 0 ? format.offset(medianMs) : format.ms(medianMs);
    useAnnouncement(`${t('calibration.measured')}: ${figure}`);
    return (
        <>
            <View style={st.figure}>
                <Hint isCentred>{`${outputName} · ${t('calibration.measured')}`}</Hint>
                <Typography size="large" testID="calibration-offset">
                    {figure}
                </Typography>
            </View>
            {isUnsure(measurement) && (
                <Typography size="strong" isCentred testID="calibration-unsure">
                    {t('calibration.unsure', { size: format.ms(measurement.uncertaintyMs) })}
                </Typography>
            )}
            <Typography isCentred testID="calibration-meaning">
                {t(medianMs === savedMs ? 'calibration.willSave' : limitNote, {
                    offset: format.ms(savedMs),
                })}
            </Typography>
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
        </>
    );
};
