import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import type { Attempt } from '@/state/attempt';

import { usePlayStyles } from '../styles';
import { useCalibrationNotice } from '../useCalibrationNotice';
import { Progress, type StepPlace } from './Progress';

interface RunStatusProps {
    attempt: Attempt;
    step?: StepPlace;
    onCalibrate: (hasFoundDelay: boolean) => void;
}

/** The run's progress or, in its place, a reason to calibrate. The run goes on regardless. */
export const RunStatus = ({ attempt, step, onCalibrate }: RunStatusProps): ReactElement => {
    const st = usePlayStyles();
    const { t } = useI18n();
    const { setup, live } = attempt;
    const notice = useCalibrationNotice(attempt);
    const { phase, bar } = useDeferredStore(live, (state) => ({
        phase: state.phase,
        bar: state.bar,
    }));

    if (notice) {
        return (
            <View
                testID={notice.hasFoundDelay ? 'delay-notice' : 'calibration-suggestion'}
                style={st.notice}
            >
                <Touchable
                    testID="suggested-calibration"
                    style={st.noticeButton}
                    contentStyle={st.noticeContent}
                    onPress={() => onCalibrate(notice.hasFoundDelay)}
                >
                    <Typography size="caption" tone="ink" style={st.fill}>
                        {notice.text}
                    </Typography>
                    <Typography size="small" tone="ink" style={st.noticeAction}>
                        {t('common.calibrate')}
                    </Typography>
                    <Icon name="chevron-forward" tone="ink" size={16} />
                </Touchable>
            </View>
        );
    }
    const hasBegun = phase === 'playing' || phase === 'gap';
    const barLabel =
        phase === 'gap' ? t('play.silentBars') : t('play.bar', { bar: bar + 1, bars: setup.bars });
    return (
        <Progress
            setup={setup}
            step={step}
            label={hasBegun ? barLabel : t('play.countIn')}
            barsBegun={hasBegun ? bar + 1 : 0}
        />
    );
};
