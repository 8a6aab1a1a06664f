import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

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
import type { EventTime } from '@/core/utils/time';

import { usePlayback } from '@/hooks/usePlayback';
import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import { useI18n } from '@/hooks/useI18n';
import type { Playback, StopCause } from '@/services/playback';

import { useCalibrationStyles } from '../styles';

interface ListeningProps {
    outputName: string;
    onResult: (result: CalibrationResult) => void;
    onAbandon: (cause: StopCause) => void;
}

/** Small steps that share no pulse with the click, or people would tap to the picture. */
const PROGRESS_STEP_MS = 37;

const Progress = ({ playback }: { playback: Playback | null }): ReactElement => {
    const [share, setShare] = useState(0);
    usePlaybackTicks(playback, PROGRESS_STEP_MS, (nowMs) =>
        setShare(clamp(nowMs / CALIBRATION_END_MS, 0, 1)),
    );
    return <ProgressBar label={useI18n().t('calibration.progress')} share={share} />;
};

export const Listening = ({ outputName, onResult, onAbandon }: ListeningProps): ReactElement => {
    const st = useCalibrationStyles();
    const { t } = useI18n();

    const { playback, start } = usePlayback();
    const stampsMs = useRef<EventTime[]>([]);
    const end = useEffectEvent(({ timeOfTap }: Playback) =>
        onResult(measureDelay(stampsMs.current.flatMap((stampMs) => timeOfTap(stampMs) ?? []))),
    );
    const abandon = useEffectEvent(onAbandon);

    useEffect(() => {
        const started: Playback = start({
            clicks: CALIBRATION_CLICKS,
            scoredTimesMs: CALIBRATION_CLICKS.map(({ timeMs }) => timeMs),
            measuredFromMs: CALIBRATION_FROM_MS,
            endMs: CALIBRATION_END_MS,
            // Without the saved calibration, so that calibrating twice gives the same value.
            calibrationMs: 0,
            onEnd: () => end(started),
            onAbandon: (cause) => abandon(cause),
        });
    }, [start]);

    return (
        <TapSurface onTap={(stampMs) => stampsMs.current.push(stampMs)}>
            <TitleBar title={t('calibration.title')} />
            <Untouchable style={st.listening}>
                <Typography size="title" isCentred>
                    {t('calibration.listening')}
                </Typography>
                <Hint isCentred>{outputName}</Hint>
                <Progress playback={playback} />
            </Untouchable>
        </TapSurface>
    );
};
