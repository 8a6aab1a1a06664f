import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ReportActions } from '@/components/RunReport/ReportActions';
import { RunReport } from '@/components/RunReport/RunReport';
import { PillButton } from '@/components/ui/PillButton';
import { runAccuracy } from '@/core/run';
import { setupOf } from '@/core/setup';
import { gradeOf } from '@/core/scoring/ratings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

export const Results = ({
    navigation,
    route: { params },
}: ScreenProps<'Results'>): ReactElement => {
    const { t, format } = useI18n();
    const { unlessLocked } = useLocks();
    const { run } = params;
    const accuracyPct = runAccuracy(run);
    useAnnouncement(
        t('results.announce', {
            grade: gradeOf(accuracyPct),
            accuracy: format.accuracy(accuracyPct),
        }),
    );
    const retry = (): void =>
        navigation.replace('Play', { setup: setupOf(run), shadowCode: run.challengeOfRunCode });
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
                    after={
                        <PillButton
                            look="primary"
                            label={t('common.retry')}
                            testID="result-retry"
                            onPress={() => unlessLocked(run, retry)}
                        />
                    }
                />
            }
        >
            <RunReport {...params} />
        </ScreenLayout>
    );
};
