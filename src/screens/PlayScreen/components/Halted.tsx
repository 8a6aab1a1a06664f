import type { ReactElement } from 'react';

import { Message } from '@/components/layout/Message';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Stopped } from '@/components/output/Stopped';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { Hint, Typography } from '@/components/ui/Typography';
import type { RunSetup } from '@/core/schedule/setup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useOutput } from '@/hooks/useOutput';
import type { StopCause } from '@/services/playback';

interface HaltedProps {
    title: string;
    /** Why a step was abandoned. Null for a pause in a break, which loses nothing. */
    cause: StopCause | null;
    next: RunSetup;
    onResume: () => void;
    /** Given once a routine has a finished step to sum up. */
    onEnd?: () => void;
}

export const Halted = ({ title, cause, next, onResume, onEnd }: HaltedProps): ReactElement => {
    const { t, format } = useI18n();
    const navigation = useAppNavigation();
    const { isCalibrated } = useOutput();
    return (
        <ScreenLayout
            isAfterPad={cause !== null && cause !== 'paused'}
            title={title}
            footer={
                <Wrap>
                    {onEnd ? (
                        <PillButton
                            label={t('routines.finish')}
                            testID="routine-end"
                            onPress={onEnd}
                        />
                    ) : (
                        <PillButton
                            label={t('common.home')}
                            testID="abandoned-home"
                            onPress={() => navigation.popToTop()}
                        />
                    )}
                    {cause === 'routeChanged' && !isCalibrated && (
                        <PillButton
                            label={t('common.calibrate')}
                            testID="abandoned-calibrate"
                            onPress={() => navigation.navigate('Calibration')}
                        />
                    )}
                    <PillButton
                        look="primary"
                        label={t(cause ? 'common.retry' : 'play.continue')}
                        testID={cause ? 'abandoned-retry' : 'routine-continue'}
                        onPress={onResume}
                    />
                </Wrap>
            }
        >
            {cause ? (
                <Stopped cause={cause} />
            ) : (
                <Message icon="pause-circle-outline">
                    <Typography size="heading" role="alert" testID="routine-paused" isCentred>
                        {t('play.paused')}
                    </Typography>
                    <Hint isCentred>{t('play.nextStep', { setup: format.setup(next) })}</Hint>
                </Message>
            )}
        </ScreenLayout>
    );
};
