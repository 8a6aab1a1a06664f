import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Hint, Typography } from '@/components/ui/Typography';
import { CALIBRATION_LIMITS, isUnsure, type Measurement } from '@/core/calibration/tapAlong';
import type { OutputRoute } from '@/core/calibration/latency';
import { tappedProfile } from '@/core/calibration/profiles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useI18n } from '@/hooks/useI18n';
import { usePreference, useProfiles } from '@/hooks/useStores';

import { useCalibrationStyles } from '../styles';
import { DelayParts } from './DelayParts';
import { TapScatter } from './TapScatter';

interface MeasuredDelayProps {
    route: OutputRoute;
    measurement: Measurement;
    /** The way to change the output, where it was picked by hand. */
    picker: ReactNode;
    /** Why the output may not be the one that it is taken for. */
    doubt: 'isItBluetooth' | 'stillOther' | null;
}

const meaningKey = (wantedMs: number) => {
    if (wantedMs < CALIBRATION_LIMITS.min) return 'calibration.negative';
    return wantedMs > CALIBRATION_LIMITS.max ? 'calibration.overRange' : 'calibration.willSave';
};

export const MeasuredDelay = ({
    route,
    measurement,
    picker,
    doubt,
}: MeasuredDelayProps): ReactElement => {
    const st = useCalibrationStyles();
    const { t, format } = useI18n();
    const profiles = useProfiles((state) => state.items);
    const [input] = usePreference('input');
    const { medianMs, uncertaintyMs } = measurement;
    const profile = tappedProfile(profiles, { route, input }, medianMs);
    const isSpeaker = route.kind === 'speaker';
    const leadMs = isSpeaker ? 0 : (profile.leadMs ?? 0);
    const figure = medianMs < 0 ? format.offset(medianMs) : format.ms(medianMs);
    useAnnouncement(`${t('calibration.measured')}: ${figure}`);

    return (
        <>
            <View style={st.figure}>
                <Hint isCentred>{`${format.route(route)} · ${t('calibration.measured')}`}</Hint>
                <Typography size="large" testID="calibration-offset">
                    {figure}
                </Typography>
            </View>
            {isUnsure(measurement) && (
                <Typography size="strong" isCentred testID="calibration-unsure">
                    {t('calibration.unsure', { size: format.ms(uncertaintyMs) })}
                </Typography>
            )}
            <Typography isCentred testID="calibration-meaning">
                {t(meaningKey(medianMs + leadMs), {
                    offset: format.ms(profile.offsetMs),
                })}
            </Typography>
            {doubt && (
                <Typography size="strong" isCentred testID="calibration-is-bluetooth">
                    {t(`calibration.${doubt}`)}
                </Typography>
            )}
            {!isSpeaker && <DelayParts profile={profile} />}
            {picker}
            <TapScatter measurement={measurement} />
        </>
    );
};
