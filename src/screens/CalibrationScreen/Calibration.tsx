import type { ReactElement } from 'react';

import type { ScreenProps } from '@/hooks/useAppNavigation';

import { Failed } from './components/Failed';
import { Found } from './components/Found';
import { Intro, SpeakerIntro } from './components/Intro';
import { Measuring } from './components/Measuring';
import { Summary } from './components/Summary';
import { Tapping } from './components/Tapping';
import { useCalibration } from './useCalibration';

export const Calibration = ({
    navigation,
    route: { params },
}: ScreenProps<'Calibration'>): ReactElement => {
    const hasFoundDelay = params?.hasFoundDelay ?? false;
    const leave = (): void => {
        if (navigation.isFocused()) navigation.goBack();
    };
    const flow = useCalibration(hasFoundDelay, leave);
    const { stage, firstRoute } = flow;

    switch (stage.name) {
        case 'intro':
            return firstRoute ? (
                <SpeakerIntro flow={flow} onSkip={leave} />
            ) : (
                <Intro flow={flow} hasFoundDelay={hasFoundDelay} />
            );
        case 'tapping':
            return <Tapping flow={flow} />;
        case 'measuring':
            return <Measuring flow={flow} />;
        case 'failed':
            return <Failed flow={flow} {...stage} onLeave={leave} />;
        case 'found':
            return <Found flow={flow} {...stage} />;
        case 'summary':
            return <Summary firstRoute={firstRoute} additions={stage.additions} onDone={leave} />;
    }
};
