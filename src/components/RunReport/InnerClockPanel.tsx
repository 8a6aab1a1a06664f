import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Analysis } from '@/core/analysis/analysis';
import { useI18n } from '@/hooks/useI18n';

import { Card, Wrap } from '../ui/containers';
import { Figure } from '../ui/Figure';
import { Hint, Typography } from '../ui/Typography';
import { innerClockText } from './findingText';
import { useReportStyles } from './styles';

/** What happened in the silent bars, which the score says little of. */
export const InnerClockPanel = ({
    analysis: { schedule, reading, innerClock, tendency },
}: {
    analysis: Analysis;
}): ReactElement => {
    const st = useReportStyles();
    const i18n = useI18n();
    const { t, format } = i18n;
    const { setup } = schedule;
    const outcomes = reading.gaps.map(({ outcome }) => outcome);
    if (outcomes.every((outcome) => outcome === 'sparse')) {
        return (
            <Card title={t('innerClock.title')}>
                <Hint testID="gaps-sparse">{t('innerClock.tooSparse')}</Hint>
            </Card>
        );
    }
    return (
        <Card title={t('innerClock.title')}>
            {innerClock && (
                <View accessible>
                    <Typography size="result" testID="result-held-tempo">
                        {innerClockText(i18n, setup, innerClock)}
                    </Typography>
                    <Hint>{t('innerClock.set', { tempo: format.tempo(setup.bpm) })}</Hint>
                </View>
            )}
            {(!innerClock || outcomes.includes('stopped')) && (
                <Hint testID="gaps-untapped">{t('innerClock.untapped')}</Hint>
            )}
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
            {innerClock && (
                <Wrap>
                    <Figure
                        label={t('innerClock.aloneSpread')}
                        value={format.ms(innerClock.aloneSpreadMs)}
                        style={st.half}
                        testID="result-alone-spread"
                    />
                    <Figure
                        label={t('innerClock.pacedSpread')}
                        value={format.ms(reading.paced.length > 1 ? tendency.spreadMs : null)}
                        style={st.half}
                        testID="result-paced-spread"
                    />
                </Wrap>
            )}
        </Card>
    );
};
