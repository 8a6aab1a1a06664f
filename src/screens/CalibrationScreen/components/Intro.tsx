import type { ReactElement } from 'react';

import { Message } from '@/components/layout/Message';
import { ROUTE_ICONS } from '@/components/output/OutputRow';
import { Hint, Typography } from '@/components/ui/Typography';
import type { OutputRoute } from '@/core/calibration/latency';
import { useI18n } from '@/hooks/useI18n';
import { useOutput } from '@/hooks/useOutput';

export const Intro = ({ route }: { route: OutputRoute }): ReactElement => {
    const { t } = useI18n();
    const { name, status } = useOutput(route);
    return (
        <Message icon={ROUTE_ICONS[route.kind]}>
            <Typography size="title" isCentred>
                {name}
            </Typography>
            <Hint isCentred>{status}</Hint>
            <Typography isCentred>{t('calibration.instruction')}</Typography>
        </Message>
    );
};

export const SpeakerIntro = (): ReactElement => {
    const { t } = useI18n();
    return (
        <Message icon={ROUTE_ICONS.speaker}>
            <Typography size="title" role="alert" isCentred testID="calibration-speaker-step">
                {t('calibration.speakerTitle')}
            </Typography>
            <Typography isCentred>{t('calibration.speakerHow')}</Typography>
            <Hint isCentred>{t('calibration.speakerWhy')}</Hint>
        </Message>
    );
};
