import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Card, Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { ErrorText, Hint, Typography } from '@/components/ui/Typography';
import { calibratedProfile, profileIdOf, type OutputRoute } from '@/core/calibration/latency';
import { useI18n } from '@/hooks/useI18n';
import { useProfiles } from '@/hooks/useStores';
import { useTapSource } from '@/hooks/useTapSource';
import type { LeadAddition } from '@/state/calibrations';

import { useCalibrationStyles } from '../styles';
import { useRescoreOffer } from '../useRescoreOffer';
import { LeaveButton } from './buttons';
import { DelayParts } from './DelayParts';

interface SummaryProps {
    /** The output that the speaker step was made for. */
    firstRoute: OutputRoute | null;
    additions: LeadAddition[];
    onDone: () => void;
}

/** What the speaker has done to the other outputs, and the runs that were scored before it. */
export const Summary = ({ firstRoute, additions, onDone }: SummaryProps): ReactElement => {
    const st = useCalibrationStyles();
    const { t, format } = useI18n();
    const { input } = useTapSource();
    const first = useProfiles(({ items }) => calibratedProfile(items, firstRoute?.id ?? '', input));
    const others = additions
        .map(({ profile }) => profile)
        .filter(({ routeId }) => routeId !== first?.routeId);
    const offer = useRescoreOffer(additions);
    const isOffered = offer.waitingCount > 0;

    return (
        <ScreenLayout
            title={t('calibration.title')}
            footer={
                <>
                    {offer.didFail && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
                    <Wrap>
                        <LeaveButton isSkip={isOffered} onPress={onDone} />
                        {isOffered && (
                            <PillButton
                                look="primary"
                                label={t('calibration.rescoreRuns')}
                                isDisabled={offer.isBusy}
                                testID="calibration-rescore"
                                onPress={() => void offer.accept()}
                            />
                        )}
                    </Wrap>
                </>
            }
        >
            {[...(first ? [first] : []), ...others].map((profile) => (
                <Fragment key={profileIdOf(profile)}>
                    <View style={st.figure}>
                        <Hint
                            isCentred
                        >{`${format.target(profile)} · ${t('calibration.partDelay')}`}</Hint>
                        <Typography size="large">{format.ms(profile.offsetMs)}</Typography>
                    </View>
                    <DelayParts profile={profile} />
                </Fragment>
            ))}
            {isOffered || offer.doneCount > 0 ? (
                <Card>
                    <Typography role="alert" testID="calibration-earlier-runs">
                        {isOffered
                            ? t('calibration.earlierRuns', { runs: offer.waitingCount })
                            : t('calibration.rescoredRuns', { runs: offer.doneCount })}
                    </Typography>
                </Card>
            ) : null}
            {firstRoute && (
                <Typography size="strong" role="alert" isCentred>
                    {t('calibration.switchBack', { output: format.route(firstRoute) })}
                </Typography>
            )}
        </ScreenLayout>
    );
};
