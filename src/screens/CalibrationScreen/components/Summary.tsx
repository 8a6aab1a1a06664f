import type { ReactElement } from 'react';

import { Message } from '@/components/layout/Message';
import { ROUTE_ICONS } from '@/components/output/OutputRow';
import { Hint, Typography } from '@/components/ui/Typography';
import { calibratedProfile, type OutputRoute } from '@/core/calibration/latency';
import { useI18n } from '@/hooks/useI18n';
import { usePreference, useProfiles } from '@/hooks/useStores';

import { DelayParts } from './DelayParts';

/** After the speaker step: the first output's delay, and the way back to it. */
export const Summary = ({ route }: { route: OutputRoute }): ReactElement => {
    const { t, format } = useI18n();
    const profiles = useProfiles((state) => state.items);
    const [input] = usePreference('input');
    const profile = calibratedProfile(profiles, route.id, input);
    const name = format.route(route);
    return (
        <>
            <Message icon={ROUTE_ICONS[route.kind]}>
                <Hint isCentred>{`${name} · ${t('calibration.partDelay')}`}</Hint>
                <Typography size="large">{format.ms(profile?.offsetMs ?? null)}</Typography>
                <Typography size="strong" role="alert" isCentred>
                    {t('calibration.switchBack', { output: name })}
                </Typography>
            </Message>
            {profile && <DelayParts profile={profile} />}
        </>
    );
};
