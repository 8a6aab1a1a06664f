import type { ReactElement } from 'react';

import { Typography, Heading, Hint } from '@/components/ui/Typography';
import { Figure } from '@/components/ui/Figure';
import { Card, Row, Wrap } from '@/components/ui/containers';
import { ComparisonTable } from '@/components/ui/ComparisonTable';
import { longestStreak, practiceOn } from '@/core/progress/practice';
import type { PatternRecords } from '@/core/progress/records';
import { compareWeeks, type WeekFigures } from '@/core/progress/weeks';
import type { Run } from '@/core/runs/run';
import { useProgress } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { useStatsStyles } from '../styles';
import { MinutesChart } from './MinutesChart';
import { TrendChart } from './TrendChart';

const CHARTED_RUNS = 50;

/** `runs` are newest first. */
export const FullStats = ({
    records,
    runs,
}: {
    records: PatternRecords[];
    runs: Run[];
}): ReactElement => {
    const st = useStatsStyles();
    const { t, format } = useI18n();
    const practice = useProgress((state) => state.summary.practice);
    const today = useProgress((state) => state.today);
    const { latest, before, material } = compareWeeks(practice, runs, today);
    const cleanTempos = records.flatMap(({ patternId, cleanBpm }) =>
        cleanBpm === null ? [] : [{ patternId, cleanBpm }],
    );
    return (
        <>
            <Card>
                <Wrap>
                    <Figure
                        label={t('stats.longestStreak')}
                        value={longestStreak(practice)}
                        testID="stats-longest-streak"
                    />
                    <Figure
                        label={t('stats.totalTime')}
                        value={format.duration(practiceOn(practice).durationMs)}
                        testID="stats-total-time"
                    />
                </Wrap>
            </Card>
            <MinutesChart practice={practice} today={today} />
            {runs.length > 0 && <TrendChart runs={runs.slice(0, CHARTED_RUNS).reverse()} />}
            <Card title={t('stats.weeks')}>
                <ComparisonTable<WeekFigures>
                    sides={[
                        { name: t('stats.thisWeek'), of: latest, testID: 'week-latest' },
                        { name: t('stats.lastWeek'), of: before, testID: 'week-before' },
                    ]}
                    rows={[
                        { label: t('home.runs'), valueOf: (week) => week.runs, testID: 'runs' },
                        {
                            label: t('stats.time'),
                            valueOf: (week) => format.duration(week.durationMs),
                            testID: 'time',
                        },
                        {
                            label: t('common.accuracy'),
                            valueOf: (week) => format.accuracy(week.accuracyPct),
                            testID: 'accuracy',
                        },
                    ]}
                />
                {material && <Hint testID="week-material">{t(`progress.${material}`)}</Hint>}
            </Card>
            <Card title={t('stats.cleanTempo')}>
                {cleanTempos.map(({ patternId, cleanBpm }) => (
                    <Row key={patternId} accessible style={st.spread}>
                        <Typography>{format.pattern(patternId)}</Typography>
                        <Typography size="strong" testID={`clean-tempo-${patternId}`}>
                            {format.tempo(cleanBpm)}
                        </Typography>
                    </Row>
                ))}
                <Hint testID="clean-tempo-rule">{t('stats.cleanTempoRule')}</Hint>
            </Card>
            <Heading>{t('stats.history')}</Heading>
            {runs.length === 0 && <Hint testID="history-empty">{t('stats.allDeleted')}</Hint>}
        </>
    );
};
