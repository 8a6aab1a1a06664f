import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AdvicePanel } from '@/components/RunReport/AdvicePanel';
import { HomeButton, RetryAndMain } from '@/components/RunReport/AfterRunParts';
import { NextButton, NextTip } from '@/components/RunReport/NextStep';
import { ReportActions } from '@/components/RunReport/ReportActions';
import { RunReport } from '@/components/RunReport/RunReport';
import { analysisOf } from '@/core/analysis/analysis';
import { nextStepAfter } from '@/core/progress/nextStep';
import { runAccuracy } from '@/core/runs/run';

import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { CureButton, DelayAdvice } from './components/DelayCure';
import { MemoryPanel } from './components/MemoryPanel';
import { NextOption } from './components/NextOption';
import { TempoButtons } from './components/TempoButtons';
import { useDelayCure } from './useDelayCure';
import { useEarlierRuns } from './useEarlierRuns';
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
    const step = nextStepAfter(run, analysis, analysis.findings[0]);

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
                    <AdvicePanel run={run} analysis={analysis}>
                        {!cure && <NextTip step={step} />}
                        <DelayAdvice cure={cure} staleShiftMs={staleShiftMs} />
                    </AdvicePanel>
                }
                fold={{
                    beside: <TempoButtons run={run} />,
                    detail: (
                        <>
                            <NextOption run={run} />
                            <MemoryPanel analysis={analysis} earlierRuns={earlierRuns} />
                        </>
                    ),
                }}
            />
        </ScreenLayout>
    );
};
