import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/hooks/useI18n';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { useStageStyles } from './styles';
import type { Notice } from './useCalibrationNotice';

interface CalibrationNoticeProps {
    notice: Notice;
    onCalibrate: (hasFoundDelay: boolean) => void;
}

/** A reason to calibrate, as a button that lies over its parent. The sound goes on regardless. */
export const CalibrationNotice = ({
    notice,
    onCalibrate,
}: CalibrationNoticeProps): ReactElement => {
    const st = useStageStyles();
    const { t } = useI18n();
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
                <Typography size="caption" tone="ink" style={st.noticeText}>
                    {notice.text}
                </Typography>
                <Typography size="small" tone="ink" style={st.noticeAction}>
                    {t('common.calibrate')}
                </Typography>
                <Icon name="chevron-forward" tone="ink" size={16} />
            </Touchable>
        </View>
    );
};
