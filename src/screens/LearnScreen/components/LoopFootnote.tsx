import type { ReactElement } from 'react';

import { CalibrationNotice } from '@/components/Stage/CalibrationNotice';
import { OffsetMeter } from '@/components/Stage/OffsetMeter';
import { useCalibrationNotice } from '@/components/Stage/useCalibrationNotice';
import { Untouchable } from '@/components/TapSurface/Untouchable';
import { Hint } from '@/components/ui/Typography';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import type { Loop } from '@/state/learnSession';

interface LoopFootnoteProps {
    loop: Loop;
    onCalibrate: (hasFoundDelay: boolean) => void;
}

/** The meter, unless its ratings may be wrong or the player is only listening. */
export const LoopFootnote = ({ loop, onCalibrate }: LoopFootnoteProps): ReactElement => {
    const { t } = useI18n();
    // No Results follows to explain a delay, so the suggestion stands for as long as it is true.
    const notice = useCalibrationNotice(loop, { suggests: 'always' });
    const isListening = useDeferredStore(loop.live, (state) => state.firstOwedBeat === Infinity);
    if (notice) return <CalibrationNotice notice={notice} onCalibrate={onCalibrate} />;
    if (!isListening) return <OffsetMeter live={loop.live} />;
    return (
        <Untouchable>
            <Hint allowFontScaling={false} testID="learn-streak" isCentred>
                {t('learn.streak')}
            </Hint>
        </Untouchable>
    );
};
