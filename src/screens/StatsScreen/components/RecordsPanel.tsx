import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Copy, Hint } from '@/components/ui/Copy';
import { Figure } from '@/components/ui/Figure';
import { Column, Panel } from '@/components/ui/Groups';
import type { PatternRecords } from '@/core/progress/records';
import { gradeOf } from '@/core/scoring/ratings';
import { useWords } from '@/hooks/useWords';

import { useStatsStyles } from '../styles';

export const RecordsPanel = ({ records }: { records: PatternRecords[] }): ReactElement => {
    const st = useStatsStyles();
    const { t, format } = useWords();
    return (
        <Panel title={t('stats.records')}>
            {records.length === 0 && <Hint>{t('stats.noRecords')}</Hint>}
            {records.map(({ patternId, tempos }) => (
                <Column key={patternId} style={st.records}>
                    <Copy size="strong">{t(`pattern.${patternId}`)}</Copy>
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
        </Panel>
    );
};
