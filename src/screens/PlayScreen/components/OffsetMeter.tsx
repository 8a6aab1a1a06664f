import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RATING_BANDS } from '@/components/charts/bands';
import { Hint } from '@/components/ui/Typography';
import { clamp } from '@/core/numbers';
import { MATCH_WINDOW_MS } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';
import { KEPT_VERDICTS, type LiveRun } from '@/state/liveRun';
import { usePalette } from '@/theme/paletteContext';

import { usePlayStyles } from '../styles';

const percentAcross = (offsetMs: number): number =>
    50 + 50 * clamp(offsetMs / MATCH_WINDOW_MS, -1, 1);

const Needles = ({ live }: { live: LiveRun }): ReactElement[] => {
    const st = usePlayStyles();
    const palette = usePalette();
    return useStore(live, (state) => state.verdicts)
        .map(({ rating, offsetMs }, age) => (
            <View
                key={age}
                style={[
                    st.needle,
                    {
                        left: `${percentAcross(offsetMs)}%`,
                        backgroundColor: palette[rating],
                        opacity: 1 - age / KEPT_VERDICTS,
                        transform: [{ scaleY: age === 0 ? 1 : 0.6 }],
                    },
                ]}
            />
        ))
        .reverse();
};

/** The latest taps, magnified: 15 ms is only a few pixels on the timeline. Older taps fade. */
export const OffsetMeter = ({ live }: { live: LiveRun }): ReactElement => {
    const st = usePlayStyles();
    const palette = usePalette();
    const { t } = useI18n();
    return (
        <View aria-hidden testID="offset-meter">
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
                <Hint size="caption">{`− ${t('common.early')}`}</Hint>
                <Hint size="caption">{`${t('common.late')} +`}</Hint>
            </View>
        </View>
    );
};
