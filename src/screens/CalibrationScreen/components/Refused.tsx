import type { ReactElement } from 'react';

import { Message } from '@/components/layout/Message';
import { Typography } from '@/components/ui/Typography';
import type { Refusal } from '@/core/calibration/tapAlong';
import { useI18n } from '@/hooks/useI18n';

export const Refused = ({ refusal }: { refusal: Refusal }): ReactElement => {
    const { t, format } = useI18n();
    return (
        <Message icon="alert-circle-outline">
            <Typography size="heading" role="alert" testID="calibration-refused" isCentred>
                {refusal.outcome === 'twoWays'
                    ? t('calibration.twoWays', {
                          early: format.ms(refusal.earlyMs),
                          late: format.ms(refusal.lateMs),
                      })
                    : t(`calibration.${refusal.outcome}`)}
            </Typography>
        </Message>
    );
};
