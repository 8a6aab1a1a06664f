import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AdvicePanel } from '@/components/RunReport/AdvicePanel';
import { HomeButton, RetryAndMain } from '@/components/RunReport/AfterRunParts';
import { NextButton, NextTip } from '@/components/RunReport/NextStep';
import { ReportActions } from '@/components/RunReport/ReportActions';
import { RunReport } from '@/components/RunReport/RunReport';
import { analysisOf } from '@/core/analysis/analysis';
import { runAccuracy } from '@/core/runs/run';

import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { CureButton, DelayAdvice } from './components/DelayCure';
import { HabitsOverRuns } from './components/HabitsOverRuns';
import { LastRunsChart } from './components/LastRunsChart';
import { NextOption } from './components/NextOption';
import { TempoButtons } from './components/TempoButtons';
import { useDelayCure } from './useDelayCure';
import { useEarlierRuns } from './useEarlierRuns';
import { useLesson } from './useLesson';
import { usePlayAgain } from './usePlayAgain';
import { useStaleShift } from './useStaleShift';

export const Results = ({
    navigation,
    route: { params },
}: ScreenProps<'Results'>): ReactElement => {
    const { t, format } = useI18n();

    const { run } = params;
    const accuracyPct = runAccuracy(run);
    useAnnouncement(
        t('results.announce', {
            grade: gradeOf(accuracyPct),
            accuracy: format.accuracy(accuracyPct),
        }),
    );
    const analysis = analysisOf(run);
    const earlierRuns = useEarlierRuns(run);
    const staleShiftMs = useStaleShift(run, earlierRuns);
    const cure = useDelayCure(run, (again) => navigation.setParams({ run: again }));

    const playAgain = usePlayAgain(run);
    const { habits, stubborn, step } = useLesson(run, earlierRuns);

    return (
        <ScreenLayout
            title={t('results.title')}
            action={<HomeButton />}
            footer={
                <ReportActions run={run}>
                    <RetryAndMain onRetry={() => playAgain()}>
                        {cure ? (
                            <CureButton cure={cure} />
                        ) : (
                            <NextButton step={step} onPlay={playAgain} />
                        )}
                    </RetryAndMain>
                </ReportActions>
            }
        >
            <RunReport
                {...params}
                analysis={analysis}
                advice={
                    <AdvicePanel run={run} analysis={analysis} stubborn={stubborn}>
                        <HabitsOverRuns run={run} habits={habits} />
                        {!cure && <NextTip step={step} />}
                        <DelayAdvice cure={cure} staleShiftMs={staleShiftMs} />
                    </AdvicePanel>
                }
                fold={{
                    beside: <TempoButtons run={run} />,
                    detail: (
                        <>
                            <NextOption run={run} />
                            <LastRunsChart run={run} earlierRuns={earlierRuns} />
                        </>
                    ),
                }}
            />
        </ScreenLayout>
    );
};
