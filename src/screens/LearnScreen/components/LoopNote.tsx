import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalibrationNotice } from '@/components/Stage/CalibrationNotice';
import { useCalibrationNotice } from '@/components/Stage/useCalibrationNotice';
import { Untouchable } from '@/components/TapSurface/Untouchable';
import { Hint, Typography } from '@/components/ui/Typography';
import { useI18n } from '@/hooks/useI18n';
import type { Loop } from '@/state/learnSession';

import { useLearnStyles } from '../styles';

interface LoopNoteProps {
    loop: Loop;
    onCalibrate: (hasFoundDelay: boolean) => void;
}

/** Says that this is Learn or, in its place, why the ratings may be wrong. */
export const LoopNote = ({ loop, onCalibrate }: LoopNoteProps): ReactElement => {
    const st = useLearnStyles();
    const { t } = useI18n();
    // No Results follows to explain a delay, so the suggestion stands for as long as it is true.
    const notice = useCalibrationNotice(loop, { suggests: 'always' });
    return (
        <View style={st.note}>
            {notice ? (
                <CalibrationNotice notice={notice} onCalibrate={onCalibrate} />
            ) : (
                <Untouchable accessible testID="learn-unscored">
                    <Typography size="small" tone="accent" allowFontScaling={false} isCentred>
                        {t('learn.unscored')}
                    </Typography>
                    <Hint size="caption" allowFontScaling={false} isCentred>
                        {t('learn.streak')}
                    </Hint>
                </Untouchable>
            )}
        </View>
    );
};
