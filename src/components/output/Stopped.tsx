import type { ReactElement } from 'react';

import { useOutput } from '@/hooks/useOutput';
import { useI18n } from '@/hooks/useI18n';
import { usePreference } from '@/hooks/useStores';
import { inputOfFault } from '@/services/input/inputFaults';
import type { StopCause } from '@/services/playback';

import { TouchOffer } from '../input/TouchOffer';
import { Message } from '../layout/Message';
import { Wrap } from '../ui/containers';
import { Typography, Hint } from '../ui/Typography';
import { OutputPicker } from './OutputPicker';

interface StoppedProps {
    cause: StopCause;
    /** Starts again, once the player has taken the offer of Touch. */
    onRetry?: () => void;
}

/** Why a run or a calibration was abandoned. */
export const Stopped = ({ cause, onRetry }: StoppedProps): ReactElement => {
    const { t } = useI18n();
    const { name, isCalibrated } = useOutput();
    // Measuring opens the microphone too, and its faults are no reason to give up MIDI.
    const [input] = usePreference('input');
    const didRouteChange = cause === 'routeChanged';
    return (
        <>
            <Message icon={cause === 'paused' ? 'pause-circle-outline' : 'alert-circle-outline'}>
                <Typography size="heading" role="alert" testID="run-abandoned" isCentred>
                    {t(`stopped.${cause}`)}
                </Typography>
                <Hint isCentred>{t('stopped.unsaved')}</Hint>
                {didRouteChange && !isCalibrated && (
                    <Typography isCentred>
                        {t('stopped.needsCalibration', { output: name })}
                    </Typography>
                )}
            </Message>
            {inputOfFault(cause) === input && (
                <Wrap>
                    <TouchOffer onChosen={onRetry} />
                </Wrap>
            )}
            {didRouteChange && <OutputPicker />}
        </>
    );
};
