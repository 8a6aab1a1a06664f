import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hint, Typography } from '@/components/ui/Typography';
import type { LatencyProfile } from '@/core/calibration/latency';
import { CALIBRATION_LIMITS, isUnsure } from '@/core/calibration/tapAlong';
import { roundMs } from '@/core/utils/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useI18n } from '@/hooks/useI18n';

import { useCalibrationStyles } from '../styles';
import type { Delay } from '../useCalibration';

interface FoundDelayProps {
    delay: Delay;
    /** What Save would store. */
    profile: LatencyProfile;
}

const meaningOf = ({ delay, profile }: FoundDelayProps) => {
    if (delay.outcome === 'measured')
        return delay.delayMs > CALIBRATION_LIMITS.max ? 'overRange' : 'willSave';
    if (delay.isClickHeard || profile.source === 'measured') return 'leadOnly';
    const wantedMs = delay.medianMs + (profile.kind === 'speaker' ? 0 : (profile.leadMs ?? 0));
    if (wantedMs < CALIBRATION_LIMITS.min) return delay.medianMs < 0 ? 'negative' : 'willSave';
    return wantedMs > CALIBRATION_LIMITS.max ? 'overRange' : 'willSave';
};

/** The figure with its doubt, and what saving it would do. */
export const FoundDelay = ({ delay, profile }: FoundDelayProps): ReactElement => {
    const st = useCalibrationStyles();
    const { t, format } = useI18n();
    const isTapped = delay.outcome === 'tapped';
    const label = t(isTapped ? 'calibration.measured' : 'measure.delay');
    const ms = roundMs(isTapped ? delay.medianMs : delay.delayMs);
    const figure = ms < 0 ? format.offset(ms) : format.ms(ms);
    const doubt = format.ms(Math.ceil(delay.doubtMs));
    useAnnouncement(`${label}: ${figure} ±${doubt}`);

    return (
        <>
            <View style={st.figure}>
                <Hint isCentred>{`${format.target(profile)} · ${label}`}</Hint>
                <Typography size="large" testID="calibration-offset">
                    {figure}
                </Typography>
                <Typography size="strong" tone="secondary" testID="calibration-doubt">
                    {`±${doubt}`}
                </Typography>
                {!isTapped && delay.knocks > 0 && (
                    <Hint isCentred>{t('measure.knocksHeard', { knocks: delay.knocks })}</Hint>
                )}
            </View>
            {isTapped && isUnsure(delay) && (
                <Typography size="strong" isCentred testID="calibration-unsure">
                    {t('calibration.unsure', { size: doubt })}
                </Typography>
            )}
            <Typography isCentred testID="calibration-meaning">
                {t(`calibration.${meaningOf({ delay, profile })}`, {
                    offset: format.ms(profile.offsetMs),
                })}
            </Typography>
        </>
    );
};
