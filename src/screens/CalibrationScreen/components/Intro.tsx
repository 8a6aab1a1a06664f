import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Message } from '@/components/layout/Message';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { OutputPicker } from '@/components/output/OutputPicker';
import { ROUTE_ICONS } from '@/components/output/OutputRow';
import { Card, Row, Wrap } from '@/components/ui/containers';
import { Icon } from '@/components/ui/Icon';
import { Captioned } from '@/components/ui/ListRow';
import { Hint, Typography } from '@/components/ui/Typography';
import { useI18n } from '@/hooks/useI18n';
import { useOutput } from '@/hooks/useOutput';
import { useTapSource } from '@/hooks/useTapSource';

import { useCalibrationStyles } from '../styles';
import type { CalibrationFlow } from '../useCalibration';
import { LeaveButton, StartButton } from './buttons';
import { Earpiece } from './Earpiece';
import { ProfileList } from './ProfileList';

interface IntroProps {
    flow: CalibrationFlow;
    /** Whether late taps led here, so that the output is the first question. */
    hasFoundDelay: boolean;
}

export const Intro = ({ flow, hasFoundDelay }: IntroProps): ReactElement => {
    const st = useCalibrationStyles();
    const { t, format } = useI18n();
    const { route, status } = useOutput();
    const { input } = useTapSource();
    return (
        <ScreenLayout
            title={t('calibration.title')}
            footer={
                <Wrap>
                    <StartButton flow={flow} method="measuring" />
                    <StartButton flow={flow} method="tapping" isMain />
                </Wrap>
            }
        >
            <Row style={st.output}>
                <Icon name={ROUTE_ICONS[route.kind]} tone="accent" size={32} />
                <Captioned title={format.target({ ...route, input })} detail={status} />
            </Row>
            <OutputPicker isAsked={hasFoundDelay} />
            <Card>
                <Row style={st.method}>
                    <Icon name="hand-left-outline" tone="accent" />
                    <Captioned
                        title={t('calibration.tapAlong')}
                        detail={t('calibration.instruction')}
                    />
                </Row>
                <Divider style={st.divider} />
                <Row style={st.method}>
                    <Icon name="mic-outline" tone="accent" />
                    <Captioned
                        title={t('measure.action')}
                        detail={t(input === 'microphone' ? 'measure.howByClicks' : 'measure.how')}
                    >
                        <Hint>{t('measure.private')}</Hint>
                    </Captioned>
                </Row>
                <Earpiece route={route} />
            </Card>
            <ProfileList />
        </ScreenLayout>
    );
};

export const SpeakerIntro = ({
    flow,
    onSkip,
}: {
    flow: CalibrationFlow;
    onSkip: () => void;
}): ReactElement => {
    const { t } = useI18n();
    return (
        <ScreenLayout
            title={t('calibration.title')}
            footer={
                <Wrap>
                    <LeaveButton isSkip onPress={onSkip} />
                    <StartButton flow={flow} method="tapping" isMain />
                </Wrap>
            }
        >
            <Message icon={ROUTE_ICONS.speaker}>
                <Typography size="title" role="alert" isCentred testID="calibration-speaker-step">
                    {t('calibration.speakerTitle')}
                </Typography>
                <Typography isCentred>{t('calibration.speakerHow')}</Typography>
                <Hint isCentred>{t('calibration.speakerWhy')}</Hint>
            </Message>
        </ScreenLayout>
    );
};
