import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { offsetsByPosition, reachOf } from '@/core/analysis/breakdown';
import { clamp, roundMs } from '@/core/utils/numbers';
import type { BeatSchedule } from '@/core/schedule/schedule';
import { rate, type Offset } from '@/core/scoring/ratings';
import { tendencyOf, type Tendency } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { Typography, Hint } from '../ui/Typography';
import { Card } from '../ui/containers';
import { noteText } from './findingText';
import { useReportStyles } from './styles';

/** A dot at the mean and a bar one spread to each side of it, early on the left. */
const Whisker = ({ driftMs, spreadMs, reachMs }: Tendency & { reachMs: number }): ReactElement => {
    const across = (offsetMs: number): string => `${50 + 46 * clamp(offsetMs / reachMs, -1, 1)}%`;
    const palette = usePalette();
    const colour = palette[rate(driftMs === null ? null : roundMs(driftMs))];
    return (
        <Svg width="100%" height={18}>
            <Line x1="0" x2="100%" y1={9} y2={9} stroke={palette.outline} strokeOpacity={0.35} />
            <Line x1="50%" x2="50%" y1={0} y2={18} stroke={palette.outline} />
            {driftMs !== null && (
                <>
                    <Line
                        x1={across(driftMs - (spreadMs ?? 0))}
                        x2={across(driftMs + (spreadMs ?? 0))}
                        y1={9}
                        y2={9}
                        stroke={colour}
                        strokeOpacity={0.4}
                        strokeWidth={6}
                        strokeLinecap="round"
                    />
                    <Circle cx={across(driftMs)} cy={9} r={5} fill={colour} />
                </>
            )}
        </Svg>
    );
};

export const PositionsPanel = ({
    schedule,
    offsets,
}: {
    schedule: BeatSchedule;
    offsets: readonly Offset[];
}): ReactElement => {
    const st = useReportStyles();
    const i18n = useI18n();
    const { t, format } = i18n;
    const { setup, pattern } = schedule;
    const tendencies = offsetsByPosition(schedule, offsets).map(tendencyOf);
    const reachMs = reachOf(tendencies.map(({ driftMs }) => driftMs));
    return (
        <Card title={t('chart.positions')}>
            <Hint>{t('chart.positionsHint')}</Hint>
            {tendencies.map(({ driftMs, spreadMs }, index) => {
                const { bar, count, subdivision, isAccent } = pattern.notes[index];
                const before = index > 0 ? pattern.notes[index - 1] : null;
                // After a rest, a syllable alone would not say which count it belongs to.
                const name = [
                    (before?.bar !== bar || before.count !== count) && count,
                    subdivision !== 'beat' && t(`count.${subdivision}`),
                ];
                return (
                    <Fragment key={index}>
                        {pattern.bars > 1 && before?.bar !== bar && (
                            <Hint testID="position-bar">{t('rhythm.bar', { bar: bar + 1 })}</Hint>
                        )}
                        <View
                            accessible
                            role="img"
                            aria-label={t('chart.positionReading', {
                                note: noteText(i18n, setup, { position: index }),
                                mean: format.offset(driftMs),
                                spread: format.ms(spreadMs),
                            })}
                            testID="position-row"
                            style={st.position}
                        >
                            <Typography
                                size={isAccent ? 'strong' : 'small'}
                                style={st.positionName}
                            >
                                {name.filter(Boolean).join('\u00A0')}
                            </Typography>
                            <View style={st.lane}>
                                <Whisker driftMs={driftMs} spreadMs={spreadMs} reachMs={reachMs} />
                            </View>
                            <Typography size="small" style={st.positionFigures}>
                                {format.offset(driftMs) +
                                    (spreadMs === null ? '' : ` ±${roundMs(spreadMs)}`)}
                            </Typography>
                        </View>
                    </Fragment>
                );
            })}
        </Card>
    );
};
