import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { HomeButton, RetryAndMain } from '@/components/RunReport/AfterRunParts';
import { innerClockText } from '@/components/RunReport/findingText';
import { NextButton } from '@/components/RunReport/NextStep';
import { RunRow } from '@/components/RunReport/RunRow';
import { Heading } from '@/components/ui/Typography';
import { Card, Row, Wrap } from '@/components/ui/containers';
import { Captioned } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { analysisOf } from '@/core/analysis/analysis';
import { isOutputFault } from '@/core/analysis/findings';
import { lessonOfRoutine } from '@/core/progress/routineLesson';
import { PRACTICE_ID, practiceRoutine } from '@/core/routines/routines';
import { runAccuracy, type Run } from '@/core/runs/run';
import { setupOf } from '@/core/schedule/setup';
import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRoutine } from '@/hooks/useRoutine';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n, type I18n } from '@/hooks/useI18n';

import { LessonPanel } from './components/LessonPanel';

/** The step's number and, where it had silent bars, the tempo that was held in them. */
const stepNote = (i18n: I18n, run: Run, index: number): string => {
    const step = i18n.t('editor.step', { step: index + 1 });
    const innerClock = run.silentBars && analysisOf(run).innerClock;
    return innerClock
        ? `${step} · ${i18n.t('innerClock.title')}: ${innerClockText(i18n, run, innerClock)}`
        : step;
};

export const RoutineSummary = ({
    navigation,
    route,
}: ScreenProps<'RoutineSummary'>): ReactElement => {
    const i18n = useI18n();
    const { t, format } = i18n;
    const { unlessLocked } = useLocks();
    const { routineId, name, runs, unplayed } = route.params;
    const stored = useRoutine(routineId);
    const practice = routineId === PRACTICE_ID ? [...runs.map(setupOf), ...unplayed] : undefined;
    const routine = practice ? practiceRoutine(practice) : stored;
    const retry =
        routine &&
        ((): void =>
            unlessLocked(routine, () =>
                navigation.replace('Play', practice ? { practice } : { routineId }),
            ));
    const lesson = lessonOfRoutine(runs);
    const finding = lesson.thread?.finding;
    useAnnouncement(
        `${t('routines.summary')}: ${runs.map((run) => gradeOf(runAccuracy(run))).join(', ')}`,
    );
    return (
        <ScreenLayout
            title={t('routines.summary')}
            action={<HomeButton />}
            footer={
                <Wrap>
                    <RetryAndMain onRetry={retry}>
                        {finding && isOutputFault(finding) ? (
                            <PillButton
                                look="primary"
                                label={t('common.calibrate')}
                                testID="result-calibrate"
                                onPress={() =>
                                    navigation.navigate('Calibration', {
                                        hasFoundDelay: finding.kind !== 'over-calibrated',
                                    })
                                }
                            />
                        ) : (
                            <NextButton
                                step={lesson.step}
                                onPlay={(setup) => navigation.replace('Play', { setup })}
                            />
                        )}
                    </RetryAndMain>
                </Wrap>
            }
        >
            <Heading>{name}</Heading>
            <LessonPanel {...lesson} />
            {runs.map((run, index) => (
                <RunRow
                    key={run.id}
                    run={run}
                    note={stepNote(i18n, run, index)}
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
