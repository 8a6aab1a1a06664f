import { useMemo, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ReportActions } from '@/components/RunReport/ReportActions';
import { RunReport } from '@/components/RunReport/RunReport';
import { PillButton } from '@/components/ui/PillButton';
import { adviseOn } from '@/core/analysis/advice';
import { isOutputFault } from '@/core/analysis/findings';
import { runAccuracy } from '@/core/run';

import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { MemoryPanel } from './components/MemoryPanel';
import { NextOption } from './components/NextOption';
import { RetryButtons } from './components/RetryButtons';
import { useEarlierRuns } from './useEarlierRuns';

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
    const advice = useMemo(() => adviseOn(run), [run]);
    const earlierRuns = useEarlierRuns(run);
    const fault = advice.findings.find(isOutputFault);
    return (
        <ScreenLayout
            isAfterPad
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
                    after={<RetryButtons run={run} isMain={!fault} />}
                />
            }
        >
            <RunReport
                {...params}
                advice={advice}
                progress={<MemoryPanel advice={advice} earlierRuns={earlierRuns} />}
                nextSteps={
                    fault ? (
                        <PillButton
                            look="primary"
                            label={t('common.calibrate')}
                            testID="result-calibrate"
                            onPress={() => navigation.navigate('Calibration')}
                        />
                    ) : (
                        <NextOption run={run} />
                    )
                }
            />
        </ScreenLayout>
    );
};
