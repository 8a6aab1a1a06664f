import type { ReactElement } from 'react';

import { Message } from '@/components/layout/Message';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Stopped } from '@/components/output/Stopped';
import { Card, Wrap } from '@/components/ui/containers';
import { Hint, Typography } from '@/components/ui/Typography';
import { useI18n, type I18n } from '@/hooks/useI18n';

import type { CalibrationFlow, Failure, Method } from '../useCalibration';
import { LeaveButton, StartButton } from './buttons';
import { Earpiece } from './Earpiece';

interface FailedProps {
    flow: CalibrationFlow;
    method: Method;
    failure: Failure;
    onLeave: () => void;
}

/** What measuring again would only meet again. */
const LASTING = ['callMode', 'insecure', 'microphoneDenied', 'microphoneMissing', 'processed'];

const reasonFor = (
    { t, format }: I18n,
    failure: Exclude<Failure, { outcome: 'stopped' }>,
): string => {
    switch (failure.outcome) {
        case 'twoWays':
            return t('calibration.twoWays', {
                early: format.ms(failure.earlyMs),
                late: format.ms(failure.lateMs),
            });
        case 'tooFew':
        case 'tooUneven':
        case 'notNeeded':
            return t(`calibration.${failure.outcome}`);
        case 'noClick':
        case 'callMode':
        case 'tooFewKnocks':
        case 'knocksUnheard':
        case 'disagree':
            return t(`measure.${failure.outcome}`);
    }
};

/** Why nothing can be saved, and what to try instead. */
export const Failed = ({ flow, method, failure, onLeave }: FailedProps): ReactElement => {
    const i18n = useI18n();
    const { t } = i18n;
    const isMeasuring = method === 'measuring';
    const isNotNeeded = failure.outcome === 'notNeeded';
    const isLasting =
        isMeasuring &&
        LASTING.includes(failure.outcome === 'stopped' ? failure.cause : failure.outcome);
    return (
        <ScreenLayout
            title={t('calibration.title')}
            footer={
                <Wrap>
                    {flow.firstRoute && <LeaveButton isSkip onPress={onLeave} />}
                    <StartButton
                        flow={flow}
                        method={method}
                        isRetry
                        isMain={!isLasting && !isNotNeeded}
                    />
                    {isMeasuring && <StartButton flow={flow} method="tapping" isMain={isLasting} />}
                    {isNotNeeded && <LeaveButton onPress={onLeave} />}
                </Wrap>
            }
        >
            {failure.outcome === 'stopped' ? (
                <Stopped cause={failure.cause} onRetry={() => flow.start('tapping')} />
            ) : (
                <Message icon={isNotNeeded ? 'checkmark-circle-outline' : 'alert-circle-outline'}>
                    <Typography size="heading" role="alert" testID="calibration-refused" isCentred>
                        {reasonFor(i18n, failure)}
                    </Typography>
                    {isMeasuring && <Hint isCentred>{t('stopped.unsaved')}</Hint>}
                </Message>
            )}
            {failure.outcome === 'noClick' && flow.route.kind !== 'speaker' && (
                <Card>
                    <Earpiece route={flow.route} />
                </Card>
            )}
        </ScreenLayout>
    );
};
