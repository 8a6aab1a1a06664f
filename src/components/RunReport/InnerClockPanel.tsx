import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Analysis } from '@/core/analysis/analysis';
import { useI18n } from '@/hooks/useI18n';

import { Card, Wrap } from '../ui/containers';
import { Figure } from '../ui/Figure';
import { Hint, Typography } from '../ui/Typography';
import { heldTempoText } from './findingText';
import { useReportStyles } from './styles';

/** What happened in the silent bars, which the score says little of. */
export const InnerClockPanel = ({
    analysis: { schedule, reading, innerClock },
}: {
    analysis: Analysis;
}): ReactElement => {
    const st = useReportStyles();
    const i18n = useI18n();
    const { t, format } = i18n;
    if (!innerClock) {
        return (
            <Card title={t('innerClock.title')}>
                <Hint testID="gaps-untapped">{t('innerClock.untapped')}</Hint>
            </Card>
        );
    }
    const { heldBpm, aloneSpreadMs, pacedSpreadMs } = innerClock;
    return (
        <Card title={t('innerClock.title')}>
            <View accessible>
                <Typography size="result" testID="result-held-tempo">
                    {heldTempoText(i18n, schedule.setup, heldBpm)}
                </Typography>
                <Hint>{t('innerClock.set', { tempo: format.tempo(schedule.setup.bpm) })}</Hint>
            </View>
            <Wrap>
                {reading.gaps.map(({ firstBar, returnMs }, index) => (
                    <Figure
                        key={firstBar}
                        label={t('innerClock.cameBack', { number: index + 1 })}
                        value={format.offset(returnMs)}
                        style={st.half}
                        testID="result-came-back"
                    />
                ))}
            </Wrap>
            <Wrap>
                <Figure
                    label={t('innerClock.aloneSpread')}
                    value={format.ms(aloneSpreadMs)}
                    style={st.half}
                    testID="result-alone-spread"
                />
                <Figure
                    label={t('innerClock.pacedSpread')}
                    value={format.ms(pacedSpreadMs)}
                    style={st.half}
                    testID="result-paced-spread"
                />
            </Wrap>
        </Card>
    );
};
