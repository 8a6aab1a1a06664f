import { useState, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { OutputPicker } from '@/components/output/OutputPicker';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { ErrorText, Hint, Typography } from '@/components/ui/Typography';
import type { LatencyProfile, OutputRoute } from '@/core/calibration/latency';
import { isSlowForSpeaker, mayBeDrag } from '@/core/calibration/lead';
import { questionsBefore } from '@/core/calibration/profiles';
import { isUnsure } from '@/core/calibration/tapAlong';
import { useI18n } from '@/hooks/useI18n';

import type { CalibrationFlow, Delay, Method } from '../useCalibration';
import { StartButton } from './buttons';
import { DelayParts } from './DelayParts';
import { FoundDelay } from './FoundDelay';
import { TapScatter } from './TapScatter';

interface FoundProps {
    flow: CalibrationFlow;
    method: Method;
    delay: Delay;
    namedRoute: OutputRoute | null;
}

/** Why a speaker's figure may not be its delay. */
const doubtAbout = (
    { flow, delay, namedRoute }: FoundProps,
    profile: LatencyProfile,
): 'stillOther' | 'isItBluetooth' | 'mayBeDrag' | null => {
    if (profile.kind !== 'speaker') return null;
    if (flow.firstRoute && delay.outcome === 'tapped' && profile.leadMs === null)
        return 'stillOther';
    if (!namedRoute && !flow.firstRoute && isSlowForSpeaker(profile.offsetMs))
        return 'isItBluetooth';
    const isTapped = delay.outcome === 'tapped' && !delay.isClickHeard;
    return isTapped && profile.source === 'calibration' && mayBeDrag(profile.offsetMs)
        ? 'mayBeDrag'
        : null;
};

/** The delay that was found, and Save, which asks before it replaces a value that may be the better one. */
export const Found = (props: FoundProps): ReactElement => {
    const { flow, method, delay, namedRoute } = props;
    const { t, format } = useI18n();
    const [isAsking, setIsAsking] = useState(false);
    const [didFail, setDidFail] = useState(false);

    const { saved } = flow;
    const profile = flow.profileFrom(delay);
    const questions = saved ? questionsBefore(saved, profile) : [];
    const doubt = doubtAbout(props, profile);
    const shouldMeasure = doubt === 'mayBeDrag';
    const shouldRetry =
        !shouldMeasure &&
        (doubt === 'stillOther' || (delay.outcome === 'tapped' && isUnsure(delay)));
    const save = (): void => {
        setIsAsking(false);
        void flow.save(profile).then((isSaved) => setDidFail(!isSaved));
    };

    return (
        <ScreenLayout
            title={t('calibration.title')}
            footer={
                <>
                    {didFail && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
                    <Wrap>
                        <StartButton flow={flow} method={method} isRetry isMain={shouldRetry} />
                        <PillButton
                            look={shouldRetry || shouldMeasure ? 'plain' : 'primary'}
                            label={t('common.save')}
                            testID="calibration-save"
                            onPress={questions.length > 0 ? () => setIsAsking(true) : save}
                        />
                        {shouldMeasure && <StartButton flow={flow} method="measuring" isMain />}
                    </Wrap>
                </>
            }
        >
            <FoundDelay delay={delay} profile={profile} />
            {doubt && (
                <Typography
                    size="strong"
                    isCentred
                    testID={shouldMeasure ? 'calibration-may-be-drag' : 'calibration-is-bluetooth'}
                >
                    {t(`calibration.${doubt}`)}
                </Typography>
            )}
            {shouldMeasure && (
                <Hint isCentred>{`${t('measure.how')} ${t('measure.private')}`}</Hint>
            )}
            {delay.outcome === 'tapped' && profile.kind !== 'speaker' && (
                <DelayParts profile={profile} />
            )}
            {!namedRoute && !flow.firstRoute && <OutputPicker />}
            {delay.outcome === 'tapped' && <TapScatter delay={delay} />}
            {isAsking && saved && questions.length > 0 && (
                <ConfirmDialog
                    title={t(`calibration.${questions[0]}`)}
                    body={t('calibration.replaceBody', {
                        output: format.target(profile),
                        before: format.ms(saved.offsetMs),
                        after: format.ms(profile.offsetMs),
                    })}
                    confirm={{ label: t('calibration.replace'), onPress: save }}
                    testID="calibration-question"
                    onClose={() => setIsAsking(false)}
                >
                    {questions.includes('replacesMeasured') && (
                        <Typography>{t('calibration.measuredIsTruer')}</Typography>
                    )}
                </ConfirmDialog>
            )}
        </ScreenLayout>
    );
};
