import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AdvicePanel } from '@/components/RunReport/AdvicePanel';
import { ReportActions } from '@/components/RunReport/ReportActions';
import { RunReport } from '@/components/RunReport/RunReport';
import { Hint } from '@/components/ui/Typography';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { analysisOf } from '@/core/analysis/analysis';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useProgress } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

export const RunDetail = ({ navigation, route }: ScreenProps<'RunDetail'>): ReactElement => {
    const { t, format } = useI18n();
    const removeRun = useProgress((state) => state.remove);
    const { run, canDelete } = route.params;
    const analysis = analysisOf(run);
    const remove = async (): Promise<boolean> => {
        const isRemoved = await removeRun(run);
        if (isRemoved && navigation.isFocused()) navigation.goBack();
        return isRemoved;
    };
    return (
        <ScreenLayout
            title={t('results.detailTitle')}
            footer={
                <ReportActions run={run}>
                    {canDelete && (
                        <DeleteButton
                            question={t('results.deleteTitle')}
                            consequence={t('results.deleteBody')}
                            testID="result-delete"
                            onDelete={remove}
                        />
                    )}
                </ReportActions>
            }
        >
            <Hint isCentred>{format.dateTime(new Date(run.startedAt))}</Hint>
            <RunReport
                run={run}
                analysis={analysis}
                advice={<AdvicePanel run={run} analysis={analysis} />}
            />
        </ScreenLayout>
    );
};
