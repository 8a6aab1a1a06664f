import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Typography, Hint } from '@/components/ui/Typography';
import { Figure } from '@/components/ui/Figure';
import { Column, Card } from '@/components/ui/containers';
import type { PatternRecords } from '@/core/progress/records';
import { gradeOf } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';

import { useStatsStyles } from '../styles';

export const RecordsPanel = ({ records }: { records: PatternRecords[] }): ReactElement => {
    const st = useStatsStyles();
    const { t, format } = useI18n();
    return (
        <Card title={t('stats.records')}>
            {records.length === 0 && <Hint>{t('stats.noRecords')}</Hint>}
            {records.map(({ patternId, tempos }) => (
                <Column key={patternId} style={st.records}>
                    <Typography size="strong">{t(`pattern.${patternId}`)}</Typography>
                    <FlatList
                        horizontal
                        tabIndex={0}
                        data={tempos}
                        initialNumToRender={4}
                        windowSize={2}
                        keyExtractor={({ bpm }) => String(bpm)}
                        contentContainerStyle={st.records}
                        renderItem={({ item: { bpm, accuracyPct } }) => (
                            <Figure
                                label={`${format.tempo(bpm)} · ${gradeOf(accuracyPct)}`}
                                value={format.accuracy(accuracyPct)}
                                style={st.record}
                                testID={`record-${patternId}@${bpm}`}
                            />
                        )}
                    />
                </Column>
            ))}
        </Card>
    );
};
