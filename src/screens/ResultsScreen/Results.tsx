import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AdvicePanel } from '@/components/RunReport/AdvicePanel';
import { HomeButton, RetryAndMain } from '@/components/RunReport/AfterRunParts';
import { NextButton, NextTip } from '@/components/RunReport/NextStep';
import { ReportActions } from '@/components/RunReport/ReportActions';
import { RunReport } from '@/components/RunReport/RunReport';
import { PillButton } from '@/components/ui/PillButton';
import { Typography } from '@/components/ui/Typography';
import { analysisOf } from '@/core/analysis/analysis';
import { isOutputFault } from '@/core/analysis/findings';
import { nextStepAfter } from '@/core/progress/nextStep';
import { runAccuracy } from '@/core/runs/run';

import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { MemoryPanel } from './components/MemoryPanel';
import { NextOption } from './components/NextOption';
import { RescoreButton } from './components/RescoreButton';
import { TempoButtons } from './components/TempoButtons';
import { useEarlierRuns } from './useEarlierRuns';
import { usePlayAgain } from './usePlayAgain';
import { useRescore } from './useRescore';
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
    const fault = analysis.findings.find(isOutputFault);
    const staleShiftMs = useStaleShift(run, earlierRuns);
    const rescore = useRescore(run, (again) => navigation.setParams({ run: again }));
    const calibrate = (): void =>
        navigation.navigate('Calibration', { hasFoundDelay: fault?.kind === 'delay' });

    const playAgain = usePlayAgain(run);
    const step = nextStepAfter(run, analysis, analysis.findings[0]);

    const mainButton = (): ReactElement => {
        if (rescore) return <RescoreButton offer={rescore} />;
        if (!fault) return <NextButton step={step} onPlay={playAgain} />;
        return (
            <PillButton
                look="primary"
                label={t('common.calibrate')}
                testID="result-calibrate"
                onPress={calibrate}
            />
        );
    };
    const isSpoiled = Boolean(rescore ?? fault);
    return (
        <ScreenLayout
            title={t('results.title')}
            action={<HomeButton />}
            footer={
                <ReportActions run={run}>
                    <RetryAndMain onRetry={() => playAgain()}>{mainButton()}</RetryAndMain>
                </ReportActions>
            }
        >
            <RunReport
                {...params}
                analysis={analysis}
                advice={
                    <AdvicePanel run={run} analysis={analysis}>
                        {!isSpoiled && <NextTip step={step} />}
                        {!isSpoiled && staleShiftMs !== null && (
                            <>
                                <Typography size="small" testID="result-stale">
                                    {t('results.stale', { shift: format.offset(staleShiftMs) })}
                                </Typography>
                                <PillButton
                                    label={t('results.calibrateAgain')}
                                    testID="result-calibrate"
                                    onPress={calibrate}
                                />
                            </>
                        )}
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
