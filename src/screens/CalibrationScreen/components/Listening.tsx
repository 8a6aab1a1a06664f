import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { TitleBar } from '@/components/layout/TitleBar';
import { TapSurface } from '@/components/TapSurface/TapSurface';
import { Untouchable } from '@/components/TapSurface/Untouchable';
import { Typography, Hint } from '@/components/ui/Typography';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
    CALIBRATION_CLICKS,
    CALIBRATION_END_MS,
    CALIBRATION_FROM_MS,
    measureDelay,
    type CalibrationResult,
} from '@/core/calibration/tapAlong';
import { clamp } from '@/core/utils/numbers';
import { useI18n } from '@/hooks/useI18n';
import { useStores } from '@/hooks/useStores';
import type { StopCause } from '@/services/playback';
import { startTake } from '@/state/take';

import { useCalibrationStyles } from '../styles';

interface ListeningProps {
    outputName: string;
    onResult: (result: CalibrationResult) => void;
    onAbandon: (cause: StopCause) => void;
}

export const Listening = ({ outputName, onResult, onAbandon }: ListeningProps): ReactElement => {
    const st = useCalibrationStyles();
    const { t } = useI18n();

    const stores = useStores();
    const [share, setShare] = useState(0);
    const end = useEffectEvent(onResult);
    const abandon = useEffectEvent(onAbandon);

    useEffect(() => {
        const take = startTake(stores, {
            clicks: CALIBRATION_CLICKS,
            scoredTimesMs: CALIBRATION_CLICKS.map(({ timeMs }) => timeMs),
            measuredFromMs: CALIBRATION_FROM_MS,
            endMs: CALIBRATION_END_MS,
            // Without the saved calibration, so that calibrating twice gives the same value.
            calibrationMs: 0,
            // In small steps that share no pulse with the click, or people would tap to the picture.
            onTime: (nowMs) => setShare(clamp(nowMs / CALIBRATION_END_MS, 0, 1)),
            onEnd: (timesMs) => end(measureDelay(timesMs)),
            onAbandon: (cause) => abandon(cause),
        });
        return take.stop;
    }, [stores]);

    return (
        <TapSurface>
            <TitleBar title={t('calibration.title')} />
            <Untouchable style={st.listening}>
                <Typography size="title" isCentred>
                    {t('calibration.listening')}
                </Typography>
                <Hint isCentred>{outputName}</Hint>
                <ProgressBar label={t('calibration.progress')} share={share} />
            </Untouchable>
        </TapSurface>
    );
};
