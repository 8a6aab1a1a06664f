import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MeasuredList } from '@/components/layout/MeasuredList';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Message } from '@/components/layout/Message';
import { PracticeFigures } from '@/components/PracticeFigures';
import { RunRow } from '@/components/RunReport/RunRow';
import { Typography } from '@/components/ui/Typography';
import { Column } from '@/components/ui/containers';
import { Spinner } from '@/components/ui/Spinner';
import { recordsByPattern } from '@/core/progress/records';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useHealth, useProgress } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { FullStats } from './components/FullStats';
import { ProgressPanel } from './components/ProgressPanel';
import { RecordsPanel } from './components/RecordsPanel';
import { VeiledStats } from './components/VeiledStats';
import { useStatsStyles } from './styles';
import { useHistory } from './useHistory';

export const Stats = ({ navigation }: ScreenProps<'Stats'>): ReactElement => {
    const st = useStatsStyles();
    const { t, format } = useI18n();

    const { practice, bests } = useProgress((state) => state.summary);
    const didReadFail = useHealth((state) => state.didReadFail);
    const isVeiled = useLocks().isLocked('fullStats');
    const { recentRuns, runs, loadMore } = useHistory(!isVeiled);
    const records = useMemo(() => recordsByPattern(bests), [bests]);

    if (Object.keys(practice).length === 0) {
        return (
            <ScreenLayout title={t('stats.title')}>
                {!didReadFail && (
                    <Message icon="stats-chart">
                        <Typography size="heading" testID="stats-empty" isCentred>
                            {t('stats.empty')}
                        </Typography>
                    </Message>
                )}
            </ScreenLayout>
        );
    }

    return (
        <ScreenLayout title={t('stats.title')} isList>
            <MeasuredList
                testID="history-list"
                data={runs}
                keyExtractor={({ id }) => id}
                initialNumToRender={6}
                windowSize={7}
                onEndReached={loadMore}
                contentContainerStyle={st.list}
                header={
                    <Column style={st.listPart}>
                        <PracticeFigures idPrefix="stats-" />
                        {recentRuns && <ProgressPanel runs={recentRuns} />}
                        <RecordsPanel records={records} />
                        {isVeiled && <VeiledStats />}
                        {recentRuns && <FullStats records={records} runs={recentRuns} />}
                        {!isVeiled && !runs && !didReadFail && <Spinner />}
                    </Column>
                }
                drawItem={(run) => (
                    <View style={st.listPart}>
                        <RunRow
                            run={run}
                            note={format.dateTime(new Date(run.startedAt))}
                            testID="history-item"
                            onPress={() =>
                                navigation.navigate('RunDetail', { run, canDelete: true })
                            }
                        />
                    </View>
                )}
            />
        </ScreenLayout>
    );
};
