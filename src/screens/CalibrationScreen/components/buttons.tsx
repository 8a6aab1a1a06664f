import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { useI18n } from '@/hooks/useI18n';

import type { CalibrationFlow, Method } from '../useCalibration';

const METHODS = {
    tapping: { label: 'calibration.tapAlong', testID: 'calibration-start' },
    measuring: { label: 'measure.action', testID: 'calibration-measure' },
} as const;

interface StartButtonProps {
    flow: CalibrationFlow;
    method: Method;
    isRetry?: boolean;
    isMain?: boolean;
}

export const StartButton = ({ flow, method, isRetry, isMain }: StartButtonProps): ReactElement => {
    const { t } = useI18n();
    const { label, testID } = METHODS[method];
    return (
        <PillButton
            look={isMain ? 'primary' : 'plain'}
            label={t(isRetry ? 'common.retry' : label)}
            testID={isRetry ? 'calibration-retry' : testID}
            // The speaker step on any other output would find that output's delay, not the lead.
            isDisabled={flow.firstRoute !== null && flow.route.kind !== 'speaker'}
            onPress={() => flow.start(method)}
        />
    );
};

/** Leaves Calibration: as Done it is the main button, and as Skip it is not. */
export const LeaveButton = ({
    isSkip,
    onPress,
}: {
    isSkip?: boolean;
    onPress: () => void;
}): ReactElement => (
    <PillButton
        look={isSkip ? 'plain' : 'primary'}
        label={useI18n().t(isSkip ? 'calibration.skip' : 'calibration.done')}
        testID="calibration-done"
        onPress={onPress}
    />
);
