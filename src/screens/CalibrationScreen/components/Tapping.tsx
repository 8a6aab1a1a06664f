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
    delayFromTaps,
} from '@/core/calibration/tapAlong';
import { clamp } from '@/core/utils/numbers';
import { useI18n } from '@/hooks/useI18n';
import { useStores } from '@/hooks/useStores';
import { startTake } from '@/state/take';

import { useCalibrationStyles } from '../styles';
import type { CalibrationFlow } from '../useCalibration';

/** Small steps that share no pulse with the click, or people would tap to the picture. */
const PROGRESS_STEP_MS = 37;

export const Tapping = ({ flow }: { flow: CalibrationFlow }): ReactElement => {
    const st = useCalibrationStyles();
    const { t, format } = useI18n();

    const stores = useStores();
    const [share, setShare] = useState(0);
    const finish = useEffectEvent(flow.finish);
    const isSpeakerStep = flow.firstRoute !== null;

    useEffect(() => {
        const take = startTake(stores, {
            clicks: CALIBRATION_CLICKS,
            scoredTimesMs: CALIBRATION_CLICKS.map(({ timeMs }) => timeMs),
            measuredFromMs: CALIBRATION_FROM_MS,
            endMs: CALIBRATION_END_MS,
            // Without the saved calibration, so that calibrating twice gives the same value.
            calibrationMs: 0,
            onTime: (nowMs) => {
                setShare(clamp((nowMs - (nowMs % PROGRESS_STEP_MS)) / CALIBRATION_END_MS, 0, 1));
                // Taps timed against the click itself can show the lead, but no delay.
                if (!take.isClickHeard() || isSpeakerStep) return;
                take.stop();
                finish('tapping', { outcome: 'notNeeded' });
            },
            onEnd: (timesMs) => {
                const found = delayFromTaps(timesMs);
                finish(
                    'tapping',
                    found.outcome === 'tapped'
                        ? { ...found, isClickHeard: take.isClickHeard() }
                        : found,
                );
            },
            onAbandon: (cause) => finish('tapping', { outcome: 'stopped', cause }),
        });
        return take.stop;
    }, [stores, isSpeakerStep]);

    return (
        <TapSurface>
            <TitleBar title={t('calibration.title')} />
            <Untouchable style={st.listening}>
                <Typography size="title" isCentred>
                    {t('calibration.listening')}
                </Typography>
                <Hint isCentred>{format.route(flow.route)}</Hint>
                <ProgressBar label={t('calibration.progress')} share={share} />
            </Untouchable>
        </TapSurface>
    );
};
