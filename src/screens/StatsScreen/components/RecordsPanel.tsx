import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Typography, Hint } from '@/components/ui/Typography';
import { Figure } from '@/components/ui/Figure';
import { Column, Card } from '@/components/ui/containers';
import { recordKey, type PatternRecords } from '@/core/progress/records';
import { gradeOf } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';

import { useStatsStyles } from '../styles';

export const RecordsPanel = ({ records }: { records: PatternRecords[] }): ReactElement => {
    const st = useStatsStyles();
    const { t, format } = useI18n();
    return (
        <Card title={t('stats.records')}>
            {records.length === 0 && <Hint>{t('stats.noRecords')}</Hint>}
            {records.map(({ patternId, records: bests }) => (
                <Column key={patternId} style={st.records}>
                    <Typography size="strong">{t(`pattern.${patternId}`)}</Typography>
                    <FlatList
                        horizontal
                        tabIndex={0}
                        data={bests}
                        initialNumToRender={4}
                        windowSize={2}
                        keyExtractor={({ setup }) => recordKey(setup)}
                        contentContainerStyle={st.records}
                        renderItem={({ item: { setup, accuracyPct } }) => (
                            <Figure
                                label={`${format.tempo(setup.bpm)} · ${gradeOf(accuracyPct)}`}
                                value={format.accuracy(accuracyPct)}
                                note={format.clickOptions(setup) || undefined}
                                style={st.record}
                                testID={`record-${recordKey(setup)}`}
                            />
                        )}
                    />
                </Column>
            ))}
        </Card>
    );
};
