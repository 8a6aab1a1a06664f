import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ReportActions } from '@/components/RunReport/ReportActions';
import { RunReport } from '@/components/RunReport/RunReport';
import { PillButton } from '@/components/ui/PillButton';
import { Typography } from '@/components/ui/Typography';
import { analysisOf } from '@/core/analysis/analysis';
import { isOutputFault } from '@/core/analysis/findings';
import { runAccuracy } from '@/core/runs/run';

import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { MemoryPanel } from './components/MemoryPanel';
import { NextOption } from './components/NextOption';
import { RescoreButton } from './components/RescoreButton';
import { RetryButtons } from './components/RetryButtons';
import { useEarlierRuns } from './useEarlierRuns';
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

    const nextSteps = (): ReactElement => {
        if (rescore) return <RescoreButton offer={rescore} />;
        if (fault)
            return (
                <PillButton
                    look="primary"
                    label={t('common.calibrate')}
                    testID="result-calibrate"
                    onPress={calibrate}
                />
            );
        if (staleShiftMs === null) return <NextOption run={run} />;
        return (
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
        );
    };
    return (
        <ScreenLayout
            title={t('results.title')}
            footer={
                <ReportActions
                    run={run}
                    before={
                        <PillButton
                            label={t('common.home')}
                            testID="result-home"
                            onPress={() => navigation.popToTop()}
                        />
                    }
                    after={<RetryButtons run={run} isMain={!fault && !rescore} />}
                />
            }
        >
            <RunReport
                {...params}
                analysis={analysis}
                progress={<MemoryPanel analysis={analysis} earlierRuns={earlierRuns} />}
                nextSteps={nextSteps()}
            />
        </ScreenLayout>
    );
};
