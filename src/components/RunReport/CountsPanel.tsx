import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RATINGS } from '@/core/scoring/ratings';
import type { Score } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { Figure } from '../ui/Figure';
import { Wrap } from '../ui/containers';
import { useReportStyles } from './styles';

export const COUNTED = [...RATINGS, 'stray'] as const;

/** Narrower than this, the six counts take two even rows. */
const ONE_ROW_FROM = 360;

export const CountsPanel = ({ counts }: { counts: Score['counts'] }): ReactElement => {
    const st = useReportStyles();
    const palette = usePalette();
    const { t } = useI18n();
    const { width, fontScale } = useWindowDimensions();
    return (
        <>
            <View style={st.shares}>
                {RATINGS.filter((rating) => counts[rating] > 0).map((rating) => (
                    <View
                        key={rating}
                        style={{ flex: counts[rating], backgroundColor: palette[rating] }}
                    />
                ))}
            </View>
            <Wrap style={st.counts}>
                {COUNTED.map((rating) => (
                    <Figure
                        key={rating}
                        label={t(`rating.${rating}`)}
                        labelTone={rating}
                        value={counts[rating]}
                        style={width / fontScale < ONE_ROW_FROM ? st.third : st.count}
                        testID={`result-count-${rating}`}
                    />
                ))}
            </Wrap>
        </>
    );
};
