import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { OutputPicker } from '@/components/output/OutputPicker';
import { Stopped } from '@/components/output/Stopped';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { ErrorText } from '@/components/ui/Typography';
import { isSlowForSpeaker } from '@/core/calibration/lead';
import { isUnsure } from '@/core/calibration/tapAlong';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { Intro, SpeakerIntro } from './components/Intro';
import { Listening } from './components/Listening';
import { MeasuredDelay } from './components/MeasuredDelay';
import { ProfileList } from './components/ProfileList';
import { Refused } from './components/Refused';
import { Summary } from './components/Summary';
import { useCalibration } from './useCalibration';

export const Calibration = ({
    navigation,
    route: { params },
}: ScreenProps<'Calibration'>): ReactElement => {
    const { t, format } = useI18n();
    const hasFoundDelay = params?.hasFoundDelay ?? false;
    const leave = (): void => {
        if (navigation.isFocused()) navigation.goBack();
    };
    const { stage, route, firstRoute, listen, abandon, finish, save } = useCalibration(
        hasFoundDelay,
        leave,
    );
    const title = t('calibration.title');
    const picker = !firstRoute && <OutputPicker isAsked={hasFoundDelay} />;
    const skip = firstRoute && (
        <PillButton label={t('calibration.skip')} testID="calibration-done" onPress={leave} />
    );
    // The speaker step on any other output would measure that output's delay, not the habit.
    const start = { isDisabled: firstRoute !== null && route.kind !== 'speaker', onPress: listen };
    const retry = { ...start, label: t('common.retry'), testID: 'calibration-retry' };

    switch (stage.name) {
        case 'intro':
            return (
                <ScreenLayout
                    title={title}
                    footer={
                        <Wrap>
                            {skip}
                            <PillButton
                                look="primary"
                                icon="play"
                                label={t('common.start')}
                                testID="calibration-start"
                                {...start}
                            />
                        </Wrap>
                    }
                >
                    {firstRoute ? (
                        <SpeakerIntro />
                    ) : (
                        <>
                            {hasFoundDelay && picker}
                            <Intro route={route} />
                            {!hasFoundDelay && picker}
                            <ProfileList />
                        </>
                    )}
                </ScreenLayout>
            );
        case 'listening':
            return (
                <Listening outputName={format.route(route)} onResult={finish} onAbandon={abandon} />
            );
        case 'stopped':
        case 'refused':
            return (
                <ScreenLayout
                    key="retry"
                    title={title}
                    footer={
                        <Wrap>
                            {skip}
                            <PillButton look="primary" {...retry} />
                        </Wrap>
                    }
                >
                    {stage.name === 'stopped' ? (
                        <Stopped cause={stage.cause} />
                    ) : (
                        <Refused refusal={stage.refusal} />
                    )}
                </ScreenLayout>
            );
        case 'measured': {
            const isDoubtful =
                !stage.namedRoute &&
                route.kind === 'speaker' &&
                isSlowForSpeaker(stage.measurement.medianMs);
            const doubt = firstRoute ? 'stillOther' : 'isItBluetooth';
            const shouldRetry = isUnsure(stage.measurement) || (isDoubtful && firstRoute !== null);
            return (
                <ScreenLayout
                    key="measured"
                    title={title}
                    footer={
                        <>
                            {stage.didSaveFail && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
                            <Wrap>
                                <PillButton look={shouldRetry ? 'primary' : 'plain'} {...retry} />
                                <PillButton
                                    look={shouldRetry ? 'plain' : 'primary'}
                                    label={t('common.save')}
                                    testID="calibration-save"
                                    onPress={() => void save()}
                                />
                            </Wrap>
                        </>
                    }
                >
                    <MeasuredDelay
                        route={route}
                        measurement={stage.measurement}
                        picker={!stage.namedRoute && picker}
                        doubt={isDoubtful ? doubt : null}
                    />
                </ScreenLayout>
            );
        }
        case 'summary':
            return (
                <ScreenLayout
                    title={title}
                    footer={
                        <PillButton
                            look="primary"
                            label={t('calibration.done')}
                            testID="calibration-done"
                            onPress={leave}
                        />
                    }
                >
                    <Summary route={stage.route} />
                </ScreenLayout>
            );
    }
};
