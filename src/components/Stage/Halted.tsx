import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useOutput } from '@/hooks/useOutput';
import type { StopCause } from '@/services/playback';

import { Message } from '../layout/Message';
import { ScreenLayout } from '../layout/ScreenLayout';
import { Stopped } from '../output/Stopped';
import { Wrap } from '../ui/containers';
import { PillButton } from '../ui/PillButton';
import { Hint, Typography } from '../ui/Typography';

/** A stop that loses nothing, such as a pause in a routine's break. */
export interface Pause {
    heading: string;
    hint?: string;
    testID: string;
    continueTestID: string;
}

interface HaltedProps {
    title: string;
    reason: StopCause | Pause;
    /** The button that leads elsewhere. */
    leave: ReactNode;
    onResume: () => void;
}

/** What takes the place of the pad when Play or Learn stops. */
export const Halted = ({ title, reason, leave, onResume }: HaltedProps): ReactElement => {
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const { isCalibrated } = useOutput();
    const isPause = typeof reason === 'object';
    return (
        <ScreenLayout
            title={title}
            footer={
                <Wrap>
                    {leave}
                    {reason === 'routeChanged' && !isCalibrated && (
                        <PillButton
                            label={t('common.calibrate')}
                            testID="abandoned-calibrate"
                            onPress={() => navigation.navigate('Calibration')}
                        />
                    )}
                    <PillButton
                        look="primary"
                        label={t(isPause ? 'play.continue' : 'common.retry')}
                        testID={isPause ? reason.continueTestID : 'abandoned-retry'}
                        onPress={onResume}
                    />
                </Wrap>
            }
        >
            {isPause ? (
                <Message icon="pause-circle-outline">
                    <Typography size="heading" role="alert" testID={reason.testID} isCentred>
                        {reason.heading}
                    </Typography>
                    {reason.hint !== undefined && <Hint isCentred>{reason.hint}</Hint>}
                </Message>
            ) : (
                <Stopped cause={reason} onRetry={onResume} />
            )}
        </ScreenLayout>
    );
};
