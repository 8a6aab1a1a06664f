import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { RunRow } from '@/components/RunReport/RunRow';
import { Heading } from '@/components/ui/Typography';
import { Card, Row, Wrap } from '@/components/ui/containers';
import { Captioned } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { runAccuracy } from '@/core/runs/run';
import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRoutine } from '@/hooks/useRoutine';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

export const RoutineSummary = ({
    navigation,
    route,
}: ScreenProps<'RoutineSummary'>): ReactElement => {
    const { t, format } = useI18n();
    const { unlessLocked } = useLocks();
    const { routineId, name, runs, unplayed } = route.params;
    const routine = useRoutine(routineId);
    useAnnouncement(
        `${t('routines.summary')}: ${runs.map((run) => gradeOf(runAccuracy(run))).join(', ')}`,
    );
    return (
        <ScreenLayout
            title={t('routines.summary')}
            footer={
                <Wrap>
                    <PillButton
                        label={t('common.home')}
                        testID="result-home"
                        onPress={() => navigation.popToTop()}
                    />
                    {routine && (
                        <PillButton
                            look="primary"
                            label={t('common.retry')}
                            testID="result-retry"
                            onPress={() =>
                                unlessLocked(routine, () =>
                                    navigation.replace('Play', { routineId }),
                                )
                            }
                        />
                    )}
                </Wrap>
            }
        >
            <Heading>{name}</Heading>
            {runs.map((run, index) => (
                <RunRow
                    key={run.id}
                    run={run}
                    note={t('editor.step', { step: index + 1 })}
                    testID="summary-step"
                    onPress={() => navigation.navigate('RunDetail', { run, canDelete: false })}
                />
            ))}
            {unplayed.map((step, index) => (
                <Card key={index}>
                    <Row>
                        <Captioned title={t('routines.notPlayed')} detail={format.setup(step)} />
                    </Row>
                </Card>
            ))}
        </ScreenLayout>
    );
};
