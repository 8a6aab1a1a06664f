import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/core/utils/numbers';
import type { Verdict } from '@/core/scoring/judge';
import { MATCH_WINDOW_MS } from '@/core/scoring/ratings';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import type { LiveRun } from '@/state/liveRun';
import { usePalette } from '@/theme/paletteContext';

import { RATING_BANDS } from '../charts/bands';
import { Untouchable } from '../TapSurface/Untouchable';
import { Hint } from '../ui/Typography';
import { useStageStyles } from './styles';

const percentAcross = (offsetMs: number): number =>
    50 + 50 * clamp(offsetMs / MATCH_WINDOW_MS, -1, 1);

const Mark = ({ verdict, isLatest }: { verdict: Verdict; isLatest: boolean }): ReactElement => {
    const st = useStageStyles();
    const palette = usePalette();
    const look = {
        left: `${percentAcross(verdict.offsetMs)}%`,
        backgroundColor: palette[verdict.rating],
    } as const;
    return <View style={[st.needle, !isLatest && st.oldNeedle, look]} />;
};
const Needle = memo(Mark);

const Needles = ({ live }: { live: LiveRun }): ReactElement[] => {
    const { verdicts, tapCount } = useDeferredStore(live, (state) => ({
        verdicts: state.verdicts,
        tapCount: state.tapCount,
    }));
    return verdicts
        .map((verdict, age) => (
            <Needle key={tapCount - age} verdict={verdict} isLatest={age === 0} />
        ))
        .reverse();
};

/** Keeps a miss in view after the next tap's rating has taken its place. */
const FreshMiss = ({ live }: { live: LiveRun }): ReactElement | null => {
    const st = useStageStyles();
    const { t } = useI18n();
    if (!useDeferredStore(live, (state) => state.hasFreshMiss && state.latest !== 'miss'))
        return null;
    return (
        <Hint
            size="caption"
            tone="miss"
            allowFontScaling={false}
            isCentred
            testID="fresh-miss"
            style={st.freshMiss}
        >
            {t('rating.miss')}
        </Hint>
    );
};

/** The latest taps, magnified: 15 ms is only a few pixels on the timeline. Older taps are fainter. */
export const OffsetMeter = ({ live }: { live: LiveRun }): ReactElement | null => {
    const st = useStageStyles();
    const palette = usePalette();
    const { t } = useI18n();
    if (useDeferredStore(live, (state) => state.phase === 'gap')) return null;
    return (
        <Untouchable aria-hidden testID="offset-meter">
            <View style={st.meter}>
                <View style={st.bands}>
                    {RATING_BANDS.map(({ rating, fromMs, toMs }) => (
                        <View
                            key={fromMs}
                            style={[
                                st.band,
                                {
                                    left: `${percentAcross(fromMs)}%`,
                                    right: `${100 - percentAcross(toMs)}%`,
                                    backgroundColor: palette[rating],
                                },
                            ]}
                        />
                    ))}
                </View>
                <View style={st.centreLine} />
                <Needles live={live} />
            </View>
            <View style={st.meterLabels}>
                <Hint size="caption" allowFontScaling={false}>{`− ${t('common.early')}`}</Hint>
                <Hint size="caption" allowFontScaling={false}>{`${t('common.late')} +`}</Hint>
                <FreshMiss live={live} />
            </View>
        </Untouchable>
    );
};
