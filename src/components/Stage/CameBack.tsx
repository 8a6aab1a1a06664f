import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { GapReading } from '@/core/analysis/gaps';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import { useIsShort } from '@/hooks/useIsShort';
import { NO_VALUE } from '@/i18n/format';
import type { LiveRun } from '@/state/liveRun';

import { Typography } from '../ui/Typography';
import { useStageStyles } from './styles';

/** The gap that has just ended, for a while after the click returns. It is read off the tap's own frame. */
export const useEndedGap = (live: LiveRun): GapReading | null => {
    const comeback = useDeferredStore(live, (state) => state.comeback);
    return useMemo(() => comeback && live.readComeback(comeback), [live, comeback]);
};

interface CameBackProps {
    gap: GapReading;
    unitSize: 'strong' | 'heading';
}

/** How far off the player came back, or a dash where the taps cannot tell. */
export const CameBack = ({ gap: { returnMs, outcome }, unitSize }: CameBackProps): ReactElement => {
    const st = useStageStyles();
    const { t, format } = useI18n();
    const isShort = useIsShort();
    return (
        <View accessible style={st.centred}>
            <Typography
                size="caption"
                tone="accent"
                allowFontScaling={false}
                testID="gap-caption"
                isCentred
            >
                {t(outcome === 'stopped' ? 'innerClock.keepTapping' : 'play.cameBack')}
            </Typography>
            <Typography
                size={isShort ? 'result' : 'large'}
                tone="accent"
                allowFontScaling={false}
                testID="gap-return"
            >
                {returnMs === null ? NO_VALUE : format.signed(returnMs)}
                {returnMs !== null && (
                    <Typography size={unitSize} tone="accent" allowFontScaling={false}>
                        {` ${t('unit.ms')}`}
                    </Typography>
                )}
            </Typography>
        </View>
    );
};
